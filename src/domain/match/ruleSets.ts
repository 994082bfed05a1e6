import { DURATION_RANGE, OPTIONAL_DURATION_RANGE, type ValueRange } from '../workout/limits';

import { BJJ_RULES } from './bjj';
import { JUDO_RULES } from './judo';
import { KARATE_RULES } from './karate';
import type { RuleSet } from './match';
import { POINTS_RULES } from './points';
import type { Rules } from './rules';

export const RULES: Record<RuleSet, Rules> = {
  points: POINTS_RULES,
  judo: JUDO_RULES,
  bjj: BJJ_RULES,
  karate: KARATE_RULES,
};

/** A sport accepts times besides its official ones, but only Points can turn its timer off. */
export function getMatchSecRange(ruleSet: RuleSet): ValueRange {
  return ruleSet === 'points' ? OPTIONAL_DURATION_RANGE : DURATION_RANGE;
}
