import { createStore, type StoreApi } from 'zustand/vanilla';

/** The full-screen views that effects depend on. Every other screen is `other`. */
export type FocusedView = 'run' | 'scoreboard' | 'timeOfDay' | 'other';

export interface ViewState {
  focusedView: FocusedView;
}

export type ViewStore = StoreApi<ViewState>;

export function createViewStore(): ViewStore {
  return createStore<ViewState>(() => ({ focusedView: 'other' }));
}
