export const RULE_SETS = ['points', 'judo', 'bjj', 'karate'] as const;

export type RuleSet = (typeof RULE_SETS)[number];

export const SIDES = ['left', 'right'] as const;

export type Side = (typeof SIDES)[number];

/** `penalty` is a shido in judo and a warning in karate. */
export const SCORE_ACTIONS = [
  'point',
  'removePoint',
  'penalty',
  'removePenalty',
  'ippon',
  'wazaAri',
  'yuko',
  'twoPoints',
  'threePoints',
  'fourPoints',
  'advantage',
  'submission',
] as const;

export type ScoreAction = (typeof SCORE_ACTIONS)[number];

/** The start of a judo hold, updated as it runs. If it wins the match, its score replaces it. */
export interface HoldEvent {
  type: 'hold';
  side: Side;
  elapsedMs: number;
  /** The `TimeSource` instant at which `elapsedMs` was measured, or null while paused. */
  updatedAt: number | null;
}

/** `side` is where the competitor was when the event was recorded. */
export type MatchEvent =
  | HoldEvent
  | { type: 'score'; side: Side; action: ScoreAction }
  | { type: 'senshu'; side: Side | null }
  | { type: 'declareWinner'; side: Side }
  | { type: 'rename'; side: Side; name: string }
  | { type: 'swap' | 'reset' | 'goldenScore' | 'moveHold' | 'endHold' };

export interface Competitor {
  /** Null when the competitor goes by the rule set's default name. */
  name: string | null;
  /** The index into the rule set's `corners`. */
  cornerIndex: 0 | 1;
  counts: Partial<Record<ScoreAction, number>>;
  /** The elapsed time of this competitor's hold, or null without one. */
  holdMs: number | null;
  hasSenshu: boolean;
  isDeclaredWinner: boolean;
}

/** The sum of a list of events. */
export interface Tally extends Record<Side, Competitor> {
  isGoldenScore: boolean;
  /** True once senshu has been given or removed. */
  isSenshuSettled: boolean;
}

export interface Match {
  ruleSet: RuleSet;
  /** Null when a Points match has no timer. */
  matchSec: number | null;
  /**
   * What the match timer showed when it last started or stopped, or null before it starts. It
   * outlives the timer's run, which a training run can replace.
   */
  timerSec: number | null;
  /** The sum of everything before `events`, which Undo does not reach. */
  baseTally: Tally;
  events: readonly MatchEvent[];
}

export function getOpposite(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

export function findHolder(tally: Tally): Side | undefined {
  return SIDES.find((side) => tally[side].holdMs !== null);
}

export function getCount(competitor: Competitor, action: ScoreAction): number {
  return competitor.counts[action] ?? 0;
}

/** Returns a tally without scores that keeps the names and corners of `previous`. */
export function createTally(previous?: Tally): Tally {
  const noScores = { counts: {}, holdMs: null, hasSenshu: false, isDeclaredWinner: false };
  return {
    left: { name: null, cornerIndex: 0, ...previous?.left, ...noScores },
    right: { name: null, cornerIndex: 1, ...previous?.right, ...noScores },
    isGoldenScore: false,
    isSenshuSettled: false,
  };
}
