import { MS_PER_SEC, toCountdownSec, toCountUpSec } from '../duration';
import type { TotalDuration } from '../workout/totals';

import { getCurrentPhase, getPhaseDurationMs, type RunState } from './runState';

/** Returns the seconds that the large digits show. */
export function getDisplaySec(run: RunState): number {
  return getCurrentPhase(run).isCountUp
    ? toCountUpSec(run.phaseElapsedMs)
    : toCountdownSec(run.remainingMs);
}

/** Returns the largest value that the digits show in the current phase, as far as it is known. */
export function getMaxDisplaySec(run: RunState): number {
  return toCountUpSec(getPhaseDurationMs(run) ?? run.phaseElapsedMs);
}

/** Until the end, rounds both parts separately, so that the total changes on the same tick as the digits. */
export function getElapsedSec(run: RunState): number {
  if (run.status === 'finished') return toCountUpSec(run.priorElapsedMs + run.phaseElapsedMs);
  return toCountUpSec(run.priorElapsedMs) + toCountUpSec(run.phaseElapsedMs);
}

export function getRemainingTotal(run: RunState): TotalDuration {
  if (run.status === 'finished') return { timedSec: 0, isOpen: false };
  const { plan, segmentIndex } = run;
  const { startSec, durationSec } = getCurrentPhase(run);
  const phaseEndSec = (plan.segmentStartsSec[segmentIndex] ?? 0) + startSec + (durationSec ?? 0);
  return {
    timedSec: plan.timedSec - phaseEndSec + toCountdownSec(run.remainingMs),
    isOpen: plan.lastOpenSegmentIndex >= segmentIndex,
  };
}

/** Returns the elapsed fraction of the current phase in whole seconds, or null when it is open. */
export function getPhaseProgress(run: RunState): number | null {
  const durationMs = getPhaseDurationMs(run);
  return durationMs === null ? null : toCountUpSec(run.phaseElapsedMs) / toCountUpSec(durationMs);
}

/** Returns the instant at which the digits next change, or null unless the run is running. */
export function getNextTickAt(run: RunState): number | null {
  if (run.status !== 'running') return null;
  return run.updatedAt + MS_PER_SEC - (run.phaseElapsedMs % MS_PER_SEC);
}
