import {
  describeOutcome,
  expireTime,
  playMatch,
  recordEvents,
  scoreLeft,
  scoreRight,
} from '../../../../test-support/matches';
import { getBoard } from '../board';
import { getLedScore } from '../ledScore';
import type { Match } from '../match';

function startGoldenScore(match: Match): Match {
  return recordEvents(expireTime(match), { type: 'goldenScore' });
}

describe('judo', () => {
  it('lasts 4:00', () => {
    expect(playMatch('judo').matchSec).toBe(240);
  });

  it('is won by ippon', () => {
    expect(describeOutcome(playMatch('judo', scoreRight('ippon')))).toBe('Blue: Ippon');
  });

  it('shows two waza-ari as ippon', () => {
    expect(getBoard(playMatch('judo', scoreLeft('wazaAri', 2))).left.columns).toEqual([
      { label: 'Ippon', value: 1 },
      { label: 'Waza-ari', value: 0 },
      { label: 'Yuko', value: 0 },
    ]);
  });

  it('ranks one waza-ari above any number of yuko', () => {
    const match = playMatch('judo', scoreLeft('yuko', 12), scoreRight('wazaAri'));

    expect(describeOutcome(expireTime(match))).toBe('Blue: Waza-ari');
  });

  it('never adds yuko up to a win before time', () => {
    expect(describeOutcome(playMatch('judo', scoreLeft('yuko', 30)))).toBe('regulation');
  });

  it('compares yuko beyond the 9 that the LED clock shows', () => {
    const match = playMatch('judo', scoreLeft('yuko', 10), scoreRight('yuko', 11));

    expect(describeOutcome(expireTime(match))).toBe('Blue: Yuko');
  });

  it('is lost by the third shido', () => {
    expect(describeOutcome(playMatch('judo', scoreLeft('penalty', 3)))).toBe('Blue: Third shido');
  });

  it('does not break a tie by shido', () => {
    const match = playMatch('judo', scoreLeft('penalty', 2));

    expect(describeOutcome(expireTime(match))).toBe('goldenScorePending');
  });

  it('gives the LED clock ippon × 100 + waza-ari × 10 + at most 9 yuko', () => {
    const match = playMatch(
      'judo',
      scoreLeft('yuko', 11),
      scoreLeft('wazaAri'),
      scoreRight('yuko', 2),
      scoreRight('penalty'),
      scoreRight('ippon'),
    );

    expect(getLedScore(match)).toMatchObject({ left: 19, right: 102, leftPen: 0, rightPen: 1 });
  });
});

describe('golden score', () => {
  it('carries scores and shido over', () => {
    const match = startGoldenScore(
      playMatch('judo', scoreLeft('yuko'), scoreRight('yuko'), scoreLeft('penalty', 2)),
    );

    expect(getBoard(match)).toMatchObject({
      stage: 'goldenScore',
      left: { score: 1, penaltyCount: 2 },
      right: { score: 1, penaltyCount: 0 },
    });
  });

  it('is won by the first score', () => {
    const match = recordEvents(
      startGoldenScore(playMatch('judo')),
      scoreRight('yuko'),
      scoreLeft('wazaAri'),
    );

    expect(describeOutcome(match)).toBe('Blue: Yuko in golden score');
  });

  it('continues after a first shido', () => {
    const match = recordEvents(startGoldenScore(playMatch('judo')), scoreRight('penalty'));

    expect(describeOutcome(match)).toBe('goldenScore');
  });

  it('cannot start when one side leads', () => {
    expect(describeOutcome(startGoldenScore(playMatch('judo', scoreLeft('yuko'))))).toBe(
      'White: Yuko',
    );
  });
});
