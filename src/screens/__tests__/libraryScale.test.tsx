import { screen } from '@testing-library/react-native';

import { createExercise, generateLibrary } from '../../../dev/sampleLibrary';
import { launchApp, tapControl, typeText } from '../../../test-support/app';
import type { FakePhone } from '../../../test-support/fakePhone';
import {
  chooseItemAction,
  createPhoneWith,
  openLibrary,
  readItemNames,
} from '../../../test-support/library';
import { createCountdown } from '../../../test-support/segments';
import * as itemActions from '../../features/library/useItemActions';

/** Every render of a row calls `useItemActions` with its item. */
const rowRenders = jest.spyOn(itemActions, 'useItemActions');

function readRenderedRowIds(): string[] {
  return [...new Set(rowRenders.mock.calls.map(([item]) => item.id))];
}

async function openLargeLibrary(): Promise<FakePhone> {
  const phone = await openLibrary(generateLibrary(1000, 3));
  rowRenders.mockClear();
  return phone;
}

async function renameItem(name: string, newName: string): Promise<void> {
  await chooseItemAction(name, 'Edit');
  await typeText('Name', newName);
  await tapControl('Save');
}

it('mounts 10 rows of 1,000 workouts', async () => {
  await openLargeLibrary();

  expect(readItemNames()).toHaveLength(10);
});

it('mounts 4 cards of 1,000 favourites', async () => {
  const workouts = generateLibrary(1000, 3).workouts.map((item) => ({ ...item, favourite: true }));

  await launchApp(await createPhoneWith({ workouts, exercises: [] }));

  expect(readItemNames()).toHaveLength(4);
});

it('draws at most 60 timeline bars for 1,000 segments', async () => {
  await openLibrary(generateLibrary(1, 1000));

  const timeline = screen.getByTestId('timeline', { includeHiddenElements: true });
  expect(timeline.children.length).toBeLessThanOrEqual(60);
});

it('writes one key and renders one row for a star among 1,000 workouts', async () => {
  const phone = await openLargeLibrary();

  await tapControl('Star Workout 3');

  expect(phone.keyValueStore.writtenKeys).toEqual(['workout/workout-3']);
  expect(readRenderedRowIds()).toEqual(['workout-3']);
});

it('writes one key and renders one row for an edit among 1,000 workouts', async () => {
  const phone = await openLargeLibrary();

  await renameItem('Workout 3', 'Sparring');

  expect(phone.keyValueStore.writtenKeys).toEqual(['workout/workout-3']);
  expect(readRenderedRowIds()).toEqual(['workout-3']);
});

it('writes one key and renders one row for an edit among 1,000 exercises', async () => {
  const exercises = Array.from({ length: 1000 }, (_, index) =>
    createExercise(`Drill ${index + 1}`, createCountdown(60), index),
  );
  const phone = await openLibrary({ workouts: [], exercises });
  await tapControl('Exercises', 'tab');
  rowRenders.mockClear();

  await renameItem('Drill 3', 'Wall sit');

  expect(phone.keyValueStore.writtenKeys).toEqual(['exercise/drill-3']);
  expect(readRenderedRowIds()).toEqual(['drill-3']);
});
