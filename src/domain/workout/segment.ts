export const TIMER_MODES = ['randori', 'tabata', 'interval', 'countdown', 'stopwatch'] as const;

export type TimerMode = (typeof TIMER_MODES)[number];

export const MODE_NAMES: Record<TimerMode, string> = {
  randori: 'Randori',
  tabata: 'Tabata',
  interval: 'Interval',
  countdown: 'Countdown',
  stopwatch: 'Stopwatch',
};

/** One part of a workout. A nullable field is null when `mode` does not use it. */
export interface Segment {
  id: string;
  mode: TimerMode;
  /** Empty when the segment goes by the name of its mode. */
  label: string;
  durationSec: number | null;
  workSec: number | null;
  /** 0 is off. */
  restSec: number | null;
  rounds: number | null;
  /** 0 is off. */
  prepSec: number;
  /** Null on a stopwatch means that it is open. */
  capSec: number | null;
  /** The number of times that the rounds repeat. 1 in modes without rounds. */
  setCount: number;
  /** Replaces `restSec` between two sets. 0 is off. */
  interSetRestSec: number;
  /** Cycles through the rounds of each set. */
  stationNames: string[];
}

const MODE_DEFAULTS: Record<TimerMode, Partial<Segment>> = {
  randori: { workSec: 300, restSec: 60, rounds: 5 },
  tabata: { workSec: 20, restSec: 10, rounds: 8 },
  interval: { workSec: 40, restSec: 20, rounds: 5 },
  countdown: { durationSec: 60 },
  stopwatch: {},
};

/** Creates a segment with the defaults of `values.mode` for every omitted field. */
export function createSegment(values: Pick<Segment, 'id' | 'mode'> & Partial<Segment>): Segment {
  return {
    label: '',
    durationSec: null,
    workSec: null,
    restSec: null,
    rounds: null,
    prepSec: 0,
    capSec: null,
    setCount: 1,
    interSetRestSec: 0,
    stationNames: [],
    ...MODE_DEFAULTS[values.mode],
    ...values,
  };
}

export function hasRounds(mode: TimerMode): boolean {
  return mode !== 'countdown' && mode !== 'stopwatch';
}

export function getSegmentName(segment: Segment): string {
  return segment.label || MODE_NAMES[segment.mode];
}

/** Returns the station of the 1-based `round`, or null when the segment has no stations. */
export function getStationName({ stationNames }: Segment, round: number): string | null {
  return stationNames[(round - 1) % stationNames.length] ?? null;
}
