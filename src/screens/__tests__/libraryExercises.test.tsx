import { screen } from '@testing-library/react-native';

import { createExercise, createWorkout } from '../../../dev/sampleLibrary';
import {
  getControl,
  readText,
  relaunchApp,
  setFields,
  tapControl,
  typeText,
} from '../../../test-support/app';
import type { FakePhone } from '../../../test-support/fakePhone';
import {
  chooseItemAction,
  EMPTY_LIBRARY,
  openLibrary,
  readItemLabels,
  readItemNames,
} from '../../../test-support/library';
import { createCountdown } from '../../../test-support/segments';
import type { Library } from '../../domain/library/libraryItem';

async function openExercises(library?: Library): Promise<FakePhone> {
  const phone = await openLibrary(library);
  await tapControl('Exercises', 'tab');
  return phone;
}

it('has an empty state of its own', async () => {
  await openExercises(EMPTY_LIBRARY);

  expect(screen.getByText('No saved exercises yet')).toBeVisible();
});

it('creates the first exercise from the empty state', async () => {
  await openExercises(EMPTY_LIBRARY);

  await tapControl('Create');
  await tapControl('Countdown');
  await typeText('Name', 'Wall sit');
  await setFields({ duration: '130' });
  await tapControl('Save');

  expect(readItemLabels()).toEqual(['Wall sit, 1:30 · 1 segment']);
});

it('creates a further exercise from the floating button', async () => {
  await openExercises();

  await tapControl('New exercise');
  await tapControl('Tabata');
  await typeText('Name', 'Squats');
  await tapControl('Save');

  expect(readItemNames()).toEqual(['Squats', 'Burpee Tabata', 'Skipping', 'Plank hold']);
});

it('runs an exercise under its name', async () => {
  await openExercises();

  await tapControl('Burpee Tabata');

  expect(screen.getByRole('heading', { name: 'Burpee Tabata' })).toBeVisible();
  expect(readText('run-time')).toBe('0:20');
});

it('keeps a new name and time across a relaunch', async () => {
  const phone = await openExercises();

  await chooseItemAction('Skipping', 'Edit');
  await typeText('Name', 'Rope');
  await setFields({ duration: '300' });
  await tapControl('Save');
  await relaunchApp(phone);
  await tapControl('Library', 'tab');
  await tapControl('Exercises', 'tab');

  expect(readItemLabels()[1]).toBe('Rope, 3:00 · 1 segment');
});

it.each([
  ['an empty name', ' ', 'Enter a name.'],
  ['a name of 41 characters', 'x'.repeat(41), 'Use 40 characters or fewer. This has 41.'],
  ['a duplicate name', 'plank HOLD', 'You already have an exercise with this name.'],
])('rejects %s inline and keeps the draft', async (_, name, expectedError) => {
  await openExercises();

  await chooseItemAction('Skipping', 'Edit');
  await typeText('Name', name);
  await tapControl('Save');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(screen.getByLabelText('Name').props.value).toBe(name);
});

it('duplicates an exercise', async () => {
  await openExercises();

  await chooseItemAction('Skipping', 'Duplicate');

  expect(readItemLabels()[0]).toBe('Skipping (2), 4:30 · 1 segment');
});

it('leaves a workout alone when an exercise that it copied is deleted', async () => {
  const segment = createCountdown(90);
  await openExercises({
    workouts: [createWorkout('Legs', [segment])],
    exercises: [createExercise('Wall sit', segment)],
  });

  await chooseItemAction('Wall sit', 'Delete');
  await tapControl('Delete');
  expect(readItemNames()).toEqual([]);
  await tapControl('Workouts', 'tab');

  expect(getControl('Legs, 1:30 · 1 segment')).toBeVisible();
});
