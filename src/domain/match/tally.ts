import { getHoldAction } from './judo';
import { settleSenshu } from './karate';
import {
  createTally,
  findHolder,
  getCount,
  getOpposite,
  SIDES,
  type Competitor,
  type Match,
  type MatchEvent,
  type RuleSet,
  type Side,
  type Tally,
} from './match';
import type { SideScore } from './rules';
import { RULES } from './ruleSets';

const MAX_SCORE = 999;
const MAX_PENALTY_COUNT = 99;
const MAX_ADVANTAGE_COUNT = 99;

function updateSide(tally: Tally, side: Side, changes: Partial<Competitor>): Tally {
  return { ...tally, [side]: { ...tally[side], ...changes } };
}

/** Passes the hold to the opponent, or turns it into the score that it has earned. */
function releaseHold(tally: Tally, type: 'moveHold' | 'endHold'): Tally {
  const side = findHolder(tally);
  if (!side) return tally;
  const { holdMs } = tally[side];
  const releasedTally = updateSide(tally, side, { holdMs: null });
  if (type === 'moveHold') return updateSide(releasedTally, getOpposite(side), { holdMs });
  const action = getHoldAction(holdMs ?? 0);
  return action
    ? applyEvent('judo', releasedTally, { type: 'score', side, action })
    : releasedTally;
}

export function applyEvent(ruleSet: RuleSet, tally: Tally, event: MatchEvent): Tally {
  switch (event.type) {
    case 'score': {
      const { side, action } = event;
      const counts = { ...tally[side].counts, [action]: getCount(tally[side], action) + 1 };
      const scoredTally = updateSide(tally, side, { counts });
      return RULES[ruleSet].applyScore?.(scoredTally, side, action) ?? scoredTally;
    }
    case 'hold':
      return updateSide(tally, event.side, { holdMs: event.elapsedMs });
    case 'moveHold':
    case 'endHold':
      return releaseHold(tally, event.type);
    case 'senshu':
      return settleSenshu(tally, event.side);
    case 'declareWinner': {
      const withLoser = updateSide(tally, getOpposite(event.side), { isDeclaredWinner: false });
      return updateSide(withLoser, event.side, { isDeclaredWinner: true });
    }
    case 'rename':
      return updateSide(tally, event.side, { name: event.name });
    case 'swap':
      return { ...tally, left: tally.right, right: tally.left };
    case 'reset':
      return { ...createTally(tally), isGoldenScore: tally.isGoldenScore };
    case 'goldenScore':
      return { ...tally, isGoldenScore: true };
  }
}

export function getTally({ ruleSet, baseTally, events }: Match): Tally {
  return events.reduce((tally, event) => applyEvent(ruleSet, tally, event), baseTally);
}

export function getSideScore(ruleSet: RuleSet, tally: Tally, side: Side): SideScore {
  return RULES[ruleSet].getScore(tally[side], tally[getOpposite(side)]);
}

export function getSideName(ruleSet: RuleSet, { name, cornerIndex }: Competitor): string {
  return name ?? RULES[ruleSet].corners[cornerIndex].name;
}

export function areScoresInRange(ruleSet: RuleSet, tally: Tally): boolean {
  return SIDES.every((side) => {
    const { score, penaltyCount, advantageCount } = getSideScore(ruleSet, tally, side);
    return (
      Math.min(score, penaltyCount) >= 0 &&
      score <= MAX_SCORE &&
      penaltyCount <= MAX_PENALTY_COUNT &&
      advantageCount <= MAX_ADVANTAGE_COUNT
    );
  });
}

/** Returns whether the board shows anything that Reset scores would clear. */
export function hasScores(ruleSet: RuleSet, tally: Tally): boolean {
  return SIDES.some((side) => {
    const { score, penaltyCount, advantageCount } = getSideScore(ruleSet, tally, side);
    const own = tally[side];
    return (
      score + penaltyCount + advantageCount + getCount(own, 'submission') > 0 ||
      own.holdMs !== null ||
      own.hasSenshu ||
      own.isDeclaredWinner
    );
  });
}
