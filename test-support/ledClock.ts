/** Drives the fake LED clock beside the rendered app. */
import { act } from '@testing-library/react-native';

import { FAKE_CLOCK } from '../dev/fakeClock/fakeClockLink';
import type { FakeSwitches } from '../dev/fakeClock/fakeSwitches';

import { advanceTime, flushUpdates, launchApp, tapControl } from './app';
import { createFakePhone, type FakePhone } from './fakePhone';

export async function setClockSwitches(
  phone: FakePhone,
  changes: Partial<FakeSwitches>,
): Promise<void> {
  act(() => phone.clockLink.setSwitches(changes));
  await flushUpdates();
}

/** Returns the frames written since the last call, without their sequence numbers. */
export function takeCommands({ clockLink }: FakePhone): string[] {
  return clockLink.frameLog.splice(0).map(({ text }) => text.replace(/^\S+ /, ''));
}

/** Launches the app and runs a whole scan, which takes 3 s, on the Device tab. */
export async function launchAndScan(
  switches: Partial<FakeSwitches> = {},
  phone = createFakePhone(),
): Promise<FakePhone> {
  phone.clockLink.setSwitches(switches);
  await launchApp(phone);
  await tapControl('Device', 'tab');
  await tapControl('Scan for clocks');
  await advanceTime(phone, 3000);
  return phone;
}

/** Connects the fake clock by 18:45:04, discards the frames so far and opens the tab `tabName`. */
export async function launchConnectedApp(
  tabName = 'Home',
  phone = createFakePhone(),
): Promise<FakePhone> {
  await launchAndScan({}, phone);
  await tapControl(FAKE_CLOCK.name);
  await advanceTime(phone, 1000);
  await tapControl(tabName, 'tab');
  takeCommands(phone);
  return phone;
}
