import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FocusedView } from '../domain/focusedView';

export interface ViewState {
  focusedView: FocusedView;
}

export type ViewStore = StoreApi<ViewState>;

export function createViewStore(): ViewStore {
  return createStore<ViewState>(() => ({ focusedView: 'other' }));
}
