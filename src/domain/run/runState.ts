import { MS_PER_SEC } from '../duration';
import { getPhase, getPhaseCount, type Phase, type PhaseKind } from '../workout/phases';
import type { Segment } from '../workout/segment';

import { getSegmentAt, type RunPlan } from './runPlan';

export type RunStatus = 'idle' | 'running' | 'paused' | 'finished';

export type RunPhase = PhaseKind | 'idle' | 'done';

export interface RunPosition {
  segmentIndex: number;
  phaseIndex: number;
}

/** One execution of a plan as it was at `updatedAt`. Instants are `TimeSource` milliseconds. */
export interface RunState extends RunPosition {
  plan: RunPlan;
  status: RunStatus;
  phase: RunPhase;
  round: number;
  /** Null unless a phase with a duration is running. */
  phaseEndsAt: number | null;
  /** 0 on an open stopwatch. */
  remainingMs: number;
  /** The time added to the current phase. */
  addedMs: number;
  phaseElapsedMs: number;
  /** The time spent before the current phase, without pauses and skipped time. */
  priorElapsedMs: number;
  /** In a finished run, the instant that it finished. */
  updatedAt: number;
}

/** The fields of `RunState` that the others derive from. */
export type RunProgress = Omit<RunState, 'phase' | 'round' | 'phaseEndsAt' | 'remainingMs'>;

export function getCurrentSegment(run: RunProgress): Segment {
  return getSegmentAt(run.plan, run.segmentIndex);
}

export function getCurrentPhase(run: RunProgress): Phase {
  return getPhase(getCurrentSegment(run), run.phaseIndex);
}

/** Returns the current phase's duration with added time, or null on an open stopwatch. */
export function getPhaseDurationMs(run: RunProgress): number | null {
  const { durationSec } = getCurrentPhase(run);
  return durationSec === null ? null : durationSec * MS_PER_SEC + run.addedMs;
}

function getRunPhase(status: RunStatus, kind: PhaseKind): RunPhase {
  if (status === 'idle') return 'idle';
  return status === 'finished' ? 'done' : kind;
}

/** Computes the derived fields. Every transition ends here, so they cannot disagree. */
export function deriveRunState(progress: RunProgress): RunState {
  const { status, phaseElapsedMs, updatedAt } = progress;
  const { kind, round } = getCurrentPhase(progress);
  const durationMs = getPhaseDurationMs(progress);
  const isTimed = durationMs !== null && status !== 'finished';
  const remainingMs = isTimed ? durationMs - phaseElapsedMs : 0;
  return {
    ...progress,
    phase: getRunPhase(status, kind),
    round,
    remainingMs,
    phaseEndsAt: isTimed && status === 'running' ? updatedAt + remainingMs : null,
  };
}

export function createRun(plan: RunPlan, nowMs: number): RunState {
  return deriveRunState({
    plan,
    status: 'idle',
    segmentIndex: 0,
    phaseIndex: 0,
    addedMs: 0,
    phaseElapsedMs: 0,
    priorElapsedMs: 0,
    updatedAt: nowMs,
  });
}

export function isRunInProgress(run: RunState | null): boolean {
  return run?.status === 'running' || run?.status === 'paused';
}

export function isSamePosition(first: RunPosition, second: RunPosition): boolean {
  return first.segmentIndex === second.segmentIndex && first.phaseIndex === second.phaseIndex;
}

export function getNextSegmentPosition({ plan, segmentIndex }: RunState): RunPosition | null {
  const nextIndex = segmentIndex + 1;
  return nextIndex < plan.segments.length ? { segmentIndex: nextIndex, phaseIndex: 0 } : null;
}

export function getNextPosition(run: RunState): RunPosition | null {
  const phaseIndex = run.phaseIndex + 1;
  return phaseIndex < getPhaseCount(getCurrentSegment(run))
    ? { segmentIndex: run.segmentIndex, phaseIndex }
    : getNextSegmentPosition(run);
}

export function getPreviousPosition(run: RunState): RunPosition | null {
  if (run.phaseIndex > 0) return { segmentIndex: run.segmentIndex, phaseIndex: run.phaseIndex - 1 };
  if (run.segmentIndex === 0) return null;
  const segmentIndex = run.segmentIndex - 1;
  return { segmentIndex, phaseIndex: getPhaseCount(getSegmentAt(run.plan, segmentIndex)) - 1 };
}
