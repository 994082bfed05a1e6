import fc from 'fast-check';

import { PROPERTY_OPTIONS, segmentArbitrary } from '../../../test-support/arbitraries';
import {
  createConnectedFixture,
  type ClockFixture,
} from '../../../test-support/createClockFixture';
import { createRounds, createRunRequest } from '../../../test-support/segments';
import { getCurrentPhase } from '../../domain/run/runState';
import type { Segment } from '../../domain/workout/segment';

type Action = (fixture: ClockFixture, value: number, segments: Segment[]) => void;

const CONTROLS = {
  start: ({ runStore }) => runStore.getState().start(),
  pause: ({ runStore }) => runStore.getState().pause(),
  reset: ({ runStore }) => runStore.getState().reset(),
  restart: ({ runStore }) => runStore.getState().restart(),
  addTime: ({ runStore }) => runStore.getState().addTime(10_000),
  skipSegment: ({ runStore }) => runStore.getState().skipSegment(),
  skipPhase: ({ runStore }) => runStore.getState().skipPhase(),
  rewindPhase: ({ runStore }) => runStore.getState().rewindPhase(),
  correctTime: ({ runStore }, value) => runStore.getState().correctTime(1 + value),
  jump: ({ runStore }, value, { length }) => runStore.getState().jumpToSegment(value % length),
  undo: ({ messageStore }) => messageStore.getState().acceptUndo(),
  replaceRun: ({ startRun }, _value, segments) => startRun(...[...segments].reverse()),
} satisfies Record<string, Action>;

const FAULTS = {
  loseFrame: ({ clockLink }) => clockLink.setSwitches({ shouldLoseNextFrame: true }),
  loseAck: ({ clockLink }) => clockLink.setSwitches({ shouldLoseNextAck: true }),
  delayAcks: ({ clockLink }, value) => clockLink.setSwitches({ ackDelayMs: value * 30 }),
  setSilent: ({ clockLink }, value) => clockLink.setSwitches({ isSilent: value % 2 === 0 }),
  setPower: ({ clockLink }, value) => clockLink.setSwitches({ isPowered: value % 2 === 0 }),
  dropLink: ({ clockLink }) => clockLink.dropLink(),
} satisfies Record<string, Action>;

const ACTIONS: Record<string, Action> = { ...CONTROLS, ...FAULTS };

/** Short phases put boundaries inside the 2 s and 4 s of a retry and an outage. */
const shortSetsArbitrary = fc
  .record({
    workSec: fc.integer({ min: 1, max: 4 }),
    restSec: fc.nat(2),
    rounds: fc.integer({ min: 1, max: 2 }),
    setCount: fc.integer({ min: 1, max: 12 }),
    interSetRestSec: fc.nat(2),
  })
  .map((values) => createRounds(values));

const segmentsArbitrary = fc.array(fc.oneof(segmentArbitrary, shortSetsArbitrary), {
  minLength: 33,
  maxLength: 45,
});

function createStepsArbitrary(names: string[]) {
  const step = fc.record({
    name: fc.constantFrom(...names),
    value: fc.nat(99),
    delayMs: fc.oneof(fc.nat(100), fc.nat(5000)),
  });
  return fc.array(step, { maxLength: 30, size: 'max' });
}

function expectClockToMatch({ runStore, clockLink }: ClockFixture): void {
  runStore.getState().tick();
  const { run } = runStore.getState();
  const display = clockLink.getDisplay();
  if (!run || !display) throw new Error('the run is closed or the clock has no power');
  const { kind, set, isCountUp } = getCurrentPhase(run);
  const earlierSegments = run.plan.segments.slice(0, run.segmentIndex);

  expect(display.mode).toBe('TIMER');
  expect(display.timer).toMatchObject({
    status: run.status.charAt(0).toUpperCase(),
    phase: run.status === 'finished' ? 'D' : kind.charAt(0).toUpperCase(),
    round: run.round,
    blockIndex: earlierSegments.reduce((sum, { setCount }) => sum + setCount, set - 1),
  });
  const displayMs = isCountUp ? run.phaseElapsedMs : run.remainingMs;
  expect(Math.abs(display.timer.displayMs - displayMs)).toBeLessThanOrEqual(1000);
}

it("shows the phone's phase, round and time once the link has recovered", async () => {
  const stepsArbitrary = createStepsArbitrary(Object.keys(ACTIONS));
  const property = fc.asyncProperty(segmentsArbitrary, stepsArbitrary, async (segments, steps) => {
    const fixture = await createConnectedFixture();
    fixture.viewStore.setState({ focusedView: 'run' });
    const { time, clockLink, deviceStore } = fixture;
    fixture.startRun(...segments);
    for (const { name, value, delayMs } of steps) {
      ACTIONS[name]?.(fixture, value, segments);
      await time.advance(delayMs);
    }

    clockLink.setSwitches({
      isPowered: true,
      isSilent: false,
      shouldLoseNextAck: false,
      shouldLoseNextFrame: false,
      ackDelayMs: 50,
    });
    // An attempt in progress fails within 5 s, and a silent outage ends with the 30 s repeat.
    await time.advance(5000);
    await deviceStore.getState().retry();
    await time.advance(30_000);
    expectClockToMatch(fixture);

    // The 32 uploaded blocks last at least 31 s without the phone.
    fixture.stopMirror();
    await time.advance(25_000);
    expectClockToMatch(fixture);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('matches the phone within 2.5 s of any control whose first frame is lost', async () => {
  const stepsArbitrary = createStepsArbitrary(Object.keys(CONTROLS));
  const property = fc.asyncProperty(segmentsArbitrary, stepsArbitrary, async (segments, steps) => {
    const fixture = await createConnectedFixture();
    fixture.viewStore.setState({ focusedView: 'run' });
    fixture.runStore.getState().open(createRunRequest(...segments));
    await fixture.time.advance(2000);
    for (const { name, value, delayMs } of steps) {
      fixture.clockLink.setSwitches({ shouldLoseNextFrame: true });
      ACTIONS[name]?.(fixture, value, segments);
      fixture.clockLink.setSwitches({ shouldLoseNextFrame: false });
      await fixture.time.advance(2500 + delayMs);

      expectClockToMatch(fixture);
    }
    expect(fixture.toastTexts).toEqual([]);
  });

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
});
