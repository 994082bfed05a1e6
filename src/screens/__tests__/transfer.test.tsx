import { screen } from '@testing-library/react-native';

import {
  createExercise,
  createSampleLibrary,
  createWorkout,
  generateLibrary,
} from '../../../dev/sampleLibrary';
import { getControl, tapControl } from '../../../test-support/app';
import type { FakePhone } from '../../../test-support/fakePhone';
import {
  chooseItemAction,
  EMPTY_LIBRARY,
  openLibrary,
  readItemLabels,
} from '../../../test-support/library';
import { createCountdown } from '../../../test-support/segments';
import type { Library } from '../../domain/library/libraryItem';
import { parseLibraryFile, serializeLibraryFile } from '../../storage/libraryFile';

const SHORT_JUDO = createWorkout('Judo', [createCountdown(60)]);
const LONG_JUDO = createWorkout('Judo', [createCountdown(120)], 1);
const WALL_SIT = createExercise('Wall sit', createCountdown(90));

async function pickFile(phone: FakePhone, text: string | null): Promise<void> {
  phone.fileExchange.pickedText = text;
  await tapControl('Library options');
  await tapControl('Import from a file');
}

async function previewImport(saved: Partial<Library>, incoming: Partial<Library>) {
  const phone = await openLibrary({ ...EMPTY_LIBRARY, ...saved });
  await pickFile(phone, serializeLibraryFile({ ...EMPTY_LIBRARY, ...incoming }).value);
  return phone;
}

function readSharedLibrary(phone: FakePhone): Library | null {
  return parseLibraryFile(phone.fileExchange.sharedFiles[0]?.text ?? '').value;
}

describe('export', () => {
  it('shares one workout from its menu', async () => {
    const phone = await openLibrary();

    await chooseItemAction('Open mat', 'Share');

    expect(readSharedLibrary(phone)).toMatchObject({ workouts: [{ name: 'Open mat' }] });
  });

  it('shares the whole library from the header menu', async () => {
    const phone = await openLibrary({ workouts: [SHORT_JUDO], exercises: [WALL_SIT] });

    await tapControl('Library options');
    await tapControl('Export library');

    expect(readSharedLibrary(phone)).toMatchObject({
      workouts: [{ name: 'Judo' }],
      exercises: [{ name: 'Wall sit' }],
    });
  });

  it('is disabled for an empty library', async () => {
    await openLibrary(EMPTY_LIBRARY);

    await tapControl('Library options');

    expect(getControl('Export library')).toBeDisabled();
  });

  it('says when a workout could not be shared', async () => {
    const phone = await openLibrary();
    phone.fileExchange.isRejecting = true;

    await chooseItemAction('Open mat', 'Share');

    expect(screen.getByText(/^Couldn't share the file/)).toBeOnTheScreen();
  });

  it('says when the library could not be shared', async () => {
    const phone = await openLibrary();
    phone.fileExchange.isRejecting = true;

    await tapControl('Library options');
    await tapControl('Export library');

    expect(screen.getByText(/^Couldn't share the file/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('previews what is renamed, added and skipped', async () => {
    const legs = createWorkout('Legs', [createCountdown(30)]);

    await previewImport(
      { workouts: [SHORT_JUDO], exercises: [WALL_SIT] },
      { workouts: [legs, LONG_JUDO], exercises: [WALL_SIT] },
    );

    const rows = screen.getAllByLabelText(/, (New|Renamed|Skipped), /);
    expect(rows.map(({ props }) => props['aria-label'] as string)).toEqual([
      'Judo (2), Renamed, Workout · was “Judo”',
      'Legs, New, Workout · 0:30 · 1 segment',
      'Wall sit, Skipped, Exercise · already saved',
    ]);
    expect(screen.getByText(/^Adds/)).toHaveTextContent(
      'Adds 2 workouts, 1 under a new name. Skips 1 that you already have. Nothing is overwritten.',
    );
  });

  it('keeps both workouts when the name already exists', async () => {
    await previewImport({ workouts: [SHORT_JUDO] }, { workouts: [LONG_JUDO] });

    await tapControl('Import');

    expect(readItemLabels()).toEqual(['Judo, 1:00 · 1 segment', 'Judo (2), 2:00 · 1 segment']);
  });

  it('confirms what it added', async () => {
    await previewImport({}, createSampleLibrary());

    await tapControl('Import');

    expect(screen.getByText('Imported 4 workouts and 3 exercises')).toBeOnTheScreen();
  });

  it('selects Exercises when it added only exercises', async () => {
    await previewImport({}, { exercises: [WALL_SIT] });

    await tapControl('Import');

    expect(readItemLabels()).toEqual(['Wall sit, 1:30 · 1 segment']);
  });

  it('stores nothing when the preview is closed', async () => {
    const phone = await previewImport({}, { workouts: [SHORT_JUDO] });

    await tapControl('Close');

    expect(phone.keyValueStore.writtenKeys).toEqual([]);
  });

  it('says when the file holds nothing new', async () => {
    await previewImport({ workouts: [SHORT_JUDO] }, { workouts: [SHORT_JUDO] });

    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('mounts 10 preview rows of 1,000', async () => {
    await previewImport({}, generateLibrary(1000, 1));

    expect(screen.getAllByText('New')).toHaveLength(10);
  });

  it('returns to the Library when the picker is cancelled', async () => {
    await pickFile(await openLibrary(), null);

    expect(getControl('Tuesday Judo')).toBeVisible();
  });

  it.each([
    ['damaged', '{"format":"roundhouse-library","ver', /^This file is damaged/],
    ['of another kind', 'name,rounds', /^This isn't a Roundhouse file/],
    ['from a newer version', '{"format":"roundhouse-library","version":2}', /newer version/],
    ['over 20 MB', ' '.repeat(20_000_001), /^This file is over 20 MB/],
  ])('names the cause and stores nothing for a file that is %s', async (_, text, expectedCause) => {
    const phone = await openLibrary();

    await pickFile(phone, text);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(phone.keyValueStore.writtenKeys).toEqual([]);
  });
});
