import { screen } from '@testing-library/react-native';

import { createWorkout } from '../../../dev/sampleLibrary';
import { launchApp, readRun, tapControl } from '../../../test-support/app';
import { chooseItemAction, openLibrary, readItemNames } from '../../../test-support/library';
import { createRounds } from '../../../test-support/segments';

it('acceptance check 8: a starred workout appears in Favourites and opens Run', async () => {
  await openLibrary({ workouts: [createWorkout('Test', [createRounds()])], exercises: [] });

  await tapControl('Star Test');
  await tapControl('Home', 'tab');
  expect(readItemNames()).toEqual(['Test']);
  await tapControl('Test');

  expect(readRun()).toBe('READY 1/5 5:00');
});

it('says how to add a favourite when there is none', async () => {
  await launchApp();

  expect(screen.getByText('Star a workout to pin it here.')).toBeVisible();
});

it('lists starred workouts, then starred exercises', async () => {
  await openLibrary();
  await tapControl('Exercises', 'tab');

  await tapControl('Star Plank hold');
  await tapControl('Home', 'tab');

  expect(readItemNames()).toEqual(['Tuesday Judo', 'Bag rounds', 'Burpee Tabata', 'Plank hold']);
});

it('drops a workout whose star is removed', async () => {
  await openLibrary();

  await tapControl('Star Bag rounds');
  await tapControl('Home', 'tab');

  expect(readItemNames()).toEqual(['Tuesday Judo', 'Burpee Tabata']);
});

it('drops a workout that is deleted', async () => {
  await openLibrary();

  await chooseItemAction('Tuesday Judo', 'Delete');
  await tapControl('Delete');
  await tapControl('Home', 'tab');

  expect(readItemNames()).toEqual(['Bag rounds', 'Burpee Tabata']);
});
