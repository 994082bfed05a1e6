import { createMatchFixture, startMatchFixture } from '../../../test-support/createMatchFixture';

/** Starts a hold by White with 3 s left, and lets `holdMs` pass. */
async function startLateHold(holdMs: number) {
  const fixture = await startMatchFixture('judo', 237_000);
  fixture.actions.startHold('left');
  await fixture.time.advance(holdMs);
  return fixture;
}

describe('a hold', () => {
  it('ticks from its own start time', async () => {
    const { actions, time, getBoard } = await startMatchFixture('judo', 400);
    actions.startHold('left');

    await time.advance(999);
    const earlierSec = getBoard().hold?.elapsedSec;
    await time.advance(1);

    expect([earlierSec, getBoard().hold?.elapsedSec]).toEqual([0, 1]);
  });

  it('pauses and resumes with the timer', async () => {
    const { actions, time, getBoard } = await startMatchFixture('judo');
    actions.startHold('left');
    await time.advance(3500);

    actions.pauseTimer();
    await time.advance(60_000);
    actions.startTimer();
    await time.advance(1500);

    expect(getBoard().hold?.elapsedSec).toBe(5);
  });

  it('wins at 20 s and pauses the timer', async () => {
    const { actions, time, getOutcome, getTimer } = await startMatchFixture('judo', 10_000);
    actions.startHold('right');

    await time.advance(30_000);

    expect(getOutcome()).toBe('Blue: Ippon');
    expect(getTimer()).toMatchObject({ status: 'paused', displaySec: 210 });
  });

  it('wins at 5 s in golden score', async () => {
    const { actions, time, getOutcome } = await startMatchFixture('judo', 240_000);
    actions.startTimer();
    actions.startHold('left');

    await time.advance(5000);

    expect(getOutcome()).toBe('White: Yuko in golden score');
  });

  it('continues while the timer shows 0:00, and the result waits', async () => {
    const { getBoard, getTimer } = await startLateHold(8000);

    expect(getBoard()).toMatchObject({ hold: { elapsedSec: 8, isRunning: true }, result: null });
    expect(getTimer()).toMatchObject({ displaySec: 0, control: 'pause' });
  });

  it('decides the match when it ends after 0:00', async () => {
    const { actions, getOutcome } = await startLateHold(8000);

    actions.endHold();

    expect(getOutcome()).toBe('White: Yuko');
  });

  it('pauses and resumes after 0:00', async () => {
    const { actions, time, getBoard } = await startLateHold(8000);

    actions.pauseTimer();
    await time.advance(60_000);
    actions.startTimer();
    await time.advance(1000);

    expect(getBoard().hold?.elapsedSec).toBe(9);
  });

  it.each([30_000, 600_000])(
    'stops the timer where it won, after %i ms without callbacks',
    async (gapMs) => {
      const { actions, time, scheduler, getTimer } = await startMatchFixture('judo', 10_400);
      actions.startHold('left');
      time.areJsTimersStopped = true;
      await time.advance(gapMs);

      scheduler.runDueTasks();

      expect(getTimer()).toMatchObject({ status: 'paused', displaySec: 210 });
    },
  );

  it('stops ticking, and is otherwise unchanged, when the effect stops', async () => {
    const { actions, time, stopMatchEvents, getBoard } = await startMatchFixture('judo');
    actions.startHold('left');

    stopMatchEvents();
    await time.advance(30_000);

    expect(getBoard().hold).toEqual({ side: 'left', elapsedSec: 0, isRunning: true });
  });
});

describe('the finish cue', () => {
  it('plays once at 0:00 when that gives a result', async () => {
    const { actions, time, countFinishCues } = await startMatchFixture('bjj');
    actions.addScore('left', 'twoPoints');

    await time.advance(310_000);

    expect(countFinishCues()).toBe(1);
  });

  it('plays once at 0:00 in Points', async () => {
    const { actions, time, countFinishCues } = await createMatchFixture('points');
    actions.setMatchSec(5);
    actions.startTimer();

    await time.advance(5000);
    actions.addScore('left', 'point');

    expect(countFinishCues()).toBe(1);
  });

  it('plays for a result before time', async () => {
    const { actions, audioOutput } = await startMatchFixture('judo', 30_000);

    actions.addScore('left', 'ippon');

    expect(audioOutput.playedCues).toEqual(['workStart', 'finish']);
  });

  it('plays again for the decision in a level match', async () => {
    const { actions, countFinishCues } = await startMatchFixture('bjj', 300_000);

    actions.declareWinner('left');

    expect(countFinishCues()).toBe(2);
  });

  it.each(['endHold', 'undo'] as const)('waits for a hold, until %s', async (actionName) => {
    const { actions, countFinishCues } = await startLateHold(4000);
    const earlierCount = countFinishCues();

    actions[actionName]();

    expect([earlierCount, countFinishCues()]).toEqual([0, 1]);
  });

  it('plays once for a hold that wins after 0:00', async () => {
    const { countFinishCues } = await startLateHold(30_000);

    expect(countFinishCues()).toBe(1);
  });

  it('plays once for a hold that wins exactly at 0:00', async () => {
    const { actions, time, countFinishCues } = await startMatchFixture('judo', 220_000);
    actions.startHold('left');

    await time.advance(30_000);

    expect(countFinishCues()).toBe(1);
  });

  it.each([
    [2000, 1],
    [2001, 0],
  ])('when %i ms late plays %i times', async (lateMs, expectedCount) => {
    const { time, scheduler, countFinishCues } = await startMatchFixture('judo');
    time.areJsTimersStopped = true;
    await time.advance(240_000 + lateMs);

    scheduler.runDueTasks();

    expect(countFinishCues()).toBe(expectedCount);
  });

  it('is left to a notification that signals 0:00', async () => {
    const { time, timeSource, roundAlertsStore, countFinishCues } = await startMatchFixture('judo');
    roundAlertsStore.setState({ signalledTimesMs: [timeSource.getNowMs() + 240_000] });

    await time.advance(240_000);

    expect(countFinishCues()).toBe(0);
  });

  it('does not repeat for a swap, or for an Undo that brings the result back', async () => {
    const { actions, countFinishCues } = await createMatchFixture('judo');
    actions.addScore('left', 'ippon');

    actions.swapSides();
    actions.resetScores();
    actions.undo();

    expect(countFinishCues()).toBe(1);
  });
});

it('plays the karate warning at 15 s with the warning setting off', async () => {
  const { audioOutput, settingsStore, time } = await startMatchFixture('karate');
  settingsStore.getState().updateSettings({ warnSec: 0 });

  await time.advance(170_000);

  expect(audioOutput.playTimesMs[audioOutput.playedCues.indexOf('warning')]).toBe(165_000);
});
