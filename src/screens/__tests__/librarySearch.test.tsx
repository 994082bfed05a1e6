import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { generateLibrary } from '../../../dev/sampleLibrary';
import { tapControl, typeText } from '../../../test-support/app';
import { chooseItemAction, openLibrary, readItemNames } from '../../../test-support/library';

async function searchWorkouts(query: string): Promise<void> {
  await openLibrary(generateLibrary(11, 1));
  await typeText('Search workouts', query);
}

it('has no search field for ten rows', async () => {
  await openLibrary(generateLibrary(10, 1));

  expect(screen.queryByLabelText('Search workouts')).toBeNull();
});

it('filters eleven rows by name', async () => {
  await searchWorkouts('work 1');

  expect(readItemNames()).toEqual(['Workout 1', 'Workout 10', 'Workout 11']);
});

it('says when nothing matches', async () => {
  await searchWorkouts('karate');

  expect(screen.getByText('No matching workouts')).toBeVisible();
});

it('restores the list when the search is cleared', async () => {
  await searchWorkouts('karate');

  await tapControl('Clear search');

  expect(readItemNames()[0]).toBe('Workout 1');
});

it('clears a search that would hide a new workout', async () => {
  await searchWorkouts('7');

  await tapControl('Library options');
  await tapControl('Browse templates');
  await tapControl('Judo class');
  await tapControl('Add to my workouts');

  expect(readItemNames()[0]).toBe('Judo class');
});

it('shows every row once a deletion removes the search field', async () => {
  await searchWorkouts('7');

  await chooseItemAction('Workout 7', 'Delete');
  await tapControl('Delete');

  expect(readItemNames()).toHaveLength(10);
});

it('dismisses the keyboard when a result opens', async () => {
  await searchWorkouts('7');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await tapControl('Workout 7');

  expect(dismissKeyboard).toHaveBeenCalled();
});
