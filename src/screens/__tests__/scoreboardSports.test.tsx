import { screen } from '@testing-library/react-native';

import { advanceTime, enterDigits, tapControl } from '../../../test-support/app';
import {
  openScoreboard,
  readResult,
  readScores,
  readTimer,
  startMatch,
  tapEach,
} from '../../../test-support/scoreboard';

describe('BJJ', () => {
  it("offers each belt's match time", async () => {
    await openScoreboard('BJJ');

    await tapEach('Match time', '7:00, Purple belt');

    expect(readTimer()).toBe('7:00 Ready');
  });

  it('accepts another match time', async () => {
    await openScoreboard('BJJ');

    await tapEach('Match time', 'Another time');
    await enterDigits('330');

    expect(readTimer()).toBe('3:30 Ready');
  });

  it("shows the advantage that the opponent's second penalty gives", async () => {
    await startMatch('BJJ');

    await tapEach('Penalty for White', 'Penalty for White');

    expect(screen.getByLabelText('Blue, Adv 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('White, Pen 2')).toBeOnTheScreen();
  });

  it('names the leader at time', async () => {
    const phone = await startMatch('BJJ');
    await tapEach('+3 for Blue', '+4 for White');

    await advanceTime(phone, 300_000);

    expect([readScores(), readResult()]).toEqual(['3-4', 'White wins, Points']);
  });

  it("asks for the referee's decision when level at time", async () => {
    await startMatch('BJJ', 300_000);
    expect(readResult()).toBe("Level at time, Referee's decision");

    await tapEach('Declare winner', 'White wins');

    expect(readResult()).toBe("White wins, Referee's decision");
  });
});

describe('karate', () => {
  it('shows senshu on the first scorer', async () => {
    await startMatch('Karate');

    await tapEach('Yuko for Ao', 'Ippon for Aka');

    expect(screen.getByLabelText(/, Senshu$/)).toHaveAccessibleName('Ao, Senshu');
  });

  it('moves senshu', async () => {
    await startMatch('Karate');

    await tapEach('Yuko for Ao', 'Senshu for Aka');

    expect(screen.getByLabelText(/, Senshu$/)).toHaveAccessibleName('Aka, Senshu');
  });

  it('removes senshu', async () => {
    await startMatch('Karate');

    await tapEach('Yuko for Ao', 'Remove senshu from Ao');

    expect(screen.queryByLabelText(/, Senshu$/)).toBeNull();
  });

  it('names the latest warning', async () => {
    await startMatch('Karate');

    await tapEach('Warning for Aka', 'Warning for Aka');

    expect(screen.getByLabelText('Aka, Chui 2')).toBeOnTheScreen();
  });
});

describe('with a screen reader', () => {
  it.each([
    ['Points', ['Add point to', 'Remove point from', 'Remove penalty from', 'Add penalty to']],
    ['Judo', ['Ippon for', 'Waza-ari for', 'Yuko for', 'Shido for', 'Hold for']],
    ['BJJ', ['+2 for', '+3 for', '+4 for', 'Advantage for', 'Penalty for', 'Submission for']],
    ['Karate', ['Yuko for', 'Waza-ari for', 'Ippon for', 'Warning for', 'Senshu for']],
  ] as const)('each %s button names its action and its side', async (ruleSetName, expected) => {
    await openScoreboard(ruleSetName);

    const buttons = screen.getAllByRole('button', { name: / (Blue|Ao)$/ });

    expect(buttons).toHaveLength(expected.length + 1);
    ['Rename', ...expected].forEach((action, index) =>
      expect(buttons[index]).toHaveAccessibleName(action, { exact: false }),
    );
  });

  it("reads judo's columns by name", async () => {
    await openScoreboard('Judo');

    await tapControl('Waza-ari for White');

    expect(screen.getByLabelText('White, Ippon 0, Waza-ari 1, Yuko 0')).toBeOnTheScreen();
  });
});
