import type { SystemTime } from '../../src/services/systemTime';

/** Tuesday 12 January 2027, 18:45:00 local time. */
const INITIAL_WALL_TIME_MS = new Date(2027, 0, 12, 18, 45).getTime();

interface FakeTimeout {
  dueAtMs: number;
  callback: () => void;
  isJsTimer: boolean;
}

/** Simulated time for one phone and the hardware around it. */
export interface FakeSystemTime extends SystemTime {
  /** Time outside the JS thread, for native timers and the LED clock. It never stops or jumps. */
  external: SystemTime;
  /** Android stops JS timers in the background. */
  areJsTimersStopped: boolean;
  /** The monotonic time and JS timers stop while the phone sleeps. */
  isAsleep: boolean;
  /** Returns the lateness of the next JS timer. */
  getCallbackDelayMs: () => number;
  jsCallbackCount: number;
  /** Moves time forward by `durationMs`, firing timeouts in order and settling promises between. */
  advance: (durationMs: number) => Promise<void>;
  /** Sets the system time forward or back by `deltaMs`. */
  stepWallTime: (deltaMs: number) => void;
  /** Discards the JS timers, as the end of the app's process does. */
  clearJsTimers: () => void;
}

/** Lets chains of already resolved promises run, with or without Jest's fake timers. */
export async function flushPromises(): Promise<void> {
  for (let turnIndex = 0; turnIndex < 50; turnIndex += 1) await Promise.resolve();
}

export function createFakeSystemTime(): FakeSystemTime {
  const timeouts = new Set<FakeTimeout>();
  let elapsedMs = 0;
  let sleptMs = 0;
  let wallOffsetMs = INITIAL_WALL_TIME_MS;

  function addTimeout(callback: () => void, delayMs: number, isJsTimer: boolean) {
    const timeout = { dueAtMs: elapsedMs + delayMs, callback, isJsTimer };
    timeouts.add(timeout);
    return () => void timeouts.delete(timeout);
  }

  function findDueTimeout(untilMs: number): FakeTimeout | undefined {
    const canRunJs = !time.areJsTimersStopped && !time.isAsleep;
    return [...timeouts]
      .filter(({ dueAtMs, isJsTimer }) => dueAtMs <= untilMs && (canRunJs || !isJsTimer))
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  function moveTo(targetMs: number): void {
    const deltaMs = Math.max(0, targetMs - elapsedMs);
    elapsedMs += deltaMs;
    if (time.isAsleep) sleptMs += deltaMs;
  }

  const time: FakeSystemTime = {
    areJsTimersStopped: false,
    isAsleep: false,
    jsCallbackCount: 0,
    getCallbackDelayMs: () => 0,
    getMonotonicMs: () => elapsedMs - sleptMs,
    getWallTimeMs: () => elapsedMs + wallOffsetMs,
    startTimeout: (callback, delayMs) =>
      addTimeout(callback, delayMs + time.getCallbackDelayMs(), true),
    external: {
      getMonotonicMs: () => elapsedMs,
      getWallTimeMs: () => elapsedMs + INITIAL_WALL_TIME_MS,
      startTimeout: (callback, delayMs) => addTimeout(callback, delayMs, false),
    },
    async advance(durationMs) {
      const untilMs = elapsedMs + durationMs;
      await flushPromises();
      for (let next = findDueTimeout(untilMs); next; next = findDueTimeout(untilMs)) {
        moveTo(next.dueAtMs);
        timeouts.delete(next);
        if (next.isJsTimer) time.jsCallbackCount += 1;
        next.callback();
        await flushPromises();
      }
      moveTo(untilMs);
    },
    stepWallTime(deltaMs) {
      wallOffsetMs += deltaMs;
    },
    clearJsTimers() {
      for (const timeout of timeouts) if (timeout.isJsTimer) timeouts.delete(timeout);
    },
  };
  return time;
}
