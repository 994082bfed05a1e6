import { createAlertsFixture } from '../../../test-support/createBackgroundFixture';
import type { Settings } from '../../domain/settings';

/** Starts a hold `elapsedMs` into a judo match, and leaves the foreground. */
async function startBackgroundHold(elapsedMs: number, settings: Partial<Settings> = {}) {
  const fixture = await createAlertsFixture(settings);
  const { setRuleSet, startTimer, startHold } = fixture.app.matchStore.getState();
  setRuleSet('judo');
  startTimer();
  await fixture.time.advance(elapsedMs);
  startHold('left');
  fixture.enterBackground();
  return fixture;
}

describe('a hold that runs past 0:00', () => {
  it('sounds once, at its win, from the background tick', async () => {
    const { time, listSounds } = await startBackgroundHold(235_000);

    await time.advance(60_000);

    expect(listSounds()).toEqual(['0 audio workStart', '255 audio finish']);
  });

  it('sounds its win by notification while audio is interrupted', async () => {
    const { time, audioOutput, listSounds } = await startBackgroundHold(235_000);

    audioOutput.setInterrupted(true);
    await time.advance(60_000);

    expect(listSounds()).toEqual(['0 audio workStart', '255 notification finish']);
  });

  it('sounds its win by notification after the app is killed', async () => {
    const { time, killApp, listSounds } = await startBackgroundHold(235_000);

    await killApp();
    await time.advance(60_000);

    expect(listSounds()).toEqual(['0 audio workStart', '255 notification finish']);
  });

  it('does not sound again on a return just after its notification', async () => {
    const fixture = await startBackgroundHold(235_000);
    fixture.audioOutput.setInterrupted(true);
    await fixture.time.advance(20_500);

    fixture.audioOutput.setInterrupted(false);
    fixture.enterForeground();

    expect(fixture.listSounds()).toEqual(['0 audio workStart', '255 notification finish']);
  });
});

describe('a hold that wins before time', () => {
  it.each([true, false])('is the only notification, with sound %s', async (sound) => {
    const { time, notifications } = await startBackgroundHold(5000, { sound });

    await time.advance(300_000);

    expect(notifications.delivered).toMatchObject([{ dueAtMs: 25_000, title: 'Won by hold' }]);
  });

  it('keeps the timer stopped through a second relaunch', async () => {
    const { time, killApp, relaunchApp, getRun } = await startBackgroundHold(5000);
    await killApp();
    await time.advance(30_000);
    await relaunchApp();

    await killApp();
    await relaunchApp();

    expect(getRun()).toMatchObject({ status: 'paused', remainingMs: 215_000 });
  });
});

it('labels a match on the lock screen without a phase', async () => {
  const { audioOutput } = await startBackgroundHold(5000);

  expect(audioOutput.labels.at(-1)).toEqual({ title: 'Match', subtitle: 'Judo match' });
});
