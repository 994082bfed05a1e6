import { MS_PER_SEC } from '../duration';

import { getCurrentPhase, getPhaseDurationMs, isSamePosition, type RunState } from './runState';

export const CUES = [
  'workStart',
  'restStart',
  'segmentStart',
  'warning',
  'countdownTick',
  'finish',
] as const;

export type Cue = (typeof CUES)[number];

/** The cues that mark the start of a phase or the end of the run. */
export type BoundaryCue = Exclude<Cue, 'warning' | 'countdownTick'>;

export interface CueOptions {
  warnSec: number;
  countdownTicks: boolean;
}

/** A later cue is dropped, so returning from the background never plays a burst. */
export const MAX_CUE_DELAY_MS = 2000;

const COUNTDOWN_TICK_REMAINING_MS = [1000, 2000, 3000];

export function isBoundaryCue(cue: Cue): cue is BoundaryCue {
  return cue !== 'warning' && cue !== 'countdownTick';
}

/** Returns the instant at which a run that has not paused since entered its phase or finished. */
export function getBoundaryAt(run: RunState): number {
  return run.status === 'finished' ? run.updatedAt : run.updatedAt - run.phaseElapsedMs;
}

export function getWarnSec(run: RunState | null, { warnSec }: CueOptions): number {
  return run?.plan.fixedWarnSec ?? warnSec;
}

/** Returns the one cue for the boundary at which the run entered its current phase. */
export function getBoundaryCue(run: RunState): BoundaryCue {
  if (run.status === 'finished') return 'finish';
  const { kind } = getCurrentPhase(run);
  if (kind === 'prep' || (run.phaseIndex === 0 && run.segmentIndex > 0)) return 'segmentStart';
  return kind === 'work' ? 'workStart' : 'restStart';
}

/** Lists the cues of the current phase with their offsets from its start, highest priority first. */
function listPhaseCues(run: RunState, options: CueOptions): { cue: Cue; offsetMs: number }[] {
  const cues: { cue: Cue; offsetMs: number }[] = [{ cue: getBoundaryCue(run), offsetMs: 0 }];
  const durationMs = getPhaseDurationMs(run);
  if (durationMs === null) return cues;

  const warnMs = getWarnSec(run, options) * MS_PER_SEC;
  if (warnMs > 0 && warnMs < durationMs && run.phase !== 'prep') {
    cues.push({ cue: 'warning', offsetMs: durationMs - warnMs });
  }
  for (const remainingMs of options.countdownTicks ? COUNTDOWN_TICK_REMAINING_MS : []) {
    if (remainingMs < durationMs) {
      cues.push({ cue: 'countdownTick', offsetMs: durationMs - remainingMs });
    }
  }
  return cues;
}

/** Returns the cue that fell due while time advanced `previous` to `run`, or null. */
export function getTickCue(
  previous: RunState,
  run: RunState,
  nowMs: number,
  options: CueOptions,
): Cue | null {
  if (run.status === 'finished') return nowMs - run.updatedAt <= MAX_CUE_DELAY_MS ? 'finish' : null;
  const playedUntilMs = isSamePosition(previous, run) ? previous.phaseElapsedMs : -1;
  const due = listPhaseCues(run, options).find(
    ({ offsetMs }) =>
      offsetMs > playedUntilMs &&
      offsetMs <= run.phaseElapsedMs &&
      run.phaseElapsedMs - offsetMs <= MAX_CUE_DELAY_MS,
  );
  return due?.cue ?? null;
}

/** Returns the cue for a control that finished the run or began a phase, or null. */
export function getControlCue(previous: RunState | null, run: RunState): BoundaryCue | null {
  if (run.status === 'finished') return 'finish';
  if (run.status !== 'running' || run.phaseElapsedMs > 0) return null;
  const wasAtSameBoundary =
    previous?.plan === run.plan &&
    previous.status === 'running' &&
    previous.phaseElapsedMs === 0 &&
    isSamePosition(previous, run);
  return wasAtSameBoundary ? null : getBoundaryCue(run);
}
