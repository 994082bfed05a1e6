import { createCountdown, createRounds, createStopwatch } from '../../../../test-support/segments';
import { countReachedBars, getTimelineBars } from '../timeline';

const CLASS_SEGMENTS = [
  createCountdown(60),
  createRounds({ prepSec: 10, workSec: 30, restSec: 15, rounds: 2 }),
];

it('draws one bar for each phase, weighted by its duration', () => {
  const bars = getTimelineBars(CLASS_SEGMENTS).map(({ kind, weightSec }) => `${kind} ${weightSec}`);

  expect(bars).toEqual(['work 60', 'prep 10', 'work 30', 'rest 15', 'work 30']);
});

it('gives an open stopwatch a visible bar', () => {
  expect(getTimelineBars([createStopwatch(null)])).toMatchObject([{ weightSec: 300 }]);
});

it('draws at most 60 bars for 1,000 segments of 99 sets of 99 rounds', () => {
  const segments = Array.from({ length: 1000 }, () => createRounds({ rounds: 99, setCount: 99 }));

  expect(getTimelineBars(segments).length).toBeLessThanOrEqual(60);
});

it('keeps rest bars between groups of rounds', () => {
  const kinds = getTimelineBars([createRounds({ rounds: 40 })]).map(({ kind }) => kind);

  expect(kinds.slice(0, 4)).toEqual(['work', 'rest', 'work', 'rest']);
});

it('counts the bars up to and including the current phase', () => {
  expect(
    countReachedBars(getTimelineBars(CLASS_SEGMENTS), { segmentIndex: 1, phaseIndex: 1 }),
  ).toBe(3);
});
