import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  killApp,
  launchApp,
  readText,
  startMode,
  tapControl,
} from '../../../test-support/app';
import { type FakePhone } from '../../../test-support/fakePhone';
import { launchConnectedApp } from '../../../test-support/ledClock';

/** Starts a 1:00 countdown and returns to Home. */
async function leaveCountdownRunning(): Promise<void> {
  await startMode('Countdown');
  await tapControl('Leave timer');
  await tapControl('Keep running');
}

/** Relaunches a connected app inside a Profiler, on the Device tab. */
async function launchProfiledApp() {
  const phone = await launchConnectedApp();
  await killApp(phone);
  const onCommit = jest.fn();
  await launchApp(phone, onCommit);
  await advanceTime(phone, 1000);
  await tapControl('Device', 'tab');
  return { phone, onCommit };
}

/** Counts over 5 s, one second at a time, so that `act` cannot merge the commits of two ticks. */
async function countWork(phone: FakePhone, onCommit: jest.Mock) {
  await advanceTime(phone, 1000);
  onCommit.mockClear();
  phone.time.jsCallbackCount = 0;
  for (let secondIndex = 0; secondIndex < 5; secondIndex += 1) await advanceTime(phone, 1000);
  return { commitCount: onCommit.mock.calls.length, timerCount: phone.time.jsCallbackCount };
}

it('follows the time of day', async () => {
  const phone = await launchConnectedApp('Device');

  await advanceTime(phone, 55_000);
  expect(readText('clock-preview')).toBe('18:45');
  await advanceTime(phone, 1000);

  expect(readText('clock-preview')).toBe('18:46');
});

it('uses the 12-hour format of Settings', async () => {
  await launchConnectedApp('Settings');
  await tapControl('12 h', 'tab');

  await tapControl('Device', 'tab');

  expect(readText('clock-preview')).toBe('6:45');
});

it('follows a running timer', async () => {
  const phone = await launchConnectedApp();
  await leaveCountdownRunning();
  await tapControl('Device', 'tab');

  await advanceTime(phone, 12_000);

  expect(readText('clock-preview')).toBe('0:48');
});

it('returns to the time of day when the timer has ended', async () => {
  const phone = await launchConnectedApp();
  await leaveCountdownRunning();
  await tapControl('Device', 'tab');

  await advanceTime(phone, 62_000);

  expect(readText('clock-preview')).toBe('18:46');
});

it('neither ticks nor renders once the tab is out of focus', async () => {
  const { phone, onCommit } = await launchProfiledApp();

  await tapControl('Home', 'tab');

  expect(screen.queryByTestId('clock-preview', { includeHiddenElements: true })).toBeNull();
  expect(await countWork(phone, onCommit)).toEqual({ commitCount: 0, timerCount: 0 });
});

it('shares the one timer and one commit a second of a running timer', async () => {
  const { phone, onCommit } = await launchProfiledApp();
  await tapControl('Home', 'tab');
  await leaveCountdownRunning();

  await tapControl('Device', 'tab');

  expect(await countWork(phone, onCommit)).toEqual({ commitCount: 5, timerCount: 5 });
});
