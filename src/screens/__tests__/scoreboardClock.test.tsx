import { advanceTime, queryControl, startMode, tapControl } from '../../../test-support/app';
import type { FakePhone } from '../../../test-support/fakePhone';
import { launchConnectedApp, takeCommands } from '../../../test-support/ledClock';
import { openConnectedScoreboard, tapEach } from '../../../test-support/scoreboard';

/** Lets the frames arrive, and returns the clock's mode and seconds, such as "BOTH 240". */
async function readClock(phone: FakePhone): Promise<string> {
  await advanceTime(phone, 500);
  const display = phone.clockLink.getDisplay();
  return `${display?.mode} ${display?.timer.displaySec}`;
}

async function leaveCountdownRunning(): Promise<FakePhone> {
  const phone = await launchConnectedApp();
  await startMode('Countdown');
  await tapEach('Leave timer', 'Keep running');
  return phone;
}

it('shows the time of a match that is ready', async () => {
  const phone = await openConnectedScoreboard('Judo');

  expect(await readClock(phone)).toBe('BOTH 240');
});

it.each([
  [30_000, ['Leave scoreboard', 'Stop timer'], 'BOTH 210'],
  [240_000, ['Leave scoreboard'], 'BOTH 0'],
])(
  'shows the time of a match that was left after %i ms',
  async (elapsedMs, names, expectedDisplay) => {
    const phone = await openConnectedScoreboard('Judo');
    await tapControl('Start');
    await advanceTime(phone, elapsedMs);
    await tapEach(...names);

    await tapControl('Scoreboard');

    expect(await readClock(phone)).toBe(expectedDisplay);
  },
);

it('shows the match time in place of a finished training run', async () => {
  const phone = await leaveCountdownRunning();
  await advanceTime(phone, 65_000);

  await tapControl('Scoreboard');
  await tapControl('Judo', 'tab');

  expect(await readClock(phone)).toBe('BOTH 240');
});

it('keeps a training run until 2 s after its end', async () => {
  const phone = await leaveCountdownRunning();
  await tapControl('Scoreboard');
  await tapControl('Judo', 'tab');

  await advanceTime(phone, 61_000);

  expect(await readClock(phone)).toBe('BOTH 0');
  await advanceTime(phone, 500);

  expect(await readClock(phone)).toBe('BOTH 240');
});

it('sends only the score when a ready match gets one', async () => {
  const phone = await openConnectedScoreboard('Judo');
  takeCommands(phone);

  await tapControl('Yuko for White');

  expect(takeCommands(phone)).toEqual(['SCORE 1 0 0 0 0 0']);
});

it('leaves no banner for a match that is ready', async () => {
  await openConnectedScoreboard('Judo');

  await tapControl('Leave scoreboard');

  expect(queryControl('Return to timer')).toBeNull();
});
