import fc from 'fast-check';

import {
  PROPERTY_OPTIONS,
  segmentArbitrary,
  timedSegmentArbitrary,
} from '../../../../test-support/arbitraries';
import { createRunRequest } from '../../../../test-support/segments';
import { getPhaseCount } from '../../workout/phases';
import type { Segment } from '../../workout/segment';
import { getTotalDuration } from '../../workout/totals';
import { createRunPlan } from '../runPlan';
import { createRun, getCurrentSegment, getPhaseDurationMs, type RunState } from '../runState';
import { getRemainingTotal } from '../runTimes';
import * as transitions from '../transitions';

const { advanceRun, startRun } = transitions;

const segmentsArbitrary = fc.array(segmentArbitrary, { minLength: 1, maxLength: 6 });
const delayMsArbitrary = fc.integer({ min: 0, max: 120_000 });

function createIdleRun(segments: Segment[]): RunState {
  return createRun(createRunPlan({ id: 'run', ...createRunRequest(...segments) }), 0);
}

/** The specification's formula, extended by sets, without the phase function. */
function calculateTotalSec(segment: Segment): number {
  const { prepSec, durationSec, capSec, workSec, restSec, rounds, setCount } = segment;
  if (workSec === null || restSec === null || rounds === null)
    return prepSec + (durationSec ?? capSec ?? 0);
  const setSec = rounds * workSec + (rounds - 1) * restSec;
  return prepSec + setCount * setSec + (setCount - 1) * segment.interSetRestSec;
}

it('reaches the same state in one large time step as in many small ones', () => {
  const property = fc.property(
    segmentsArbitrary,
    fc.array(delayMsArbitrary, { maxLength: 60 }),
    (segments, delaysMs) => {
      const started = startRun(createIdleRun(segments), 0);
      let stepped = started;
      let nowMs = 0;
      for (const delayMs of delaysMs) {
        nowMs += delayMs;
        stepped = advanceRun(stepped, nowMs);
      }

      expect(stepped).toEqual(advanceRun(started, nowMs));
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it("lasts exactly the specification's total when undisturbed", () => {
  const property = fc.property(
    fc.array(timedSegmentArbitrary, { minLength: 1, maxLength: 6 }),
    (segments) => {
      const totalSec = segments.reduce((sum, segment) => sum + calculateTotalSec(segment), 0);
      const started = startRun(createIdleRun(segments), 0);

      expect(getTotalDuration(segments).timedSec).toBe(totalSec);
      expect(advanceRun(started, totalSec * 1000 - 1).status).toBe('running');
      expect(advanceRun(started, totalSec * 1000).status).toBe('finished');
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

const CONTROLS: Record<string, (run: RunState, nowMs: number) => RunState> = {
  start: startRun,
  pause: transitions.pauseRun,
  reset: transitions.resetRun,
  restart: transitions.restartRun,
  skipSegment: transitions.skipSegment,
  skipPhase: transitions.skipPhase,
  rewindPhase: transitions.rewindPhase,
  addTenSeconds: (run) => transitions.addTime(run, 10_000),
  addOneHour: (run) => transitions.addTime(run, 3_600_000),
  jump: (run, nowMs) => transitions.jumpToSegment(run, nowMs % run.plan.segments.length),
};

function expectValidRun(run: RunState): void {
  const segment = getCurrentSegment(run);
  const isCountingDown = run.status !== 'finished' && getPhaseDurationMs(run) !== null;
  const { remainingMs, phaseElapsedMs, priorElapsedMs, addedMs } = run;

  expect(Math.min(remainingMs, phaseElapsedMs, priorElapsedMs, addedMs)).toBeGreaterThanOrEqual(0);
  expect(getRemainingTotal(run).timedSec).toBeGreaterThanOrEqual(0);
  expect(addedMs).toBeLessThanOrEqual(5_999_000);
  expect(run.phaseIndex).toBeLessThan(getPhaseCount(segment));
  expect(run.round).toBeLessThanOrEqual(segment.rounds ?? 1);
  expect(remainingMs > 0).toBe(isCountingDown);
  expect(run.phaseEndsAt !== null).toBe(isCountingDown && run.status === 'running');
}

it('stays valid under any sequence of controls', () => {
  const stepArbitrary = fc.tuple(delayMsArbitrary, fc.constantFrom(...Object.entries(CONTROLS)));
  const property = fc.property(
    segmentsArbitrary,
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    (segments, steps) => {
      let run = createIdleRun(segments);
      let nowMs = 0;
      for (const [delayMs, [, applyControl]] of steps) {
        nowMs += delayMs;
        run = applyControl(advanceRun(run, nowMs), nowMs);

        expectValidRun(run);
      }
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
