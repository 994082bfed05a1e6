import type { Match } from './match';
import { getSideScore, getTally } from './tally';

/** The fields of the LED clock's SCORE frame. */
export interface LedScore {
  left: number;
  right: number;
  leftPen: number;
  rightPen: number;
  leftAdvantageCount: number;
  rightAdvantageCount: number;
}

export function getLedScore(match: Match): LedScore {
  const tally = getTally(match);
  const left = getSideScore(match.ruleSet, tally, 'left');
  const right = getSideScore(match.ruleSet, tally, 'right');
  return {
    left: left.score,
    right: right.score,
    leftPen: left.penaltyCount,
    rightPen: right.penaltyCount,
    leftAdvantageCount: left.advantageCount,
    rightAdvantageCount: right.advantageCount,
  };
}
