import type { Unsubscribe } from './emitter';

/** The platform's raw time functions. The app reads them through `TimeSource` and `Scheduler`. */
export interface SystemTime {
  /** Never jumps, but stops while the phone sleeps. */
  getMonotonicMs: () => number;
  /** Epoch time. Continues during sleep, but jumps when the system time is set. */
  getWallTimeMs: () => number;
  startTimeout: (callback: () => void, delayMs: number) => Unsubscribe;
}

export const systemTime: SystemTime = {
  getMonotonicMs: () => performance.now(),
  getWallTimeMs: () => Date.now(),
  startTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
