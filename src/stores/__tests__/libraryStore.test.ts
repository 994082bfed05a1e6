import { flushPromises } from '../../../dev/fakes/fakeSystemTime';
import { createSampleLibrary, generateLibrary } from '../../../dev/sampleLibrary';
import {
  createLibraryFixture,
  createStoreWith,
  getNames,
} from '../../../test-support/createLibraryFixture';
import { createCountdown, createRounds } from '../../../test-support/segments';
import { WORKOUT_TEMPLATES } from '../../domain/library/templates';
import type { LibraryState } from '../libraryStore';

const draft = { id: 'new', name: 'Test', segments: [createCountdown(5)] };

async function launchWithSamples() {
  const fixture = await createLibraryFixture(await createStoreWith(createSampleLibrary()));
  async function relaunchApp() {
    await flushPromises();
    return (await createLibraryFixture(fixture.keyValueStore)).getLibrary();
  }
  return { ...fixture, relaunchApp };
}

describe('saving', () => {
  it('starts empty on a fresh install', async () => {
    const { getLibrary } = await createLibraryFixture();

    expect(getLibrary()).toMatchObject({ workouts: [], exercises: [], loadWarning: null });
  });

  it('keeps a new workout first, with a trimmed name, after a relaunch', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();

    getLibrary().saveWorkout({ ...draft, name: ' Test ' });

    expect((await relaunchApp()).workouts[0]).toMatchObject({ ...draft, favourite: false });
  });

  it('creates one record when Save is tapped twice', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();

    const results = [getLibrary().saveWorkout(draft), getLibrary().saveWorkout(draft)];

    expect(results).toEqual([null, null]);
    expect((await relaunchApp()).workouts).toHaveLength(5);
  });

  it('keeps the star and position of an edited workout', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();

    getLibrary().saveWorkout({ ...draft, id: 'bag-rounds' });

    expect((await relaunchApp()).workouts[1]).toMatchObject({ name: 'Test', favourite: true });
  });

  it('keeps an edited exercise after a relaunch', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();
    const exercise = { id: 'skipping', name: 'Rope', segment: createCountdown(90) };

    getLibrary().saveExercise(exercise);

    expect((await relaunchApp()).exercises[1]).toMatchObject(exercise);
  });

  it.each([
    [{ name: '' }, 'Enter a name.', null],
    [{ name: 'a'.repeat(41) }, 'Use 40 characters or fewer. This has 41.', null],
    [{ name: 'open MAT' }, 'You already have a workout with this name.', null],
    [{ segments: [] }, null, 'Add at least one segment.'],
    [{ name: '', segments: [] }, 'Enter a name.', 'Add at least one segment.'],
    [
      { segments: [createRounds({ workSec: 6000 })] },
      null,
      'The work time of segment 1 must be from 0:01 to 99:59.',
    ],
  ])('refuses invalid draft %# and names the cause', async (changes, name, segments) => {
    const { getLibrary, relaunchApp } = await launchWithSamples();

    expect(getLibrary().saveWorkout({ ...draft, ...changes })).toEqual({ name, segments });
    expect((await relaunchApp()).workouts).toHaveLength(4);
  });

  it('refuses a duplicate exercise name', async () => {
    const { getLibrary } = await launchWithSamples();

    expect(
      getLibrary().saveExercise({ id: 'new', name: 'Skipping', segment: createRounds() }),
    ).toEqual({
      name: 'You already have an exercise with this name.',
      segments: null,
    });
  });
});

describe('item actions', () => {
  it('stars an exercise', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();

    getLibrary().toggleFavourite('skipping');

    expect((await relaunchApp()).exercises[1]).toMatchObject({ name: 'Skipping', favourite: true });
  });

  it('duplicates a workout without its star and last run', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();
    getLibrary().markWorkoutRun('tuesday-judo');

    getLibrary().duplicateItem('tuesday-judo');

    const [copy] = (await relaunchApp()).workouts;
    expect(copy).toMatchObject({ name: 'Tuesday Judo (2)', favourite: false, lastRunAt: null });
  });

  it('deletes an exercise and not the workout that copied it', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();

    getLibrary().deleteItem('skipping');

    const { exercises, workouts } = await relaunchApp();
    expect(getNames(exercises)).toEqual(['Burpee Tabata', 'Plank hold']);
    expect(workouts).toEqual(createSampleLibrary().workouts);
  });

  it('records a run without moving the workout', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();

    getLibrary().markWorkoutRun('open-mat');

    const lastRunAt = new Date(2027, 0, 12, 18, 45).toISOString();
    expect((await relaunchApp()).workouts[2]).toMatchObject({ name: 'Open mat', lastRunAt });
  });

  it('does not bring back a deleted workout that is run', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();

    getLibrary().deleteItem('open-mat');
    getLibrary().markWorkoutRun('open-mat');

    expect((await relaunchApp()).workouts).toHaveLength(3);
  });
});

describe.each(WORKOUT_TEMPLATES)('the template $name', (template) => {
  it('is added once by a double tap and opens after a relaunch', async () => {
    const { getLibrary, relaunchApp } = await launchWithSamples();

    getLibrary().addTemplateCopy(template, 'copy');
    getLibrary().addTemplateCopy(template, 'copy');

    const { workouts } = await relaunchApp();
    expect(workouts.slice(0, -4)).toMatchObject([{ name: template.name }]);
  });

  it('is numbered when its name is taken', async () => {
    const { getLibrary } = await createLibraryFixture();
    getLibrary().addTemplateCopy(template, 'first');

    expect(getLibrary().addTemplateCopy(template, 'second').name).toBe(`${template.name} (2)`);
  });
});

describe('with 1,000 workouts', () => {
  it('starts every read before the first one resolves', async () => {
    const keyValueStore = await createStoreWith(generateLibrary(1000, 1));
    const { getItem } = keyValueStore;
    const pendingKeys: string[] = [];
    keyValueStore.getItem = (key) =>
      key.startsWith('workout/') ? new Promise(() => pendingKeys.push(key)) : getItem(key);

    void createLibraryFixture(keyValueStore);
    await flushPromises();

    expect(pendingKeys).toHaveLength(1000);
  });

  it.each<[string, (library: LibraryState) => unknown]>([
    ['a star', (library) => library.toggleFavourite('workout-500')],
    ['an edit', (library) => library.saveWorkout({ ...draft, id: 'workout-500' })],
  ])('writes one key and replaces one object for %s', async (_, act) => {
    const keyValueStore = await createStoreWith(generateLibrary(1000, 1));
    const { getLibrary } = await createLibraryFixture(keyValueStore);
    const before = getLibrary();

    act(before);
    await flushPromises();

    const replaced = getLibrary().workouts.filter((item, index) => item !== before.workouts[index]);
    expect(replaced).toMatchObject([{ id: 'workout-500' }]);
    expect(keyValueStore.writtenKeys).toEqual(['workout/workout-500']);
  });
});
