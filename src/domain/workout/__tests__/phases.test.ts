import { createCountdown, createRounds, createStopwatch } from '../../../../test-support/segments';
import { getPhase, getPhaseCount } from '../phases';
import type { Segment } from '../segment';
import { formatTotalDuration, getTotalDuration } from '../totals';

function listPhases(segment: Segment): string[] {
  return Array.from({ length: getPhaseCount(segment) }, (_, phaseIndex) => {
    const { kind, set, round, startSec, durationSec } = getPhase(segment, phaseIndex);
    return `${kind} ${set}.${round} at ${startSec} for ${durationSec}`;
  });
}

function formatTotal(...segments: Segment[]): string {
  return formatTotalDuration(getTotalDuration(segments));
}

describe('phases', () => {
  it('runs prep once and omits the rest after the last round', () => {
    expect(listPhases(createRounds({ prepSec: 5, workSec: 20, restSec: 10, rounds: 2 }))).toEqual([
      'prep 1.1 at 0 for 5',
      'work 1.1 at 5 for 20',
      'rest 1.1 at 25 for 10',
      'work 1.2 at 35 for 20',
    ]);
  });

  it('has no rest phase when rest is off', () => {
    expect(listPhases(createRounds({ workSec: 60, restSec: 0, rounds: 2 }))).toEqual([
      'work 1.1 at 0 for 60',
      'work 1.2 at 60 for 60',
    ]);
  });

  it('puts the rest between sets after the last round of every set but the last', () => {
    const segment = createRounds({
      workSec: 30,
      restSec: 0,
      rounds: 2,
      setCount: 2,
      interSetRestSec: 45,
    });

    expect(listPhases(segment)).toEqual([
      'work 1.1 at 0 for 30',
      'work 1.2 at 30 for 30',
      'rest 1.2 at 60 for 45',
      'work 2.1 at 105 for 30',
      'work 2.2 at 135 for 30',
    ]);
  });

  it('gives an open stopwatch no duration', () => {
    expect(listPhases(createStopwatch(null))).toEqual(['work 1.1 at 0 for null']);
  });

  it('rejects a phaseIndex outside the segment', () => {
    expect(() => getPhase(createCountdown(60), 1)).toThrow('phaseIndex 1 is outside 0..0');
  });
});

describe('totals', () => {
  it('totals 3 × 3:00 with 1:00 rest as 11:00', () => {
    expect(formatTotal(createRounds({ workSec: 180, rounds: 3 }))).toBe('11:00');
  });

  it('uses the cap of a stopwatch', () => {
    expect(formatTotal(createStopwatch(5), createCountdown(5, { prepSec: 3 }))).toBe('0:13');
  });

  it('reads "open" for an open stopwatch alone', () => {
    expect(formatTotal(createStopwatch(null))).toBe('open');
  });

  it('appends "+ open" to the timed part', () => {
    expect(formatTotal(createCountdown(740), createStopwatch(null))).toBe('12:20 + open');
  });

  it.each([
    [5999, '99:59'],
    [6000, '1:40:00'],
  ])('formats %d s as %s', (totalSec, expected) => {
    expect(formatTotal(createCountdown(totalSec - 1), createCountdown(1))).toBe(expected);
  });
});
