import { getPhase } from '../workout/phases';
import { getSegmentName, getStationName, hasRounds } from '../workout/segment';

import {
  getCurrentPhase,
  getCurrentSegment,
  getNextPosition,
  type RunPhase,
  type RunState,
} from './runState';

export const PHASE_WORDS: Record<RunPhase, string> = {
  idle: 'READY',
  prep: 'PREP',
  work: 'WORK',
  rest: 'REST',
  done: 'DONE',
};

export function formatRound(run: RunState): string {
  return `${run.round}/${getCurrentSegment(run).rounds ?? 1}`;
}

/** Returns null when the segment has one set. */
export function formatSet(run: RunState): string | null {
  const { setCount } = getCurrentSegment(run);
  return setCount > 1 ? `${getCurrentPhase(run).set}/${setCount}` : null;
}

export function formatSegmentPosition({ segmentIndex, plan }: RunState): string {
  return `${segmentIndex + 1}/${plan.segments.length}`;
}

export function getNextSegmentName({ segmentIndex, plan }: RunState): string | null {
  const nextSegment = plan.segments[segmentIndex + 1];
  return nextSegment ? getSegmentName(nextSegment) : null;
}

/** Names what athletes do now in a work phase, and what comes next in a prep or rest phase. */
export function getActivityText(run: RunState): string {
  const segment = getCurrentSegment(run);
  const phase = getCurrentPhase(run);
  if (phase.kind === 'work') return getStationName(segment, phase.round) ?? getSegmentName(segment);

  const next = getPhase(segment, run.phaseIndex + 1);
  const station = getStationName(segment, next.round);
  if (station) return `Up next: ${station}`;
  if (phase.kind === 'prep') return `Up next: ${getSegmentName(segment)}`;
  return next.set > phase.set ? `Up next: set ${next.set}` : `Up next: round ${next.round}`;
}

/** Names the next station during a work phase that no rest follows. Otherwise returns null. */
export function getFollowingStationName(run: RunState): string | null {
  const position = getNextPosition(run);
  const segment = position && run.plan.segments[position.segmentIndex];
  if (!segment || !hasRounds(segment.mode) || getCurrentPhase(run).kind !== 'work') return null;
  const next = getPhase(segment, position.phaseIndex);
  return next.kind === 'work' ? getStationName(segment, next.round) : null;
}

/** True where Skip segment ends a stopwatch that is the last segment, and so reads "Finish". */
export function isFinalStopwatch(run: RunState): boolean {
  return getCurrentSegment(run).mode === 'stopwatch' && getNextSegmentName(run) === null;
}
