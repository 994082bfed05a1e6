import {
  describeOutcome,
  expireTime,
  playMatch,
  recordEvents,
  scoreLeft,
  scoreRight,
} from '../../../../test-support/matches';
import { getBoard } from '../board';
import { KARATE_RULES } from '../karate';
import type { Match, MatchEvent } from '../match';
import { undoEvent } from '../transitions';

const REMOVE_SENSHU: MatchEvent[] = [{ type: 'senshu', side: null }];

function listSenshuNames(match: Match): string[] {
  const { left, right } = getBoard(match);
  return [left, right].filter(({ hasSenshu }) => hasSenshu).map(({ name }) => name);
}

describe('karate', () => {
  it('lasts 3:00, 2:00 or 1:30', () => {
    expect(KARATE_RULES.durations.map(({ matchSec }) => matchSec)).toEqual([180, 120, 90]);
  });

  it.each([
    ['yuko', 1],
    ['wazaAri', 2],
    ['ippon', 3],
  ] as const)('scores %s as %i', (action, expectedScore) => {
    expect(getBoard(playMatch('karate', scoreLeft(action))).left.score).toBe(expectedScore);
  });

  it.each([
    [1, 'Aka: 8-point lead'],
    [2, 'regulation'],
  ])('at 9 points to %i is "%s"', (yukoCount, expected) => {
    expect(
      describeOutcome(playMatch('karate', scoreRight('yuko', yukoCount), scoreLeft('ippon', 3))),
    ).toBe(expected);
  });

  it('names the warnings in order', () => {
    const names = [0, 1, 2, 3, 4, 5].map(
      (count) => getBoard(playMatch('karate', scoreLeft('penalty', count))).left.penaltyName,
    );

    expect(names).toEqual([undefined, 'Chui 1', 'Chui 2', 'Chui 3', 'Hansoku-chui', 'Hansoku']);
  });

  it.each([
    [4, 'regulation'],
    [5, 'Ao: Hansoku'],
  ])('after %i warnings is "%s"', (warningCount, expected) => {
    expect(describeOutcome(playMatch('karate', scoreLeft('penalty', warningCount)))).toBe(expected);
  });

  it.each([
    ['Ao: Points', [scoreLeft('yuko'), scoreRight('wazaAri')]],
    ['Aka: Senshu', [scoreLeft('yuko', 3), scoreRight('ippon')]],
    [
      'Ao: More ippon',
      [scoreLeft('wazaAri'), scoreLeft('yuko'), scoreRight('ippon'), REMOVE_SENSHU],
    ],
    ['Ao: More waza-ari', [scoreLeft('yuko', 2), scoreRight('wazaAri'), REMOVE_SENSHU]],
    ['decision', [scoreLeft('penalty')]],
  ])('ends at time as "%s"', (expected, events) => {
    expect(describeOutcome(expireTime(playMatch('karate', ...events)))).toBe(expected);
  });

  it("calls a win in a level match the judges' decision", () => {
    const match = recordEvents(expireTime(playMatch('karate')), {
      type: 'declareWinner',
      side: 'left',
    });

    expect(describeOutcome(match)).toBe("Aka: Judges' decision");
  });
});

describe('senshu', () => {
  it('goes to the first scorer', () => {
    const match = playMatch('karate', scoreLeft('penalty'), scoreRight('yuko'), scoreLeft('ippon'));

    expect(listSenshuNames(match)).toEqual(['Ao']);
  });

  it('can be moved', () => {
    const match = playMatch('karate', scoreRight('yuko'), { type: 'senshu', side: 'left' });

    expect(listSenshuNames(match)).toEqual(['Aka']);
  });

  it('stays removed after later scores', () => {
    const match = playMatch('karate', scoreRight('yuko'), REMOVE_SENSHU, scoreLeft('yuko'));

    expect(listSenshuNames(match)).toEqual([]);
  });

  it('is taken back with the score that earned it', () => {
    expect(listSenshuNames(undoEvent(playMatch('karate', scoreRight('yuko'))))).toEqual([]);
  });
});
