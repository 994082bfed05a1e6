import { screen } from '@testing-library/react-native';

import { advanceTime, readRun, readText, tapControl } from '../../../test-support/app';
import type { FakePhone } from '../../../test-support/fakePhone';
import { chooseItemAction, openLibrary } from '../../../test-support/library';
import type { Workout } from '../../domain/library/libraryItem';

function readLastRunAt(phone: FakePhone, workoutId: string): string | null {
  const text = phone.keyValueStore.values.get(`workout/${workoutId}`) ?? '';
  return (JSON.parse(text) as { data: Workout }).data.lastRunAt;
}

/** Returns to the Library 20 s into "Bag rounds", which keeps running. */
async function leaveBagRoundsRunning(): Promise<void> {
  const phone = await openLibrary();
  await tapControl('Bag rounds');
  await tapControl('Start');
  await advanceTime(phone, 20_000);
  await tapControl('Leave timer');
  await tapControl('Keep running');
}

it('opens Run idle from a row', async () => {
  await openLibrary();

  await tapControl('Bag rounds');

  expect(readRun()).toBe('READY 1/6 3:00');
});

it('leaves lastRunAt unset while the run is idle', async () => {
  const phone = await openLibrary();

  await tapControl('Bag rounds');

  expect(readLastRunAt(phone, 'bag-rounds')).toBeNull();
});

it('sets lastRunAt when the run starts', async () => {
  const phone = await openLibrary();
  await tapControl('Bag rounds');

  await tapControl('Start');

  expect(readLastRunAt(phone, 'bag-rounds')).toBe(new Date(2027, 0, 12, 18, 45).toISOString());
});

it('returns to the run from the row of the workout that is running', async () => {
  await leaveBagRoundsRunning();

  await tapControl('Bag rounds');

  expect(readRun()).toBe('WORK 1/6 2:40');
});

it('returns to the run from the favourite of the workout that is running', async () => {
  await leaveBagRoundsRunning();
  await tapControl('Home', 'tab');

  await tapControl('Bag rounds');

  expect(readRun()).toBe('WORK 1/6 2:40');
});

it('asks before another workout replaces the run', async () => {
  await leaveBagRoundsRunning();

  await tapControl('Open mat');

  expect(screen.getByText('Replace the current timer?')).toBeOnTheScreen();
});

it('keeps a run going when its workout is deleted', async () => {
  await leaveBagRoundsRunning();

  await chooseItemAction('Bag rounds', 'Delete');
  await tapControl('Delete');
  await tapControl('Return to timer');

  expect(readText('run-time')).toBe('2:40');
});
