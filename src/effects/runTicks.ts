import { getNextTickAt } from '../domain/run/runTimes';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';
import type { RunStore } from '../stores/runStore';

/** Ticks a running run at the instant that its digits next change. */
export function startRunTicks(
  { scheduler }: { scheduler: Scheduler },
  { runStore }: { runStore: RunStore },
): Unsubscribe {
  let cancelTick: Unsubscribe | undefined;

  function scheduleTick(): void {
    cancelTick?.();
    const { run, tick } = runStore.getState();
    const tickAt = run && getNextTickAt(run);
    cancelTick = tickAt === null ? undefined : scheduler.scheduleAt(tickAt, tick);
  }

  scheduleTick();
  return combineSubscriptions(runStore.subscribe(scheduleTick), () => cancelTick?.());
}
