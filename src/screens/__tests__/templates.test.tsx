import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, getControl, readText, tapControl } from '../../../test-support/app';
import type { FakePhone } from '../../../test-support/fakePhone';
import {
  EMPTY_LIBRARY,
  openLibrary,
  readItemLabels,
  readItemNames,
} from '../../../test-support/library';

async function previewStationCircuit(): Promise<FakePhone> {
  const phone = await openLibrary(EMPTY_LIBRARY);
  await tapControl('Browse templates');
  await tapControl('Station circuit');
  return phone;
}

it('lists six templates', async () => {
  await openLibrary(EMPTY_LIBRARY);

  await tapControl('Browse templates');

  expect(screen.getAllByRole('button', { name: /segments/ })).toHaveLength(6);
});

it('previews the segments, stations and total of a template', async () => {
  await previewStationCircuit();

  expect(screen.getByText('3 sets of 6 × 0:45 · 0:15 rest')).toBeVisible();
  expect(screen.getByText(/^Kettlebell swings · Push-ups/)).toBeVisible();
  expect(readText('total-duration')).toBe('31:30');
});

it('stores nothing for a preview', async () => {
  const phone = await previewStationCircuit();

  expect(phone.keyValueStore.writtenKeys).toEqual([]);
});

it('adds a copy and shows it in the Library', async () => {
  await previewStationCircuit();

  await tapControl('Add to my workouts');

  expect(readItemLabels()).toEqual(['Station circuit, 31:30 · 3 segments']);
  expect(screen.getByText('Added Station circuit')).toBeOnTheScreen();
});

it('adds one copy for a double tap', async () => {
  await previewStationCircuit();
  const button = getControl('Add to my workouts');

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();

  expect(readItemNames()).toEqual(['Station circuit']);
});

it('numbers a second copy, and selects Workouts to show it', async () => {
  await previewStationCircuit();
  await tapControl('Add to my workouts');
  await tapControl('Exercises', 'tab');

  await tapControl('Library options');
  await tapControl('Browse templates');
  await tapControl('Station circuit');
  await tapControl('Add to my workouts');

  expect(readItemNames()).toEqual(['Station circuit (2)', 'Station circuit']);
});
