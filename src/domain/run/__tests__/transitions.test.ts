import {
  createCountdown,
  createRounds,
  createRunRequest,
  createStopwatch,
} from '../../../../test-support/segments';
import { formatDuration } from '../../duration';
import type { Segment } from '../../workout/segment';
import { formatTotalDuration } from '../../workout/totals';
import { createRunPlan } from '../runPlan';
import { createRun, type RunState } from '../runState';
import { getDisplaySec, getElapsedSec, getNextTickAt, getRemainingTotal } from '../runTimes';
import {
  addTime,
  advanceRun,
  correctTime,
  jumpToSegment,
  pauseRun,
  resetRun,
  rewindPhase,
  skipPhase,
  skipSegment,
  startRun,
} from '../transitions';

function createIdleRun(...segments: Segment[]): RunState {
  return createRun(createRunPlan({ id: 'run', ...createRunRequest(...segments) }), 0);
}

/** Returns a run that started at 0, as it is at `nowMs`. */
function createRunAt(nowMs: number, ...segments: Segment[]): RunState {
  return advanceRun(startRun(createIdleRun(...segments), 0), nowMs);
}

/** Returns, for example, "running 1.2 work 0:30" for round 2 of the first segment. */
function describeRun(run: RunState): string {
  const time = formatDuration(getDisplaySec(run));
  return `${run.status} ${run.segmentIndex + 1}.${run.round} ${run.phase} ${time}`;
}

describe('time', () => {
  it('rounds a countdown up', () => {
    expect(describeRun(createRunAt(59_999, createCountdown(60)))).toBe('running 1.1 work 0:01');
  });

  it('rounds a stopwatch down', () => {
    expect(describeRun(createRunAt(1999, createStopwatch(null)))).toBe('running 1.1 work 0:01');
  });

  it('shows in a rest the round that just ended', () => {
    expect(describeRun(createRunAt(300_000, createRounds()))).toBe('running 1.1 rest 1:00');
  });

  it('chains each deadline from the previous one', () => {
    expect(createRunAt(300_016, createRounds()).phaseEndsAt).toBe(360_000);
  });

  it('advances from a capped stopwatch by itself', () => {
    expect(createRunAt(5000, createStopwatch(5), createCountdown(5)).segmentIndex).toBe(1);
  });

  it('never advances from an open stopwatch by itself', () => {
    const run = createRunAt(36_000_000, createStopwatch(null), createCountdown(5));

    expect(describeRun(run)).toBe('running 1.1 work 10:00:00');
  });

  it('puts the next tick on the next second of the phase', () => {
    const resumed = startRun(pauseRun(createRunAt(1300, createCountdown(60))), 10_000);

    expect(getNextTickAt(resumed)).toBe(10_700);
  });

  it('reads the same number of segments for a tick with 1,000 segments as with 1', () => {
    function countSegmentReads(segmentCount: number): number {
      let readCount = 0;
      const run = createRunAt(0, ...Array.from({ length: segmentCount }, () => createRounds()));
      const segments = new Proxy(run.plan.segments, {
        get(target, key): unknown {
          readCount += 1;
          return Reflect.get(target, key);
        },
      });
      getRemainingTotal(advanceRun({ ...run, plan: { ...run.plan, segments } }, 1000));
      return readCount;
    }

    expect(countSegmentReads(1000)).toBe(countSegmentReads(1));
  });
});

describe('totals', () => {
  it('counts prep and added time as elapsed', () => {
    const run = addTime(createRunAt(0, createCountdown(60, { prepSec: 5 })), 10_000);

    expect(getElapsedSec(advanceRun(run, 999_000))).toBe(75);
  });

  it('does not count pauses as elapsed', () => {
    const resumed = startRun(pauseRun(createRunAt(10_000, createCountdown(60))), 50_000);

    expect(getElapsedSec(advanceRun(resumed, 55_000))).toBe(15);
  });

  it('does not count skipped time as elapsed', () => {
    expect(
      getElapsedSec(skipSegment(createRunAt(10_000, createCountdown(60), createCountdown(60)))),
    ).toBe(10);
  });

  it('adds up the fractions of skipped phases at the end', () => {
    const skipped = skipSegment(createRunAt(1900, createCountdown(60), createCountdown(60)));

    expect(getElapsedSec(skipSegment(advanceRun(skipped, 3800)))).toBe(3);
  });

  it('includes added time and a later open stopwatch in the remaining total', () => {
    const run = addTime(createRunAt(20_000, createCountdown(60), createStopwatch(null)), 10_000);

    expect(formatTotalDuration(getRemainingTotal(run))).toBe('0:50 + open');
  });
});

