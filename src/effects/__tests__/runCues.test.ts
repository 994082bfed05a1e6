import {
  BOUNDARY_CUES_ONLY,
  createBackgroundFixture,
} from '../../../test-support/createBackgroundFixture';
import {
  createCountdown,
  createRounds,
  createRunRequest,
  createStopwatch,
} from '../../../test-support/segments';

describe('boundary cues', () => {
  it('plays one cue at each boundary', async () => {
    const { startRun, time, listSounds } = await createBackgroundFixture(BOUNDARY_CUES_ONLY);

    startRun(createRounds({ prepSec: 5, workSec: 20, restSec: 10, rounds: 2 }), createCountdown(5));
    await time.advance(70_000);

    expect(listSounds()).toEqual([
      '0 audio segmentStart',
      '5 audio workStart',
      '25 audio restStart',
      '35 audio workStart',
      '55 audio segmentStart',
      '60 audio finish',
    ]);
  });

  it('plays no rest cue when rest is off', async () => {
    const { startRun, time, audioOutput } = await createBackgroundFixture(BOUNDARY_CUES_ONLY);

    startRun(createRounds({ workSec: 60, restSec: 0, rounds: 3 }));
    await time.advance(180_000);

    expect(audioOutput.playedCues).toEqual(['workStart', 'workStart', 'workStart', 'finish']);
  });

  it('plays the cue of the phase that a skip begins', async () => {
    const { startRun, getControls, audioOutput } = await createBackgroundFixture();
    startRun(createRounds());

    getControls().skipPhase();

    expect(audioOutput.playedCues).toEqual(['workStart', 'restStart']);
  });

  it('plays nothing when a run resumes mid-phase', async () => {
    const { startRun, time, getControls, audioOutput } = await createBackgroundFixture();
    startRun(createRounds());
    await time.advance(500);

    getControls().pause();
    getControls().start();

    expect(audioOutput.playedCues).toEqual(['workStart']);
  });

  it('plays nothing on undo', async () => {
    const { app, startRun, getControls, audioOutput } = await createBackgroundFixture();
    startRun(createRounds());
    getControls().reset();

    app.messageStore.getState().acceptUndo();

    expect(audioOutput.playedCues).toEqual(['workStart']);
  });

  it('does not repeat the Scoreboard finish cue of a match', async () => {
    const { time, getControls, audioOutput } = await createBackgroundFixture(BOUNDARY_CUES_ONLY);
    getControls().open({ ...createRunRequest(createCountdown(5)), kind: 'match' });
    getControls().start();

    await time.advance(6000);

    expect(audioOutput.playedCues).toEqual(['workStart', 'finish']);
  });
});

describe('warning and countdown', () => {
  it('warns at 10 s and ticks at 3, 2 and 1', async () => {
    const { startRun, time, listSounds } = await createBackgroundFixture();

    startRun(createCountdown(30));
    await time.advance(30_000);

    expect(listSounds()).toEqual([
      '0 audio workStart',
      '20 audio warning',
      '27 audio countdownTick',
      '28 audio countdownTick',
      '29 audio countdownTick',
      '30 audio finish',
    ]);
  });

  it('plays only the rest cue in a 10 s rest with a 10 s warning', async () => {
    const { startRun, time, listSounds } = await createBackgroundFixture({ countdownTicks: false });

    startRun(createRounds({ workSec: 5, restSec: 10, rounds: 2 }));
    await time.advance(14_000);

    expect(listSounds()).toEqual(['0 audio workStart', '5 audio restStart']);
  });

  it('does not warn during prep', async () => {
    const { startRun, time, audioOutput } = await createBackgroundFixture({
      countdownTicks: false,
    });

    startRun(createStopwatch(null, { prepSec: 20 }));
    await time.advance(60_000);

    expect(audioOutput.playedCues).toEqual(['segmentStart', 'workStart']);
  });

  it('never ticks on top of a boundary cue', async () => {
    const { startRun, time, listSounds } = await createBackgroundFixture();

    startRun(createCountdown(3));
    await time.advance(2000);

    expect(listSounds()).toEqual([
      '0 audio workStart',
      '1 audio countdownTick',
      '2 audio countdownTick',
    ]);
  });

  it('re-arms the warning and the countdown when time is added', async () => {
    const { startRun, time, getControls, listSounds } = await createBackgroundFixture();
    startRun(createCountdown(20));
    await time.advance(17_500);

    getControls().addTime(10_000);
    await time.advance(10_000);

    expect(listSounds().slice(1)).toEqual([
      '10 audio warning',
      '17 audio countdownTick',
      '20 audio warning',
      '27 audio countdownTick',
    ]);
  });

  it("uses a sport's fixed warning over the setting", async () => {
    const { time, getControls, listSounds } = await createBackgroundFixture(BOUNDARY_CUES_ONLY);
    getControls().open({ ...createRunRequest(createCountdown(60)), fixedWarnSec: 15 });
    getControls().start();

    await time.advance(50_000);

    expect(listSounds()).toEqual(['0 audio workStart', '45 audio warning']);
  });
});

describe('late cues', () => {
  it.each([
    [2000, ['workStart', 'restStart']],
    [2001, ['workStart']],
  ])('after a return %d ms past a boundary has played %j', async (delayMs, expectedCues) => {
    const fixture = await createBackgroundFixture(BOUNDARY_CUES_ONLY);
    fixture.startRun(createRounds());
    fixture.enterBackground();
    fixture.audioOutput.killProcess();

    await fixture.time.advance(300_000 + delayMs);
    fixture.enterForeground();

    expect(fixture.audioOutput.playedCues).toEqual(expectedCues);
  });
});

it.each([
  [{ sound: false }, [], ['workStart']],
  [{ vibrate: false }, ['workStart'], []],
])('with %j plays %j and vibrates for %j', async (settings, expectedSounds, expectedVibrations) => {
  const { app, startRun, audioOutput } = await createBackgroundFixture(settings);

  startRun(createRounds());

  expect([audioOutput.playedCues, app.haptics.vibratedCues]).toEqual([
    expectedSounds,
    expectedVibrations,
  ]);
});
