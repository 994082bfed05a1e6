import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  readRun,
  readText,
  startMode,
  tapControl,
} from '../../../test-support/app';
import {
  launchAndScan,
  launchConnectedApp,
  setClockSwitches,
  takeCommands,
} from '../../../test-support/ledClock';

it('acceptance check 10: a denied permission is explained, and timers still run', async () => {
  const phone = await launchAndScan({ permission: 'denied' });
  expect(screen.getByText(/^Roundhouse needs Bluetooth to find your LED clock/)).toBeVisible();
  expect(getControl('Open settings')).toBeVisible();

  await tapControl('Home', 'tab');
  await startMode('Countdown');
  await advanceTime(phone, 10_000);

  expect(readRun()).toBe('WORK 1/1 0:50');
});

it('acceptance check 11: the clock receives a PAUSE frame within 2 s', async () => {
  const phone = await launchConnectedApp();
  await startMode('Countdown');
  await advanceTime(phone, 10_000);
  takeCommands(phone);

  await tapControl('Pause');
  await advanceTime(phone, 1999);

  expect(takeCommands(phone)).toEqual(['PAUSE P 0 W 1 10000 60']);
});

it('acceptance check 12: the chip shows Reconnecting and the timer continues', async () => {
  const phone = await launchConnectedApp();
  await startMode('Countdown');
  await advanceTime(phone, 10_000);

  await setClockSwitches(phone, { isPowered: false });
  await advanceTime(phone, 20_000);

  expect(readText('clock-status')).toBe('Reconnecting');
  expect(readRun()).toBe('WORK 1/1 0:30');
});