describe('add time', () => {
  it('extends only the current phase', () => {
    const run = addTime(createRunAt(0, createRounds()), 60_000);

    expect(describeRun(advanceRun(run, 420_000))).toBe('running 1.2 work 5:00');
  });

  it('works while paused', () => {
    expect(describeRun(addTime(pauseRun(createRunAt(0, createCountdown(60))), 10_000))).toBe(
      'paused 1.1 work 1:10',
    );
  });

  it('caps the addition at 99:59', () => {
    const run = addTime(addTime(createRunAt(0, createCountdown(60)), 5_990_000), 60_000);

    expect(run.addedMs).toBe(5_999_000);
  });

  it('raises the cap of a stopwatch', () => {
    const run = addTime(createRunAt(0, createStopwatch(5)), 10_000);

    expect(describeRun(advanceRun(run, 99_000))).toBe('finished 1.1 done 0:15');
  });

  it.each([
    ['an idle run', createIdleRun(createCountdown(60))],
    ['a finished run', createRunAt(60_000, createCountdown(60))],
    ['an open stopwatch', createRunAt(0, createStopwatch(null))],
  ])('leaves %s unchanged', (_, run) => {
    expect(addTime(run, 10_000)).toBe(run);
  });
});

describe('reset and skips', () => {
  const segments = [createRounds(), createCountdown(30)];

  it('resets to segment 1, round 1 and idle', () => {
    expect(describeRun(resetRun(createRunAt(1_750_000, ...segments), 0))).toBe(
      'idle 1.1 idle 5:00',
    );
  });

  it.each([
    [createIdleRun(...segments), 'idle 2.1 idle 0:30'],
    [createRunAt(1000, ...segments), 'running 2.1 work 0:30'],
    [pauseRun(createRunAt(1000, ...segments)), 'paused 2.1 work 0:30'],
  ])('keeps the status when it skips a segment (%#)', (run, expected) => {
    expect(describeRun(skipSegment(run))).toBe(expected);
  });

  it('finishes on a skip of the last segment, keeping the time of a stopwatch', () => {
    expect(describeRun(skipSegment(createRunAt(42_500, createStopwatch(null))))).toBe(
      'finished 1.1 done 0:42',
    );
  });

  it('never finishes an idle run', () => {
    expect(skipPhase(skipSegment(createIdleRun(createCountdown(30)))).status).toBe('idle');
  });

  it('skips to the next phase', () => {
    expect(describeRun(skipPhase(createRunAt(1000, ...segments)))).toBe('running 1.1 rest 1:00');
  });

  it('restarts a phase that has run for 3 s', () => {
    expect(describeRun(rewindPhase(createRunAt(303_000, ...segments)))).toBe(
      'running 1.1 rest 1:00',
    );
  });

  it('returns to the last phase of the previous segment within the first 3 s', () => {
    expect(describeRun(rewindPhase(createRunAt(1_742_999, ...segments)))).toBe(
      'running 1.5 work 5:00',
    );
  });

  it('rejects a jump to a segmentIndex outside the plan', () => {
    expect(() => jumpToSegment(createIdleRun(...segments), 2)).toThrow(
      'segmentIndex 2 is outside 0..1',
    );
  });
});

it('reopens a finished run, paused, when its time is corrected', () => {
  expect(describeRun(correctTime(createRunAt(60_000, createCountdown(60)), 7))).toBe(
    'paused 1.1 work 0:07',
  );
});
