import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  launchApp,
  queryControl,
  tapControl,
} from '../../../test-support/app';
import { createFakePhone } from '../../../test-support/fakePhone';
import {
  launchAndScan,
  launchConnectedApp,
  setClockSwitches,
} from '../../../test-support/ledClock';

describe('before a scan', () => {
  it('invites a scan on the first visit, without asking for the permission', async () => {
    const phone = createFakePhone();
    phone.clockLink.setSwitches({ permission: 'undetermined' });
    await launchApp(phone);

    await tapControl('Device', 'tab');

    expect(screen.getByRole('heading', { name: 'Connect your LED clock' })).toBeVisible();
    expect(phone.clockLink.getSwitches().permission).toBe('undetermined');
  });

  it('asks again for a permission that was reset, and then reconnects', async () => {
    const phone = await launchConnectedApp('Device');
    await setClockSwitches(phone, { permission: 'undetermined' });
    expect(screen.getByRole('heading', { name: 'Allow Bluetooth access' })).toBeVisible();

    await tapControl('Continue');
    await advanceTime(phone, 1000);

    expect(getControl('Disconnect')).toBeVisible();
  });
});

describe('a scan without a result', () => {
  it.each([
    ['Bluetooth access is off', { permission: 'denied' }],
    ['Turn on Bluetooth', { isBluetoothOn: false }],
    ["Bluetooth isn't available", { isSupported: false }],
    ['Turn on Location', { isLocationOn: false }],
    ["The scan didn't work", { shouldFailScans: true }],
    ['No clocks found', { isPowered: false }],
  ] as const)('says "%s" with %o', async (title, switches) => {
    await launchAndScan(switches);

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });

  it('opens the system settings when the permission is denied', async () => {
    const phone = await launchAndScan({ permission: 'denied' });

    await tapControl('Open settings');

    expect(phone.systemSettings.openCount).toBe(1);
  });

  it('offers the scan again once Bluetooth is on', async () => {
    const phone = await launchAndScan({ isBluetoothOn: false });

    await setClockSwitches(phone, { isBluetoothOn: true });

    expect(getControl('Scan for clocks')).toBeVisible();
  });

  it('finds a clock that was switched on since the last scan', async () => {
    const phone = await launchAndScan({ isPowered: false });
    await setClockSwitches(phone, { isPowered: true });

    await tapControl('Scan again');
    await advanceTime(phone, 300);

    expect(getControl('Main hall')).toBeVisible();
  });
});

describe('a scan in progress', () => {
  async function startScan() {
    const phone = await launchApp();
    await tapControl('Device', 'tab');
    await tapControl('Scan for clocks');
    return phone;
  }

  it('says that it is looking until it ends', async () => {
    const phone = await startScan();

    await advanceTime(phone, 2999);
    expect(screen.getByText('Looking for clocks…')).toBeVisible();
    await advanceTime(phone, 1);

    expect(screen.queryByText('Looking for clocks…')).toBeNull();
  });

  it('stops on request and keeps its results', async () => {
    const phone = await startScan();
    await advanceTime(phone, 300);

    await tapControl('Stop scan');

    expect(screen.queryByText('Looking for clocks…')).toBeNull();
    expect(getControl('Main hall')).toBeVisible();
  });

  it('stops when the user leaves the tab', async () => {
    const phone = await startScan();

    await tapControl('Home', 'tab');
    await advanceTime(phone, 300);
    await tapControl('Device', 'tab');

    expect(getControl('Scan for clocks')).toBeVisible();
  });
});

describe('results', () => {
  it('lists each clock with its name and signal', async () => {
    await launchAndScan({ isDistantClockOn: true });

    expect(getControl('Main hall, Good signal')).toBeVisible();
    expect(getControl('Mat 2, Fair signal')).toBeVisible();
  });

  it('leaves the connected clock out of the other clocks nearby', async () => {
    const phone = await launchAndScan({ isDistantClockOn: true });

    await tapControl('Main hall');
    await advanceTime(phone, 1000);

    expect(queryControl('Main hall')).toBeNull();
    expect(getControl('Mat 2')).toBeVisible();
  });

  it('says below the connected clock that no other was found', async () => {
    const phone = await launchConnectedApp('Device');

    await tapControl('Scan again');
    await advanceTime(phone, 3000);

    expect(screen.getByText('No other clocks found')).toBeVisible();
    expect(getControl('Disconnect')).toBeVisible();
  });
});
