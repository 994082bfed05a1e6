import { act } from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  killApp,
  launchApp,
  moveToBackground,
  moveToForeground,
  readRun,
  readText,
  startMode,
  tapControl,
} from '../../../test-support/app';
import type { FakePhone } from '../../../test-support/fakePhone';

async function relaunchAfter(phone: FakePhone, durationMs: number): Promise<void> {
  await killApp(phone);
  await phone.time.advance(durationMs);
  phone.audioOutput.playedCues.length = 0;
  await launchApp(phone);
}

it('opens Run where a running timer would have been after a kill', async () => {
  const phone = await launchApp();
  await startMode('Randori');

  await relaunchAfter(phone, 438_000);

  expect(readRun()).toBe('WORK 2/5 3:42');
});

it('opens Run on the same time after a kill while paused', async () => {
  const phone = await launchApp();
  await startMode('Randori');
  await advanceTime(phone, 78_000);
  await tapControl('Pause');

  await relaunchAfter(phone, 3_600_000);

  expect(readRun()).toBe('WORK 1/5 3:42');
});

it('shows DONE without a sound when the run ended while the app was killed', async () => {
  const phone = await launchApp();
  await startMode('Randori');

  await relaunchAfter(phone, 3_600_000);

  expect(readText('run-phase')).toBe('DONE');
  expect(phone.audioOutput.playedCues).toEqual([]);
});

it('opens Run when a notification is tapped', async () => {
  const phone = await launchApp();
  await startMode('Randori');
  await tapControl('Leave timer');
  await tapControl('Keep running');
  await moveToBackground(phone);
  await advanceTime(phone, 305_000);

  await moveToForeground(phone);
  act(() => phone.notifications.tap());
  await flushUpdates();

  expect(readRun()).toBe('REST 1/5 0:55');
});
