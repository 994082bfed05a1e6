import {
  describeOutcome,
  expireTime,
  playMatch,
  recordEvents,
  scoreLeft,
  scoreRight,
} from '../../../../test-support/matches';
import { getBoard } from '../board';
import type { MatchEvent, RuleSet } from '../match';
import { createMatch, undoEvent } from '../transitions';

const RENAME_LEFT: MatchEvent = { type: 'rename', side: 'left', name: 'North club' };

describe('the sides', () => {
  it.each([
    ['points', 'Red red, Blue blue'],
    ['judo', 'White white, Blue blue'],
    ['bjj', 'Blue blue, White white'],
    ['karate', 'Aka red, Ao blue'],
  ] as const)('in %s are %s', (ruleSet, expected) => {
    const { left, right } = getBoard(playMatch(ruleSet));

    expect(`${left.name} ${left.color}, ${right.name} ${right.color}`).toBe(expected);
  });

  it('keep only the names that the user entered when the rule set changes', () => {
    const { left, right } = getBoard(createMatch('karate', playMatch('judo', RENAME_LEFT)));

    expect([left.name, right.name]).toEqual(['North club', 'Ao']);
  });

  it.each(['', 'x'.repeat(41)])('refuse the name "%s"', (name) => {
    expect(getBoard(playMatch('points', { type: 'rename', side: 'left', name })).left.name).toBe(
      'Red',
    );
  });

  it('swap names, colours and scores together', () => {
    const match = playMatch('points', RENAME_LEFT, scoreLeft('point', 2), scoreLeft('penalty'), {
      type: 'swap',
    });

    expect(getBoard(match)).toMatchObject({
      left: { name: 'Blue', color: 'blue', score: 0, penaltyCount: 0 },
      right: { name: 'North club', color: 'red', score: 2, penaltyCount: 1 },
    });
  });

  it('keep their names when the scores are reset', () => {
    const match = playMatch('points', RENAME_LEFT, scoreLeft('point'), { type: 'reset' });

    expect(getBoard(match).left).toMatchObject({ name: 'North club', score: 0 });
  });

  it.each([
    [
      'points',
      [
        'Add point to North club',
        'Remove point from North club',
        'Add penalty to North club',
        'Remove penalty from North club',
      ],
    ],
    [
      'judo',
      [
        'Ippon for North club',
        'Waza-ari for North club',
        'Yuko for North club',
        'Shido for North club',
      ],
    ],
    [
      'bjj',
      [
        '+2 for North club',
        '+3 for North club',
        '+4 for North club',
        'Advantage for North club',
        'Penalty for North club',
        'Submission for North club',
      ],
    ],
    [
      'karate',
      [
        'Yuko for North club',
        'Waza-ari for North club',
        'Ippon for North club',
        'Warning for North club',
      ],
    ],
  ] as const)('have %s buttons that name their action and their side', (ruleSet, expected) => {
    const { buttons } = getBoard(playMatch(ruleSet, RENAME_LEFT)).left;

    expect(buttons.map(({ accessibilityLabel }) => accessibilityLabel)).toEqual(expected);
  });
});

describe('a result', () => {
  it('goes to a declared winner over any other', () => {
    const match = playMatch('judo', scoreLeft('ippon'), { type: 'declareWinner', side: 'right' });

    expect(describeOutcome(match)).toBe('Blue: Declared winner');
  });

  it('goes to the winner who was declared last', () => {
    const match = playMatch(
      'points',
      { type: 'declareWinner', side: 'left' },
      { type: 'declareWinner', side: 'right' },
    );

    expect(describeOutcome(match)).toBe('Blue: Declared winner');
  });

  it('disables the score buttons when it is outright', () => {
    const { buttons } = getBoard(playMatch('judo', scoreLeft('ippon'))).right;

    expect(buttons.map(({ isEnabled }) => isEnabled)).toEqual([false, false, false, false]);
  });

  it('at time changes with a late call', () => {
    const match = recordEvents(
      expireTime(playMatch('judo', scoreLeft('yuko'))),
      scoreRight('wazaAri'),
    );

    expect(describeOutcome(match)).toBe('Blue: Waza-ari');
  });

  it('at time is undone with the score that decided it', () => {
    const match = undoEvent(expireTime(playMatch('judo', scoreLeft('yuko'))));

    expect(describeOutcome(match)).toBe('goldenScorePending');
  });
});

describe('Undo', () => {
  it.each<[string | null, RuleSet, MatchEvent[]]>([
    [null, 'judo', []],
    ['waza-ari for White', 'judo', scoreLeft('wazaAri')],
    ['hold for Blue', 'judo', [{ type: 'hold', side: 'right', elapsedMs: 0, updatedAt: 0 }]],
    ['removed point for Red', 'points', [...scoreLeft('point'), ...scoreLeft('removePoint')]],
    ['+3 for White', 'bjj', scoreRight('threePoints')],
    ['senshu for Ao', 'karate', [{ type: 'senshu', side: 'right' }]],
    ['removed senshu', 'karate', [...scoreLeft('yuko'), { type: 'senshu', side: null }]],
    ['win for Red', 'points', [{ type: 'declareWinner', side: 'left' }]],
    ['name change to North club', 'points', [RENAME_LEFT]],
    ['side swap', 'points', [{ type: 'swap' }]],
    ['score reset', 'points', [...scoreLeft('point'), { type: 'reset' }]],
  ])('names what it takes back: %s', (expected, ruleSet, events) => {
    expect(getBoard(playMatch(ruleSet, events)).undoDescription).toBe(expected);
  });

  it('reaches back 100 events', () => {
    let match = playMatch('points', scoreLeft('point', 130));

    while (match.events.length > 0) match = undoEvent(match);

    expect(getBoard(match).left.score).toBe(30);
  });
});
