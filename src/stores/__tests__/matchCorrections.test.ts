import { createMatchFixture, startMatchFixture } from '../../../test-support/createMatchFixture';

describe('a change of time', () => {
  it.each(['correctTime', 'setMatchSec'] as const)(
    'by %s offers an Undo that restores the time and the result',
    async (actionName) => {
      const fixture = await startMatchFixture('karate', 180_000);
      fixture.actions.addScore('left', 'yuko');
      fixture.actions[actionName](120);

      fixture.messageStore.getState().acceptUndo();

      expect([fixture.getTimer().displaySec, fixture.getOutcome()]).toEqual([0, 'Aka: Points']);
    },
  );

  it('offers no Undo before the match starts', async () => {
    const { actions, messageStore } = await createMatchFixture('karate');

    actions.setMatchSec(120);

    expect(messageStore.getState().undoOffer).toBeNull();
  });

  it('pauses a hold that is running past 0:00', async () => {
    const { actions, time, getBoard } = await startMatchFixture('judo', 238_000);
    actions.startHold('left');
    await time.advance(3000);

    actions.correctTime(7);

    expect(getBoard().hold).toEqual({ side: 'left', elapsedSec: 3, isRunning: false });
  });
});

describe('a hold', () => {
  it('waits for Start when it is entered while the timer is paused', async () => {
    const { actions, time, getBoard } = await startMatchFixture('judo', 5000);
    actions.pauseTimer();

    actions.startHold('left');
    await time.advance(30_000);
    actions.startTimer();
    await time.advance(2000);

    expect(getBoard().hold).toEqual({ side: 'left', elapsedSec: 2, isRunning: true });
  });

  it('can be paused before the timer has started', async () => {
    const { actions, getBoard } = await createMatchFixture('judo');
    actions.startHold('left');

    actions.pauseTimer();

    expect(getBoard().hold?.isRunning).toBe(false);
  });

  it('runs again when Undo takes back End hold', async () => {
    const { actions, time, getBoard } = await startMatchFixture('judo');
    actions.startHold('left');
    await time.advance(12_000);
    actions.endHold();

    actions.undo();

    expect(getBoard().hold).toEqual({ side: 'left', elapsedSec: 12, isRunning: true });
  });
});

it.each([
  ['regulation time', 0],
  ['golden score', 240_000],
])('resumes %s without a cue after Stop timer', async (_name, elapsedMs) => {
  const { actions, time, audioOutput } = await startMatchFixture('judo', elapsedMs);
  actions.startTimer();
  await time.advance(30_000);
  actions.stopTimer();
  audioOutput.playedCues.length = 0;

  actions.startTimer();

  expect(audioOutput.playedCues).toEqual([]);
});

it('leaves golden score when Reset scores follows its win', async () => {
  const { actions, getOutcome, getTimer } = await startMatchFixture('judo', 240_000);
  actions.startTimer();
  actions.addScore('right', 'yuko');

  actions.resetScores();
  actions.addScore('left', 'yuko');

  expect([getOutcome(), getTimer().displaySec]).toEqual(['regulation', 240]);
});
