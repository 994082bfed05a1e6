import {
  describeOutcome,
  expireTime,
  playMatch,
  recordEvents,
  scoreLeft,
  scoreRight,
} from '../../../../test-support/matches';
import { BJJ_RULES } from '../bjj';
import { getLedScore } from '../ledScore';

describe('BJJ', () => {
  it('lasts 5, 6, 7, 8 or 10 minutes', () => {
    expect(BJJ_RULES.durations.map(({ matchSec }) => matchSec)).toEqual([300, 360, 420, 480, 600]);
  });

  it('adds up +2, +3 and +4', () => {
    const match = playMatch(
      'bjj',
      scoreLeft('twoPoints'),
      scoreLeft('threePoints'),
      scoreLeft('fourPoints'),
    );

    expect(getLedScore(match).left).toBe(9);
  });

  it('is won by submission, whatever the points', () => {
    const match = playMatch('bjj', scoreLeft('fourPoints'), scoreRight('submission'));

    expect(describeOutcome(match)).toBe('White: Submission');
  });

  it.each([
    [1, { leftPen: 1, rightAdvantageCount: 0, right: 0 }],
    [2, { leftPen: 2, rightAdvantageCount: 1, right: 0 }],
    [3, { leftPen: 3, rightAdvantageCount: 1, right: 2 }],
  ])('scores %i penalties as %j', (penaltyCount, expected) => {
    expect(getLedScore(playMatch('bjj', scoreLeft('penalty', penaltyCount)))).toMatchObject(
      expected,
    );
  });

  it('disqualifies at the fourth penalty', () => {
    expect(describeOutcome(playMatch('bjj', scoreLeft('penalty', 4)))).toBe(
      'White: Disqualification',
    );
  });

  it.each([
    ['Blue: Points', [scoreLeft('twoPoints'), scoreRight('advantage', 5)]],
    ['Blue: Advantages', [scoreLeft('advantage'), scoreLeft('penalty')]],
    ['White: Fewer penalties', [scoreLeft('penalty')]],
    ['decision', [scoreLeft('twoPoints'), scoreRight('twoPoints')]],
  ])('ends at time as "%s"', (expected, events) => {
    expect(describeOutcome(expireTime(playMatch('bjj', ...events)))).toBe(expected);
  });

  it("calls a win in a level match the referee's decision", () => {
    const match = recordEvents(expireTime(playMatch('bjj')), {
      type: 'declareWinner',
      side: 'right',
    });

    expect(describeOutcome(match)).toBe("White: Referee's decision");
  });
});
