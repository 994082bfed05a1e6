import fc from 'fast-check';

import type { Segment } from '../src/domain/workout/segment';

import { createCountdown, createRounds, createStopwatch } from './segments';

/** A fixed seed makes every property test reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

const durationSec = fc.integer({ min: 1, max: 90 });
const optionalDurationSec = fc.oneof(fc.constant(0), durationSec);

/** Any segment that ends by itself. */
export const timedSegmentArbitrary: fc.Arbitrary<Segment> = fc.oneof(
  fc
    .record({
      mode: fc.constantFrom('randori', 'tabata', 'interval'),
      prepSec: optionalDurationSec,
      workSec: durationSec,
      restSec: optionalDurationSec,
      rounds: fc.integer({ min: 1, max: 5 }),
      setCount: fc.integer({ min: 1, max: 3 }),
      interSetRestSec: optionalDurationSec,
    })
    .map((values) => createRounds(values)),
  fc
    .tuple(durationSec, optionalDurationSec)
    .map(([sec, prepSec]) => createCountdown(sec, { prepSec })),
  fc
    .tuple(durationSec, optionalDurationSec)
    .map(([sec, prepSec]) => createStopwatch(sec, { prepSec })),
);

export const segmentArbitrary: fc.Arbitrary<Segment> = fc.oneof(
  { weight: 5, arbitrary: timedSegmentArbitrary },
  {
    weight: 1,
    arbitrary: optionalDurationSec.map((prepSec) => createStopwatch(null, { prepSec })),
  },
);
