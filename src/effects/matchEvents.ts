import { isFinishCueDue } from '../domain/match/finishCue';
import { getNextHoldTickAt } from '../domain/match/hold';
import { MAX_CUE_DELAY_MS } from '../domain/run/cues';
import type { AudioOutput } from '../services/audio/audioOutput';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Haptics } from '../services/haptics';
import type { Scheduler } from '../services/scheduler';
import type { TimeSource } from '../services/timeSource';
import type { MatchState, MatchStore } from '../stores/matchStore';
import type { RoundAlertsStore } from '../stores/roundAlertsStore';
import type { RunStore } from '../stores/runStore';
import type { SettingsStore } from '../stores/settingsStore';

import { playCue } from './playCue';

interface MatchEventServices {
  scheduler: Scheduler;
  timeSource: TimeSource;
  audioOutput: AudioOutput;
  haptics: Haptics;
}

interface MatchEventStores {
  matchStore: MatchStore;
  roundAlertsStore: RoundAlertsStore;
  runStore: RunStore;
  settingsStore: SettingsStore;
}

/** Keeps the match in step with its timer, ticks a running hold and plays the match's finish cue. */
export function startMatchEvents(
  services: MatchEventServices,
  { matchStore, roundAlertsStore, runStore, settingsStore }: MatchEventStores,
): Unsubscribe {
  const { scheduler, timeSource } = services;
  let cancelHoldTick: Unsubscribe | undefined;

  function scheduleHoldTick(): void {
    cancelHoldTick?.();
    const { match, tick } = matchStore.getState();
    const tickAt = getNextHoldTickAt(match);
    cancelHoldTick = tickAt === null ? undefined : scheduler.scheduleAt(tickAt, tick);
  }

  function playFinishCue({ match, changedAt, isUndo }: MatchState, previous: MatchState): void {
    if (timeSource.getNowMs() - changedAt > MAX_CUE_DELAY_MS) return;
    if (roundAlertsStore.getState().signalledTimesMs.includes(changedAt)) return;
    if (!isFinishCueDue(previous.match, match, isUndo)) return;
    playCue(services, settingsStore.getState().settings, 'finish');
  }

  scheduleHoldTick();
  return combineSubscriptions(
    runStore.subscribe((_state, previous) => matchStore.getState().syncWithRun(previous.run)),
    matchStore.subscribe(scheduleHoldTick),
    matchStore.subscribe(playFinishCue),
    () => cancelHoldTick?.(),
  );
}
