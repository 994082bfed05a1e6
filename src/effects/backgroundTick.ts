import { getBoundaryTitle } from '../domain/run/describeBoundary';
import { isSamePosition, type RunState } from '../domain/run/runState';
import type { AppLifecycle } from '../services/appLifecycle';
import type { AudioOutput } from '../services/audio/audioOutput';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';
import type { RunStore } from '../stores/runStore';
import type { SettingsStore } from '../stores/settingsStore';

interface Services {
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  scheduler: Scheduler;
}

/** Drives the scheduler from audio status events while a timer runs with sound on. */
export function startBackgroundTick(
  { appLifecycle, audioOutput, scheduler }: Services,
  { runStore, settingsStore }: { runStore: RunStore; settingsStore: SettingsStore },
): Unsubscribe {
  /** The run that the label describes, or null while the tick is off. */
  let labelledRun: RunState | null = null;

  function requestTick(run: RunState): void {
    labelledRun = run;
    audioOutput.startBackgroundTick({ title: getBoundaryTitle(run), subtitle: run.plan.name });
  }

  function syncTick(): void {
    const { run } = runStore.getState();
    if (run?.status !== 'running' || !settingsStore.getState().settings.sound) {
      if (labelledRun) audioOutput.stopBackgroundTick();
      labelledRun = null;
      return;
    }
    // Android refuses to start a foreground service from the background.
    const isDue = labelledRun ? !isSamePosition(labelledRun, run) : appLifecycle.isActive();
    if (isDue) requestTick(run);
  }

  // A change of state is a chance to resume a loop that an interruption paused.
  function handleActiveChange(): void {
    if (labelledRun) requestTick(labelledRun);
    else syncTick();
  }

  syncTick();
  return combineSubscriptions(
    audioOutput.onBackgroundTick(scheduler.runDueTasks),
    runStore.subscribe(syncTick),
    settingsStore.subscribe(syncTick),
    appLifecycle.onActiveChange(handleActiveChange),
  );
}
