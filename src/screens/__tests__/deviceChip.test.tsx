import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  launchApp,
  readText,
  relaunchApp,
  startMode,
  tapControl,
} from '../../../test-support/app';
import type { FakePhone } from '../../../test-support/fakePhone';
import { launchConnectedApp, setClockSwitches } from '../../../test-support/ledClock';

const FULL_SCREEN_VIEWS: [string, () => Promise<void>][] = [
  ['Run', () => startMode('Countdown')],
  ['Clock mode', () => tapControl('Clock')],
];

/** Opens Home in a process that has not checked Bluetooth, with a disconnected clock. */
async function launchDisconnectedApp(): Promise<FakePhone> {
  const phone = await launchConnectedApp('Device');
  await tapControl('Disconnect');
  await relaunchApp(phone);
  return phone;
}

describe('on Home', () => {
  it('opens the Device tab for a user without a clock', async () => {
    await launchApp();

    await tapControl('Disconnected, LED clock');

    expect(getControl('Scan for clocks')).toBeVisible();
  });

  it('opens the Device tab while connected', async () => {
    await launchConnectedApp();

    await tapControl('Connected, LED clock');

    expect(getControl('Disconnect')).toBeVisible();
  });

  it('connects the remembered clock and stays on Home', async () => {
    const phone = await launchDisconnectedApp();

    await tapControl('Disconnected, LED clock, try again');
    await advanceTime(phone, 1000);

    expect(readText('clock-status')).toBe('Connected');
    expect(getControl('Home', 'tab')).toBeSelected();
  });

  it.each([
    ['Turn on Bluetooth', { isBluetoothOn: false }],
    ['Bluetooth access is off', { permission: 'denied' }],
  ] as const)('opens "%s" when it cannot connect with %o', async (title, switches) => {
    const phone = await launchDisconnectedApp();
    await setClockSwitches(phone, switches);

    await tapControl('Disconnected');

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });
});

describe.each(FULL_SCREEN_VIEWS)('on %s', (_viewName, openView) => {
  it('is hidden from a user without a clock', async () => {
    await launchApp();

    await openView();

    expect(screen.queryByTestId('clock-status')).toBeNull();
  });

  it('shows the connection', async () => {
    await launchConnectedApp();

    await openView();

    expect(readText('clock-status')).toBe('Connected');
  });

  it('says in a toast that Bluetooth is off', async () => {
    const phone = await launchDisconnectedApp();
    await setClockSwitches(phone, { isBluetoothOn: false });
    await openView();

    await tapControl('Disconnected');

    expect(screen.getByText('Turn on Bluetooth')).toBeVisible();
  });
});
