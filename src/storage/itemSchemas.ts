import * as v from 'valibot';

import type { Exercise, Workout } from '../domain/library/libraryItem';

import type { RecordSchema } from './recordFormat';
import { nameSchema, segmentListSchema, segmentSchema, segmentValuesSchema } from './segmentSchema';

/** Accepts any UTC offset and converts to UTC, so that the string order is the time order. */
const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/),
  v.check((text) => !Number.isNaN(Date.parse(text))),
  v.transform((text) => new Date(text).toISOString()),
);

const itemEntries = {
  name: v.pipe(nameSchema, v.trim()),
  favourite: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};
const workoutEntries = { ...itemEntries, lastRunAt: v.nullable(timestampSchema) };

export const workoutSchema: RecordSchema<Workout> = v.object({
  id: v.string(),
  ...workoutEntries,
  segments: segmentListSchema,
});

export const exerciseSchema: RecordSchema<Exercise> = v.object({
  id: v.string(),
  ...itemEntries,
  segment: segmentSchema,
});

/** An export file has no IDs. A segment gets its index, and the item gets its `id` on import. */
export const exportedWorkoutSchema: RecordSchema<Workout> = v.pipe(
  v.object({ ...workoutEntries, segments: v.pipe(v.array(segmentValuesSchema), v.nonEmpty()) }),
  v.transform((workout) => ({
    id: '',
    ...workout,
    segments: workout.segments.map((values, index) => ({ id: String(index), ...values })),
  })),
);

export const exportedExerciseSchema: RecordSchema<Exercise> = v.pipe(
  v.object({ ...itemEntries, segment: segmentValuesSchema }),
  v.transform((exercise) => ({ id: '', ...exercise, segment: { id: '0', ...exercise.segment } })),
);
