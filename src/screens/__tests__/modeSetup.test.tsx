import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterDigits,
  getControl,
  launchApp,
  readRun,
  readText,
  relaunchApp,
  setFields,
  startMode,
  tapControl,
  typeText,
} from '../../../test-support/app';

const ROUND_FIELDS = ['field-rounds', 'field-work', 'field-rest'];

describe('values', () => {
  it.each([
    'Randori, 5 × 5:00 · 1:00 rest',
    'Tabata, 8 × 0:20 · 0:10 rest',
    'Interval, 5 × 0:40 · 0:20 rest',
    'Countdown, 1:00',
    'Stopwatch, Counts up',
  ])('starts with the tile "%s"', async (tileName) => {
    await launchApp();

    expect(getControl(tileName)).toBeOnTheScreen();
  });

  it('shows Randori 7 × 4:00 with 0:45 rest again after a relaunch', async () => {
    const phone = await launchApp();
    await tapControl('Randori');
    await setFields({ rounds: '7', work: '400', rest: '45' });

    await relaunchApp(phone);
    await tapControl('Randori, 7 × 4:00 · 0:45 rest');

    expect(ROUND_FIELDS.map(readText)).toEqual(['7', '4:00', '0:45']);
  });

  it.each([
    ['4000', '40:00'],
    ['7', '0:07'],
  ])('takes the keys %s and one confirmation for %s', async (digits, expected) => {
    await launchApp();
    await tapControl('Countdown');

    await setFields({ duration: digits });

    expect(readText('field-duration')).toBe(expected);
  });

  it('names the range and keeps the entry when a time is out of range', async () => {
    await launchApp();
    await tapControl('Countdown');

    await setFields({ duration: '9999' });
    expect(screen.getByText('Enter a time from 0:01 to 99:59.')).toBeOnTheScreen();
    await tapControl('Delete digit');
    await enterDigits('');

    expect(readText('field-duration')).toBe('10:39');
  });

  it('makes a stopwatch open again when its cap is turned off', async () => {
    await launchApp();
    await tapControl('Stopwatch');
    await setFields({ cap: '500' });

    await tapControl('Time cap');
    await tapControl('Turn off');

    expect(readText('total-duration')).toBe('open');
  });

  it('updates the total on each step', async () => {
    await launchApp();
    await tapControl('Randori');

    await tapControl('Increase rounds');

    expect(readText('total-duration')).toBe('35:00');
  });

  it('repeats a step while the button is held', async () => {
    await launchApp();
    await tapControl('Randori');

    fireEvent(getControl('Increase rounds'), 'longPress');
    act(() => jest.advanceTimersByTime(110));
    act(() => jest.advanceTimersByTime(110));
    fireEvent(getControl('Increase rounds'), 'pressOut');
    act(() => jest.advanceTimersByTime(1000));

    expect(readText('field-rounds')).toBe('8');
  });
});

describe('presets', () => {
  it.each([
    ['Randori', 'Judo 4:00', ['5', '4:00', '1:00']],
    ['Randori', 'BJJ 5:00', ['5', '5:00', '1:00']],
    ['Randori', 'Boxing 12 × 3:00', ['12', '3:00', '1:00']],
    ['Randori', 'MMA 3 × 5:00', ['3', '5:00', '1:00']],
    ['Randori', 'Muay Thai 5 × 3:00', ['5', '3:00', '2:00']],
    ['Randori', 'Wrestling 2 × 3:00', ['2', '3:00', '0:30']],
    ['Interval', 'EMOM 10 × 1:00', ['10', '1:00', 'Off']],
  ])('fills %s from %s', async (modeName, presetName, expectedValues) => {
    await launchApp();
    await tapControl(modeName);

    await tapControl(presetName);

    expect(ROUND_FIELDS.map(readText)).toEqual(expectedValues);
    expect(getControl(presetName)).toBeSelected();
  });

  it('offers common lengths for Countdown', async () => {
    await launchApp();
    await tapControl('Countdown');

    await tapControl('10:00');

    expect(readText('field-duration')).toBe('10:00');
  });
});

describe('sets and stations', () => {
  async function addStation(name: string): Promise<void> {
    await tapControl('Add station');
    await typeText('Name', name);
    await tapControl('Save');
  }

  async function setUpCircuit() {
    const phone = await launchApp();
    await tapControl('Interval');
    await setFields({ work: '100', rest: '0' });
    await tapControl('Sets and stations');
    await setFields({ sets: '3', 'set-rest': '100' });
    for (const name of ['Squats', 'Push-ups', 'Rows', 'Lunges', 'Plank']) await addStation(name);
    await tapControl('Done');
    return phone;
  }

  it('totals 6 sets of 5 × 0:30 with 0:10 rest and 0:30 between sets as 21:30', async () => {
    await launchApp();
    await tapControl('Interval');
    await setFields({ work: '30', rest: '10' });

    await tapControl('Sets and stations');
    await setFields({ sets: '6', 'set-rest': '30' });
    await tapControl('Done');

    expect(readText('total-duration')).toBe('21:30');
  });

  it('totals 3 sets of five 1:00 stations with 1:00 between sets as 17:00', async () => {
    await setUpCircuit();

    expect(readText('total-duration')).toBe('17:00');
  });

  it('names the current and the next station when no rest separates them', async () => {
    const phone = await setUpCircuit();
    await tapControl('Start');

    await advanceTime(phone, 60_000);

    expect(screen.getByText('Push-ups')).toBeOnTheScreen();
    expect(screen.getByText('Up next: Rows')).toBeOnTheScreen();
  });

  it('names the first station in the rest between sets, then counts the set', async () => {
    const phone = await setUpCircuit();
    await tapControl('Start');

    await advanceTime(phone, 300_000);
    expect(screen.getByText('Up next: Squats')).toBeOnTheScreen();
    await advanceTime(phone, 60_000);

    expect([readText('run-set'), readRun()]).toEqual(['2/3', 'WORK 1/5 1:00']);
  });

  it('names the first station during prep', async () => {
    await setUpCircuit();
    await setFields({ prep: '10' });

    await tapControl('Start');

    expect(screen.getByText('Up next: Squats')).toBeOnTheScreen();
  });

  it('rests between sets as between rounds until set rest is changed', async () => {
    await launchApp();
    await tapControl('Tabata');
    await tapControl('Sets and stations');

    await tapControl('Increase sets');

    expect(readText('field-set-rest')).toBe('0:10');
  });

  it('rejects a station name of zero-width characters', async () => {
    await launchApp();
    await tapControl('Tabata');
    await tapControl('Sets and stations');

    await addStation('\u200B');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('shows no set on Run when sets are not in use', async () => {
    await launchApp();

    await startMode('Interval');

    expect(screen.queryByTestId('run-set')).toBeNull();
  });

  it('rejects a 41-character station name and keeps it', async () => {
    await launchApp();
    await tapControl('Tabata');
    await tapControl('Sets and stations');

    await addStation('x'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer. This has 41.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(41));
  });

  it('matches the rounds to the stations on request', async () => {
    await setUpCircuit();
    await tapControl('Sets and stations');
    await tapControl('Remove Rows');

    await tapControl('Use 4 rounds');
    await tapControl('Done');

    expect(readText('field-rounds')).toBe('4');
  });
});
