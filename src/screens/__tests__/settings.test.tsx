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
  tap,
} from '../../../test-support/app';
import { createFakePhone, type FakePhone } from '../../../test-support/fakePhone';

async function openSettings(): Promise<FakePhone> {
  const phone = await launchApp();
  await tap('Settings', 'tab');
  return phone;
}

async function runCountdown(phone: FakePhone): Promise<void> {
  await tap('Home', 'tab');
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

    await tap('Beeps', 'switch');
    await runCountdown(phone);

    expect([phone.audioOutput.playedCues, phone.haptics.vibratedCues]).toEqual([[], ALL_CUES]);
  });

  it('only sounds with Vibration off', async () => {
    const phone = await openSettings();

    await tap('Vibration', 'switch');
    await runCountdown(phone);

    expect([phone.audioOutput.playedCues, phone.haptics.vibratedCues]).toEqual([ALL_CUES, []]);
  });

  it('warns at the chosen time, without a 3-2-1 countdown when that is off', async () => {
    const phone = await openSettings();

    await tap('3-2-1 countdown', 'switch');
    await tap('Warning before the end');
    await tap('30 s');
    await runCountdown(phone);

    expect(phone.audioOutput.playTimesMs).toEqual([0, 30_000, 60_000]);
  });

  it('says the round with Announcements on', async () => {
    const phone = await openSettings();

    await tap('Announcements', 'switch');
    await tap('Home', 'tab');
    await startMode('Randori');
    await advanceTime(phone, 2000);

    expect(phone.speech.spokenTexts).toEqual(['Work, round 1 of 5']);
  });

  it('plays each of the six sounds on request', async () => {
    const phone = await openSettings();
    await tap('Try the sounds');

    for (const name of ['Work', 'Rest', 'New segment', 'Warning', '3-2-1', 'Finish'])
      await tap(name);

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

  await tap('Default prep countdown');
  await enterDigits('15');
  await tap('Home', 'tab');
  await tap('Tabata');

  expect(readText('field-prep')).toBe('0:15');
});

it("keeps a mode's own prep when the default prep is confirmed unchanged", async () => {
  await launchApp();
  await tap('Randori');
  await setFields({ prep: '15' });
  await tap('Back');
  await tap('Settings', 'tab');

  await tap('Default prep countdown');
  await enterDigits('');
  await tap('Home', 'tab');
  await tap('Randori');

  expect(readText('field-prep')).toBe('0:15');
});

it('keeps a setting across a relaunch', async () => {
  const phone = await openSettings();
  await tap('Beeps', 'switch');

  await relaunchApp(phone);
  await tap('Settings', 'tab');

  expect(getControl('Beeps', 'switch')).not.toBeChecked();
});

describe('Clock mode', () => {
  it("reads the phone's clock every second", async () => {
    const phone = await launchApp();
    await tap('Clock');

    phone.time.stepWallTime(3_600_000);
    await advanceTime(phone, 1000);

    expect([readText('time-of-day'), readText('time-of-day-seconds')]).toEqual(['19:45', '01']);
  });

  it("defaults to the phone's 12-hour format", async () => {
    await launchApp({ ...createFakePhone(), uses24HourClock: false });

    await tap('Clock');

    expect(readText('time-of-day')).toBe('6:45');
    expect(screen.getByText('PM')).toBeOnTheScreen();
  });

  it('follows the clock format setting', async () => {
    await openSettings();

    await tap('12 h', 'tab');
    await tap('Home', 'tab');
    await tap('Clock');

    expect(readText('time-of-day')).toBe('6:45');
  });

  it('keeps the screen awake while it is open', async () => {
    const phone = await launchApp();

    await tap('Clock');
    expect(phone.isScreenKeptAwake).toBe(true);
    await tap('Leave clock');

    expect(phone.isScreenKeptAwake).toBe(false);
  });
});
