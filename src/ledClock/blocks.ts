import { toCountdownSec } from '../domain/duration';
import { getSegmentAt, type RunPlan } from '../domain/run/runPlan';
import { getCurrentPhase, getPhaseDurationMs, type RunState } from '../domain/run/runState';
import { getSegmentTiming } from '../domain/workout/phases';

import type { Block, TimerState } from './frameCodec';

/** Numbers the sets of a plan consecutively, without building a block for each. */
export interface BlockLayout {
  plan: RunPlan | null;
  /** The index of each segment's first block. */
  firstBlockIndexes: readonly number[];
  blockCount: number;
}

export function createBlockLayout(plan: RunPlan | null): BlockLayout {
  const firstBlockIndexes: number[] = [];
  let blockCount = 0;
  for (const segment of plan?.segments ?? []) {
    firstBlockIndexes.push(blockCount);
    blockCount += segment.setCount;
  }
  return { plan, firstBlockIndexes, blockCount };
}

export function getCurrentBlockIndex({ firstBlockIndexes }: BlockLayout, run: RunState): number {
  return (firstBlockIndexes[run.segmentIndex] ?? 0) + getCurrentPhase(run).set - 1;
}

/** Returns the block that is `blockOffset` blocks after the current one, in as many steps. */
export function getUpcomingBlock(run: RunState, blockOffset: number): Block {
  let { segmentIndex } = run;
  let setIndex = getCurrentPhase(run).set - 1 + blockOffset;
  while (setIndex >= getSegmentAt(run.plan, segmentIndex).setCount) {
    setIndex -= getSegmentAt(run.plan, segmentIndex).setCount;
    segmentIndex += 1;
  }
  const timing = getSegmentTiming(getSegmentAt(run.plan, segmentIndex));
  return {
    ...timing,
    prepSec: setIndex === 0 ? timing.prepSec : 0,
    workSec: timing.workSec ?? 0,
    interSetRestSec: setIndex < timing.setCount - 1 ? timing.interSetRestSec : 0,
  };
}

export function getTimerState(layout: BlockLayout, run: RunState): TimerState {
  const { kind, round } = getCurrentPhase(run);
  const isFinished = run.status === 'finished';
  return {
    status: run.status,
    blockIndex: getCurrentBlockIndex(layout, run),
    phase: isFinished ? 'done' : kind,
    round,
    // A finished stopwatch shows `elapsedMs`, which must not be the time spent in its prep.
    elapsedMs: isFinished && kind === 'prep' ? 0 : run.phaseElapsedMs,
    durationSec: toCountdownSec(getPhaseDurationMs(run) ?? 0),
  };
}
