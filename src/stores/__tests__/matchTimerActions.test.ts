import { createMatchFixture, startMatchFixture } from '../../../test-support/createMatchFixture';
import { createCountdown, createRounds } from '../../../test-support/segments';

describe('the match timer', () => {
  it('is off in Points until it has a time', async () => {
    const { getTimer } = await startMatchFixture('points');

    expect(getTimer()).toMatchObject({ status: 'idle', displaySec: null, control: null });
  });

  it('starts again from the full time after 0:00 in Points', async () => {
    const { actions, time, getTimer } = await createMatchFixture('points');
    actions.setMatchSec(60);
    actions.startTimer();
    await time.advance(60_000);

    actions.startTimer();

    expect(getTimer()).toMatchObject({ status: 'running', displaySec: 60 });
  });

  it('cannot be turned off in a sport', async () => {
    const { actions, getTimer } = await createMatchFixture('judo');

    actions.setMatchSec(0);

    expect(getTimer().displaySec).toBe(240);
  });

  it('gets back the 7 s by which the table stopped it late', async () => {
    const { actions, time, getTimer } = await startMatchFixture('judo', 67_000);
    actions.pauseTimer();

    actions.correctTime(180);
    actions.startTimer();
    await time.advance(1000);

    expect(getTimer().displaySec).toBe(179);
  });

  it('cannot be corrected while it runs', async () => {
    const { actions, getTimer } = await startMatchFixture('judo', 60_000);

    actions.correctTime(200);

    expect(getTimer()).toMatchObject({ canCorrectTime: false, displaySec: 180 });
  });

  it('reopens the match when it is corrected after 0:00', async () => {
    const { actions, getOutcome, getTimer } = await startMatchFixture('judo', 240_000);
    actions.addScore('left', 'yuko');

    actions.correctTime(7);

    expect(getOutcome()).toBe('regulation');
    expect(getTimer()).toMatchObject({ status: 'paused', displaySec: 7, control: 'start' });
  });

  it('waits at 0:00 for the official to start golden score', async () => {
    const { getTimer } = await startMatchFixture('judo', 250_000);

    expect(getTimer()).toMatchObject({ displaySec: 0, control: 'startGoldenScore' });
  });

  it('counts up in golden score, with shido 2 to 0 carried over', async () => {
    const { actions, time, getBoard, getTimer } = await startMatchFixture('judo');
    actions.addScore('left', 'penalty');
    actions.addScore('left', 'penalty');
    await time.advance(240_000);

    actions.startTimer();
    await time.advance(300_000);

    expect(getBoard()).toMatchObject({ stage: 'goldenScore', left: { penaltyCount: 2 } });
    expect(getTimer()).toMatchObject({ status: 'running', displaySec: 300 });
  });

  it('returns to 0:00 when Undo takes back golden score', async () => {
    const { actions, time, getTimer } = await startMatchFixture('judo', 240_000);
    actions.startTimer();
    await time.advance(5000);

    actions.undo();

    expect(getTimer()).toMatchObject({ displaySec: 0, control: 'startGoldenScore' });
  });
});

describe('a training run in progress', () => {
  it('shows in Points with Pause', async () => {
    const { actions, time, startRun, getTimer } = await createMatchFixture('points');
    startRun(createRounds());
    await time.advance(10_000);

    actions.pauseTimer();

    expect(getTimer()).toMatchObject({ isTraining: true, status: 'paused', displaySec: 290 });
  });

  it('resumes from Points', async () => {
    const { actions, runStore, startRun } = await createMatchFixture('points');
    startRun(createRounds());
    actions.pauseTimer();

    actions.startTimer();

    expect(runStore.getState().run).toMatchObject({ status: 'running', plan: { name: 'Class' } });
  });

  it.each(['points', 'judo'] as const)(
    'is untouched by the actions of a %s match',
    async (ruleSet) => {
      const { actions, time, runStore, startRun } = await createMatchFixture(ruleSet);
      startRun(createRounds());
      await time.advance(10_000);

      actions.declareWinner('left');
      actions.resetScores();
      actions.setMatchSec(60);
      actions.correctTime(30);
      actions.startNewMatch();
      actions.closeTimer();
      actions.setRuleSet('karate');
      actions.pauseTimer();

      expect(runStore.getState().run).toMatchObject({ status: 'running', remainingMs: 290_000 });
    },
  );

  it("needs a question before a sport's timer replaces it", async () => {
    const { startRun, getTimer } = await createMatchFixture('judo');

    startRun(createRounds());

    expect(getTimer()).toMatchObject({ isTraining: false, displaySec: 240, wouldReplaceRun: true });
  });

  it('needs no question once it has finished', async () => {
    const { time, startRun, getTimer } = await createMatchFixture('judo');
    startRun(createCountdown(5));

    await time.advance(5000);

    expect(getTimer().wouldReplaceRun).toBe(false);
  });
});

describe('a match whose run is replaced or closed', () => {
  it('continues from the time that was left', async () => {
    const { actions, time, startRun, getTimer } = await startMatchFixture('judo', 100_000);
    startRun(createRounds());
    await time.advance(60_000);

    actions.startTimer();
    await time.advance(10_000);

    expect(getTimer()).toMatchObject({ status: 'running', displaySec: 130 });
  });

  it('continues golden score from the time that had elapsed', async () => {
    const { actions, time, getTimer } = await startMatchFixture('judo', 240_000);
    actions.startTimer();
    await time.advance(45_000);
    actions.closeTimer();

    actions.startTimer();
    await time.advance(10_000);

    expect(getTimer()).toMatchObject({ status: 'running', displaySec: 55 });
  });

  it('keeps its result at time', async () => {
    const { actions, startRun, getOutcome } = await startMatchFixture('judo', 240_000);
    actions.addScore('left', 'yuko');

    startRun(createRounds());

    expect(getOutcome()).toBe('White: Yuko');
  });

  it('can still be corrected', async () => {
    const { actions, getTimer } = await startMatchFixture('judo', 240_000);
    actions.closeTimer();

    actions.correctTime(7);

    expect(getTimer()).toMatchObject({ status: 'paused', displaySec: 7 });
  });

  it('pauses its hold', async () => {
    const { actions, time, getBoard } = await startMatchFixture('judo');
    actions.startHold('left');
    await time.advance(3000);

    actions.closeTimer();
    await time.advance(30_000);

    expect(getBoard().hold).toEqual({ side: 'left', elapsedSec: 3, isRunning: false });
  });
});
