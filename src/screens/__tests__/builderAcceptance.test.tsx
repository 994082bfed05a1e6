import { screen } from '@testing-library/react-native';

import { createWorkout } from '../../../dev/sampleLibrary';
import {
  advanceTime,
  getControl,
  launchApp,
  queryControl,
  readRun,
  readText,
  relaunchApp,
  setFields,
  tapControl,
  typeText,
} from '../../../test-support/app';
import {
  addSegment,
  chooseWorkoutAction,
  launchAppWith,
  openNewWorkout,
  readStoredNames,
} from '../../../test-support/builder';
import { createCountdown } from '../../../test-support/segments';

function launchAppWithWorkout(name: string) {
  return launchAppWith({ workouts: [createWorkout(name, [createCountdown(5)])], exercises: [] });
}

it('acceptance check 5: a saved stopwatch and countdown advance to 2/2 and end after 10 s', async () => {
  const phone = await launchApp();
  await openNewWorkout();
  await typeText('Name', 'Test');
  await addSegment('Stopwatch', { cap: '5' });
  await addSegment('Countdown', { duration: '5' });
  await tapControl('Save');

  await tapControl('Test');
  await tapControl('Start');
  expect(readText('run-segment')).toContain('1/2');
  await advanceTime(phone, 5000);
  expect(readText('run-segment')).toContain('2/2');
  await advanceTime(phone, 5000);

  expect(['run-phase', 'run-elapsed'].map(readText)).toEqual(['DONE', '0:10']);
});

it('acceptance check 6: a rename survives a relaunch, and Delete empties the list', async () => {
  const phone = await launchAppWithWorkout('Test');
  await chooseWorkoutAction('Test', 'Edit');
  await typeText('Name', 'Test A');
  await tapControl('Save');

  await relaunchApp(phone);
  await tapControl('Library', 'tab');
  expect(getControl('Test A')).toBeOnTheScreen();
  expect(queryControl('Test')).toBeNull();
  await chooseWorkoutAction('Test A', 'Delete');
  await tapControl('Delete');

  expect(screen.getByText('No saved workouts yet')).toBeOnTheScreen();
});

it('acceptance check 7: a second "Test A" shows an inline error and creates no record', async () => {
  const phone = await launchAppWithWorkout('Test A');
  await openNewWorkout();
  await typeText('Name', 'Test A');
  await addSegment('Countdown');

  await tapControl('Save');

  expect(screen.getByText('You already have a workout with this name.')).toBeOnTheScreen();
  expect(readStoredNames(phone, 'workout')).toEqual(['Test A']);
});

it('gives every round its rest after rest was saved as off and set back to 0:30', async () => {
  const phone = await launchApp();
  await openNewWorkout();
  await typeText('Name', 'Rounds');
  await addSegment('Randori', { work: '100', rest: '0', rounds: '3' });
  await tapControl('Save');
  await chooseWorkoutAction('Rounds', 'Edit');
  expect(readText('total-duration')).toBe('3:00');

  await tapControl('Edit Randori');
  await setFields({ rest: '30' });
  await tapControl('Done');
  await tapControl('Run');

  await advanceTime(phone, 60_000);
  expect(readRun()).toBe('REST 1/3 0:30');
  await advanceTime(phone, 90_000);
  expect(readRun()).toBe('REST 2/3 0:30');
});
