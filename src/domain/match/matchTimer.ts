import { createRunPlan, type RunDefinition } from '../run/runPlan';
import { isRunInProgress, type RunState, type RunStatus } from '../run/runState';
import { getDisplaySec, getMaxDisplaySec } from '../run/runTimes';
import { openRun, skipSegment, startRun } from '../run/transitions';
import { createSegment } from '../workout/segment';

import { getHoldWinAt, isHoldActive } from './hold';
import type { Match } from './match';
import { getStage, isTimeUp } from './result';
import { RULES } from './ruleSets';
import { getTally } from './tally';

/** The timer that the Scoreboard shows. */
export interface MatchTimer {
  /** True when Points shows a training run in place of its own timer. */
  isTraining: boolean;
  status: RunStatus;
  /** Null when a Points match has no timer. */
  displaySec: number | null;
  /** The time that the digits are sized for, so that they keep one size while they count down. */
  maxDisplaySec: number;
  /** What the timer's button does, or null when it is disabled. */
  control: 'start' | 'startGoldenScore' | 'pause' | null;
  /** True when starting would replace a training run in progress, so the user is asked first. */
  wouldReplaceRun: boolean;
  canCorrectTime: boolean;
  canSetMatchSec: boolean;
}

/** Returns `run` when it is the match's own timer. */
export function getOwnRun(run: RunState | null): RunState | null {
  return run?.plan.kind === 'match' ? run : null;
}

/** Defines a run for the match time, or an open stopwatch in golden score. */
export function createMatchRunRequest(match: Match): Omit<RunDefinition, 'id'> {
  const { name, fixedWarnSec = null } = RULES[match.ruleSet];
  const segment = getTally(match).isGoldenScore
    ? createSegment({ id: 'match', mode: 'stopwatch', label: 'Golden score' })
    : createSegment({
        id: 'match',
        mode: 'countdown',
        label: 'Match',
        durationSec: match.matchSec,
      });
  return {
    name: `${name} match`,
    kind: 'match',
    workoutId: null,
    segments: [segment],
    fixedWarnSec,
  };
}

/**
 * Describes as a run the timer of a match that has no run open, or returns null without a timer.
 * Equal timers get equal plan IDs.
 */
export function createStoppedRun(match: Match): RunState | null {
  if (match.matchSec === null) return null;
  const request = createMatchRunRequest(match);
  const plan = createRunPlan({ ...request, id: JSON.stringify([request, match.timerSec]) });
  const run = openRun(plan, 0, match.timerSec);
  return isTimeUp(match) ? skipSegment(startRun(run, 0)) : run;
}

function getOwnStatus(match: Match, ownRun: RunState | null): RunStatus {
  if (ownRun) return ownRun.status;
  if (match.timerSec === null) return 'idle';
  return isTimeUp(match) ? 'finished' : 'paused';
}

function getOwnControl(match: Match, status: RunStatus): MatchTimer['control'] {
  if (status === 'running' || getHoldWinAt(match) !== null) return 'pause';
  // At 0:00 the button controls the hold alone.
  if (isHoldActive(match)) return 'start';
  const stage = getStage(match);
  if (stage === 'result' || stage === 'decision' || match.matchSec === null) return null;
  return stage === 'goldenScorePending' ? 'startGoldenScore' : 'start';
}

export function getMatchTimer(match: Match, run: RunState | null): MatchTimer {
  const ownRun = getOwnRun(run);
  const trainingRun = !ownRun && isRunInProgress(run) ? run : null;
  if (trainingRun && match.ruleSet === 'points') {
    return {
      isTraining: true,
      status: trainingRun.status,
      displaySec: getDisplaySec(trainingRun),
      maxDisplaySec: getMaxDisplaySec(trainingRun),
      control: trainingRun.status === 'running' ? 'pause' : 'start',
      wouldReplaceRun: false,
      canCorrectTime: false,
      canSetMatchSec: false,
    };
  }

  const status = getOwnStatus(match, ownRun);
  const control = getOwnControl(match, status);
  const needsRun = control === 'startGoldenScore' || (control === 'start' && status !== 'finished');
  const displaySec = ownRun ? getDisplaySec(ownRun) : (match.timerSec ?? match.matchSec);
  return {
    isTraining: false,
    status,
    displaySec,
    maxDisplaySec: Math.max(displaySec ?? 0, match.matchSec ?? 0),
    control,
    wouldReplaceRun: needsRun && trainingRun !== null,
    canCorrectTime: status === 'paused' || status === 'finished',
    canSetMatchSec: status !== 'running' && !getTally(match).isGoldenScore,
  };
}
