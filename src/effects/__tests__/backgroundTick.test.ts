import {
  BOUNDARY_CUES_ONLY,
  createAlertsFixture,
  createBackgroundFixture,
} from '../../../test-support/createBackgroundFixture';
import { createCountdown, createRounds } from '../../../test-support/segments';

it('sounds every boundary of a class once, on time, with only status events', async () => {
  const fixture = await createAlertsFixture();
  fixture.startRun(
    createCountdown(120),
    createRounds({ workSec: 180, rounds: 3 }),
    createCountdown(60),
  );
  // Puts the boundaries 1 ms after a status event, which is the worst case.
  await fixture.time.advance(99);
  fixture.audioOutput.setInterrupted(false);

  fixture.enterBackground();
  await fixture.time.advance(900_000);

  expect(fixture.listSounds()).toEqual([
    '0 audio workStart',
    '120.099 audio segmentStart',
    '300.099 audio restStart',
    '360.099 audio workStart',
    '540.099 audio restStart',
    '600.099 audio workStart',
    '780.099 audio segmentStart',
    '840.099 audio finish',
  ]);
});

it('runs any scheduler task in the background', async () => {
  const { app, startRun, enterBackground, time } = await createBackgroundFixture();
  const task = jest.fn();
  startRun(createRounds());
  enterBackground();

  app.scheduler.scheduleAfter(5000, task);
  await time.advance(5000);

  expect(task).toHaveBeenCalledTimes(1);
});

it('updates the label at boundaries only', async () => {
  const { startRun, time, audioOutput } = await createBackgroundFixture();

  startRun(createRounds({ workSec: 20, restSec: 10, rounds: 2 }));
  await time.advance(60_000);

  expect(audioOutput.labels).toEqual([
    { title: 'Work · round 1 of 2', subtitle: 'Class' },
    { title: 'Rest · round 1 of 2 done', subtitle: 'Class' },
    { title: 'Work · round 2 of 2', subtitle: 'Class' },
  ]);
});

it.each(['pause', 'reset', 'close', 'skipSegment'] as const)('stops on %s', async (control) => {
  const { startRun, getControls, audioOutput } = await createBackgroundFixture();
  startRun(createRounds());

  getControls()[control]();

  expect(audioOutput.isBackgroundTickOn).toBe(false);
});

it('stops when the run ends in the background', async () => {
  const { startRun, enterBackground, time, audioOutput } = await createBackgroundFixture();
  startRun(createCountdown(5));

  enterBackground();
  await time.advance(5000);

  expect(audioOutput.isBackgroundTickOn).toBe(false);
});

it.each([true, false])('follows the sound setting changing to %s mid-run', async (sound) => {
  const { app, startRun, audioOutput } = await createBackgroundFixture({ sound: !sound });
  startRun(createRounds());

  app.settingsStore.getState().updateSettings({ sound });

  expect(audioOutput.isBackgroundTickOn).toBe(sound);
});

it('waits for the foreground before it starts', async () => {
  const fixture = await createBackgroundFixture();
  fixture.enterBackground();
  fixture.startRun(createRounds());
  const wasOnInBackground = fixture.audioOutput.isBackgroundTickOn;

  fixture.enterForeground();

  expect([wasOnInBackground, fixture.audioOutput.isBackgroundTickOn]).toEqual([false, true]);
});

it('keeps the run going through an interruption', async () => {
  const fixture = await createBackgroundFixture(BOUNDARY_CUES_ONLY);
  fixture.startRun(createRounds());
  fixture.enterBackground();

  fixture.audioOutput.setInterrupted(true);
  await fixture.time.advance(30_000);
  fixture.enterForeground();

  expect(fixture.getRun()).toMatchObject({ status: 'running', remainingMs: 270_000 });
});

it('asks for the loop again on return, in case it was interrupted', async () => {
  const fixture = await createBackgroundFixture();
  fixture.startRun(createRounds());
  fixture.enterBackground();
  fixture.audioOutput.labels = [];

  fixture.enterForeground();

  expect(fixture.audioOutput.labels).toHaveLength(1);
});

it('adds no JS timer callback in the foreground', async () => {
  const { startRun, time, audioOutput } = await createAlertsFixture();
  startRun(createRounds({ workSec: 20, restSec: 10 }));
  await time.advance(50);
  audioOutput.setInterrupted(false);

  await time.advance(60_000);

  expect(time.jsCallbackCount).toBe(60);
});

it('releases the audio when the activity is destroyed', async () => {
  const { startRun, enterBackground, destroyActivity, audioOutput } = await createAlertsFixture();
  startRun(createRounds());
  enterBackground();

  destroyActivity();

  expect(audioOutput.isBackgroundTickOn).toBe(false);
});
