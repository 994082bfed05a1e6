import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  moveToBackground,
  moveToForeground,
  readRun,
  readText,
  startMode,
} from '../../../test-support/app';

const MINUTE_MS = 60_000;

it('ends 18 × 5:00 without rest at 90:00 when every callback is up to 16 ms late', async () => {
  const phone = await launchApp();
  let callbackCount = 0;
  phone.time.getCallbackDelayMs = () => (callbackCount += 7) % 17;
  await startMode('Randori', { rest: '0', rounds: '18' });

  await advanceTime(phone, 90 * MINUTE_MS - 1);
  expect(readRun()).toBe('WORK 18/18 0:01');
  await advanceTime(phone, 17);

  expect([readText('run-phase'), readText('run-elapsed')]).toEqual(['DONE', '90:00']);
});

it('shows round 3 with 4:30 left, and plays no cue, after sleeping from 2:00 to 12:30', async () => {
  const phone = await launchApp();
  await startMode('Randori', { rounds: '15' });
  await advanceTime(phone, 2 * MINUTE_MS);

  await moveToBackground(phone);
  phone.audioOutput.setInterrupted(true);
  phone.time.isAsleep = true;
  await advanceTime(phone, 10.5 * MINUTE_MS);
  phone.audioOutput.setInterrupted(false);
  await moveToForeground(phone);

  expect(readRun()).toBe('WORK 3/15 4:30');
  expect(phone.audioOutput.playedCues).toEqual(['workStart']);
});

it.each([60, -60])(
  'keeps counting when the system time moves by %d minutes mid-round',
  async (minuteCount) => {
    const phone = await launchApp();
    await startMode('Randori');
    await advanceTime(phone, 10_000);

    phone.time.stepWallTime(minuteCount * MINUTE_MS);
    await advanceTime(phone, 2000);

    expect(readRun()).toBe('WORK 1/5 4:48');
  },
);

it('ends 3 × 3:00 with 1:00 rest at 11:00', async () => {
  const phone = await launchApp();
  await startMode('Randori', { work: '300', rounds: '3' });

  await advanceTime(phone, 11 * MINUTE_MS);

  expect([readText('run-phase'), readText('run-elapsed')]).toEqual(['DONE', '11:00']);
});

it('runs 10 × 1:00 with rest off in 10:00, with one cue per boundary and no REST', async () => {
  const phone = await launchApp();
  await startMode('Interval', { work: '100', rest: '0', rounds: '10' });

  for (let round = 1; round <= 10; round += 1) {
    expect(readRun()).toBe(`WORK ${round}/10 1:00`);
    await advanceTime(phone, MINUTE_MS);
  }

  expect(screen.getByTestId('run-elapsed')).toHaveTextContent('10:00');
  expect(
    phone.audioOutput.playedCues.filter((cue) => cue !== 'warning' && cue !== 'countdownTick'),
  ).toEqual([...Array<string>(10).fill('workStart'), 'finish']);
});

it('plays no warning in a 10 s rest with a 10 s warning', async () => {
  const phone = await launchApp();
  await startMode('Tabata');
  await advanceTime(phone, 19_999);
  phone.audioOutput.playedCues.length = 0;

  await advanceTime(phone, 6000);

  expect(phone.audioOutput.playedCues).toEqual(['restStart']);
});
