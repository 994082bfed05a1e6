import * as v from 'valibot';

import { sortItems } from '../domain/library/itemLists';
import { isWorkout, type Library, type LibraryItem } from '../domain/library/libraryItem';

import { describeItemIssue } from './describeItemIssue';
import { exerciseSchema, workoutSchema } from './itemSchemas';
import { STORAGE_KEYS } from './keys';
import { isRecordTooLarge, type RecordSchema } from './recordFormat';
import type { RecordStorage } from './recordStorage';

export interface StoredLibrary extends Library {
  /** The number of records that could not be opened. Null when the keys could not be listed. */
  unreadableCount: number | null;
}

export function getItemKey(item: LibraryItem): string {
  return (isWorkout(item) ? STORAGE_KEYS.workoutPrefix : STORAGE_KEYS.exercisePrefix) + item.id;
}

/** Returns the message for an item that could be written but not read back, or null. */
export function getRecordError(item: LibraryItem): string | null {
  const schema = isWorkout(item) ? workoutSchema : exerciseSchema;
  const { issues } = v.safeParse(schema, item, { abortEarly: true });
  if (issues) return describeItemIssue(issues[0]);
  return isRecordTooLarge(item) ? 'This workout is too large to save. Split it in two.' : null;
}

async function readItems<Item extends LibraryItem>(
  storage: RecordStorage,
  keys: string[],
  schema: RecordSchema<Item>,
): Promise<Item[]> {
  const records: (Item | null)[] = await Promise.all(keys.map((key) => storage.read(key, schema)));
  // An item whose `id` differs from its key would be saved over another record.
  return sortItems(
    records.filter(
      (item, index): item is Item => item !== null && getItemKey(item) === keys[index],
    ),
  );
}

/** Reads every workout and exercise in parallel. Never rejects and never writes. */
export async function readLibrary(storage: RecordStorage): Promise<StoredLibrary> {
  const keys = await storage.listKeys().catch(() => null);
  if (keys === null) return { workouts: [], exercises: [], unreadableCount: null };

  const workoutKeys = keys.filter((key) => key.startsWith(STORAGE_KEYS.workoutPrefix));
  const exerciseKeys = keys.filter((key) => key.startsWith(STORAGE_KEYS.exercisePrefix));
  const [workouts, exercises] = await Promise.all([
    readItems(storage, workoutKeys, workoutSchema),
    readItems(storage, exerciseKeys, exerciseSchema),
  ]);
  const recordCount = workoutKeys.length + exerciseKeys.length;
  return { workouts, exercises, unreadableCount: recordCount - workouts.length - exercises.length };
}
