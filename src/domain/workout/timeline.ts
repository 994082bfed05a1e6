import { getPhase, getPhaseCount, type PhaseKind } from './phases';
import type { Segment } from './segment';
import { getSegmentDuration } from './totals';

const MAX_TIMELINE_BARS = 60;

/** An open stopwatch has no duration, so it is drawn as if it lasted this long. */
const OPEN_PHASE_WEIGHT_SEC = 300;

export interface TimelineBar {
  kind: PhaseKind;
  weightSec: number;
  /** The first phase that the bar covers. */
  segmentIndex: number;
  phaseIndex: number;
}

/**
 * Returns how many phases a work bar covers. A prep or rest bar covers one and is followed by a work
 * bar. The count is odd, so that a group of rounds ends before a rest, which then gets its own bar.
 */
function getPhasesPerWorkBar(totalPhaseCount: number): number {
  if (totalPhaseCount <= MAX_TIMELINE_BARS) return 1;
  const count = Math.ceil(totalPhaseCount / (MAX_TIMELINE_BARS / 2));
  return count % 2 === 0 ? count + 1 : count;
}

/** Returns a bar per phase. Above `MAX_TIMELINE_BARS` phases, a work bar covers several rounds. */
export function getTimelineBars(segments: readonly Segment[]): TimelineBar[] {
  const totalPhaseCount = segments.reduce((sum, segment) => sum + getPhaseCount(segment), 0);
  const phasesPerWorkBar = getPhasesPerWorkBar(totalPhaseCount);
  const barStarts: (Omit<TimelineBar, 'weightSec'> & { startSec: number })[] = [];
  let segmentStartSec = 0;
  let phaseIndex = 0;

  segments.forEach((segment, segmentIndex) => {
    const phaseCount = getPhaseCount(segment);
    while (phaseIndex < phaseCount) {
      const { kind, startSec } = getPhase(segment, phaseIndex);
      barStarts.push({ kind, segmentIndex, phaseIndex, startSec: segmentStartSec + startSec });
      phaseIndex += kind === 'work' ? phasesPerWorkBar : 1;
    }
    phaseIndex -= phaseCount;
    const { timedSec, isOpen } = getSegmentDuration(segment);
    segmentStartSec += timedSec + (isOpen ? OPEN_PHASE_WEIGHT_SEC : 0);
  });

  return barStarts.map(({ startSec, ...bar }, barIndex) => ({
    ...bar,
    weightSec: (barStarts[barIndex + 1]?.startSec ?? segmentStartSec) - startSec,
  }));
}

/** Counts the bars that start at or before the given phase. */
export function countReachedBars(
  bars: readonly TimelineBar[],
  { segmentIndex, phaseIndex }: Pick<TimelineBar, 'segmentIndex' | 'phaseIndex'>,
): number {
  return bars.filter(
    (bar) =>
      bar.segmentIndex < segmentIndex ||
      (bar.segmentIndex === segmentIndex && bar.phaseIndex <= phaseIndex),
  ).length;
}
