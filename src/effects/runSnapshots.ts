import { isRunInProgress, type RunState } from '../domain/run/runState';
import type { AppLifecycle } from '../services/appLifecycle';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { TimeSource } from '../services/timeSource';
import { STORAGE_KEYS } from '../storage/keys';
import type { RecordStorage } from '../storage/recordStorage';
import { writeRunDefinition, writeRunSnapshot } from '../storage/runRecords';
import type { RunStore } from '../stores/runStore';

/** Stores the run for `readRun` at launch, on each control, at its end and on leaving the foreground. */
export function startRunSnapshots(
  { appLifecycle, timeSource }: { appLifecycle: AppLifecycle; timeSource: TimeSource },
  { storage, runStore }: { storage: RecordStorage; runStore: RunStore },
): Unsubscribe {
  // A run that exists at the start was restored, so its definition is stored already.
  let currentPlan = runStore.getState().run?.plan;
  let isDefinitionStored = currentPlan !== undefined;
  /** The finished run that the user has had in the foreground. */
  let seenRun: RunState | null = null;

  function shouldRestore(run: RunState): boolean {
    if (run.plan.kind === 'match' || isRunInProgress(run)) return true;
    return run.status === 'finished' && run !== seenRun;
  }

  function saveRun(): void {
    const { run } = runStore.getState();
    if (!run && !currentPlan) return;
    if (run?.plan !== currentPlan) {
      currentPlan = run?.plan;
      isDefinitionStored = run !== null && writeRunDefinition(storage, run.plan);
      if (!isDefinitionStored) storage.remove(STORAGE_KEYS.runDefinition);
    }
    if (run?.status === 'finished' && appLifecycle.isActive()) seenRun = run;
    if (run && isDefinitionStored && shouldRestore(run)) writeRunSnapshot(storage, timeSource, run);
    else storage.remove(STORAGE_KEYS.runSnapshot);
  }

  function saveFinishedRun(): void {
    if (runStore.getState().run?.status === 'finished') saveRun();
  }

  // Loading can change the restored run: a hold that won in the meantime pauses it.
  saveRun();
  return combineSubscriptions(
    runStore.subscribe(({ cause }) => (cause === 'tick' ? saveFinishedRun() : saveRun())),
    appLifecycle.onActiveChange((isActive) => (isActive ? saveFinishedRun() : saveRun())),
  );
}
