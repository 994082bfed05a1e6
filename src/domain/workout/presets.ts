import { formatDuration } from '../duration';

import type { Segment, TimerMode } from './segment';

export interface Preset {
  label: string;
  values: Partial<Pick<Segment, 'durationSec' | 'workSec' | 'restSec' | 'rounds'>>;
}

const COUNTDOWN_LENGTHS_SEC = [30, 60, 120, 180, 300, 600, 900, 1200];

export const PRESETS: Record<TimerMode, readonly Preset[]> = {
  randori: [
    { label: 'Judo 4:00', values: { rounds: 5, workSec: 240, restSec: 60 } },
    { label: 'BJJ 5:00', values: { rounds: 5, workSec: 300, restSec: 60 } },
    { label: 'Boxing 12 × 3:00', values: { rounds: 12, workSec: 180, restSec: 60 } },
    { label: 'MMA 3 × 5:00', values: { rounds: 3, workSec: 300, restSec: 60 } },
    { label: 'Muay Thai 5 × 3:00', values: { rounds: 5, workSec: 180, restSec: 120 } },
    { label: 'Wrestling 2 × 3:00', values: { rounds: 2, workSec: 180, restSec: 30 } },
  ],
  interval: [{ label: 'EMOM 10 × 1:00', values: { rounds: 10, workSec: 60, restSec: 0 } }],
  countdown: COUNTDOWN_LENGTHS_SEC.map((durationSec) => ({
    label: formatDuration(durationSec),
    values: { durationSec },
  })),
  tabata: [],
  stopwatch: [],
};

export function matchesPreset(segment: Segment, { values }: Preset): boolean {
  return Object.entries(values).every(
    ([field, value]) => segment[field as keyof Segment] === value,
  );
}
