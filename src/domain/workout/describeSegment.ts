import { formatDuration } from '../duration';
import { formatCount } from '../formatCount';

import { getSegmentTiming } from './phases';
import { hasRounds, type Segment } from './segment';

/** Summarizes the timing in one line, such as "5 × 5:00 · 1:00 rest". */
export function describeSegment(segment: Segment): string {
  const { workSec, restSec, rounds, setCount, isCountUp } = getSegmentTiming(segment);
  if (workSec === null) return 'Counts up';
  const work = formatDuration(workSec);
  if (isCountUp) return `Counts up to ${work}`;
  if (!hasRounds(segment.mode)) return work;

  const sets = setCount > 1 ? `${setCount} sets of ` : '';
  const rest = restSec > 0 && rounds > 1 ? ` · ${formatDuration(restSec)} rest` : '';
  return `${sets}${rounds} × ${work}${rest}`;
}

/** Returns undefined when the segment uses neither. */
export function describeSetsAndStations({ setCount, stationNames }: Segment): string | undefined {
  const parts = [];
  if (setCount > 1) parts.push(formatCount(setCount, 'set'));
  if (stationNames.length > 0) parts.push(formatCount(stationNames.length, 'station'));
  return parts.join(' · ') || undefined;
}
