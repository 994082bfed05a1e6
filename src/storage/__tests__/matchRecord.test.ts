import { createCoreFixture } from '../../../test-support/createCoreFixture';
import { createMatchFixture, loadMatchFixture } from '../../../test-support/createMatchFixture';
import { playMatch, scoreLeft } from '../../../test-support/matches';
import { startRunSnapshots } from '../../effects/runSnapshots';
import { serializeRecord } from '../recordFormat';
import { readRun } from '../runRecords';

type MatchFixture = Awaited<ReturnType<typeof createMatchFixture>>;

async function startStoredJudoMatch(): Promise<MatchFixture> {
  const fixture = await createMatchFixture('judo');
  startRunSnapshots(fixture, fixture);
  fixture.actions.startTimer();
  return fixture;
}

/** Kills the app, and launches it `gapMs` later. */
async function relaunchApp(fixture: MatchFixture, gapMs = 0): Promise<MatchFixture> {
  await fixture.time.advance(0);
  const launchAt = fixture.timeSource.getNowMs() + gapMs;
  const core = await createCoreFixture(fixture.keyValueStore);
  await core.time.advance(launchAt - core.timeSource.getNowMs());
  core.runStore.setState({ run: await readRun(core.storage, core.timeSource), cause: 'restore' });
  return loadMatchFixture(core);
}

describe('the stored match', () => {
  it('survives a relaunch with everything that Undo can take back', async () => {
    const fixture = await createMatchFixture('karate');
    fixture.actions.renameSide('left', 'North club');
    fixture.actions.addScore('left', 'ippon');
    fixture.actions.setSenshu(null);
    fixture.actions.swapSides();
    fixture.actions.declareWinner('left');

    const { getMatch } = await relaunchApp(fixture);

    expect(getMatch()).toEqual(fixture.getMatch());
  });

  it('continues a running hold', async () => {
    const fixture = await startStoredJudoMatch();
    fixture.actions.startHold('left');
    await fixture.time.advance(3000);

    const { time, getBoard } = await relaunchApp(fixture, 4000);
    await time.advance(1000);

    expect(getBoard().hold).toEqual({ side: 'left', elapsedSec: 8, isRunning: true });
  });

  it('measures a running hold in wall time', async () => {
    const fixture = await createMatchFixture('judo');
    fixture.time.stepWallTime(-6000);
    fixture.actions.startHold('left');

    const { getBoard } = await relaunchApp(fixture);

    expect(getBoard().hold?.elapsedSec).toBe(6);
  });

  it('continues a running hold after the system time moved back', async () => {
    const fixture = await createMatchFixture('judo');
    fixture.time.stepWallTime(3_600_000);
    fixture.actions.startHold('left');

    const { time, getBoard } = await relaunchApp(fixture);
    await time.advance(2000);

    expect(getBoard().hold?.elapsedSec).toBe(2);
  });

  it('gives the result of a hold that won meanwhile, without a sound', async () => {
    const fixture = await startStoredJudoMatch();
    await fixture.time.advance(10_000);
    fixture.actions.startHold('left');

    const { audioOutput, getOutcome, getTimer } = await relaunchApp(fixture, 600_000);

    expect([getOutcome(), getTimer().displaySec, audioOutput.playedCues]).toEqual([
      'White: Ippon',
      210,
      [],
    ]);
  });

  it('gives the result of a match whose time ended meanwhile, without a sound', async () => {
    const fixture = await startStoredJudoMatch();
    fixture.actions.addScore('right', 'yuko');

    const { audioOutput, getOutcome } = await relaunchApp(fixture, 240_500);

    expect([getOutcome(), audioOutput.playedCues]).toEqual(['Blue: Yuko', []]);
  });

  it('is not written while only the timer ticks', async () => {
    const { keyValueStore, time } = await startStoredJudoMatch();
    await time.advance(0);
    keyValueStore.writtenKeys.length = 0;

    await time.advance(60_000);

    expect(keyValueStore.writtenKeys).toEqual([]);
  });

  it('stays under 8 kB in a long Points match', async () => {
    const fixture = await createMatchFixture('points');
    for (let tapIndex = 0; tapIndex < 999; tapIndex += 1) fixture.actions.addScore('left', 'point');

    const { keyValueStore, getBoard } = await relaunchApp(fixture);

    expect(getBoard().left.score).toBe(999);
    expect(keyValueStore.values.get('match')?.length).toBeLessThan(8000);
  });

  it.each([
    ['an unknown rule set', { ...playMatch('judo'), ruleSet: 'sumo' }],
    ['an unknown event', { ...playMatch('judo'), events: [{ type: 'koka' }] }],
    ['a negative score', { ...playMatch('points'), events: scoreLeft('removePoint') }],
  ])('is replaced by an empty Points match when it has %s', async (_fault, data) => {
    const core = await createCoreFixture();
    core.keyValueStore.values.set('match', serializeRecord(data));

    const { getMatch } = await loadMatchFixture(core);

    expect(getMatch()).toMatchObject({ ruleSet: 'points', events: [] });
  });
});
