import { getBoundaryAt, isBoundaryCue } from '../domain/run/cues';
import type { AudioOutput } from '../services/audio/audioOutput';
import type { Unsubscribe } from '../services/emitter';
import type { Haptics } from '../services/haptics';
import type { TimeSource } from '../services/timeSource';
import type { RoundAlertsStore } from '../stores/roundAlertsStore';
import type { RunStore } from '../stores/runStore';
import type { SettingsStore } from '../stores/settingsStore';

import { getChangeCue } from './getChangeCue';
import { playCue } from './playCue';

interface Stores {
  roundAlertsStore: RoundAlertsStore;
  runStore: RunStore;
  settingsStore: SettingsStore;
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
