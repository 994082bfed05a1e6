import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterDigits,
  getControl,
  launchApp,
  readText,
  relaunchApp,
  setFields,
  startMode,
  tapControl,
} from '../../../test-support/app';
import { createFakePhone, type FakePhone } from '../../../test-support/fakePhone';

async function openSettings(): Promise<FakePhone> {
  const phone = await launchApp();
  await tapControl('Settings', 'tab');
  return phone;
}

async function runCountdown(phone: FakePhone): Promise<void> {
  await tapControl('Home', 'tab');
  await startMode('Countdown');
  await advanceTime(phone, 60_000);
}

describe('cues', () => {
  const ALL_CUES = [
    'workStart',
    'warning',
    'countdownTick',
    'countdownTick',
    'countdownTick',
    'finish',
  ];

  it('only vibrates with Beeps off', async () => {
    const phone = await openSettings();

    await tapControl('Beeps', 'switch');
    await runCountdown(phone);

    expect([phone.audioOutput.playedCues, phone.haptics.vibratedCues]).toEqual([[], ALL_CUES]);
  });

  it('only sounds with Vibration off', async () => {
    const phone = await openSettings();

    await tapControl('Vibration', 'switch');
    await runCountdown(phone);

    expect([phone.audioOutput.playedCues, phone.haptics.vibratedCues]).toEqual([ALL_CUES, []]);
  });

  it('warns at the chosen time, without a 3-2-1 countdown when that is off', async () => {
    const phone = await openSettings();

    await tapControl('3-2-1 countdown', 'switch');
    await tapControl('Warning before the end');
    await tapControl('30 s');
    await runCountdown(phone);

    expect(phone.audioOutput.playTimesMs).toEqual([0, 30_000, 60_000]);
  });

  it('says the round with Announcements on', async () => {
    const phone = await openSettings();

    await tapControl('Announcements', 'switch');
    await tapControl('Home', 'tab');
    await startMode('Randori');
    await advanceTime(phone, 2000);

    expect(phone.speech.spokenTexts).toEqual(['Work, round 1 of 5']);
  });

  it('plays each of the six sounds on request', async () => {
    const phone = await openSettings();
    await tapControl('Try the sounds');

    for (const name of ['Work', 'Rest', 'New segment', 'Warning', '3-2-1', 'Finish'])
      await tapControl(name);

    expect(phone.audioOutput.playedCues).toEqual([
      'workStart',
      'restStart',
      'segmentStart',
      'warning',
      'countdownTick',
      'finish',
    ]);
  });
});

it("applies the default prep to every mode's next setup", async () => {
  await openSettings();

  await tapControl('Default prep countdown');
  await enterDigits('15');
  await tapControl('Home', 'tab');
  await tapControl('Tabata');

  expect(readText('field-prep')).toBe('0:15');
});

it("keeps a mode's own prep when the default prep is confirmed unchanged", async () => {
  await launchApp();
  await tapControl('Randori');
  await setFields({ prep: '15' });
  await tapControl('Back');
  await tapControl('Settings', 'tab');

  await tapControl('Default prep countdown');
  await enterDigits('');
  await tapControl('Home', 'tab');
  await tapControl('Randori');

  expect(readText('field-prep')).toBe('0:15');
});

it('keeps a setting across a relaunch', async () => {
  const phone = await openSettings();
  await tapControl('Beeps', 'switch');

  await relaunchApp(phone);
  await tapControl('Settings', 'tab');

  expect(getControl('Beeps', 'switch')).not.toBeChecked();
});

describe('Clock mode', () => {
  it("reads the phone's clock every second", async () => {
    const phone = await launchApp();
    await tapControl('Clock');

    phone.time.stepWallTime(3_600_000);
    await advanceTime(phone, 1000);

    expect([readText('time-of-day'), readText('time-of-day-seconds')]).toEqual(['19:45', '01']);
  });

  it("defaults to the phone's 12-hour format", async () => {
    await launchApp({ ...createFakePhone(), uses24HourClock: false });

    await tapControl('Clock');

    expect(readText('time-of-day')).toBe('6:45');
    expect(screen.getByText('PM')).toBeOnTheScreen();
  });

  it('follows the clock format setting', async () => {
    await openSettings();

    await tapControl('12 h', 'tab');
    await tapControl('Home', 'tab');
    await tapControl('Clock');

    expect(readText('time-of-day')).toBe('6:45');
  });

  it('keeps the screen awake while it is open', async () => {
    const phone = await launchApp();

    await tapControl('Clock');
    expect(phone.isScreenKeptAwake).toBe(true);
    await tapControl('Leave clock');

    expect(phone.isScreenKeptAwake).toBe(false);
  });
});
