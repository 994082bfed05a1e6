import type { AppLifecycle } from './appLifecycle';
import type { SystemTime } from './systemTime';

export interface TimeSource {
  /** Whole milliseconds that continue through sleep and ignore changes to the system time. */
  getNowMs: () => number;
  /** Epoch time, for the time of day and for values that must outlive the process. */
  getWallTimeMs: () => number;
}

/** A smaller difference between the wall and monotonic deltas is jitter, not sleep. */
const SLEEP_THRESHOLD_MS = 250;

/**
 * Counts monotonic time and adds the time that the phone slept. The phone can sleep only while the
 * app is inactive, so a wall-time jump in the foreground is a change to the system time.
 */
export function createTimeSource(systemTime: SystemTime, appLifecycle: AppLifecycle): TimeSource {
  let lastMonotonicMs = systemTime.getMonotonicMs();
  let lastWallTimeMs = systemTime.getWallTimeMs();
  let offsetMs = lastWallTimeMs - lastMonotonicMs;
  let isActive = appLifecycle.isActive();

  function getNowMs(): number {
    const monotonicMs = systemTime.getMonotonicMs();
    const wallTimeMs = systemTime.getWallTimeMs();
    const unmeasuredMs = wallTimeMs - lastWallTimeMs - (monotonicMs - lastMonotonicMs);
    if (!isActive && unmeasuredMs > SLEEP_THRESHOLD_MS) offsetMs += unmeasuredMs;
    lastMonotonicMs = monotonicMs;
    lastWallTimeMs = wallTimeMs;
    return Math.round(monotonicMs + offsetMs);
  }

  // Sampling at each change keeps every measured interval within one lifecycle state.
  appLifecycle.onActiveChange((isNowActive) => {
    getNowMs();
    isActive = isNowActive;
  });

  return { getNowMs, getWallTimeMs: systemTime.getWallTimeMs };
}
