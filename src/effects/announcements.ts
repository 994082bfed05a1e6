import { isBoundaryCue, MAX_CUE_DELAY_MS } from '../domain/run/cues';
import { describeBoundary } from '../domain/run/describeBoundary';
import type { RunState } from '../domain/run/runState';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';
import type { Speech } from '../services/speech';
import type { TimeSource } from '../services/timeSource';
import type { RunStore } from '../stores/runStore';
import type { SettingsStore } from '../stores/settingsStore';

import { getChangeCue } from './getChangeCue';

/** The bell has decayed enough by then for speech to be understood. */
const ANNOUNCEMENT_DELAY_MS = 1200;

interface Services {
  scheduler: Scheduler;
  speech: Speech;
  timeSource: TimeSource;
}

/** Says what has begun, after the cue of each phase of a training run. */
export function startAnnouncements(
  { scheduler, speech, timeSource }: Services,
  { runStore, settingsStore }: { runStore: RunStore; settingsStore: SettingsStore },
): Unsubscribe {
  let cancelTask: Unsubscribe | undefined;
  let hasSpoken = false;

  function isEnabled(): boolean {
    const { sound, announcements } = settingsStore.getState().settings;
    return sound && announcements;
  }

  function cancelAnnouncement(): void {
    cancelTask?.();
    // On Android, `stop` starts the speech engine if nothing has used it yet.
    if (hasSpoken) speech.stop();
    hasSpoken = false;
  }

  function scheduleAnnouncement(run: RunState): void {
    const dueAtMs = timeSource.getNowMs() + ANNOUNCEMENT_DELAY_MS;
    cancelTask = scheduler.scheduleAt(dueAtMs, () => {
      if (timeSource.getNowMs() - dueAtMs > MAX_CUE_DELAY_MS) return;
      speech.speak(describeBoundary(run));
      hasSpoken = true;
    });
  }

  return combineSubscriptions(
    runStore.subscribe((state, previous) => {
      const { run, cause } = state;
      const { settings } = settingsStore.getState();
      if (!isEnabled()) return;
      const cue = getChangeCue(previous.run, state, timeSource.getNowMs(), settings);
      const isBoundary = cue !== null && isBoundaryCue(cue);
      if (isBoundary || (cause !== 'tick' && cause !== 'addTime')) cancelAnnouncement();
      if (isBoundary && run?.status === 'running' && run.plan.kind === 'training') {
        scheduleAnnouncement(run);
      }
    }),
    settingsStore.subscribe(() => {
      if (!isEnabled()) cancelAnnouncement();
    }),
    () => cancelTask?.(),
  );
}
