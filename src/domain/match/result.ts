import {
  findHolder,
  getOpposite,
  SIDES,
  type Match,
  type RuleSet,
  type Side,
  type Tally,
} from './match';
import { RULES } from './ruleSets';
import { getTally } from './tally';

interface MatchResult {
  winner: Side;
  reason: string;
  /** False for a win on the scores at time, which the referee's late call can still change. */
  isOutright: boolean;
}

/**
 * `timeUp` is a Points match at 0:00. `goldenScorePending` and `decision` are a sport's match that
 * is level at time and waits for the official.
 */
export type MatchStage =
  'regulation' | 'timeUp' | 'goldenScorePending' | 'goldenScore' | 'decision' | 'result';

type Win = Omit<MatchResult, 'isOutright'>;

function findLeader(ruleSet: RuleSet, { left, right }: Tally): Win | null {
  const { listCriteria } = RULES[ruleSet];
  if (!listCriteria) return null;
  const rightCriteria = listCriteria(right, left);
  for (const [index, [reason, leftValue]] of listCriteria(left, right).entries()) {
    const lead = leftValue - (rightCriteria[index]?.[1] ?? 0);
    if (lead !== 0) return { winner: lead > 0 ? 'left' : 'right', reason };
  }
  return null;
}

function findOutrightWin(ruleSet: RuleSet, tally: Tally): Win | null {
  for (const winner of SIDES) {
    const reason = RULES[ruleSet].getOutrightReason?.(tally[winner], tally[getOpposite(winner)]);
    if (reason) return { winner, reason };
  }
  const leader = tally.isGoldenScore ? findLeader(ruleSet, tally) : null;
  return leader && { winner: leader.winner, reason: `${leader.reason} in golden score` };
}

/** Returns whether the match time has run out. Golden score has no end. */
export function isTimeUp(match: Match, tally = getTally(match)): boolean {
  return match.timerSec === 0 && !tally.isGoldenScore;
}

export function getResult(match: Match, tally = getTally(match)): MatchResult | null {
  const { ruleSet } = match;
  const outrightWin = findOutrightWin(ruleSet, tally);
  const isDecidedOnScores = isTimeUp(match, tally) && !findHolder(tally);
  const leader = isDecidedOnScores ? findLeader(ruleSet, tally) : null;

  const winner = SIDES.find((side) => tally[side].isDeclaredWinner);
  if (winner) {
    const isLevel = isDecidedOnScores && !leader && !outrightWin;
    const decisionName = isLevel ? RULES[ruleSet].decisionName : undefined;
    return { winner, reason: decisionName ?? 'Declared winner', isOutright: true };
  }
  if (outrightWin) return { ...outrightWin, isOutright: true };
  return leader && { ...leader, isOutright: false };
}

export function getStage(match: Match, tally = getTally(match)): MatchStage {
  if (getResult(match, tally)) return 'result';
  if (tally.isGoldenScore) return 'goldenScore';
  if (!isTimeUp(match, tally) || findHolder(tally)) return 'regulation';
  if (match.ruleSet === 'points') return 'timeUp';
  return RULES[match.ruleSet].decisionName ? 'decision' : 'goldenScorePending';
}

/** Returns whether scores, holds and senshu can still be entered. */
export function isScoringOpen(match: Match, tally = getTally(match)): boolean {
  return !getResult(match, tally)?.isOutright;
}
