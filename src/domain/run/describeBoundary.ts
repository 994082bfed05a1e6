import { getPhase, getSegmentTiming } from '../workout/phases';
import { getSegmentName, getStationName } from '../workout/segment';

import { getCurrentPhase, getCurrentSegment, type RunState } from './runState';

/** Null parts do not apply to the current phase. */
function listPhaseParts(run: RunState): (string | null)[] {
  const segment = getCurrentSegment(run);
  const { kind, round, set } = getCurrentPhase(run);
  const { rounds, setCount } = getSegmentTiming(segment);
  const setText = `set ${set} of ${setCount}`;
  const roundText = `round ${round} of ${rounds}`;

  if (kind === 'work') {
    return [
      'Work',
      setCount > 1 && round === 1 ? setText : null,
      rounds > 1 ? roundText : null,
      getStationName(segment, round),
    ];
  }
  // A work phase of the same segment follows every prep and every rest.
  const nextStation = getStationName(segment, getPhase(segment, run.phaseIndex + 1).round);
  const nextText = nextStation && `next: ${nextStation}`;
  if (kind === 'prep') return ['Get ready', nextText];
  return ['Rest', `${round === rounds ? setText : roundText} done`, nextText];
}

function listParts(run: RunState): string[] {
  if (run.status === 'finished') return [run.plan.kind === 'match' ? 'Time' : 'Done'];
  const segment = getCurrentSegment(run);
  if (run.plan.kind === 'match') return [getSegmentName(segment)];
  const isNamed = run.phaseIndex === 0 && (segment.label !== '' || run.plan.segments.length > 1);
  const parts = [isNamed ? getSegmentName(segment) : null, ...listPhaseParts(run)];
  return parts.filter((part) => part !== null);
}

/** Says what began with the current phase, for speech: "Rest, round 2 of 5 done". */
export function describeBoundary(run: RunState): string {
  return listParts(run).join(', ');
}

/** The written form of `describeBoundary`: "Rest · round 2 of 5 done". */
export function getBoundaryTitle(run: RunState): string {
  return listParts(run).join(' · ');
}
