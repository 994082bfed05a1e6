import { createBackgroundFixture } from '../../../test-support/createBackgroundFixture';
import { createCountdown, createRounds, createRunRequest } from '../../../test-support/segments';

type Fixture = Awaited<ReturnType<typeof createBackgroundFixture>>;

async function relaunchAfter(fixture: Fixture, gapMs: number): Promise<void> {
  await fixture.killApp();
  await fixture.time.advance(gapMs);
  fixture.audioOutput.playedCues = [];
  await fixture.relaunchApp();
}

function listRunKeys(keys: Iterable<string>): string[] {
  return [...keys].filter((key) => key.startsWith('run'));
}

describe('after a kill', () => {
  it('resumes a running run where it would have been', async () => {
    const fixture = await createBackgroundFixture();
    fixture.startRun(createRounds());
    await fixture.time.advance(60_000);

    await relaunchAfter(fixture, 690_000);

    expect(fixture.getRun()).toMatchObject({
      status: 'running',
      phase: 'work',
      round: 3,
      remainingMs: 270_000,
    });
  });

  it('plays only the cues that follow the relaunch, in the background too', async () => {
    const fixture = await createBackgroundFixture({ warnSec: 0, countdownTicks: false });
    fixture.startRun(createRounds());
    await relaunchAfter(fixture, 300_500);

    fixture.enterBackground();
    await fixture.time.advance(60_000);

    expect(fixture.audioOutput.playedCues).toEqual(['workStart']);
  });

  it('keeps a paused run paused, with its added time', async () => {
    const fixture = await createBackgroundFixture();
    fixture.startRun(createCountdown(60));
    await fixture.time.advance(20_500);
    fixture.getControls().addTime(10_000);
    fixture.getControls().pause();

    await relaunchAfter(fixture, 3_600_000);

    expect(fixture.getRun()).toMatchObject({ status: 'paused', remainingMs: 49_500 });
  });

  it('shows a run that ended in the meantime as finished, without a sound', async () => {
    const fixture = await createBackgroundFixture();
    fixture.startRun(createCountdown(60));

    await relaunchAfter(fixture, 60_500);
    await fixture.time.advance(5000);

    expect([fixture.getRun()?.phase, fixture.audioOutput.playedCues]).toEqual(['done', []]);
  });

  it('shows a run that ended in the background once', async () => {
    const fixture = await createBackgroundFixture();
    fixture.startRun(createCountdown(5));
    fixture.enterBackground();
    await fixture.time.advance(10_000);

    await relaunchAfter(fixture, 1000);
    const firstStatus = fixture.getRun()?.status;
    await relaunchAfter(fixture, 1000);

    expect([firstStatus, fixture.getRun()]).toEqual(['finished', null]);
  });

  it('does not reopen a run that the user saw finish', async () => {
    const fixture = await createBackgroundFixture();
    fixture.startRun(createCountdown(5));
    await fixture.time.advance(10_000);
    fixture.enterBackground();

    await relaunchAfter(fixture, 1000);

    expect(fixture.getRun()).toBeNull();
  });

  it('does not reopen a training run that was reset', async () => {
    const fixture = await createBackgroundFixture();
    fixture.startRun(createRounds());
    await fixture.time.advance(1000);
    fixture.getControls().reset();

    await relaunchAfter(fixture, 1000);

    expect(fixture.getRun()).toBeNull();
  });

  it('resumes a run whose reset was undone', async () => {
    const fixture = await createBackgroundFixture();
    fixture.startRun(createRounds());
    await fixture.time.advance(1000);
    fixture.getControls().reset();
    fixture.app.messageStore.getState().acceptUndo();

    await relaunchAfter(fixture, 1000);

    expect(fixture.getRun()).toMatchObject({ status: 'running', remainingMs: 298_000 });
  });

  it.each(['idle', 'finished'])('restores a match that is %s', async (status) => {
    const fixture = await createBackgroundFixture();
    fixture.getControls().open({ ...createRunRequest(createCountdown(5)), kind: 'match' });
    if (status === 'finished') fixture.getControls().start();
    await fixture.time.advance(10_000);

    await relaunchAfter(fixture, 1000);

    expect(fixture.getRun()?.status).toBe(status);
  });

  it('ignores a foreground change of the system time before the app left the foreground', async () => {
    const fixture = await createBackgroundFixture();
    fixture.startRun(createRounds());
    await fixture.time.advance(10_400);
    fixture.time.stepWallTime(3_600_000);
    fixture.enterBackground();

    await relaunchAfter(fixture, 5000);

    expect(fixture.getRun()?.remainingMs).toBe(284_600);
  });
});

describe('writes', () => {
  it('stores the definition once, and the snapshot for controls and the background only', async () => {
    const { app, startRun, getControls, enterBackground, time } = await createBackgroundFixture();
    startRun(createRounds({ workSec: 20, restSec: 10 }));
    await time.advance(45_000);

    getControls().addTime(10_000);
    await time.advance(30_000);
    enterBackground();
    await time.advance(30_000);

    expect(listRunKeys(app.keyValueStore.writtenKeys)).toEqual([
      'runDefinition',
      'runSnapshot',
      'runSnapshot',
      'runSnapshot',
    ]);
  });

  it('does not store the definition of a restored run again', async () => {
    const fixture = await createBackgroundFixture();
    fixture.startRun(createRounds());
    await relaunchAfter(fixture, 1000);
    fixture.app.keyValueStore.writtenKeys = [];

    fixture.getControls().pause();
    await fixture.time.advance(0);

    expect(fixture.app.keyValueStore.writtenKeys).toEqual(['runSnapshot']);
  });

  it('leaves nothing of a closed run', async () => {
    const { app, startRun, getControls, time } = await createBackgroundFixture();
    startRun(createRounds());
    await time.advance(1000);

    getControls().close();
    await time.advance(0);

    expect(listRunKeys(app.keyValueStore.values.keys())).toEqual([]);
  });

  it('stores nothing for a run that is too large to read back', async () => {
    const { app, startRun, time } = await createBackgroundFixture();
    startRun(createRounds());
    await time.advance(1000);

    startRun(...Array.from({ length: 12_000 }, () => createRounds()));
    await time.advance(0);

    expect(listRunKeys(app.keyValueStore.values.keys())).toEqual([]);
  });
});
