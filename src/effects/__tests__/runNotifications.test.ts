import {
  createAlertsFixture,
  createBackgroundFixture,
} from '../../../test-support/createBackgroundFixture';
import { createCountdown, createRounds } from '../../../test-support/segments';

const TWO_ROUNDS = createRounds({ workSec: 20, restSec: 10, rounds: 2 });
const FORTY_ROUNDS = createRounds({ workSec: 20, restSec: 10, rounds: 40 });

it('schedules nothing in the foreground', async () => {
  const { startRun, time, notifications } = await createAlertsFixture();

  startRun(TWO_ROUNDS);
  await time.advance(60_000);

  expect(notifications.scheduleCount).toBe(0);
});

it('schedules every boundary as the app leaves the foreground', async () => {
  const { startRun, time, enterBackground, notifications } = await createAlertsFixture();
  startRun(TWO_ROUNDS);
  await time.advance(4500);

  enterBackground();

  expect(notifications.listPending()).toMatchObject([
    { dueAtMs: 20_000, title: 'Rest · round 1 of 2 done', body: 'Class', sound: 'restStart' },
    { dueAtMs: 30_000, title: 'Work · round 2 of 2', body: 'Class', sound: 'workStart' },
    { dueAtMs: 50_000, title: 'Done', body: 'Class', sound: 'finish' },
  ]);
});

it.each([
  [{}, { sound: 'finish', vibrate: true }],
  [{ sound: false }, { sound: null, vibrate: true }],
  [{ vibrate: false }, { sound: 'finish', vibrate: false }],
  [
    { sound: false, vibrate: false },
    { sound: null, vibrate: false },
  ],
])('with the settings %j schedules %j', async (settings, expectedSignal) => {
  const { startRun, enterBackground, notifications } = await createAlertsFixture(settings);
  startRun(createCountdown(60));

  enterBackground();

  expect(notifications.listPending()).toMatchObject([expectedSignal]);
});

describe('a long run', () => {
  it('keeps the earliest 60 pending', async () => {
    const { startRun, enterBackground, notifications } = await createAlertsFixture();
    startRun(FORTY_ROUNDS);

    enterBackground();

    const dueTimesMs = notifications.listPending().map(({ dueAtMs }) => dueAtMs);
    expect([dueTimesMs.length, dueTimesMs[0], dueTimesMs[59]]).toEqual([60, 20_000, 900_000]);
  });

  it('refills while ticks arrive, so every boundary is delivered', async () => {
    const { startRun, enterBackground, time, notifications } = await createAlertsFixture();
    startRun(FORTY_ROUNDS);

    enterBackground();
    await time.advance(1_200_000);

    expect(notifications.delivered.map(({ body }) => body)).toEqual(Array(79).fill('Class'));
  });

  it('makes three scheduling calls for a boundary', async () => {
    const { startRun, enterBackground, time, notifications } = await createAlertsFixture();
    startRun(FORTY_ROUNDS);
    enterBackground();
    notifications.scheduleCount = 0;

    await time.advance(25_000);

    expect(notifications.scheduleCount).toBe(3);
  });

  it('leaves only the latest on the lock screen while ticks arrive', async () => {
    const { startRun, enterBackground, time, notifications } = await createAlertsFixture();
    startRun(FORTY_ROUNDS);

    enterBackground();
    await time.advance(65_000);

    expect([...notifications.visibleIds]).toEqual(['phase-end-0-3']);
  });
});

it.each([
  ['pause', []],
  ['reset', []],
  ['close', []],
  ['skipPhase', [15_000, 35_000]],
  ['skipSegment', []],
  ['rewindPhase', [25_000, 35_000, 55_000]],
  ['addTime', [30_000, 40_000, 60_000]],
] as const)('after %s delivers only at %j', async (control, expectedTimesMs) => {
  const { startRun, enterBackground, getControls, time, notifications } =
    await createAlertsFixture();
  startRun(TWO_ROUNDS);
  enterBackground();
  await time.advance(5000);

  getControls()[control](10_000);
  await time.advance(120_000);

  expect(notifications.delivered.map(({ dueAtMs }) => dueAtMs)).toEqual(expectedTimesMs);
});

it('keeps the notification of a phase that a step back repeats', async () => {
  const { startRun, enterBackground, getControls, time, notifications } =
    await createAlertsFixture();
  startRun(TWO_ROUNDS);
  enterBackground();
  await time.advance(21_000);

  getControls().rewindPhase();
  await time.advance(25_000);

  expect([...notifications.visibleIds]).toEqual(['phase-end-0-0']);
});

it('clears pending and delivered notifications on return', async () => {
  const { startRun, enterBackground, enterForeground, time, notifications } =
    await createAlertsFixture();
  startRun(TWO_ROUNDS);
  enterBackground();
  await time.advance(25_000);

  enterForeground();

  expect([notifications.listPending(), notifications.visibleIds.size]).toEqual([[], 0]);
});

it('clears the notifications of a killed process at launch', async () => {
  const fixture = await createAlertsFixture();
  fixture.startRun(TWO_ROUNDS);
  fixture.enterBackground();
  await fixture.killApp();

  await fixture.relaunchApp();

  expect(fixture.notifications.listPending()).toEqual([]);
});

describe('permission', () => {
  it('schedules nothing when it is denied', async () => {
    const { app, startRun, enterBackground, notifications } = await createBackgroundFixture();
    notifications.promptAnswer = 'denied';
    await app.roundAlertsStore.getState().turnOn();
    startRun(TWO_ROUNDS);

    enterBackground();

    expect(notifications.scheduleCount).toBe(0);
  });

  it('schedules nothing when the user has turned the alerts off', async () => {
    const { app, startRun, enterBackground, notifications } = await createAlertsFixture();
    app.roundAlertsStore.getState().turnOff();
    startRun(TWO_ROUNDS);

    enterBackground();

    expect(notifications.scheduleCount).toBe(0);
  });

  it('schedules nothing once it is revoked', async () => {
    const fixture = await createAlertsFixture();
    fixture.startRun(TWO_ROUNDS);
    fixture.enterBackground();
    fixture.notifications.permission = 'denied';
    fixture.enterForeground();
    await fixture.time.advance(1000);

    fixture.enterBackground();

    expect(fixture.notifications.listPending()).toEqual([]);
  });

  it('still plays the cues after it is revoked in the background', async () => {
    const fixture = await createAlertsFixture();
    fixture.startRun(TWO_ROUNDS);
    fixture.enterBackground();

    fixture.notifications.permission = 'denied';
    await fixture.time.advance(60_000);

    expect(fixture.audioOutput.playedCues).toEqual([
      'workStart',
      'restStart',
      'workStart',
      'finish',
    ]);
  });
});
