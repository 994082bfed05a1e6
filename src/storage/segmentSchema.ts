import * as v from 'valibot';

import { getLabelError, getNameError } from '../domain/name';
import {
  isInRange,
  MAX_COUNT,
  SEGMENT_FIELD_RANGES as RANGES,
  type ValueRange,
} from '../domain/workout/limits';
import { hasRounds, TIMER_MODES, type Segment } from '../domain/workout/segment';

import type { RecordSchema } from './recordFormat';

type SegmentValues = Omit<Segment, 'id'>;

export function createRangeSchema(range: ValueRange): RecordSchema<number> {
  return v.pipe(
    v.number(),
    v.check((value) => isInRange(value, range)),
  );
}

export const nameSchema: RecordSchema<string> = v.pipe(
  v.string(),
  v.check((name) => getNameError(name) === null),
);

function hasFieldsOfMode(segment: SegmentValues): boolean {
  const isRoundBased = hasRounds(segment.mode);
  const roundValues = [segment.workSec, segment.restSec, segment.rounds];
  return (
    roundValues.every((value) => (value !== null) === isRoundBased) &&
    (segment.durationSec !== null) === (segment.mode === 'countdown') &&
    (segment.capSec === null || (segment.mode === 'stopwatch' && segment.capSec > 0)) &&
    (isRoundBased || (segment.setCount === 1 && segment.stationNames.length === 0))
  );
}

const valueEntries = {
  mode: v.picklist(TIMER_MODES),
  label: v.pipe(
    v.string(),
    v.check((label) => getLabelError(label) === null),
  ),
  durationSec: v.nullable(createRangeSchema(RANGES.durationSec)),
  workSec: v.nullable(createRangeSchema(RANGES.workSec)),
  restSec: v.nullable(createRangeSchema(RANGES.restSec)),
  rounds: v.nullable(createRangeSchema(RANGES.rounds)),
  prepSec: createRangeSchema(RANGES.prepSec),
  capSec: v.nullable(createRangeSchema(RANGES.capSec)),
  setCount: createRangeSchema(RANGES.setCount),
  interSetRestSec: createRangeSchema(RANGES.interSetRestSec),
  stationNames: v.pipe(v.array(nameSchema), v.maxLength(MAX_COUNT)),
};

/** A segment without its `id`, as an export file holds it. */
export const segmentValuesSchema: RecordSchema<SegmentValues> = v.pipe(
  v.object(valueEntries),
  v.check((values) => hasFieldsOfMode(values)),
);

export const segmentSchema: RecordSchema<Segment> = v.pipe(
  v.object({ id: v.string(), ...valueEntries }),
  v.check((segment) => hasFieldsOfMode(segment)),
);

export const segmentListSchema: RecordSchema<Segment[]> = v.pipe(
  v.array(segmentSchema),
  v.nonEmpty(),
);
