import { screen } from '@testing-library/react-native';

import { createWorkout } from '../../../dev/sampleLibrary';
import { launchApp, readRun, tap } from '../../../test-support/app';
import { chooseItemAction, openLibrary, readItemNames } from '../../../test-support/library';
import { createRounds } from '../../../test-support/segments';

it('acceptance check 8: a starred workout appears in Favourites and opens Run', async () => {
  await openLibrary({ workouts: [createWorkout('Test', [createRounds()])], exercises: [] });

  await tap('Star Test');
  await tap('Home', 'tab');
  expect(readItemNames()).toEqual(['Test']);
  await tap('Test');

  expect(readRun()).toBe('READY 1/5 5:00');
});

it('says how to add a favourite when there is none', async () => {
  await launchApp();

  expect(screen.getByText('Star a workout to pin it here.')).toBeVisible();
});

it('lists starred workouts, then starred exercises', async () => {
  await openLibrary();
  await tap('Exercises', 'tab');

  await tap('Star Plank hold');
  await tap('Home', 'tab');

  expect(readItemNames()).toEqual(['Tuesday Judo', 'Bag rounds', 'Burpee Tabata', 'Plank hold']);
});

it('drops a workout whose star is removed', async () => {
  await openLibrary();

  await tap('Star Bag rounds');
  await tap('Home', 'tab');

  expect(readItemNames()).toEqual(['Tuesday Judo', 'Burpee Tabata']);
});

it('drops a workout that is deleted', async () => {
  await openLibrary();

  await chooseItemAction('Tuesday Judo', 'Delete');
  await tap('Delete');
  await tap('Home', 'tab');

  expect(readItemNames()).toEqual(['Bag rounds', 'Burpee Tabata']);
});
