import { getBoundaryTitle } from '../domain/run/describeBoundary';
import { isSamePosition, type RunState } from '../domain/run/runState';
import type { AppLifecycle } from '../services/appLifecycle';
import type { AudioOutput, BackgroundLabel } from '../services/audio/audioOutput';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';
import type { MatchStore } from '../stores/matchStore';
import type { RunStore } from '../stores/runStore';
import type { SettingsStore } from '../stores/settingsStore';

interface Services {
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  scheduler: Scheduler;
}

interface Stores {
  runStore: RunStore;
  settingsStore: SettingsStore;
  matchStore: MatchStore;
}

/** What needs ticks. A judo hold can run while the match timer does not. */
type TickSource = RunState | 'hold';

const HOLD_LABEL: BackgroundLabel = { title: 'Hold', subtitle: 'Judo match' };

function getLabel(source: TickSource): BackgroundLabel {
  if (source === 'hold') return HOLD_LABEL;
  return { title: getBoundaryTitle(source), subtitle: source.plan.name };
}

function hasSameLabel(first: TickSource, second: TickSource): boolean {
  return first === 'hold' || second === 'hold' ? first === second : isSamePosition(first, second);
}

/** Drives the scheduler from audio status events while a timer or a hold runs with sound on. */
export function startBackgroundTick(
  { appLifecycle, audioOutput, scheduler }: Services,
  { matchStore, runStore, settingsStore }: Stores,
): Unsubscribe {
  /** What the label describes, or null while the tick is off. */
  let labelledSource: TickSource | null = null;

  function findSource(): TickSource | null {
    const { run } = runStore.getState();
    if (run?.status === 'running') return run;
    return matchStore.getState().board.hold?.isRunning ? 'hold' : null;
  }

  function requestTick(source: TickSource): void {
    labelledSource = source;
    audioOutput.startBackgroundTick(getLabel(source));
  }

  function releaseTick(): void {
    if (labelledSource) audioOutput.stopBackgroundTick();
    labelledSource = null;
  }

  function syncTick(): void {
    const source = findSource();
    if (!source || !settingsStore.getState().settings.sound) return releaseTick();
    // Android refuses to start a foreground service from the background.
    const isDue = labelledSource ? !hasSameLabel(labelledSource, source) : appLifecycle.isActive();
    if (isDue) requestTick(source);
  }

  // A change of state is a chance to resume a loop that an interruption paused.
  function handleActiveChange(): void {
    if (labelledSource) requestTick(labelledSource);
    else syncTick();
  }

  syncTick();
  return combineSubscriptions(
    audioOutput.onBackgroundTick(scheduler.runDueTasks),
    runStore.subscribe(syncTick),
    settingsStore.subscribe(syncTick),
    appLifecycle.onActiveChange(handleActiveChange),
    matchStore.subscribe(syncTick),
    // The JS runtime can outlive Android's activity, and the loop would then play without cues.
    releaseTick,
  );
}
