import { createSegment, type Segment } from '../src/domain/workout/segment';
import type { RunRequest } from '../src/stores/runStore';

/** Creates a Randori segment, 5 × 5:00 with 1:00 rest unless `values` says otherwise. */
export function createRounds(values: Partial<Segment> = {}): Segment {
  return createSegment({ id: 'rounds', mode: 'randori', ...values });
}

export function createCountdown(durationSec: number, values: Partial<Segment> = {}): Segment {
  return createSegment({ id: 'countdown', mode: 'countdown', durationSec, ...values });
}

export function createStopwatch(capSec: number | null, values: Partial<Segment> = {}): Segment {
  return createSegment({ id: 'stopwatch', mode: 'stopwatch', capSec, ...values });
}

export function createRunRequest(...segments: Segment[]): RunRequest {
  return { name: 'Class', kind: 'training', workoutId: null, segments, fixedWarnSec: null };
}
