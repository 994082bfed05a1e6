import type { AppLifecycle } from '../../src/services/appLifecycle';
import { createEmitter } from '../../src/services/emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setActive: (isActive: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isActive = true;
  return {
    isActive: () => isActive,
    onActiveChange: changes.subscribe,
    setActive(isNowActive) {
      if (isNowActive === isActive) return;
      isActive = isNowActive;
      changes.emit(isActive);
    },
  };
}
