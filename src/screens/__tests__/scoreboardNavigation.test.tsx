import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  launchApp,
  queryControl,
  readRun,
  relaunchApp,
  startMode,
  tapControl,
} from '../../../test-support/app';
import type { FakePhone } from '../../../test-support/fakePhone';
import {
  readResult,
  readScores,
  readTimer,
  startMatch,
  tapEach,
} from '../../../test-support/scoreboard';

describe('leaving', () => {
  it('stays when the question about a running timer is cancelled', async () => {
    await startMatch('Judo', 10_000);

    await tapEach('Leave scoreboard', 'Cancel');

    expect(readTimer()).toBe('3:50 Running');
  });

  it('keeps the match running behind a banner', async () => {
    const phone = await startMatch('Judo', 10_000);
    await tapEach('Yuko for Blue', 'Leave scoreboard', 'Keep running');

    await advanceTime(phone, 10_000);
    await tapControl('Return to timer');

    expect([readScores(), readTimer()]).toEqual(['000-001', '3:40 Running']);
  });

  it.each([
    [10_000, '3:50RUNNING · Judo match'],
    [240_000, '0:00TIME · Judo match'],
  ])('describes the match in the banner after %i ms', async (elapsedMs, expectedText) => {
    const phone = await startMatch('Judo');
    await tapEach('Leave scoreboard', 'Keep running');

    await advanceTime(phone, elapsedMs);

    expect(getControl('Return to timer')).toHaveTextContent(expectedText);
  });

  it('keeps the time, but no banner, after Stop timer', async () => {
    await startMatch('Judo', 10_000);

    await tapEach('Leave scoreboard', 'Stop timer');
    expect(queryControl('Return to timer')).toBeNull();
    await tapControl('Scoreboard');

    expect(readTimer()).toBe('3:50 Paused');
  });

  it('asks about a hold that runs past 0:00, and Stop timer pauses it', async () => {
    const phone = await startMatch('Judo', 238_000);
    await tapControl('Hold for White');
    await advanceTime(phone, 3000);

    await tapEach('Leave scoreboard', 'Stop timer', 'Scoreboard');

    expect(screen.getByText('Hold paused · White')).toBeOnTheScreen();
  });

  it('shows a banner for a timer that is paused mid-match', async () => {
    await startMatch('Judo', 10_000);

    await tapEach('Pause', 'Leave scoreboard');

    expect(getControl('Return to timer')).toBeOnTheScreen();
  });

  it('lets another timer start without a question after a result', async () => {
    await startMatch('Judo', 10_000);
    await tapEach('Ippon for White', 'Leave scoreboard');

    await startMode('Countdown');

    expect(readRun()).toBe('WORK 1/1 1:00');
  });

  it('keeps a result and its time', async () => {
    await startMatch('Judo', 10_000);

    await tapEach('Ippon for White', 'Leave scoreboard', 'Scoreboard');

    expect([readResult(), readTimer()]).toEqual(['White wins, Ippon', '3:50 Match over']);
  });

  it('removes the banner when a hold wins off screen', async () => {
    const phone = await startMatch('Judo');
    await tapEach('Hold for White', 'Leave scoreboard', 'Keep running');

    await advanceTime(phone, 21_000);

    expect(queryControl('Return to timer')).toBeNull();
  });
});

it('reopens on a running match after a relaunch', async () => {
  const phone = await startMatch('Judo', 10_000);
  await tapControl('Waza-ari for White');

  await relaunchApp(phone);

  expect([readScores(), readTimer()]).toEqual(['010-000', '3:50 Running']);
});

describe('with a Randori running', () => {
  async function openOverRandori(): Promise<FakePhone> {
    const phone = await launchApp();
    await startMode('Randori');
    await tapEach('Leave timer', 'Keep running', 'Scoreboard');
    await advanceTime(phone, 10_000);
    return phone;
  }

  it('shows its phase and round in Points', async () => {
    const phone = await openOverRandori();

    await advanceTime(phone, 300_000);

    expect(readTimer()).toBe('0:50 REST · Round 1/5');
  });

  it('pauses it from Points', async () => {
    await openOverRandori();

    await tapControl('Pause');

    expect(readTimer()).toBe('4:50 WORK · Round 1/5 · Paused');
  });

  it('only pauses it for Stop timer', async () => {
    await openOverRandori();

    await tapEach('Leave scoreboard', 'Stop timer');

    expect(getControl('Return to timer, PAUSED · Round 1/5')).toHaveTextContent(/^4:50/);
  });

  it("leaves it running when a sport's question about replacing it is cancelled", async () => {
    await openOverRandori();
    await tapControl('Judo', 'tab');

    await tapEach('Start', 'Cancel', 'Leave scoreboard');

    expect(getControl('Return to timer, WORK · Round 1/5')).toBeOnTheScreen();
  });

  it("replaces it with a sport's timer once that is confirmed", async () => {
    await openOverRandori();
    await tapControl('Judo', 'tab');

    await tapEach('Start', 'Replace timer');

    expect(readTimer()).toBe('4:00 Running');
  });
});
