import { screen } from '@testing-library/react-native';

import { createWorkout, writeLibrary } from '../../../dev/sampleLibrary';
import {
  advanceTime,
  getControl,
  moveToBackground,
  readText,
  startMode,
  tapControl,
} from '../../../test-support/app';
import { createFakePhone, type FakePhone } from '../../../test-support/fakePhone';
import { launchConnectedApp, setClockSwitches, takeCommands } from '../../../test-support/ledClock';
import { createCountdown, createRounds } from '../../../test-support/segments';

/** Opens Run on an idle class of 2 × 5:00 with 1:00 rest and a 1:30 countdown. */
async function openClass(): Promise<FakePhone> {
  const phone = createFakePhone();
  const workout = createWorkout('Class', [createRounds({ rounds: 2 }), createCountdown(90)]);
  const workouts = [{ ...workout, favourite: true }];
  await writeLibrary(phone.keyValueStore, { workouts, exercises: [] });
  await launchConnectedApp('Home', phone);
  await tapControl(/Class/);
  return phone;
}

/** The class, 5 s after its start and fully acknowledged. */
async function startClass(): Promise<FakePhone> {
  const phone = await openClass();
  await tapControl('Start');
  await advanceTime(phone, 5000);
  takeCommands(phone);
  return phone;
}

async function leaveRunning(): Promise<void> {
  await tapControl('Leave timer');
  await tapControl('Keep running');
}

describe('the controls of Run', () => {
  it.each([
    [['Pause', 'Start'], 'START R 0 W 1 5000 300'],
    [['Reset'], 'RESET I 0 W 1 0 300'],
    [['+10 s'], 'ADD R 0 W 1 5000 310'],
    [['+1 min'], 'ADD R 0 W 1 5000 360'],
    [['Skip segment'], 'START R 1 W 1 0 90'],
    [['Next phase'], 'START R 0 R 1 0 60'],
    [['Previous phase'], 'START R 0 W 1 0 300'],
    [['Segments', 'Jump to segment 2'], 'START R 1 W 1 0 90'],
    [['Reset', 'Undo'], 'START R 0 W 1 5000 300'],
    [['Skip segment', 'Skip segment', 'Run again'], 'START R 0 W 1 0 300'],
    [['Leave timer', 'Stop timer'], 'SHOW TIME'],
  ])('%j ends with the frame %s', async (controlNames, expected) => {
    const phone = await startClass();

    for (const controlName of controlNames) await tapControl(controlName);

    expect(takeCommands(phone).at(-1)).toBe(expected);
  });
});

describe('the display', () => {
  it('shows an idle run while Run is open', async () => {
    const phone = await openClass();

    expect(phone.clockLink.getDisplay()?.text).toBe('5:00');
  });

  it('shows the time of day only while Clock mode is open over a running timer', async () => {
    const phone = await startClass();
    await leaveRunning();

    await tapControl('Clock');
    expect(phone.clockLink.getDisplay()?.text).toBe('18:45');
    await tapControl('Leave clock');

    expect(phone.clockLink.getDisplay()?.text).toBe('4:55');
  });

  it('stays on a finished run while Run is open', async () => {
    const phone = await launchConnectedApp();
    await startMode('Countdown', { duration: '5' });

    await advanceTime(phone, 15_000);

    expect(phone.clockLink.getDisplay()?.text).toBe('0:00');
  });

  it('lets the clock end a run by itself, then shows the time of day behind DONE', async () => {
    const phone = await launchConnectedApp();
    await startMode('Countdown', { duration: '5' });
    await leaveRunning();
    await advanceTime(phone, 1000);
    takeCommands(phone);

    await advanceTime(phone, 5999);
    expect(phone.clockLink.getDisplay()).toMatchObject({ text: '0:00', timer: { status: 'F' } });
    await advanceTime(phone, 1);

    expect(takeCommands(phone)).toEqual(['SHOW TIME']);
    expect(getControl(/^Return to timer, DONE/)).toBeVisible();
  });
});

describe('a clock that does not answer', () => {
  it('gets one retry before the toast', async () => {
    const phone = await startClass();
    await setClockSwitches(phone, { isSilent: true });

    await tapControl('Pause');
    await advanceTime(phone, 3999);
    expect(screen.queryByText('Clock not responding')).toBeNull();
    await advanceTime(phone, 1);

    expect(screen.getByText('Clock not responding')).toBeVisible();
    expect(takeCommands(phone)).toEqual(['PAUSE P 0 W 1 5000 300', 'PAUSE P 0 W 1 5000 300']);
  });

  it('does not delay the timer of the phone', async () => {
    const phone = await startClass();
    await setClockSwitches(phone, { isSilent: true });

    await tapControl('+10 s');

    expect(readText('run-time')).toBe('5:05');
  });
});

describe('in the background, with JS timers stopped', () => {
  it('retries a lost frame', async () => {
    const phone = await startClass();
    await setClockSwitches(phone, { shouldLoseNextFrame: true });
    await tapControl('+1 min');

    await moveToBackground(phone);
    await advanceTime(phone, 3000);

    expect(phone.clockLink.getDisplay()?.text).toBe('5:52');
  });

  it('reconnects and restores the display of a clock that lost power', async () => {
    const phone = await startClass();
    await moveToBackground(phone);

    await setClockSwitches(phone, { isPowered: false });
    await advanceTime(phone, 12_000);
    await setClockSwitches(phone, { isPowered: true });
    await advanceTime(phone, 4000);

    expect(phone.clockLink.getDisplay()?.text).toBe('4:39');
  });
});
