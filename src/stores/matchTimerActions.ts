import { MS_PER_SEC } from '../domain/duration';
import {
  advanceHold,
  getHoldWinAt,
  isHoldActive,
  pauseHold,
  resumeHold,
} from '../domain/match/hold';
import type { Match } from '../domain/match/match';
import { createMatchRunRequest, getMatchTimer, getOwnRun } from '../domain/match/matchTimer';
import { getResult } from '../domain/match/result';
import { getMatchSecRange } from '../domain/match/ruleSets';
import { recordEvent } from '../domain/match/transitions';
import type { RunState } from '../domain/run/runState';
import { getDisplaySec } from '../domain/run/runTimes';
import { advanceRun } from '../domain/run/transitions';
import { DURATION_RANGE, isInRange } from '../domain/workout/limits';
import type { TimeSource } from '../services/timeSource';

import type { RunStore } from './runStore';

/** Each control does nothing unless `getMatchTimer` offers it. */
export interface MatchTimerActions {
  /** Replaces a training run in progress when `wouldReplaceRun` is true. */
  startTimer: () => void;
  pauseTimer: () => void;
  /** Pauses a hold and a training run that Points shows, and closes the match's own run. */
  stopTimer: () => void;
  /** Closes the match's own run and keeps its time. A training run is left alone. */
  closeTimer: () => void;
  /** `displaySec` is within `DURATION_RANGE`. */
  correctTime: (displaySec: number) => void;
  /** Resets the timer to `matchSec`, which is within `getMatchSecRange`; 0 is off. */
  setMatchSec: (matchSec: number) => void;
  /** Brings a running hold up to the current time. */
  tick: () => void;
  /** Records what became of the match's own run since `previousRun`. */
  syncWithRun: (previousRun: RunState | null) => void;
}

interface MatchTimerDependencies {
  timeSource: TimeSource;
  runStore: RunStore;
  getMatch: () => Match;
  /** `changedAt` defaults to the current time. */
  saveMatch: (match: Match, changedAt?: number) => void;
  /** Offers the Undo that restores `previous`. */
  offerRestore: (text: string, previous: Match) => void;
}

/** Pauses the match's own run, and takes back the time that it has counted since `resultAt`. */
export function pauseOwnRun(runStore: RunStore, resultAt: number): void {
  const status = getOwnRun(runStore.getState().run)?.status;
  if (status !== 'running' && status !== 'finished') return;
  runStore.getState().pause();
  const { run, correctTime } = runStore.getState();
  if (!run || run.updatedAt - resultAt < MS_PER_SEC) return;
  const overrunMs = run.updatedAt - resultAt;
  const phaseElapsedMs = Math.max(0, run.phaseElapsedMs - overrunMs);
  correctTime(getDisplaySec({ ...run, phaseElapsedMs, remainingMs: run.remainingMs + overrunMs }));
}

export function createMatchTimerActions({
  timeSource,
  runStore,
  getMatch,
  saveMatch,
  offerRestore,
}: MatchTimerDependencies): MatchTimerActions & { resetTimer: (match: Match) => void } {
  const runActions = runStore.getState();
  const getRun = () => runStore.getState().run;
  const getTimer = () => getMatchTimer(getMatch(), getRun());

  function tick(): void {
    const nowMs = timeSource.getNowMs();
    const match = advanceHold(getMatch(), nowMs);
    if (match === getMatch()) return;
    const changedAt = Math.min(nowMs, getHoldWinAt(getMatch()) ?? nowMs);
    saveMatch(match, changedAt);
    if (getResult(match)) pauseOwnRun(runStore, changedAt);
  }

  function saveTimerSec(timerSec: number | null, changedAt?: number): void {
    if (timerSec !== getMatch().timerSec) saveMatch({ ...getMatch(), timerSec }, changedAt);
  }

  function setHoldRunning(isRunning: boolean): void {
    tick();
    saveMatch(isRunning ? resumeHold(getMatch(), timeSource.getNowMs()) : pauseHold(getMatch()));
  }

  function syncWithRun(previousRun: RunState | null): void {
    const run = getOwnRun(getRun());
    const previous = getOwnRun(previousRun);
    const wasRunning = previous?.status === 'running';
    const isRunning = run?.status === 'running';
    if (wasRunning && isRunning) return;

    // A run that was replaced or closed was last updated at its latest tick.
    const latestRun = run ?? (previous && advanceRun(previous, timeSource.getNowMs()));
    if (!latestRun) return;
    const { status, updatedAt } = latestRun;
    saveTimerSec(status === 'idle' ? null : getDisplaySec(latestRun), updatedAt);
    if (wasRunning !== isRunning && status !== 'finished') setHoldRunning(isRunning);
  }

  function closeTimer(): void {
    if (getOwnRun(getRun())) runActions.close();
  }

  /** Saves `match` with its timer not started. */
  function resetTimer(match: Match): void {
    closeTimer();
    saveMatch({ ...match, timerSec: null });
  }

  function startNewRun(): void {
    runActions.open(createMatchRunRequest(getMatch()), getMatch().timerSec);
    runActions.start();
  }

  /** `applyChange` leaves the timer stopped, so a hold pauses with it. */
  function changeTime(undoText: string, applyChange: () => void): void {
    setHoldRunning(false);
    const previous = getMatch();
    applyChange();
    if (previous.timerSec !== null && previous !== getMatch()) offerRestore(undoText, previous);
  }

  return {
    tick,
    syncWithRun,
    closeTimer,
    resetTimer,
    startTimer() {
      tick();
      const { control, status, isTraining } = getTimer();
      if (control === 'startGoldenScore') {
        saveMatch(recordEvent(getMatch(), { type: 'goldenScore' }));
        return startNewRun();
      }
      if (control !== 'start') return;
      if (status === 'finished')
        return isHoldActive(getMatch()) ? setHoldRunning(true) : startNewRun();
      return isTraining || getOwnRun(getRun()) ? runActions.start() : startNewRun();
    },
    pauseTimer() {
      tick();
      const { control, status } = getTimer();
      if (control !== 'pause') return;
      if (status === 'running') runActions.pause();
      setHoldRunning(false);
    },
    stopTimer() {
      if (getTimer().isTraining) runActions.pause();
      setHoldRunning(false);
      closeTimer();
    },
    correctTime(displaySec) {
      if (!getTimer().canCorrectTime || !isInRange(displaySec, DURATION_RANGE)) return;
      changeTime('Time corrected', () =>
        getOwnRun(getRun()) ? runActions.correctTime(displaySec) : saveTimerSec(displaySec),
      );
    },
    setMatchSec(matchSec) {
      const range = getMatchSecRange(getMatch().ruleSet);
      if (!getTimer().canSetMatchSec || !isInRange(matchSec, range)) return;
      changeTime('Match time changed', () =>
        resetTimer({ ...getMatch(), matchSec: matchSec || null }),
      );
    },
  };
}
