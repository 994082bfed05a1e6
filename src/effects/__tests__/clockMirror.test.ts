import { FAKE_CLOCK } from '../../../dev/fakeClock/fakeClockLink';
import {
  createClockFixture,
  createConnectedFixture,
  type ClockFixture,
} from '../../../test-support/createClockFixture';
import {
  createCountdown,
  createRounds,
  createRunRequest,
  createStopwatch,
} from '../../../test-support/segments';
import type { RunStoreState } from '../../stores/runStore';

/** Two rounds and a stopwatch, 5 s old and fully acknowledged. */
async function createRunningFixture(): Promise<ClockFixture> {
  const fixture = await createConnectedFixture();
  fixture.startRun(createRounds({ rounds: 2 }), createStopwatch(null, { prepSec: 10 }));
  fixture.viewStore.setState({ focusedView: 'run' });
  await fixture.time.advance(5000);
  fixture.takeCommands();
  return fixture;
}

describe('run', () => {
  it('shows the time of day on connection when no run is open', async () => {
    const { time, clockLink, deviceStore } = await createClockFixture();

    deviceStore.getState().connect(FAKE_CLOCK);
    await time.advance(1000);

    expect(clockLink.getDisplay()).toMatchObject({ mode: 'TIME', text: '18:45' });
  });

  it('sends the first phase of an opened run', async () => {
    const { runStore, viewStore, takeCommands } = await createConnectedFixture();

    runStore.getState().open(createRunRequest(createCountdown(60, { prepSec: 10 })));
    viewStore.setState({ focusedView: 'run' });

    expect(takeCommands()).toEqual([
      'CLEAR 1',
      'BLOCK 0 10 60 0 1 0 0',
      'RESET I 0 P 1 0 10',
      'SHOW TIMER',
    ]);
  });

  it.each<[string, (actions: RunStoreState) => void, string[]]>([
    ['pause', ({ pause }) => pause(), ['PAUSE P 0 W 1 5000 300']],
    ['reset', ({ reset }) => reset(), ['RESET I 0 W 1 0 300']],
    ['addTime', ({ addTime }) => addTime(60_000), ['ADD R 0 W 1 5000 360']],
    ['skipPhase', ({ skipPhase }) => skipPhase(), ['START R 0 R 1 0 60']],
    ['rewindPhase', ({ rewindPhase }) => rewindPhase(), ['START R 0 W 1 0 300']],
    ['skipSegment', ({ skipSegment }) => skipSegment(), ['START R 1 P 1 0 10']],
    ['close', ({ close }) => close(), ['CLEAR 0', 'RESET I 0 W 1 0 0', 'SHOW TIME']],
  ])('mirrors %s', async (_name, applyControl, expected) => {
    const { runStore, takeCommands } = await createRunningFixture();

    applyControl(runStore.getState());

    expect(takeCommands()).toEqual(expected);
  });

  it('mirrors a corrected time', async () => {
    const { runStore, takeCommands } = await createRunningFixture();
    runStore.getState().pause();

    runStore.getState().correctTime(7);

    expect(takeCommands().at(-1)).toBe('PAUSE P 0 W 1 293000 300');
  });

  it('sends PAUSE with the time of a stopwatch that a skip finishes', async () => {
    const { time, runStore, takeCommands } = await createRunningFixture();
    runStore.getState().skipSegment();
    await time.advance(22_000);

    runStore.getState().skipSegment();

    expect(takeCommands().at(-1)).toBe('PAUSE F 1 D 1 12000 0');
  });

  it('sends nothing for ticks but the timer frame every 30 s', async () => {
    const { time, takeCommands } = await createRunningFixture();

    await time.advance(84_000);

    expect(takeCommands()).toEqual(['START R 0 W 1 30000 300', 'START R 0 W 1 60000 300']);
  });

  it('repeats the timer frame on return to the foreground', async () => {
    const { appLifecycle, takeCommands } = await createRunningFixture();

    appLifecycle.setActive(false);
    appLifecycle.setActive(true);

    expect(takeCommands()).toEqual(['START R 0 W 1 5000 300']);
  });

  it('adds no timer callback while no clock is connected', async () => {
    const { time, startRun } = await createClockFixture();

    startRun(createCountdown(120));
    await time.advance(600_000);

    expect(time.jsCallbackCount).toBe(120);
  });
});

