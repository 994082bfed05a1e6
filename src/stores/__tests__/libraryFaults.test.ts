import type { FakeKeyValueStore } from '../../../dev/fakes/fakeKeyValueStore';
import { flushPromises } from '../../../dev/fakes/fakeSystemTime';
import { createSampleLibrary } from '../../../dev/sampleLibrary';
import {
  createLibraryFixture,
  createStoreWith,
  getNames,
} from '../../../test-support/createLibraryFixture';
import { createCountdown, createRounds } from '../../../test-support/segments';

const FAULTY_KEY = 'workout/open-mat';
const draft = { id: 'new', name: 'Test', segments: [createCountdown(5)] };

function editValue(edit: (text: string) => string) {
  return ({ values }: FakeKeyValueStore) =>
    values.set(FAULTY_KEY, edit(values.get(FAULTY_KEY) ?? ''));
}

async function saveAndRelaunch(keyValueStore: FakeKeyValueStore) {
  (await createLibraryFixture(keyValueStore)).getLibrary().saveWorkout(draft);
  await flushPromises();
  return (await createLibraryFixture(keyValueStore)).getLibrary();
}

describe.each<[string, (store: FakeKeyValueStore) => unknown]>([
  ['a rejected read', (store) => store.unreadableKeys.add(FAULTY_KEY)],
  ['truncated JSON', editValue((text) => text.slice(0, 80))],
  ['a wrong shape', editValue(() => '{"formatVersion":1,"data":["Open mat"]}')],
  ['an unknown format version', editValue((text) => text.replace('Version":1', 'Version":2'))],
  ["another record's ID", editValue((text) => text.replace('open-mat', 'bag-rounds'))],
])('after %s', (_, injectFault) => {
  async function createFaultyStore(): Promise<FakeKeyValueStore> {
    const keyValueStore = await createStoreWith(createSampleLibrary());
    injectFault(keyValueStore);
    return keyValueStore;
  }

  it('says how many records could not be opened', async () => {
    const { getLibrary } = await createLibraryFixture(await createFaultyStore());

    expect(getLibrary().loadWarning).toBe(
      "1 saved item couldn't be opened. Nothing was deleted. Restart or update the app to try again.",
    );
  });

  it('keeps the other records through a save and a relaunch', async () => {
    const { workouts, exercises } = await saveAndRelaunch(await createFaultyStore());

    expect(getNames(workouts)).toEqual(['Test', 'Tuesday Judo', 'Bag rounds', 'Conditioning']);
    expect(exercises).toHaveLength(3);
  });

  it('keeps the unreadable value through a save and a relaunch', async () => {
    const keyValueStore = await createFaultyStore();
    const unreadableValue = keyValueStore.values.get(FAULTY_KEY);

    await saveAndRelaunch(keyValueStore);

    expect(keyValueStore.values.get(FAULTY_KEY)).toBe(unreadableValue);
  });

  it('does not write to the unreadable key when its workout is imported again', async () => {
    const { getLibrary, keyValueStore } = await createLibraryFixture(await createFaultyStore());

    getLibrary().importItems(createSampleLibrary());
    await flushPromises();

    expect(keyValueStore.writtenKeys).toEqual(['workout/id-1']);
  });
});

describe('after the keys could not be listed', () => {
  async function createUnlistableStore(): Promise<FakeKeyValueStore> {
    const keyValueStore = await createStoreWith(createSampleLibrary());
    jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
    return keyValueStore;
  }

  it('says that the library could not be opened', async () => {
    const { getLibrary } = await createLibraryFixture(await createUnlistableStore());

    expect(getLibrary().loadWarning).toMatch(/^Your library couldn't be opened\./);
  });

  it('keeps every record through a save and a relaunch', async () => {
    expect((await saveAndRelaunch(await createUnlistableStore())).workouts).toHaveLength(5);
  });
});

describe('after a rejected write', () => {
  async function rejectSave() {
    const fixture = await createLibraryFixture(await createStoreWith(createSampleLibrary()));
    fixture.keyValueStore.isRejectingWrites = true;
    fixture.getLibrary().saveWorkout(draft);
    await flushPromises();
    fixture.keyValueStore.isRejectingWrites = false;
    return fixture;
  }

  it('keeps the workout in memory', async () => {
    expect((await rejectSave()).getLibrary().workouts[0]?.name).toBe('Test');
  });

  it('stores the workout with the next save', async () => {
    const { getLibrary, keyValueStore } = await rejectSave();

    getLibrary().saveWorkout({ ...draft, id: 'next', name: 'Next' });
    await flushPromises();

    expect((await createLibraryFixture(keyValueStore)).getLibrary().workouts).toHaveLength(6);
  });
});

describe('an oversized record', () => {
  const segment = createRounds({ stationNames: Array<string>(99).fill('柔'.repeat(40)) });
  const oversizedEdit = {
    ...draft,
    id: 'open-mat',
    segments: Array.from({ length: 160 }, () => segment),
  };

  it('is refused by its size in bytes', async () => {
    const { getLibrary } = await createLibraryFixture();

    expect(getLibrary().saveWorkout(oversizedEdit)).toEqual({
      name: null,
      segments: 'This workout is too large to save. Split it in two.',
    });
  });

  it('leaves the stored workouts as they were through a save and a relaunch', async () => {
    const keyValueStore = await createStoreWith(createSampleLibrary());
    (await createLibraryFixture(keyValueStore)).getLibrary().saveWorkout(oversizedEdit);

    const { workouts } = await saveAndRelaunch(keyValueStore);

    expect(workouts.slice(1)).toEqual(createSampleLibrary().workouts);
  });
});
