import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  launchApp,
  queryControl,
  readRun,
  readText,
  setWindowSize,
  startMode,
  tapControl,
} from '../../../test-support/app';
import { launchWithRecords } from '../../../test-support/launchWithRecords';
import { createCountdown, createRounds } from '../../../test-support/segments';
import { createRunRecords } from '../../../test-support/storedRun';

const CLASS_SEGMENTS = [
  createCountdown(480, { label: 'Warm-up' }),
  createRounds({ rounds: 10 }),
  createCountdown(300, { label: 'Cool-down' }),
];

async function startClass() {
  const phone = await launchWithRecords(createRunRecords(CLASS_SEGMENTS));
  await tapControl('Start');
  return phone;
}

describe('display', () => {
  it('shows the segment, the next segment and both totals', async () => {
    const phone = await startClass();

    await advanceTime(phone, 500_000);

    expect(['run-segment', 'run-elapsed', 'run-remaining'].map(readText)).toEqual([
      '2/3',
      '8:20',
      '63:40',
    ]);
    expect(screen.getByText('Next: Cool-down')).toBeOnTheScreen();
  });

  it('counts down the prep before the first round', async () => {
    await launchApp();

    await startMode('Randori', { prep: '10' });

    expect(readRun()).toBe('PREP 1/5 0:10');
  });

  it('holds the time and says PAUSED while paused', async () => {
    const phone = await startClass();

    await tapControl('Pause');
    await advanceTime(phone, 60_000);

    expect(readText('run-time')).toBe('8:00');
    expect(screen.getByText('PAUSED')).toBeOnTheScreen();
  });

  it('tells a screen reader of phase changes and not of ticks', async () => {
    const phone = await launchApp();
    await startMode('Tabata');

    await advanceTime(phone, 25_000);

    expect(phone.screenReaderTexts).toEqual(['Work, round 1 of 8', 'Rest, round 1 of 8 done']);
  });
});

describe('reset and skip', () => {
  it('restores a run that was reset at minute 47 with one tap', async () => {
    const phone = await startClass();
    await advanceTime(phone, 47 * 60_000);
    await tapControl('Reset');
    expect(readRun()).toBe('READY 1/1 8:00');
    await advanceTime(phone, 4000);

    await tapControl('Undo');

    expect([readRun(), readText('run-elapsed')]).toEqual(['WORK 7/10 1:56', '47:04']);
  });

  it('keeps the Undo after a double tap on Reset', async () => {
    const phone = await startClass();
    await advanceTime(phone, 60_000);
    await tapControl('Reset');
    await tapControl('Reset');

    await tapControl('Undo');

    expect(readRun()).toBe('WORK 1/1 7:00');
  });

  it('undoes both skips of a double tap', async () => {
    const phone = await startClass();
    await advanceTime(phone, 200_000);
    await tapControl('Skip segment');
    await advanceTime(phone, 150);
    await tapControl('Skip segment');

    await tapControl('Undo');

    expect([readText('run-segment'), readText('run-time')]).toEqual(['1/3', '4:40']);
  });

  it('keeps a pause that followed the undone skip', async () => {
    const phone = await startClass();
    await tapControl('Skip segment');
    await advanceTime(phone, 2000);
    await tapControl('Pause');
    await advanceTime(phone, 5000);

    await tapControl('Undo');

    expect(readRun()).toBe('WORK 1/1 7:58');
    expect(getControl('Start')).toBeEnabled();
  });

  it('withdraws the Undo after 10 s', async () => {
    const phone = await startClass();
    await tapControl('Skip segment');

    await advanceTime(phone, 9999);
    expect(getControl('Undo')).toBeOnTheScreen();
    await advanceTime(phone, 1);

    expect(queryControl('Undo')).toBeNull();
  });

  it('still starts after Skip is tapped five times before Start', async () => {
    const phone = await launchWithRecords(createRunRecords(CLASS_SEGMENTS));
    await tapControl('Reset');
    for (let tapCount = 0; tapCount < 5; tapCount += 1) await tapControl('Skip segment');
    expect(readRun()).toBe('READY 1/1 5:00');

    await tapControl('Start');
    await advanceTime(phone, 1000);

    expect(readRun()).toBe('WORK 1/1 4:59');
  });

  it('disables the add-time buttons on an open stopwatch', async () => {
    await launchApp();

    await startMode('Stopwatch');

    expect(getControl('+10 s')).toBeDisabled();
    expect(getControl('+1 min')).toBeDisabled();
  });

  it("shows the stopwatch's time on DONE after Finish", async () => {
    const phone = await launchApp();
    await startMode('Stopwatch', { prep: '5' });
    await advanceTime(phone, 88_000);

    await tapControl('Finish');

    expect([readRun(), readText('run-elapsed')]).toEqual(['DONE 1/1 1:23', '1:28']);
  });

  it('starts over on Run again', async () => {
    const phone = await launchApp();
    await startMode('Countdown');
    await advanceTime(phone, 60_000);

    await tapControl('Run again');
    await advanceTime(phone, 1000);

    expect(readRun()).toBe('WORK 1/1 0:59');
  });
});

describe('mid-class controls', () => {
  it('moves to the next phase and back', async () => {
    await startClass();

    await tapControl('Next phase');
    expect(readRun()).toBe('WORK 1/10 5:00');
    await tapControl('Previous phase');

    expect(readRun()).toBe('WORK 1/1 8:00');
  });

  it('jumps to a segment from the timeline', async () => {
    await startClass();

    await tapControl('Segments');
    await tapControl('Jump to segment 3, Cool-down');

    expect(readText('run-segment')).toBe('3/3');
  });

  it('offers no control but the unlock while locked', async () => {
    await startClass();

    await tapControl('Lock controls');
    await tapControl('Unlock controls');

    expect(screen.getAllByRole('button', { disabled: false })).toEqual([
      getControl('Unlock controls'),
    ]);
  });

  it.each(['longPress', 'accessibilityAction'])('unlocks on %s', async (eventName) => {
    await startClass();
    await tapControl('Lock controls');

    fireEvent(getControl('Unlock controls'), eventName);

    expect(getControl('Pause')).toBeEnabled();
  });

  it('unlocks when the run ends', async () => {
    const phone = await launchApp();
    await startMode('Countdown');
    await tapControl('Lock controls');
    await advanceTime(phone, 60_000);

    await tapControl('Close');

    expect(getControl('Home', 'tab')).toBeOnTheScreen();
  });
});

describe('landscape', () => {
  it('keeps the run and its main controls', async () => {
    await startClass();
    setWindowSize(844, 390);

    await tapControl('+1 min');

    expect([readRun(), readText('run-segment')]).toEqual(['WORK 1/1 9:00', '1/3']);
  });

  it('has the other controls behind one button', async () => {
    await startClass();
    setWindowSize(844, 390);

    await tapControl('More controls');
    await tapControl('Next phase');

    expect(readText('run-segment')).toBe('2/3');
  });
});
