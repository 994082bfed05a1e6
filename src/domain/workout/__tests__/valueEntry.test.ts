import {
  DURATION_RANGE,
  getRangeError,
  OPTIONAL_DURATION_RANGE,
  SEGMENT_FIELD_RANGES,
} from '../limits';
import { appendDigits, parseEntry, stepValue } from '../valueEntry';

const ROUNDS_RANGE = SEGMENT_FIELD_RANGES.rounds;

describe('keypad', () => {
  it.each([
    [['4', '3', '0'], 270],
    [['9', '0'], 90],
    [['4', '0', '00'], 2400],
    [['0', '0', '0', '7'], 7],
    [['1', '2', '3', '4', '5'], 754],
  ])('reads the keys %j as %d s', (keys, expectedSec) => {
    const entry = keys.reduce((digits, key) => appendDigits(digits, key, DURATION_RANGE), '');

    expect(parseEntry(entry, DURATION_RANGE)).toBe(expectedSec);
  });

  it.each([
    [0, DURATION_RANGE, 'Enter a time from 0:01 to 99:59.'],
    [6000, OPTIONAL_DURATION_RANGE, 'Enter a time from 0:01 to 99:59.'],
    [100, ROUNDS_RANGE, 'Enter a number from 1 to 99.'],
    [0, OPTIONAL_DURATION_RANGE, null],
    [5999, DURATION_RANGE, null],
  ])('checks %d against %j', (value, range, expectedError) => {
    expect(getRangeError(value, range)).toBe(expectedError);
  });
});

describe('stepper', () => {
  it.each([
    [20, 25],
    [60, 75],
    [300, 330],
    [600, 660],
  ])('steps between %d s and %d s in both directions', (lowerSec, upperSec) => {
    expect([
      stepValue(upperSec, -1, DURATION_RANGE),
      stepValue(lowerSec, 1, DURATION_RANGE),
    ]).toEqual([lowerSec, upperSec]);
  });

  it('moves a typed value to the nearest multiple of the step', () => {
    expect([stepValue(7, -1, DURATION_RANGE), stepValue(7, 1, DURATION_RANGE)]).toEqual([5, 10]);
  });

  it('stops at 0:01 where the field cannot be off', () => {
    expect(stepValue(5, -1, DURATION_RANGE)).toBe(1);
  });

  it('reaches off where the field can be off', () => {
    expect(stepValue(5, -1, OPTIONAL_DURATION_RANGE)).toBe(0);
  });

  it('stops at 99:59', () => {
    expect(stepValue(5940, 1, DURATION_RANGE)).toBe(5999);
  });
});
