import type { Segment } from './segment';

export type PhaseKind = 'prep' | 'work' | 'rest';

/** A segment's timing without its mode. A countdown or a stopwatch is one round. */
export interface SegmentTiming {
  prepSec: number;
  /** Null for an open stopwatch. */
  workSec: number | null;
  restSec: number;
  rounds: number;
  setCount: number;
  interSetRestSec: number;
  isCountUp: boolean;
}

export interface Phase {
  kind: PhaseKind;
  /** 1-based within the set. A rest has the round that it follows. */
  round: number;
  /** 1-based. A rest between sets has the set that it follows. */
  set: number;
  /** The offset from the start of the segment. */
  startSec: number;
  /** Null for an open stopwatch. */
  durationSec: number | null;
  isCountUp: boolean;
}

export function getSegmentTiming(segment: Segment): SegmentTiming {
  return {
    prepSec: segment.prepSec,
    workSec: segment.workSec ?? segment.durationSec ?? segment.capSec,
    restSec: segment.restSec ?? 0,
    rounds: segment.rounds ?? 1,
    setCount: segment.setCount,
    interSetRestSec: segment.interSetRestSec,
    isCountUp: segment.mode === 'stopwatch',
  };
}

/** Counts the phases of each repeating unit. A phase that is off counts 0. */
function countPhases(timing: SegmentTiming) {
  const inPrep = timing.prepSec > 0 ? 1 : 0;
  const inSetRest = timing.interSetRestSec > 0 ? 1 : 0;
  const perRound = timing.restSec > 0 ? 2 : 1;
  const perSet = (timing.rounds - 1) * perRound + 1 + inSetRest;
  return { inPrep, perRound, perSet, total: inPrep + timing.setCount * perSet - inSetRest };
}

export function getPhaseCount(segment: Segment): number {
  return countPhases(getSegmentTiming(segment)).total;
}

/**
 * The one definition of a segment's phases: prep, then sets of rounds, with a rest between two
 * rounds and between two sets. It is computed in constant time, because 99 sets of 99 rounds have
 * 19,602 phases and a workout has no segment limit.
 */
export function getPhase(segment: Segment, phaseIndex: number): Phase {
  const timing = getSegmentTiming(segment);
  const counts = countPhases(timing);
  if (phaseIndex < 0 || phaseIndex >= counts.total) {
    throw new RangeError(`phaseIndex ${phaseIndex} is outside 0..${counts.total - 1}`);
  }
  const { prepSec, workSec, restSec, rounds, interSetRestSec, isCountUp } = timing;
  if (phaseIndex < counts.inPrep) {
    return { kind: 'prep', round: 1, set: 1, startSec: 0, durationSec: prepSec, isCountUp: false };
  }

  const setIndex = Math.floor((phaseIndex - counts.inPrep) / counts.perSet);
  const indexInSet = (phaseIndex - counts.inPrep) % counts.perSet;
  const roundIndex = Math.min(Math.floor(indexInSet / counts.perRound), rounds - 1);
  const roundSec = (workSec ?? 0) + restSec;
  const setSec = rounds * roundSec - restSec + interSetRestSec;
  const startSec = prepSec + setIndex * setSec + roundIndex * roundSec;
  const round = roundIndex + 1;
  const set = setIndex + 1;

  if (indexInSet === roundIndex * counts.perRound) {
    return { kind: 'work', round, set, startSec, durationSec: workSec, isCountUp };
  }
  return {
    kind: 'rest',
    round,
    set,
    startSec: startSec + (workSec ?? 0),
    durationSec: round === rounds ? interSetRestSec : restSec,
    isCountUp: false,
  };
}
