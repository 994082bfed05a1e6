import { AppState } from 'react-native';

import type { Unsubscribe } from './emitter';

export interface AppLifecycle {
  isActive: () => boolean;
  /** Reports each change between the foreground and any other state. */
  onActiveChange: (listener: (isActive: boolean) => void) => Unsubscribe;
}

export const appLifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  onActiveChange(listener) {
    let wasActive = appLifecycle.isActive();
    const subscription = AppState.addEventListener('change', (state) => {
      const isActive = state === 'active';
      if (isActive === wasActive) return;
      wasActive = isActive;
      listener(isActive);
    });
    return () => subscription.remove();
  },
};
