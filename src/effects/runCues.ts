import {
  getBoundaryAt,
  getControlCue,
  getTickCue,
  isBoundaryCue,
  type Cue,
  type CueOptions,
} from '../domain/run/cues';
import type { RunState } from '../domain/run/runState';
import type { AudioOutput } from '../services/audio/audioOutput';
import type { Unsubscribe } from '../services/emitter';
import type { Haptics } from '../services/haptics';
import type { TimeSource } from '../services/timeSource';
import type { RoundAlertsStore } from '../stores/roundAlertsStore';
import type { RunStore, RunStoreState } from '../stores/runStore';
import type { SettingsStore } from '../stores/settingsStore';

import { playCue } from './playCue';

interface Stores {
  roundAlertsStore: RoundAlertsStore;
  runStore: RunStore;
  settingsStore: SettingsStore;
}

/** Returns the cue for one change of the run store, or null. */
export function getChangeCue(
  previous: RunState | null,
  { run, cause }: RunStoreState,
  nowMs: number,
  options: CueOptions,
): Cue | null {
  if (!run || cause === 'restore' || cause === 'undo') return null;
  // The Scoreboard plays a match's finish cue, because a hold can outlast the timer.
  if (run.plan.kind === 'match' && run.status === 'finished') return null;
  return cause === 'tick' && previous
    ? getTickCue(previous, run, nowMs, options)
    : getControlCue(previous, run);
}

/** Plays the cue that a tick or a control makes due, unless a notification signals it. */
export function startRunCues(
  services: { audioOutput: AudioOutput; haptics: Haptics; timeSource: TimeSource },
  { roundAlertsStore, runStore, settingsStore }: Stores,
): Unsubscribe {
  return runStore.subscribe((state, previous) => {
    const { settings } = settingsStore.getState();
    const cue = getChangeCue(previous.run, state, services.timeSource.getNowMs(), settings);
    if (!cue || !state.run) return;
    const { signalledTimesMs } = roundAlertsStore.getState();
    const isSignalled =
      state.cause === 'tick' &&
      isBoundaryCue(cue) &&
      signalledTimesMs.includes(getBoundaryAt(state.run));
    if (!isSignalled) playCue(services, settings, cue);
  });
}
