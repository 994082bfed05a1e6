import type { Segment } from '../workout/segment';
import { getSegmentDuration } from '../workout/totals';

/** What a run executes. It never changes, so later edits to the workout do not reach the run. */
export interface RunDefinition {
  /** Differs for every run that is opened, even of the same workout. */
  id: string;
  name: string;
  /** A `match` run is the Scoreboard's own timer. */
  kind: 'training' | 'match';
  /** The saved workout that it runs. A saved exercise runs as a workout, under its own ID. */
  workoutId: string | null;
  segments: readonly Segment[];
  /** Overrides the `warnSec` setting, for a sport whose rules fix the warning. */
  fixedWarnSec: number | null;
}

/** A definition plus the sums that keep every tick and control independent of the segment count. */
export interface RunPlan extends RunDefinition {
  /** The timed offset of each segment from the start of the run. */
  segmentStartsSec: readonly number[];
  timedSec: number;
  /** -1 when the plan has no open stopwatch. */
  lastOpenSegmentIndex: number;
}

export function createRunPlan(definition: RunDefinition): RunPlan {
  const segmentStartsSec: number[] = [];
  let timedSec = 0;
  let lastOpenSegmentIndex = -1;
  definition.segments.forEach((segment, segmentIndex) => {
    const duration = getSegmentDuration(segment);
    segmentStartsSec.push(timedSec);
    timedSec += duration.timedSec;
    if (duration.isOpen) lastOpenSegmentIndex = segmentIndex;
  });
  return { ...definition, segmentStartsSec, timedSec, lastOpenSegmentIndex };
}

export function getSegmentAt(plan: RunPlan, segmentIndex: number): Segment {
  const segment = plan.segments[segmentIndex];
  if (!segment) {
    throw new RangeError(`segmentIndex ${segmentIndex} is outside 0..${plan.segments.length - 1}`);
  }
  return segment;
}