describe('settings, views and scores', () => {
  it('mirrors only the settings that concern the clock', async () => {
    const { settingsStore, takeCommands } = await createConnectedFixture();

    settingsStore.getState().updateSettings({ sound: false });
    settingsStore.getState().updateSettings({ warnSec: 30, clock24h: false });

    expect(takeCommands()).toEqual(['SET 7 1 30 0 67501']);
  });

  it("sends a sport's fixed warning", async () => {
    const { clockLink, runStore } = await createConnectedFixture();

    runStore.getState().open({ ...createRunRequest(createCountdown(60)), fixedWarnSec: 15 });

    expect(clockLink.getDisplay()?.warnSec).toBe(15);
  });

  it('follows the focused view', async () => {
    const { viewStore, takeCommands } = await createRunningFixture();

    for (const focusedView of ['run', 'timeOfDay', 'scoreboard', 'other'] as const) {
      viewStore.setState({ focusedView });
    }

    expect(takeCommands()).toEqual(['SHOW TIME', 'SHOW BOTH', 'SHOW TIMER']);
  });

  it('mirrors a score', async () => {
    const { matchStore, takeCommands } = await createConnectedFixture();
    matchStore.getState().setRuleSet('judo');

    matchStore.getState().addScore('right', 'wazaAri');

    expect(takeCommands()).toEqual(['SCORE 0 10 0 0 0 0']);
  });

  it('switches the buzzer off for the length of a hold', async () => {
    const { clockLink, matchStore } = await createConnectedFixture();
    matchStore.getState().setRuleSet('judo');
    matchStore.getState().startTimer();

    matchStore.getState().startHold('left');
    expect(clockLink.getDisplay()?.buzzer).toBe(false);
    matchStore.getState().endHold();

    expect(clockLink.getDisplay()?.buzzer).toBe(true);
  });
});

describe('without the foreground', () => {
  it('sends nothing and starts no reconnection once it is stopped', async () => {
    const { time, clockLink, runStore, stopMirror, takeCommands } = await createRunningFixture();

    stopMirror();
    runStore.getState().pause();
    clockLink.dropLink();
    await time.advance(60_000);

    expect(takeCommands()).toEqual([]);
  });

  it('lets the clock run a 20-segment class to its end after the process dies', async () => {
    const { time, clockLink, startRun, stopMirror } = await createConnectedFixture();
    const segment = createRounds({ prepSec: 10, workSec: 20, restSec: 10, rounds: 2 });
    startRun(...Array.from({ length: 20 }, () => segment));
    await time.advance(1000);
    stopMirror();
    clockLink.simulateProcessDeath();
    time.clearJsTimers();

    await time.advance(1_198_000);
    expect(clockLink.getDisplay()?.timer).toMatchObject({ blockIndex: 19, displaySec: 1 });
    await time.advance(1000);

    expect(clockLink.getDisplay()?.timer).toMatchObject({ status: 'F', phase: 'D' });
  });

  it('reconnects, retries and uploads on background ticks alone', async () => {
    const { time, scheduler, appLifecycle, clockLink, startRun } = await createConnectedFixture();
    async function advanceInBackground(durationMs: number): Promise<void> {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
        await time.advance(100);
        scheduler.runDueTasks();
      }
    }
    startRun(createRounds({ workSec: 10, rounds: 1, setCount: 99 }));
    appLifecycle.setActive(false);
    time.areJsTimersStopped = true;

    clockLink.setSwitches({ isPowered: false });
    await advanceInBackground(12_000);
    clockLink.setSwitches({ isPowered: true, shouldLoseNextFrame: true });
    await advanceInBackground(393_000);

    expect(clockLink.getDisplay()?.timer).toMatchObject({ blockIndex: 40, displaySec: 5 });
    expect(clockLink.getDisplay()?.storedBlockIndexes.at(-1)).toBe(71);
  });
});
