import * as v from 'valibot';

import type { Library, LibraryItem } from '../domain/library/libraryItem';

import { describeItemIssue } from './describeItemIssue';
import { exportedExerciseSchema, exportedWorkoutSchema } from './itemSchemas';
import { isRecordTooLarge, type RecordSchema } from './recordFormat';
import { nameSchema } from './segmentSchema';

export const MAX_FILE_BYTES = 20_000_000;
const FILE_FORMAT = 'roundhouse-library';
const FILE_VERSION = 1;

/** What a decoder puts in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

const MESSAGES = {
  emptyLibrary: 'There is nothing to back up yet.',
  oversizedLibrary:
    'Your library is over 20 MB, too large for one file. Share workouts one at a time instead.',
  emptyFile: 'This file is empty. Export it again.',
  otherKind: "This isn't a Roundhouse file. Choose one that was shared from Roundhouse.",
  damaged: 'This file is damaged or incomplete. Export it again.',
  encoding: 'Some text in this file is damaged. Export it again, or save it as UTF-8.',
  newerVersion: 'This file is from a newer version of Roundhouse. Update the app to import it.',
  noItems: 'This file has no workouts or exercises in it.',
};

/** `error` is a message for the user. */
type Result<Value> = { value: Value; error: null } | { value: null; error: string };

const formatSchema = v.object({ format: v.literal(FILE_FORMAT), version: v.optional(v.unknown()) });
const contentsSchema = v.object({
  version: v.literal(FILE_VERSION),
  workouts: v.array(v.unknown()),
  exercises: v.array(v.unknown()),
});
const namedItemSchema = v.object({ name: nameSchema });

function createFailure(error: string): Result<never> {
  return { value: null, error };
}

/** Refuses a library whose file `parseLibraryFile` or the size limit would refuse. */
export function serializeLibraryFile({ workouts, exercises }: Library): Result<string> {
  if (workouts.length + exercises.length === 0) return createFailure(MESSAGES.emptyLibrary);
  const file = { format: FILE_FORMAT, version: FILE_VERSION, workouts, exercises };
  const json = JSON.stringify(file, (key, value: unknown) => (key === 'id' ? undefined : value));
  // The escape lets the parser treat every literal replacement character as damage.
  const text = json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
  return new TextEncoder().encode(text).length > MAX_FILE_BYTES
    ? createFailure(MESSAGES.oversizedLibrary)
    : { value: text, error: null };
}

function parseItems<Item extends LibraryItem>(
  inputs: unknown[],
  schema: RecordSchema<Item>,
  noun: string,
): Result<Item[]> {
  const items: Item[] = [];
  for (const input of inputs) {
    const result = v.safeParse(schema, input, { abortEarly: true });
    if (!result.success || isRecordTooLarge(result.output)) {
      const namedItem = v.safeParse(namedItemSchema, input);
      const name = namedItem.success ? `, “${namedItem.output.name}”,` : '';
      const cause = result.success
        ? 'It is too large to save.'
        : describeItemIssue(result.issues[0]);
      return createFailure(`${noun} ${items.length + 1}${name} can't be imported. ${cause}`);
    }
    items.push(result.output);
  }
  return { value: items, error: null };
}

function parseContents(file: unknown): Result<Library> {
  if (!v.is(formatSchema, file)) return createFailure(MESSAGES.otherKind);
  if (typeof file.version === 'number' && file.version > FILE_VERSION) {
    return createFailure(MESSAGES.newerVersion);
  }
  if (!v.is(contentsSchema, file)) return createFailure(MESSAGES.damaged);
  if (file.workouts.length + file.exercises.length === 0) return createFailure(MESSAGES.noItems);

  const workouts = parseItems(file.workouts, exportedWorkoutSchema, 'Workout');
  if (workouts.error !== null) return workouts;
  const exercises = parseItems(file.exercises, exportedExerciseSchema, 'Exercise');
  if (exercises.error !== null) return exercises;
  return { value: { workouts: workouts.value, exercises: exercises.value }, error: null };
}

/** Accepts a file whole or not at all. The items have an empty `id` until they are imported. */
export function parseLibraryFile(text: string): Result<Library> {
  // `trim` removes a byte-order mark as well.
  const json = text.trim();
  if (json === '') return createFailure(MESSAGES.emptyFile);

  const result = v.safeParse(v.pipe(v.string(), v.parseJson()), json);
  // UTF-16 that is read as UTF-8 has a NUL beside each ASCII character.
  const hasFormatName = json.replaceAll('\0', '').includes(FILE_FORMAT);
  if (hasFormatName && json.includes(REPLACEMENT_CHARACTER))
    return createFailure(MESSAGES.encoding);
  if (result.success) return parseContents(result.output);
  const startsLikeExport = /^\{\s*"/.test(json);
  return createFailure(hasFormatName || startsLikeExport ? MESSAGES.damaged : MESSAGES.otherKind);
}
