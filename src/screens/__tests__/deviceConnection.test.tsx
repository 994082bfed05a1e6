import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  queryControl,
  readText,
  relaunchApp,
  tapControl,
} from '../../../test-support/app';
import {
  launchAndScan,
  launchConnectedApp,
  setClockSwitches,
  takeCommands,
} from '../../../test-support/ledClock';

describe('connecting', () => {
  it('shows the attempt as soon as a clock is tapped', async () => {
    await launchAndScan();

    await tapControl('Main hall');

    expect(screen.getByText('Connecting…')).toBeVisible();
    expect(readText('clock-status')).toBe('Connecting');
  });

  it('returns to the results on Cancel', async () => {
    const phone = await launchAndScan();
    await tapControl('Main hall');

    await tapControl('Cancel');
    await advanceTime(phone, 1000);

    expect(getControl('Main hall')).toBeVisible();
    expect(phone.clockLink.isConnected()).toBe(false);
  });

  it('shows the name and firmware of the connected clock', async () => {
    await launchConnectedApp('Device');

    expect(screen.getByRole('heading', { name: 'Main hall' })).toBeVisible();
    expect(screen.getByText('Firmware 1.0.0')).toBeVisible();
  });
});

describe('a failed connection', () => {
  async function failConnection(switches: Parameters<typeof setClockSwitches>[1]) {
    const phone = await launchAndScan();
    await setClockSwitches(phone, switches);
    await tapControl('Main hall');
    await advanceTime(phone, 5000);
    return phone;
  }

  it.each([
    [{ isPowered: false }, /^Couldn't reach the clock/],
    [{ isSilent: true }, /^It didn't answer like an LED clock/],
    [{ protocolVersion: 2 }, /^Roundhouse doesn't support this clock's firmware/],
  ])('explains the cause %o', async (switches, message) => {
    await failConnection(switches);

    expect(screen.getByText(message)).toBeVisible();
  });

  it('connects on Try again', async () => {
    const phone = await failConnection({ isPowered: false });
    await setClockSwitches(phone, { isPowered: true });

    await tapControl('Try again');
    await advanceTime(phone, 1000);

    expect(readText('clock-status')).toBe('Connected');
  });

  it('returns to the results on Dismiss', async () => {
    await failConnection({ isPowered: false });

    await tapControl('Dismiss');

    expect(getControl('Main hall, Good signal')).toBeVisible();
  });

  it('does not offer to forget a clock that never connected', async () => {
    await failConnection({ isPowered: false });

    expect(queryControl('Forget this clock')).toBeNull();
  });
});

describe('a dropped link', () => {
  it('says that it is retrying, without the settings of the clock', async () => {
    const phone = await launchConnectedApp('Device');

    await setClockSwitches(phone, { isPowered: false });

    expect(screen.getByText('Connection lost. Retrying…')).toBeVisible();
    expect(queryControl('Buzzer', 'switch')).toBeNull();
  });

  it('offers Try again after 1 minute', async () => {
    const phone = await launchConnectedApp('Device');
    await setClockSwitches(phone, { isPowered: false });

    await advanceTime(phone, 60_000);

    expect(getControl('Try again')).toBeVisible();
  });
});

describe('the remembered clock', () => {
  it('connects by itself after a relaunch', async () => {
    const phone = await launchConnectedApp();

    await relaunchApp(phone);
    await advanceTime(phone, 1000);

    expect(readText('clock-status')).toBe('Connected');
  });

  it('returns to the time of day on Disconnect', async () => {
    const phone = await launchConnectedApp('Device');

    await tapControl('Disconnect');
    await advanceTime(phone, 1000);

    expect(takeCommands(phone)).toEqual(['RESET I 0 W 1 0 0', 'SHOW TIME']);
    expect(screen.getByText('Not connected')).toBeVisible();
  });

  it('connects again without a scan after Disconnect and a relaunch', async () => {
    const phone = await launchConnectedApp('Device');
    await tapControl('Disconnect');
    await relaunchApp(phone);
    await tapControl('Device', 'tab');

    await tapControl('Connect');
    await advanceTime(phone, 1000);

    expect(readText('clock-status')).toBe('Connected');
  });

  it('stays connected when the user cancels Forget', async () => {
    await launchConnectedApp('Device');

    await tapControl('Forget this clock');
    await tapControl('Cancel');

    expect(readText('clock-status')).toBe('Connected');
  });

  it('is gone after Forget and a relaunch', async () => {
    const phone = await launchConnectedApp('Device');

    await tapControl('Forget this clock');
    await tapControl('Forget');
    await relaunchApp(phone);
    await tapControl('Device', 'tab');

    expect(getControl('Scan for clocks')).toBeVisible();
  });
});
