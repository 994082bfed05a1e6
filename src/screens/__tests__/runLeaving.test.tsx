import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  launchApp,
  queryControl,
  readRun,
  readText,
  startMode,
  tapControl,
} from '../../../test-support/app';

async function leaveRunningRandori() {
  const phone = await launchApp();
  await startMode('Randori');
  await tapControl('Leave timer');
  return phone;
}

it('stays on Run when the question is cancelled', async () => {
  await leaveRunningRandori();

  await tapControl('Cancel');

  expect(readRun()).toBe('WORK 1/5 5:00');
});

it('ends the run on Stop timer', async () => {
  const phone = await leaveRunningRandori();

  await tapControl('Stop timer');
  await advanceTime(phone, 600_000);

  expect(queryControl('Return to timer')).toBeNull();
  expect(phone.audioOutput.playedCues).toEqual(['workStart']);
});

it('returns through the banner to a run that kept running', async () => {
  const phone = await leaveRunningRandori();
  await tapControl('Keep running');
  await advanceTime(phone, 438_000);
  expect(screen.getByText('3:42')).toBeOnTheScreen();

  await tapControl('Return to timer, WORK · Round 2/5');

  expect(readRun()).toBe('WORK 2/5 3:42');
});

it('pauses from the banner', async () => {
  await leaveRunningRandori();
  await tapControl('Keep running');

  await tapControl('Pause');

  expect(getControl('Return to timer, PAUSED · Round 1/5')).toBeOnTheScreen();
});

it('leaves a paused run without asking, and keeps it in the banner', async () => {
  await launchApp();
  await startMode('Countdown');
  await tapControl('Pause');

  await tapControl('Leave timer');

  expect(getControl('Return to timer, PAUSED · Countdown')).toBeOnTheScreen();
});

it('shows the totals of a run that finished behind the banner', async () => {
  const phone = await leaveRunningRandori();
  await tapControl('Keep running');
  await advanceTime(phone, 29 * 60_000);

  await tapControl('Return to timer, DONE · Randori');

  expect(readText('run-elapsed')).toBe('29:00');
});

it('shows no banner after a finished run is closed', async () => {
  const phone = await launchApp();
  await startMode('Countdown');
  await advanceTime(phone, 60_000);

  await tapControl('Close');

  expect(queryControl('Return to timer')).toBeNull();
});

it('asks before another timer replaces the run', async () => {
  await leaveRunningRandori();
  await tapControl('Keep running');
  await startMode('Tabata');
  expect(
    screen.getByText('Randori is still running. Only one timer runs at a time.'),
  ).toBeOnTheScreen();

  await tapControl('Replace timer');

  expect(readRun()).toBe('WORK 1/8 0:20');
});

it('keeps the screen awake on any screen until the timer pauses', async () => {
  const phone = await leaveRunningRandori();
  await tapControl('Keep running');
  expect(phone.isScreenKeptAwake).toBe(true);

  await tapControl('Pause');

  expect(phone.isScreenKeptAwake).toBe(false);
});
