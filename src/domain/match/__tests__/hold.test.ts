import {
  describeOutcome,
  playMatch,
  recordEvents,
  scoreLeft,
  scoreRight,
} from '../../../../test-support/matches';
import { getBoard } from '../board';
import { advanceHold, isHoldActive } from '../hold';
import { getLedScore } from '../ledScore';
import type { Match } from '../match';
import { undoEvent } from '../transitions';

function holdLeft(elapsedMs: number, match = playMatch('judo')): Match {
  return advanceHold(
    recordEvents(match, { type: 'hold', side: 'left', elapsedMs: 0, updatedAt: 0 }),
    elapsedMs,
  );
}

function endHold(match: Match): Match {
  return recordEvents(match, { type: 'endHold' });
}

function moveHold(match: Match): Match {
  return recordEvents(match, { type: 'moveHold' });
}

describe('a hold', () => {
  it.each([
    [4999, 0],
    [5000, 1],
    [9999, 1],
    [10_000, 10],
    [19_999, 10],
    [20_000, 100],
  ])('of %i ms earns only its highest score, %i', (elapsedMs, expectedScore) => {
    expect(getLedScore(endHold(holdLeft(elapsedMs))).left).toBe(expectedScore);
  });

  it('shows its score before it ends', () => {
    expect(getBoard(holdLeft(7400))).toMatchObject({
      hold: { side: 'left', elapsedSec: 7, isRunning: true },
      left: { score: 1 },
    });
  });

  it('wins at 10 s for a holder who has a waza-ari, however late the tick', () => {
    const match = holdLeft(25_000, playMatch('judo', scoreLeft('wazaAri')));

    expect(describeOutcome(match)).toBe('White: Two waza-ari');
  });

  it("is not shortened by the opponent's waza-ari", () => {
    expect(describeOutcome(holdLeft(19_000, playMatch('judo', scoreRight('wazaAri'))))).toBe(
      'regulation',
    );
  });

  it('moves to the other side with its time and its score', () => {
    expect(getBoard(moveHold(holdLeft(7000)))).toMatchObject({
      hold: { side: 'right', elapsedSec: 7 },
      left: { score: 0 },
      right: { score: 1 },
    });
  });

  it('wins when it moves after 10 s to a side that has a waza-ari', () => {
    const match = moveHold(holdLeft(12_000, playMatch('judo', scoreRight('wazaAri'))));

    expect(describeOutcome(match)).toBe('Blue: Two waza-ari');
  });

  it('stays with its holder through a swap', () => {
    const match = advanceHold(recordEvents(holdLeft(3000), { type: 'swap' }), 20_000);

    expect(describeOutcome(match)).toBe('White: Ippon');
  });

  it('excludes a second hold', () => {
    const match = recordEvents(holdLeft(3000), {
      type: 'hold',
      side: 'right',
      elapsedMs: 0,
      updatedAt: 3000,
    });

    expect(match.events).toHaveLength(1);
  });

  it('is active, for the LED buzzer, until it ends', () => {
    expect([holdLeft(3000), endHold(holdLeft(3000)), holdLeft(20_000)].map(isHoldActive)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('is what Undo takes back after it wins, even with a shido in between', () => {
    const match = advanceHold(recordEvents(holdLeft(3000), scoreRight('penalty')), 20_000);

    expect(getBoard(match).undoDescription).toBe('ippon for White');
  });

  it('returns paused when Undo takes back the result that interrupted it', () => {
    const match = undoEvent(advanceHold(recordEvents(holdLeft(7000), scoreRight('ippon')), 60_000));

    expect(getBoard(match).hold).toEqual({ side: 'left', elapsedSec: 7, isRunning: false });
  });

  it('keeps its score when it passes out of the reach of Undo', () => {
    const swaps = Array.from({ length: 100 }, () => ({ type: 'swap' as const }));

    expect(getBoard(recordEvents(holdLeft(7000), swaps))).toMatchObject({
      hold: null,
      left: { score: 1 },
    });
  });
});

describe('Undo', () => {
  it.each([
    ['end of hold', endHold],
    ['hold move', moveHold],
  ])('names the %s', (expectedDescription, applyAction) => {
    expect(getBoard(applyAction(holdLeft(12_000))).undoDescription).toBe(expectedDescription);
  });

  it('returns a hold that ended without a score, and keeps the earlier score', () => {
    const match = undoEvent(endHold(holdLeft(4000, playMatch('judo', scoreRight('yuko')))));

    expect(getBoard(match)).toMatchObject({
      hold: { side: 'left', elapsedSec: 4 },
      right: { score: 1 },
    });
  });

  it('returns a moved hold to its first holder with the time since the move', () => {
    const match = undoEvent(advanceHold(moveHold(holdLeft(12_000)), 14_000));

    expect(getBoard(match).hold).toEqual({ side: 'left', elapsedSec: 14, isRunning: true });
  });

  it('leaves no move behind when it takes back the win of a moved hold', () => {
    expect(undoEvent(advanceHold(moveHold(holdLeft(3000)), 20_000)).events).toEqual([]);
  });

  it('leaves the score of a moved hold with its last holder once it cannot reach it', () => {
    const swaps = Array.from({ length: 98 }, () => ({ type: 'swap' as const }));

    const match = recordEvents(endHold(moveHold(holdLeft(7000))), swaps);

    expect(getLedScore(match)).toMatchObject({ left: 0, right: 1 });
  });
});
