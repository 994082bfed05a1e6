import { createBackgroundFixture } from '../../../test-support/createBackgroundFixture';
import { createCountdown, createRounds, createRunRequest } from '../../../test-support/segments';

const ANNOUNCEMENTS_ON = { announcements: true };

it('says each phase of a class in the background', async () => {
  const { app, startRun, enterBackground, time } = await createBackgroundFixture(ANNOUNCEMENTS_ON);
  startRun(createRounds({ workSec: 20, restSec: 10, rounds: 2, stationNames: ['Rope', 'Bag'] }));

  enterBackground();
  await time.advance(60_000);

  expect(app.speech.spokenTexts).toEqual([
    'Work, round 1 of 2, Rope',
    'Rest, round 1 of 2 done, next: Bag',
    'Work, round 2 of 2, Bag',
  ]);
});

it.each([
  [1199, 0],
  [1200, 1],
])('%d ms after the cue has spoken %d times', async (elapsedMs, expectedCount) => {
  const { app, startRun, time } = await createBackgroundFixture(ANNOUNCEMENTS_ON);

  startRun(createRounds());
  await time.advance(elapsedMs);

  expect(app.speech.spokenTexts).toHaveLength(expectedCount);
});

it.each([{}, { announcements: true, sound: false }])(
  'leaves speech unused with %j',
  async (settings) => {
    const { app, startRun, getControls, time } = await createBackgroundFixture(settings);

    startRun(createRounds());
    await time.advance(5000);
    getControls().pause();

    expect(app.speech).toMatchObject({ spokenTexts: [], stopCount: 0 });
  },
);

it.each([
  ['pause', []],
  ['reset', []],
  ['skipPhase', ['Rest, round 1 of 5 done']],
  ['addTime', ['Work, round 1 of 5']],
] as const)('after an early %s says %j', async (control, expectedTexts) => {
  const { app, startRun, getControls, time } = await createBackgroundFixture(ANNOUNCEMENTS_ON);
  startRun(createRounds());
  await time.advance(500);

  getControls()[control](10_000);
  await time.advance(5000);

  expect(app.speech.spokenTexts).toEqual(expectedTexts);
});

it('stops mid-sentence on pause', async () => {
  const { app, startRun, getControls, time } = await createBackgroundFixture(ANNOUNCEMENTS_ON);
  startRun(createRounds());
  await time.advance(1500);

  getControls().pause();

  expect(app.speech.stopCount).toBe(1);
});

it('cancels an announcement when sound is turned off', async () => {
  const { app, startRun, time } = await createBackgroundFixture(ANNOUNCEMENTS_ON);
  startRun(createRounds());

  app.settingsStore.getState().updateSettings({ sound: false });
  await time.advance(5000);

  expect(app.speech.spokenTexts).toEqual([]);
});

it('drops an announcement that fell due while the app was suspended', async () => {
  const fixture = await createBackgroundFixture(ANNOUNCEMENTS_ON);
  fixture.startRun(createRounds());
  fixture.enterBackground();
  fixture.audioOutput.setInterrupted(true);

  await fixture.time.advance(60_000);
  fixture.enterForeground();

  expect(fixture.app.speech.spokenTexts).toEqual([]);
});

it('says nothing during a match', async () => {
  const { app, getControls, time } = await createBackgroundFixture(ANNOUNCEMENTS_ON);
  getControls().open({ ...createRunRequest(createCountdown(60)), kind: 'match' });

  getControls().start();
  await time.advance(5000);

  expect(app.speech.spokenTexts).toEqual([]);
});
