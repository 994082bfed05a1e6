import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';

const TOAST_DURATION_MS = 4000;
const UNDO_DURATION_MS = 10_000;

export interface Toast {
  text: string;
  tone: 'success' | 'error';
}

interface UndoOffer {
  text: string;
  onUndo: () => void;
}

/** A toast and an Undo offer are independent, so an error never takes an Undo away. */
export interface MessageState {
  toast: Toast | null;
  undoOffer: UndoOffer | null;
  showToast: (text: string, tone: Toast['tone']) => void;
  offerUndo: (text: string, onUndo: () => void) => void;
  acceptUndo: () => void;
  dismissUndo: () => void;
}

export type MessageStore = StoreApi<MessageState>;

export function createMessageStore(scheduler: Scheduler): MessageStore {
  let cancelToastTimeout: Unsubscribe | undefined;
  let cancelUndoTimeout: Unsubscribe | undefined;

  return createStore<MessageState>((set, get) => ({
    toast: null,
    undoOffer: null,
    showToast(text, tone) {
      cancelToastTimeout?.();
      cancelToastTimeout = scheduler.scheduleAfter(TOAST_DURATION_MS, () => set({ toast: null }));
      set({ toast: { text, tone } });
    },
    offerUndo(text, onUndo) {
      cancelUndoTimeout?.();
      cancelUndoTimeout = scheduler.scheduleAfter(UNDO_DURATION_MS, get().dismissUndo);
      set({ undoOffer: { text, onUndo } });
    },
    acceptUndo() {
      const { undoOffer, dismissUndo } = get();
      dismissUndo();
      undoOffer?.onUndo();
    },
    dismissUndo() {
      cancelUndoTimeout?.();
      set({ undoOffer: null });
    },
  }));
}
