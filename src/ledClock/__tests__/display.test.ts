import { createRunRequest, createCountdown } from '../../../test-support/segments';
import { createRunPlan } from '../../domain/run/runPlan';
import { createRun } from '../../domain/run/runState';
import { advanceRun, pauseRun, startRun } from '../../domain/run/transitions';
import { getDisplayMode } from '../display';

const idle = createRun(createRunPlan({ ...createRunRequest(createCountdown(60)), id: 'run' }), 0);
const running = startRun(idle, 0);
const RUNS = {
  none: null,
  idle,
  running,
  paused: pauseRun(running),
  finished: advanceRun(running, 60_000),
};

it.each([
  ['none', 'other', 'TIME'],
  ['none', 'run', 'TIME'],
  ['none', 'scoreboard', 'SCORE'],
  ['idle', 'run', 'TIMER'],
  ['idle', 'scoreboard', 'BOTH'],
  ['idle', 'other', 'TIME'],
  ['running', 'timeOfDay', 'TIME'],
  ['running', 'other', 'TIMER'],
  ['paused', 'other', 'TIMER'],
  ['finished', 'run', 'TIMER'],
  ['finished', 'other', 'TIME'],
] as const)('shows the run %s in the view %s as %s', (runName, focusedView, expected) => {
  expect(getDisplayMode(RUNS[runName], focusedView)).toBe(expected);
});
