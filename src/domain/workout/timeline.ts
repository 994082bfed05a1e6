import { getPhase, getPhaseCount, type PhaseKind } from './phases';
import type { Segment } from './segment';
import { getSegmentDuration } from './totals';

export const MAX_TIMELINE_BARS = 40;

/** An open stopwatch has no duration, so it is drawn as if it lasted this long. */
const OPEN_PHASE_WEIGHT_SEC = 300;

export interface TimelineBar {
  kind: PhaseKind;
  weightSec: number;
  /** The first phase that the bar covers. */
  segmentIndex: number;
  phaseIndex: number;
}

/** Returns a bar per phase, or per equal group of phases above `MAX_TIMELINE_BARS` phases. */
export function getTimelineBars(segments: readonly Segment[]): TimelineBar[] {
  const totalPhaseCount = segments.reduce((sum, segment) => sum + getPhaseCount(segment), 0);
  const phasesPerBar = Math.ceil(totalPhaseCount / MAX_TIMELINE_BARS);
  const barStarts: (Omit<TimelineBar, 'weightSec'> & { startSec: number })[] = [];
  let segmentStartSec = 0;
  let phaseIndex = 0;

  segments.forEach((segment, segmentIndex) => {
    const phaseCount = getPhaseCount(segment);
    for (; phaseIndex < phaseCount; phaseIndex += phasesPerBar) {
      const phase = getPhase(segment, phaseIndex);
      const kind = phasesPerBar === 1 ? phase.kind : 'work';
      barStarts.push({
        kind,
        segmentIndex,
        phaseIndex,
        startSec: segmentStartSec + phase.startSec,
      });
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
