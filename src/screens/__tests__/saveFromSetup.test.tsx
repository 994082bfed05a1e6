import { screen } from '@testing-library/react-native';

import { createSampleLibrary, generateLibrary } from '../../../dev/sampleLibrary';
import {
  getControl,
  launchApp,
  readText,
  setFields,
  tapControl,
  typeText,
} from '../../../test-support/app';
import {
  launchAppWith,
  readSegmentNames,
  readStoredItems,
  readStoredNames,
} from '../../../test-support/builder';

async function saveAsExercise(name: string): Promise<void> {
  await tapControl('Save as exercise');
  await typeText('Name', name);
  await tapControl('Save');
}

async function openWorkoutPicker(library = createSampleLibrary()) {
  const phone = await launchAppWith(library);
  await tapControl('Tabata');
  await tapControl('Add to workout');
  return phone;
}

describe('Save as exercise', () => {
  it('stores the entered values under the name and says so', async () => {
    const phone = await launchApp();
    await tapControl('Randori');
    await setFields({ work: '400', rounds: '7' });

    await saveAsExercise(' Shiai ');

    expect(screen.getByText('Exercise saved to your library')).toBeOnTheScreen();
    expect(readStoredItems(phone, 'exercise')).toMatchObject([
      { name: 'Shiai', segment: { mode: 'randori', workSec: 240, rounds: 7 } },
    ]);
  });

  it('creates another exercise each time', async () => {
    const phone = await launchApp();
    await tapControl('Randori');

    await saveAsExercise('Light');
    await saveAsExercise('Hard');

    expect(readStoredNames(phone, 'exercise')).toEqual(['Light', 'Hard']);
  });

  it.each([
    ['an empty', '', 'Enter a name.'],
    ['a 41-character', 'x'.repeat(41), 'Use 40 characters or fewer. This has 41.'],
    ['a duplicate', 'skipping', 'You already have an exercise with this name.'],
  ])('refuses %s name and keeps the text', async (_kind, name, expectedMessage) => {
    const phone = await launchAppWith(createSampleLibrary());
    await tapControl('Randori');

    await saveAsExercise(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
    expect(phone.keyValueStore.writtenKeys).toEqual([]);
  });
});

describe('Add to workout', () => {
  it('opens a new workout at once when none is saved', async () => {
    await launchApp();
    await tapControl('Countdown');
    await setFields({ duration: '430' });

    await tapControl('Add to workout');

    expect(readSegmentNames()).toEqual(['Countdown']);
    expect(readText('total-duration')).toBe('4:30');
  });

  it('offers a new workout beside the saved ones', async () => {
    await openWorkoutPicker();

    await tapControl('New workout');

    expect(readSegmentNames()).toEqual(['Tabata']);
  });

  it('appends the segment to the picked workout', async () => {
    await openWorkoutPicker();

    await tapControl('Bag rounds');

    expect(readSegmentNames()).toEqual(['Heavy bag', 'Tabata']);
  });

  it('appends the same mode to one workout twice', async () => {
    await openWorkoutPicker();
    await tapControl('Bag rounds');
    await tapControl('Save');
    await tapControl('Home', 'tab');
    await tapControl('Tabata');
    await tapControl('Add to workout');

    await tapControl('Bag rounds');

    expect(readSegmentNames()).toEqual(['Heavy bag', 'Tabata', 'Tabata']);
  });

  it('treats the appended segment as an unsaved change', async () => {
    const phone = await openWorkoutPicker();
    await tapControl('Bag rounds');

    await tapControl('Back');
    await tapControl('Discard');

    expect(getControl('Add to workout')).toBeOnTheScreen();
    expect(phone.keyValueStore.writtenKeys).toEqual([]);
  });

  it("ends on the Library's Workouts list after Save, even when Exercises was open", async () => {
    await launchAppWith(createSampleLibrary());
    await tapControl('Library', 'tab');
    await tapControl('Exercises', 'tab');
    await tapControl('Home', 'tab');
    await tapControl('Tabata');
    await tapControl('Add to workout');
    await tapControl('Open mat');

    await tapControl('Save');

    expect(getControl('Workouts', 'tab')).toBeSelected();
  });

  it('renders only the first of 1,000 workouts', async () => {
    await openWorkoutPicker(generateLibrary(1000, 1));

    expect(screen.getAllByText(/^Workout \d+$/)).toHaveLength(10);
  });

  it('finds one of 1,000 workouts by name', async () => {
    await openWorkoutPicker(generateLibrary(1000, 1));

    await typeText('Search', '987');
    await tapControl('Workout 987');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Workout 987');
  });
});
