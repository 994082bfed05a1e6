import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  launchApp,
  moveToBackground,
  moveToForeground,
  queryControl,
  relaunchApp,
  startMode,
  tapControl,
} from '../../../test-support/app';
import { createFakePhone, type FakePhone } from '../../../test-support/fakePhone';

async function finishCountdown(phone: FakePhone): Promise<void> {
  await startMode('Countdown');
  await advanceTime(phone, 60_000);
  await tapControl('Close');
}

describe('Settings', () => {
  it('does not prompt until the switch is tapped', async () => {
    const phone = await launchApp();

    await tapControl('Settings', 'tab');

    expect(getControl('Round alerts', 'switch')).not.toBeChecked();
    expect(phone.notifications.promptCount).toBe(0);
  });

  it('notifies at each phase end in the background once allowed', async () => {
    const phone = await launchApp();
    await tapControl('Settings', 'tab');
    await tapControl('Round alerts', 'switch');
    await tapControl('Home', 'tab');
    await startMode('Randori', { rounds: '2' });

    await moveToBackground(phone);

    expect(phone.notifications.listPending().map(({ title }) => title)).toEqual([
      'Rest · round 1 of 2 done',
      'Work · round 2 of 2',
      'Done',
    ]);
  });

  it('leads to the system settings after a denial', async () => {
    const phone = createFakePhone();
    phone.notifications.promptAnswer = 'denied';
    await launchApp(phone);
    await tapControl('Settings', 'tab');
    await tapControl('Round alerts', 'switch');
    await tapControl('Not now');

    await tapControl('Open settings');

    expect(phone.systemSettings.openCount).toBe(1);
  });

  it('shows a permission that was revoked in the system settings', async () => {
    const phone = await launchApp();
    await tapControl('Settings', 'tab');
    await tapControl('Round alerts', 'switch');
    expect(getControl('Round alerts', 'switch')).toBeChecked();

    await moveToBackground(phone);
    phone.notifications.permission = 'denied';
    await moveToForeground(phone);

    expect(
      getControl('Round alerts, Notifications are off for Roundhouse', 'switch'),
    ).not.toBeChecked();
  });

  it('does not prompt while a timer runs', async () => {
    const phone = await launchApp();
    await startMode('Randori');
    await tapControl('Leave timer');
    await tapControl('Keep running');
    await tapControl('Settings', 'tab');

    await tapControl('Round alerts', 'switch');

    expect(screen.getByText('Finish your timer first')).toBeOnTheScreen();
    expect(phone.notifications.promptCount).toBe(0);
  });
});

describe('the card on Home', () => {
  it('appears only after the first run', async () => {
    const phone = await launchApp();
    expect(queryControl('Turn on alerts')).toBeNull();

    await finishCountdown(phone);

    expect(getControl('Turn on alerts')).toBeOnTheScreen();
  });

  it('turns round alerts on', async () => {
    await finishCountdown(await launchApp());

    await tapControl('Turn on alerts');
    await tapControl('Settings', 'tab');

    expect(getControl('Round alerts', 'switch')).toBeChecked();
  });

  it('never returns once dismissed', async () => {
    const phone = await launchApp();
    await finishCountdown(phone);
    await tapControl('Not now');

    await relaunchApp(phone);
    await finishCountdown(phone);

    expect(queryControl('Turn on alerts')).toBeNull();
  });
});
