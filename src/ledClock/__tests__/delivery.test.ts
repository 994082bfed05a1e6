import { createConnectedFixture } from '../../../test-support/createClockFixture';
import { createCountdown } from '../../../test-support/segments';

/** A 10:00 countdown that is 1 s old and fully acknowledged. */
async function createRunningFixture() {
  const fixture = await createConnectedFixture();
  fixture.startRun(createCountdown(600));
  await fixture.time.advance(1000);
  fixture.takeCommands();
  return { ...fixture, addTenSeconds: () => fixture.runStore.getState().addTime(10_000) };
}

it('retries after 2 s with the same sequence number and current values', async () => {
  const { time, clockLink, addTenSeconds } = await createRunningFixture();
  clockLink.setSwitches({ shouldLoseNextFrame: true });

  addTenSeconds();
  await time.advance(1999);
  expect(clockLink.frameLog).toHaveLength(1);
  await time.advance(1);

  expect(clockLink.frameLog.map(({ text }) => text)).toEqual([
    '$12 ADD R 0 W 1 1000 610',
    '$12 ADD R 0 W 1 3000 610',
  ]);
});

it('adds time once when the ACK of ADD is lost', async () => {
  const { time, clockLink, addTenSeconds, toastTexts } = await createRunningFixture();
  clockLink.setSwitches({ shouldLoseNextAck: true });

  addTenSeconds();
  await time.advance(9000);

  expect(clockLink.frameLog.map(({ outcome }) => outcome)).toEqual(['ackLost', 'answered']);
  expect(clockLink.getDisplay()?.text).toBe('10:00');
  expect(toastTexts).toEqual([]);
});

it('shows the toast 2 s after the only retry', async () => {
  const { time, clockLink, addTenSeconds, toastTexts } = await createRunningFixture();
  clockLink.setSwitches({ isSilent: true });

  addTenSeconds();
  await time.advance(3999);
  expect(toastTexts).toEqual([]);
  await time.advance(1);

  expect(toastTexts).toEqual(['Clock not responding']);
  expect(clockLink.frameLog).toHaveLength(2);
});

it('shows one toast for a long outage with several commands', async () => {
  const { time, clockLink, startRun, toastTexts } = await createRunningFixture();
  clockLink.setSwitches({ isSilent: true });

  startRun(createCountdown(300));
  await time.advance(120_000);

  expect(toastTexts).toEqual(['Clock not responding']);
});

it('shows another toast for an outage after a recovery', async () => {
  const { time, clockLink, addTenSeconds, toastTexts } = await createRunningFixture();

  for (const isSilent of [true, false, true]) {
    clockLink.setSwitches({ isSilent });
    addTenSeconds();
    await time.advance(5000);
  }

  expect(toastTexts).toEqual(['Clock not responding', 'Clock not responding']);
});

it('does not let steady tapping postpone the toast', async () => {
  const { time, clockLink, addTenSeconds, toastTexts } = await createRunningFixture();
  clockLink.setSwitches({ isSilent: true });

  for (let tapIndex = 0; tapIndex < 8; tapIndex += 1) {
    addTenSeconds();
    await time.advance(500);
  }

  expect(toastTexts).toEqual(['Clock not responding']);
});

it('shows no toast when taps are faster than the replies', async () => {
  const { time, clockLink, addTenSeconds, toastTexts } = await createRunningFixture();
  clockLink.setSwitches({ ackDelayMs: 400 });

  for (let tapIndex = 0; tapIndex < 30; tapIndex += 1) {
    addTenSeconds();
    await time.advance(250);
  }

  expect(toastTexts).toEqual([]);
});

it('retries only the newer of two unacknowledged timer frames', async () => {
  const { time, clockLink, runStore, addTenSeconds, takeCommands } = await createRunningFixture();
  addTenSeconds();
  clockLink.setSwitches({ shouldLoseNextFrame: true });

  runStore.getState().pause();
  await time.advance(5000);

  expect(takeCommands()).toEqual([
    'ADD R 0 W 1 1000 610',
    'PAUSE P 0 W 1 1000 610',
    'PAUSE P 0 W 1 1000 610',
  ]);
});

it('resends the full state at the first ACK after an outage', async () => {
  const { time, clockLink, runStore, takeCommands } = await createRunningFixture();
  clockLink.setSwitches({ isSilent: true });
  runStore.getState().pause();
  await time.advance(5000);
  takeCommands();

  clockLink.setSwitches({ isSilent: false });
  await time.advance(26_000);

  expect(takeCommands()).toEqual([
    'PAUSE P 0 W 1 1000 600',
    'SET 7 1 10 1 67532',
    'CLEAR 1',
    'BLOCK 0 0 600 0 1 0 0',
    'PAUSE P 0 W 1 1000 600',
    'SCORE 0 0 0 0 0 0',
    'SHOW TIMER',
  ]);
});

it('shows a toast for an ERR and does not retry', async () => {
  const { time, clockLink, settingsStore, toastTexts } = await createRunningFixture();

  settingsStore.getState().updateSettings({ warnSec: 100 });
  await time.advance(10_000);

  expect(clockLink.frameLog).toHaveLength(1);
  expect(toastTexts).toEqual(["The clock didn't accept a command"]);
});

it('wraps the sequence number from 255 to 0', async () => {
  const { time, clockLink, addTenSeconds } = await createRunningFixture();

  for (let tapIndex = 0; tapIndex < 245; tapIndex += 1) {
    addTenSeconds();
    await time.advance(100);
  }

  expect(clockLink.frameLog.slice(-2).map(({ text }) => text.split(' ')[0])).toEqual([
    '$255',
    '$0',
  ]);
});

it.each<[string, () => Promise<void>]>([
  ['rejects', () => Promise.reject(new Error('write failed'))],
  ['hangs', () => new Promise(() => undefined)],
  [
    'throws',
    () => {
      throw new Error('write failed');
    },
  ],
])('leaves the run alone when a write %s', async (_name, send) => {
  const { time, clockLink, runStore, addTenSeconds, toastTexts } = await createRunningFixture();
  clockLink.send = send;

  addTenSeconds();
  await time.advance(9000);

  expect(runStore.getState().run).toMatchObject({ status: 'running', remainingMs: 600_000 });
  expect(toastTexts).toEqual(['Clock not responding']);
});
