import { formatDuration } from '../duration';

import { getPhase, getPhaseCount } from './phases';
import type { Segment } from './segment';

export interface TotalDuration {
  /** The sum of every phase that has a duration. */
  timedSec: number;
  /** True when an open stopwatch adds an unknown time. */
  isOpen: boolean;
}

export function getSegmentDuration(segment: Segment): TotalDuration {
  const { startSec, durationSec } = getPhase(segment, getPhaseCount(segment) - 1);
  return { timedSec: startSec + (durationSec ?? 0), isOpen: durationSec === null };
}

export function getTotalDuration(segments: readonly Segment[]): TotalDuration {
  const total = { timedSec: 0, isOpen: false };
  for (const segment of segments) {
    const { timedSec, isOpen } = getSegmentDuration(segment);
    total.timedSec += timedSec;
    total.isOpen ||= isOpen;
  }
  return total;
}

/** Formats a total as "12:20", "12:20 + open" or "open". */
export function formatTotalDuration({ timedSec, isOpen }: TotalDuration): string {
  if (!isOpen) return formatDuration(timedSec);
  return timedSec === 0 ? 'open' : `${formatDuration(timedSec)} + open`;
}
