import { createWorkout, generateLibrary } from '../../../dev/sampleLibrary';
import { createRounds } from '../../../test-support/segments';
import { parseLibraryFile, serializeLibraryFile } from '../libraryFile';

import exportFile from './fixtures/exportVersion1.json';

const text = JSON.stringify(exportFile);
const indentedText = JSON.stringify(exportFile, null, '\t');

function reverseKeys(_: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('a re-saved file', () => {
  it.each([
    ['a byte-order mark', `\ufeff${text}`],
    ['indentation', indentedText],
    ['CRLF line endings', `${indentedText}\n`.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(exportFile, reverseKeys)],
    ['a date in another time zone', text.replace('T17:00:00.000Z', 'T22:30:00+05:30')],
    ['unknown keys', text.replaceAll('"name"', '"note":1,"name"')],
  ])('is read the same with %s', (_, variant) => {
    expect(parseLibraryFile(variant)).toEqual({ value: parseLibraryFile(text).value, error: null });
  });
});

describe('a refused file', () => {
  it.each([
    ['empty', '\ufeff\r\n', 'This file is empty.'],
    ['truncated', text.slice(0, 300), 'This file is damaged or incomplete.'],
    ['truncated in its first line', text.slice(0, 12), 'This file is damaged or incomplete.'],
    ['without a version', text.replace('"version":1,', ''), 'This file is damaged or incomplete.'],
    [
      'UTF-16',
      Buffer.from(`\ufeff${text}`, 'utf16le').toString(),
      'Some text in this file is damaged.',
    ],
    ['not UTF-8', text.replace('é', '\ufffd'), 'Some text in this file is damaged.'],
    ['a spreadsheet', 'name,rounds\nJudo,5', "This isn't a Roundhouse file."],
    ["another app's JSON", '{"version":3,"workouts":[]}', "This isn't a Roundhouse file."],
    ['newer', '{"format":"roundhouse-library","version":2}', 'from a newer version of Roundhouse'],
    [
      'without items',
      JSON.stringify({ ...exportFile, workouts: [], exercises: [] }),
      'This file has no workouts or exercises in it.',
    ],
  ])('names the cause when it is %s', (_, variant, expectedText) => {
    expect(parseLibraryFile(variant).error).toContain(expectedText);
  });

  it.each([
    ['"workSec":180', '"workSec":6000', 'The work time of segment 2 must be from 0:01 to 99:59.'],
    ['"rounds":3', '"rounds":"3"', 'The number of rounds of segment 2 is not valid.'],
    ['"mode":"countdown"', '"mode":"yoga"', 'The mode of segment 1 is not valid.'],
    ['"mode":"countdown"', '"mode":"tabata"', "The times of segment 1 don't match its mode."],
    ['"label":"Warm-up",', '', 'The label of segment 1 is missing.'],
    ['"segments":[', '"segments":[],"other":[', 'The list of segments is empty.'],
    ['"createdAt":"2026', '"createdAt":"June', 'The creation date is not valid.'],
  ])('names the workout and the cause when %s becomes %s', (before, after, cause) => {
    expect(parseLibraryFile(text.replace(before, after)).error).toBe(
      `Workout 1, “Tuesday Judo”, can't be imported. ${cause}`,
    );
  });

  it('names an item by its number when its name is invalid', () => {
    expect(parseLibraryFile(text.replace('"name":"Burpees"', '"name":" "')).error).toBe(
      "Exercise 1 can't be imported. The name must have 1 to 40 characters.",
    );
  });

  it('names a workout that is too large to store', () => {
    const { value } = serializeLibraryFile(generateLibrary(1, 11_000));

    expect(parseLibraryFile(value ?? '').error).toBe(
      "Workout 1, “Workout 1”, can't be imported. It is too large to save.",
    );
  });
});

describe('export', () => {
  it('writes the version 1 format', () => {
    const library = parseLibraryFile(text).value ?? { workouts: [], exercises: [] };

    expect(JSON.parse(serializeLibraryFile(library).value ?? '')).toEqual(exportFile);
  });

  it('keeps a replacement character that a name really has', () => {
    const library = { workouts: [createWorkout('Judo \ufffd', [createRounds()])], exercises: [] };

    const { value } = parseLibraryFile(serializeLibraryFile(library).value ?? '');

    expect(value?.workouts[0]?.name).toBe('Judo \ufffd');
  });

  it('refuses a library whose file would be over 20 MB', () => {
    expect(serializeLibraryFile(generateLibrary(120, 1000)).error).toBe(
      'Your library is over 20 MB, too large for one file. Share workouts one at a time instead.',
    );
  });
});
