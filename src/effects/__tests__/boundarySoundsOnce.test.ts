import { createAlertsFixture } from '../../../test-support/createBackgroundFixture';
import { createRounds } from '../../../test-support/segments';
import type { Settings } from '../../domain/settings';

/** Boundaries at 20 s, 30 s and 50 s. The start cue is discarded. */
async function startInBackground(settings: Partial<Settings> = {}) {
  const fixture = await createAlertsFixture(settings);
  fixture.startRun(createRounds({ workSec: 20, restSec: 10, rounds: 2 }));
  fixture.audioOutput.playedCues = [];
  fixture.audioOutput.playTimesMs = [];
  fixture.enterBackground();
  return fixture;
}

it('delivers silent notifications while audio runs', async () => {
  const { time, notifications } = await startInBackground();

  await time.advance(60_000);

  expect(notifications.delivered).toMatchObject(Array(3).fill({ sound: null, vibrate: false }));
});

it('sounds through notifications after a kill', async () => {
  const { time, killApp, listSounds } = await startInBackground();
  await time.advance(25_000);

  await killApp();
  await time.advance(60_000);

  expect(listSounds()).toEqual([
    '20 audio restStart',
    '30 notification workStart',
    '50 notification finish',
  ]);
});

it('shows the right phase with no burst after status events stopped', async () => {
  const { time, audioOutput, enterForeground, getRun, listSounds } = await startInBackground();
  audioOutput.killProcess();
  time.isAsleep = true;

  await time.advance(35_000);
  time.isAsleep = false;
  enterForeground();

  expect(getRun()).toMatchObject({ phase: 'work', round: 2, remainingMs: 15_000 });
  expect(listSounds()).toEqual(['20 notification restStart', '30 notification workStart']);
});

it.each([
  ['well before a boundary', 10_000, 25_000],
  ['after the notification was silenced', 19_500, 25_000],
  ['and resumes just after the boundary', 10_000, 20_500],
])('leaves the boundary to its notification if audio stops %s', async (_, fromMs, untilMs) => {
  const { time, audioOutput, listSounds } = await startInBackground();

  await time.advance(fromMs);
  audioOutput.setInterrupted(true);
  await time.advance(untilMs - fromMs);
  audioOutput.setInterrupted(false);
  await time.advance(60_000);

  expect(listSounds()).toEqual([
    '20 notification restStart',
    '30 audio workStart',
    '50 audio finish',
  ]);
});

it('plays the cue if audio resumes just before the boundary', async () => {
  const { time, audioOutput, listSounds } = await startInBackground();
  audioOutput.setInterrupted(true);

  await time.advance(19_500);
  audioOutput.setInterrupted(false);
  await time.advance(5000);

  expect(listSounds()).toEqual(['20 audio restStart']);
});

it('does not repeat a notification when the user returns just after it', async () => {
  const { time, audioOutput, enterForeground, listSounds } = await startInBackground();
  audioOutput.killProcess();

  await time.advance(21_000);
  enterForeground();

  expect(listSounds()).toEqual(['20 notification restStart']);
});

it('plays the cue when the user returns just before the boundary', async () => {
  const { time, audioOutput, enterForeground, listSounds } = await startInBackground();
  audioOutput.killProcess();

  await time.advance(19_900);
  enterForeground();
  await time.advance(5000);

  expect(listSounds()).toEqual(['20 audio restStart']);
});

it('plays the cue when the phone is locked just before the boundary', async () => {
  const { time, enterBackground, enterForeground, listSounds } = await startInBackground();
  enterForeground();

  await time.advance(19_950);
  enterBackground();
  await time.advance(5000);

  expect(listSounds()).toEqual(['20 audio restStart']);
});

it('vibrates only through the notification with sound off while JS timers still run', async () => {
  const { app, time, notifications } = await startInBackground({ sound: false });
  app.haptics.vibratedCues = [];
  time.areJsTimersStopped = false;

  await time.advance(25_000);

  expect([app.haptics.vibratedCues, notifications.delivered]).toMatchObject([
    [],
    [{ sound: null, vibrate: true }],
  ]);
});

it('sounds each boundary of 1 s phases once', async () => {
  const { startRun, enterBackground, time, listSounds } = await createAlertsFixture();
  startRun(createRounds({ workSec: 1, restSec: 1, rounds: 2 }));

  enterBackground();
  await time.advance(5000);

  expect(listSounds()).toEqual([
    '0 audio workStart',
    '1 audio restStart',
    '2 audio workStart',
    '3 audio finish',
  ]);
});
