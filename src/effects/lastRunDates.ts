import type { Unsubscribe } from '../services/emitter';
import type { Services } from '../services/services';
import type { Stores } from '../stores/stores';

/** Sets a workout's `lastRunAt` when its run starts, which opening or resuming it does not do. */
export function startLastRunDates(
  _services: Services,
  { runStore, libraryStore }: Stores,
): Unsubscribe {
  return runStore.subscribe(({ run, cause }, previous) => {
    if (cause !== 'start' || previous.run?.status === 'paused' || !run?.plan.workoutId) return;
    libraryStore.getState().markWorkoutRun(run.plan.workoutId);
  });
}
