import {
  createCountdown,
  createRounds,
  createRunRequest,
  createStopwatch,
} from '../../../../test-support/segments';
import type { Segment } from '../../workout/segment';
import { listBoundaryAlerts } from '../alertSchedule';
import { createRunPlan, type RunDefinition } from '../runPlan';
import { createRun, type RunState } from '../runState';
import { pauseRun, startRun } from '../transitions';

function createRunningRun(segments: Segment[], changes: Partial<RunDefinition> = {}): RunState {
  const plan = createRunPlan({ ...createRunRequest(), segments, id: 'run', ...changes });
  return startRun(createRun(plan, 0), 0);
}

function listTitles(...segments: Segment[]): string[] {
  return listBoundaryAlerts(createRunningRun(segments)).map(
    ({ atMs, title }) => `${atMs / 1000} ${title}`,
  );
}

it('names sets and stations', () => {
  const circuit = createRounds({
    prepSec: 5,
    workSec: 30,
    restSec: 10,
    rounds: 2,
    setCount: 2,
    interSetRestSec: 60,
    stationNames: ['Rope', 'Bag'],
  });

  expect(listTitles(circuit)).toEqual([
    '5 Work · set 1 of 2 · round 1 of 2 · Rope',
    '35 Rest · round 1 of 2 done · next: Bag',
    '45 Work · round 2 of 2 · Bag',
    '75 Rest · set 1 of 2 done · next: Rope',
    '135 Work · set 2 of 2 · round 1 of 2 · Rope',
    '165 Rest · round 1 of 2 done · next: Bag',
    '175 Work · round 2 of 2 · Bag',
    '205 Done',
  ]);
});

it('names each segment as it starts', () => {
  const stretching = createCountdown(60, { label: 'Stretching', prepSec: 10 });

  expect(listTitles(createCountdown(30), stretching, createCountdown(5))).toEqual([
    '30 Stretching · Get ready',
    '40 Work',
    '100 Countdown · Work',
    '105 Done',
  ]);
});

it('ends at an open stopwatch', () => {
  expect(listTitles(createCountdown(30), createStopwatch(null), createCountdown(5))).toEqual([
    '30 Stopwatch · Work',
  ]);
});

it('calls time at the end of a match', () => {
  const run = createRunningRun([createCountdown(240)], { kind: 'match' });

  expect(listBoundaryAlerts(run)).toMatchObject([{ title: 'Time', cue: 'finish' }]);
});

it('is empty for a paused run', () => {
  expect(listBoundaryAlerts(pauseRun(createRunningRun([createRounds()])))).toEqual([]);
});

it.each([
  [60, 'Class'],
  [61, 'Open Roundhouse to keep the alerts coming.'],
])('with %d boundaries ends with the text "%s"', (rounds, expectedBody) => {
  const alerts = listBoundaryAlerts(createRunningRun([createRounds({ rounds, restSec: 0 })]));

  expect(alerts.slice(58).map(({ body }) => body)).toEqual(['Class', expectedBody]);
});

it('reads no segment beyond the last alert', () => {
  const run = createRunningRun(Array.from({ length: 1000 }, () => createCountdown(5)));
  const readIndexes = new Set<string | symbol>();
  const segments = new Proxy(run.plan.segments, {
    get(target, key): unknown {
      if (key !== 'length') readIndexes.add(key);
      return Reflect.get(target, key);
    },
  });

  listBoundaryAlerts({ ...run, plan: { ...run.plan, segments } });

  expect(readIndexes.size).toBe(61);
});
