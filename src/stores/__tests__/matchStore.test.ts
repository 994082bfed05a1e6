import { createMatchFixture, startMatchFixture } from '../../../test-support/createMatchFixture';

describe('scoring', () => {
  it('confirms only the taps that count with a haptic', async () => {
    const { actions, haptics } = await createMatchFixture('points');

    actions.addScore('left', 'point');
    actions.addScore('right', 'removePoint');

    expect(haptics.tapCount).toBe(1);
  });

  it('trims a name', async () => {
    const { actions, getBoard } = await createMatchFixture('points');

    actions.renameSide('left', '  North club ');

    expect(getBoard().left.name).toBe('North club');
  });

  it('stops the timer and names the winner at a second waza-ari', async () => {
    const { actions, time, getOutcome, getTimer } = await startMatchFixture('judo', 30_000);

    actions.addScore('left', 'wazaAri');
    actions.addScore('left', 'wazaAri');
    await time.advance(5000);

    expect(getOutcome()).toBe('White: Two waza-ari');
    expect(getTimer()).toMatchObject({ status: 'paused', displaySec: 210, control: null });
  });

  it('leaves the timer paused when Undo takes back a result', async () => {
    const { actions, getOutcome, getTimer } = await startMatchFixture('judo', 30_000);
    actions.addScore('left', 'ippon');

    actions.undo();

    expect(getOutcome()).toBe('regulation');
    expect(getTimer()).toMatchObject({ status: 'paused', displaySec: 210, control: 'start' });
  });
});

describe('Reset scores', () => {
  it('offers an Undo that restores the scores', async () => {
    const { actions, messageStore, getBoard } = await createMatchFixture('points');
    actions.addScore('left', 'point');
    actions.resetScores();

    messageStore.getState().acceptUndo();

    expect(getBoard().left.score).toBe(1);
  });

  it('keeps its Undo through a double tap', async () => {
    const { actions, messageStore } = await createMatchFixture('points');
    actions.addScore('left', 'point');

    actions.resetScores();
    actions.resetScores();

    expect(messageStore.getState().undoOffer?.text).toBe('Scores reset');
  });

  it('withdraws its Undo at the next score', async () => {
    const { actions, messageStore } = await createMatchFixture('points');
    actions.addScore('left', 'point');
    actions.resetScores();

    actions.addScore('right', 'point');

    expect(messageStore.getState().undoOffer).toBeNull();
  });

  it('leaves the timer running', async () => {
    const { actions, getTimer } = await startMatchFixture('judo', 30_000);
    actions.addScore('left', 'yuko');

    actions.resetScores();

    expect(getTimer()).toMatchObject({ status: 'running', displaySec: 210 });
  });

  it('returns a running hold on Undo while the timer runs', async () => {
    const { actions, time, getBoard } = await startMatchFixture('judo');
    actions.startHold('left');
    await time.advance(3000);
    actions.resetScores();

    actions.undo();

    expect(getBoard().hold).toEqual({ side: 'left', elapsedSec: 3, isRunning: true });
  });
});

describe('New match', () => {
  it('resets the scores and the timer, and keeps the names', async () => {
    const { actions, getBoard, getTimer } = await startMatchFixture('judo', 30_000);
    actions.renameSide('left', 'North club');
    actions.addScore('left', 'yuko');

    actions.startNewMatch();

    expect(getBoard().left).toMatchObject({ name: 'North club', score: 0 });
    expect(getTimer()).toMatchObject({ status: 'idle', displaySec: 240 });
  });

  it('keeps the chosen match time', async () => {
    const { actions, getTimer } = await createMatchFixture('bjj');
    actions.setMatchSec(480);

    actions.startNewMatch();

    expect(getTimer().displaySec).toBe(480);
  });

  it('counts down again after golden score', async () => {
    const { actions, time, getTimer } = await startMatchFixture('judo', 240_000);
    actions.startTimer();

    actions.startNewMatch();
    actions.startTimer();
    await time.advance(10_000);

    expect(getTimer().displaySec).toBe(230);
  });

  it('offers an Undo that restores the match with its timer paused', async () => {
    const { actions, messageStore, getBoard, getTimer } = await startMatchFixture('judo', 30_000);
    actions.addScore('left', 'yuko');
    actions.startNewMatch();

    messageStore.getState().acceptUndo();

    expect(getBoard().left.score).toBe(1);
    expect(getTimer()).toMatchObject({ status: 'paused', displaySec: 210 });
  });

  it('keeps its Undo through a double tap', async () => {
    const { actions, messageStore } = await startMatchFixture('judo', 30_000);

    actions.startNewMatch();
    actions.startNewMatch();

    expect(messageStore.getState().undoOffer?.text).toBe('New match');
  });
});

describe('changing the rule set', () => {
  it('needs a question only with scores on the board', async () => {
    const { actions, getBoard } = await createMatchFixture('points');
    actions.swapSides();
    const hadScores = getBoard().hasScores;

    actions.addScore('left', 'penalty');

    expect([hadScores, getBoard().hasScores]).toEqual([false, true]);
  });

  it("starts a new match with the sport's time", async () => {
    const { actions, getBoard, getTimer } = await startMatchFixture('judo', 30_000);
    actions.addScore('left', 'yuko');

    actions.setRuleSet('karate');

    expect(getBoard().hasScores).toBe(false);
    expect(getTimer()).toMatchObject({ status: 'idle', displaySec: 180 });
  });

  it('does nothing for the current rule set', async () => {
    const { actions, getBoard } = await createMatchFixture('judo');
    actions.addScore('left', 'yuko');

    actions.setRuleSet('judo');

    expect(getBoard().left.score).toBe(1);
  });
});
