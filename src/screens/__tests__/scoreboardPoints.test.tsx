import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterDigits,
  getControl,
  readText,
  relaunchApp,
  tapControl,
  typeText,
} from '../../../test-support/app';
import {
  openConnectedScoreboard,
  openScoreboard,
  readResult,
  readScores,
  readTimer,
  tapEach,
} from '../../../test-support/scoreboard';

describe('scoring', () => {
  it('adds and removes points on each side', async () => {
    await openScoreboard();

    await tapEach('Add point to Red', 'Add point to Red', 'Add point to Blue');
    await tapControl('Remove point from Blue');

    expect(readScores()).toBe('2-0');
  });

  it('counts penalties apart from the score', async () => {
    await openScoreboard();

    await tapControl('Add penalty to Blue');

    expect(screen.getByLabelText('Blue, Penalties 1')).toBeOnTheScreen();
    expect(readScores()).toBe('0-0');
  });

  it('disables − at 0', async () => {
    await openScoreboard();

    expect(getControl('Remove point from Red')).toBeDisabled();
    expect(getControl('Remove penalty from Red')).toBeDisabled();
  });

  it('confirms each score with a haptic', async () => {
    const phone = await openScoreboard();

    await tapEach('Add point to Red', 'Add penalty to Blue');

    expect(phone.haptics.tapCount).toBe(2);
  });

  it('takes back the action that Undo names', async () => {
    await openScoreboard();
    await tapEach('Add point to Red', 'Add point to Blue');

    await tapControl('Undo point for Blue');

    expect(readScores()).toBe('1-0');
    expect(screen.getByText('point for Red')).toBeOnTheScreen();
  });

  it('swaps names and scores together', async () => {
    await openScoreboard();

    await tapEach('Add point to Red', 'Swap sides', 'Add point to Red');

    expect(readScores()).toBe('0-2');
  });

  it('offers Undo after Reset scores', async () => {
    await openScoreboard();
    await tapEach('Add point to Red', 'Reset scores');
    expect(readScores()).toBe('0-0');

    fireEvent.press(screen.getByLabelText('Undo'));

    expect(readScores()).toBe('1-0');
  });

  it('names a declared winner', async () => {
    await openScoreboard();

    await tapEach('More controls', 'Declare winner', 'Blue wins');

    expect(readResult()).toBe('Blue wins, Declared winner');
  });
});

describe('renaming a side', () => {
  async function renameRed(name: string): Promise<void> {
    await openScoreboard();
    await tapControl('Rename Red');
    await typeText('Name', name);
    await tapControl('Save');
  }

  it('renames its buttons too', async () => {
    await renameRed(' North club ');

    expect(getControl('Add point to North club')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer. This has 41.'],
  ])('refuses "%s"', async (name, expected) => {
    await renameRed(name);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('leaves two sides of one name distinct in Declare winner', async () => {
    await renameRed('Blue');

    await tapEach('More controls', 'Declare winner');

    expect(getControl('Blue (red) wins')).toBeOnTheScreen();
  });
});

describe('the optional timer', () => {
  it('counts down once it has a time', async () => {
    const phone = await openScoreboard();
    await tapControl('Add timer');
    await enterDigits('200');

    await tapControl('Start');
    await advanceTime(phone, 5000);

    expect(readTimer()).toBe('1:55 Running');
  });

  it('can be turned off again', async () => {
    await openScoreboard();
    await tapControl('Add timer');
    await enterDigits('200');

    await tapEach('Match time', 'Turn off');

    expect(readText('match-time')).toBe('OFF');
  });
});

describe('changing the rule set', () => {
  it('keeps the scores when the question is cancelled', async () => {
    await openScoreboard();
    await tapControl('Add point to Red');

    await tapControl('Judo', 'tab');
    await tapControl('Cancel');

    expect(readScores()).toBe('1-0');
  });

  it('starts a new match when the question is confirmed', async () => {
    await openScoreboard();
    await tapControl('Add point to Red');

    await tapControl('Judo', 'tab');
    await tapControl('Change rules');

    expect([readScores(), readTimer()]).toEqual(['000-000', '4:00 Ready']);
  });
});

describe('the LED clock', () => {
  it('shows a score within 2 s', async () => {
    const phone = await openConnectedScoreboard();

    await tapControl('Add point to Red');
    await advanceTime(phone, 2000);

    expect(phone.clockLink.getDisplay()).toMatchObject({
      mode: 'SCORE',
      score: [1, 0, 0, 0, 0, 0],
    });
  });

  it('gets every score again after a reconnect', async () => {
    const phone = await openConnectedScoreboard();
    await tapControl('Add point to Red');
    act(() => phone.clockLink.setSwitches({ isPowered: false }));
    await tapControl('Add penalty to Blue');
    expect(readText('clock-status')).toBe('Reconnecting');

    phone.clockLink.setSwitches({ isPowered: true });
    await advanceTime(phone, 7000);

    expect(phone.clockLink.getDisplay()?.score).toEqual([1, 0, 0, 1, 0, 0]);
  });
});

it('keeps the screen awake only while it is open', async () => {
  const phone = await openScoreboard();
  expect(phone.isScreenKeptAwake).toBe(true);

  await tapControl('Leave scoreboard');

  expect(phone.isScreenKeptAwake).toBe(false);
});

it('keeps the scores through a relaunch', async () => {
  const phone = await openScoreboard();
  await tapControl('Add point to Blue');

  await relaunchApp(phone);
  await tapControl('Scoreboard');

  expect(readScores()).toBe('0-1');
});
