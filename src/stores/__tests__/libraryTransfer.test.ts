import fc from 'fast-check';

import { flushPromises } from '../../../dev/fakes/fakeSystemTime';
import { createSampleLibrary, createWorkout } from '../../../dev/sampleLibrary';
import { PROPERTY_OPTIONS, segmentArbitrary } from '../../../test-support/arbitraries';
import {
  createLibraryFixture,
  createStoreWith,
  getNames,
} from '../../../test-support/createLibraryFixture';
import { createCountdown } from '../../../test-support/segments';
import { getNameKey } from '../../domain/library/itemNames';
import type { Library, LibraryItem } from '../../domain/library/libraryItem';
import { hasRounds } from '../../domain/workout/segment';

type Fixture = Awaited<ReturnType<typeof createLibraryFixture>>;

async function launchWith(library: Library): Promise<Fixture> {
  return createLibraryFixture(await createStoreWith(library));
}

async function importSharedFile(sender: Fixture, recipient: Fixture): Promise<void> {
  recipient.fileExchange.pickedText = sender.fileExchange.sharedFiles[0]?.text ?? null;
  const preview = await recipient.transfer.previewImport();
  if (preview.status === 'ready') recipient.getLibrary().importItems(preview.incoming);
  await flushPromises();
}

describe('sharing', () => {
  it('names a backup by its date', async () => {
    const { transfer, fileExchange } = await launchWith(createSampleLibrary());

    await transfer.shareLibrary();

    expect(fileExchange.sharedFiles[0]?.fileName).toBe('Roundhouse-backup-2027-01-12.json');
  });

  it("shares one workout without the sender's star", async () => {
    const [sender, recipient] = [await createLibraryFixture(), await createLibraryFixture()];
    const workout = { ...createWorkout('Judo', [createCountdown(5)]), favourite: true };

    await sender.transfer.shareItem(workout);
    await importSharedFile(sender, recipient);

    expect(recipient.getLibrary().workouts).toMatchObject([{ name: 'Judo', favourite: false }]);
  });

  it('says that an empty library has nothing to back up', async () => {
    const { transfer } = await createLibraryFixture();

    expect(await transfer.shareLibrary()).toBe('There is nothing to back up yet.');
  });

  it('reports a failure to share', async () => {
    const { transfer, fileExchange } = await launchWith(createSampleLibrary());
    fileExchange.isRejecting = true;

    expect(await transfer.shareLibrary()).toMatch(/^Couldn't share the file\./);
  });
});

describe('importing', () => {
  async function shareClashingWorkout(): Promise<[Fixture, Fixture]> {
    const sender = await createLibraryFixture();
    await sender.transfer.shareItem(createWorkout('Open mat', [createCountdown(5)]));
    return [sender, await launchWith(createSampleLibrary())];
  }

  it('keeps both workouts when the name already exists', async () => {
    const [sender, recipient] = await shareClashingWorkout();

    await importSharedFile(sender, recipient);

    const { workouts } = (await createLibraryFixture(recipient.keyValueStore)).getLibrary();
    expect(workouts).toMatchObject([{ name: 'Open mat (2)' }, ...createSampleLibrary().workouts]);
  });

  it('adds nothing when the same file is imported again', async () => {
    const [sender, recipient] = await shareClashingWorkout();

    await importSharedFile(sender, recipient);
    await importSharedFile(sender, recipient);

    expect(recipient.keyValueStore.writtenKeys).toEqual(['workout/id-1']);
  });

  it('changes nothing while it previews', async () => {
    const [sender, { transfer, fileExchange, getLibrary }] = await shareClashingWorkout();
    fileExchange.pickedText = sender.fileExchange.sharedFiles[0]?.text ?? null;

    expect(await transfer.previewImport()).toMatchObject({ plan: { additionCount: 1 } });
    expect(getNames(getLibrary().workouts)).not.toContain('Open mat (2)');
  });

  it('treats a dismissed picker as no error', async () => {
    const { transfer } = await createLibraryFixture();

    expect(await transfer.previewImport()).toEqual({ status: 'cancelled' });
  });

  it('refuses a file over 20 MB', async () => {
    const { transfer, fileExchange } = await createLibraryFixture();
    fileExchange.pickedText = ' '.repeat(20_000_001);

    expect(await transfer.previewImport()).toEqual({
      status: 'failed',
      message: 'This file is over 20 MB, too large to import.',
    });
  });

  it('reports a file that cannot be read', async () => {
    const { transfer, fileExchange } = await createLibraryFixture();
    fileExchange.isRejecting = true;

    expect(await transfer.previewImport()).toMatchObject({ status: 'failed' });
  });
});

describe('export followed by import into an empty library', () => {
  const name = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 40, size: 'max' })
    .map((text) => text.trim() || 'Unnamed');
  const timestamp = fc
    .integer({ min: 0, max: 4e12 })
    .map((epochMs) => new Date(epochMs).toISOString());
  const segment = fc
    .tuple(segmentArbitrary, name, fc.array(name, { maxLength: 3 }))
    .map(([base, label, stations]) => ({
      ...base,
      label,
      stationNames: hasRounds(base.mode) ? stations : [],
    }));
  const fields = {
    id: fc.uuid({ version: 4 }),
    name,
    favourite: fc.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  const segments = fc.array(segment, { minLength: 1, maxLength: 4 });
  const listOptions = { maxLength: 4, selector: (item: LibraryItem) => getNameKey(item.name) };
  const library: fc.Arbitrary<Library> = fc.record({
    workouts: fc.uniqueArray(
      fc.record({ ...fields, segments, lastRunAt: fc.option(timestamp) }),
      listOptions,
    ),
    exercises: fc.uniqueArray(fc.record({ ...fields, segment }), listOptions),
  });

  function listWithoutIds({ workouts, exercises }: Library): Set<unknown> {
    const omitId = (key: string, value: unknown) => (key === 'id' ? undefined : value);
    return new Set(JSON.parse(JSON.stringify([...workouts, ...exercises], omitId)) as unknown[]);
  }

  it('gives the same workouts and exercises', async () => {
    const property = fc.asyncProperty(library, async (original) => {
      const [sender, recipient] = [await launchWith(original), await createLibraryFixture()];

      await sender.transfer.shareLibrary();
      await importSharedFile(sender, recipient);

      const relaunched = await createLibraryFixture(recipient.keyValueStore);
      expect(listWithoutIds(relaunched.getLibrary())).toEqual(listWithoutIds(original));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
