import {
  describeOutcome,
  expireTime,
  playMatch,
  scoreLeft,
  scoreRight,
} from '../../../../test-support/matches';
import { getBoard } from '../board';
import { getLedScore } from '../ledScore';

describe('Points', () => {
  it('counts points and penalties independently for each side', () => {
    const match = playMatch(
      'points',
      scoreLeft('point', 3),
      scoreLeft('removePoint'),
      scoreRight('penalty', 2),
      scoreRight('removePenalty'),
    );

    expect(getLedScore(match)).toEqual({
      left: 2,
      right: 0,
      leftPen: 0,
      rightPen: 1,
      leftAdvantageCount: 0,
      rightAdvantageCount: 0,
    });
  });

  it('disables − at 0', () => {
    const { buttons } = getBoard(playMatch('points')).left;

    expect(buttons.filter(({ isEnabled }) => !isEnabled).map(({ action }) => action)).toEqual([
      'removePoint',
      'removePenalty',
    ]);
  });

  it('stops the score at 999', () => {
    expect(getBoard(playMatch('points', scoreLeft('point', 1001))).left.score).toBe(999);
  });

  it('stops the penalties at 99', () => {
    expect(getBoard(playMatch('points', scoreLeft('penalty', 101))).left.penaltyCount).toBe(99);
  });

  it('has no automatic result', () => {
    expect(describeOutcome(expireTime(playMatch('points', scoreLeft('point', 50))))).toBe('timeUp');
  });

  it('ignores the actions of other rule sets', () => {
    const match = playMatch(
      'points',
      scoreLeft('ippon'),
      { type: 'senshu', side: 'left' },
      { type: 'hold', side: 'left', elapsedMs: 0, updatedAt: 0 },
    );

    expect(match.events).toEqual([]);
  });
});
