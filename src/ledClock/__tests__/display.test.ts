import { createRunRequest, createCountdown } from '../../../test-support/segments';
import { createRunPlan } from '../../domain/run/runPlan';
import { createRun } from '../../domain/run/runState';
import { startRun } from '../../domain/run/transitions';
import { getClockPreview, getDisplayMode } from '../display';

const WALL_TIME_MS = new Date(2027, 0, 12, 18, 5).getTime();
const definition = { ...createRunRequest(createCountdown(60)), id: 'run' };
const idleMatch = createRun(createRunPlan({ ...definition, kind: 'match' }), 0);
const RUNS = {
  none: null,
  idleTraining: createRun(createRunPlan(definition), 0),
  idleMatch,
  runningMatch: startRun(idleMatch, 0),
};

it.each([
  ['none', 'other', 'TIME'],
  ['none', 'scoreboard', 'SCORE'],
  ['idleTraining', 'other', 'TIMER'],
  ['idleTraining', 'timeOfDay', 'TIME'],
  ['idleMatch', 'scoreboard', 'BOTH'],
  ['idleMatch', 'other', 'TIME'],
  ['runningMatch', 'other', 'TIMER'],
] as const)('shows the run %s in the view %s as %s', (runName, focusedView, expected) => {
  expect(getDisplayMode(RUNS[runName], focusedView)).toBe(expected);
});

it.each([
  [true, '18:05'],
  [false, '6:05'],
])('previews the time of day with clock24h %s', (clock24h, digits) => {
  expect(getClockPreview(null, clock24h, WALL_TIME_MS)).toEqual({ digits, phase: null });
});

it('previews a run', () => {
  expect(getClockPreview(RUNS.runningMatch, true, WALL_TIME_MS)).toEqual({
    digits: '1:00',
    phase: 'work',
  });
});
