import type { Competitor, ScoreAction, Side, Tally } from './match';

export type SideColor = 'red' | 'blue' | 'white';

interface Corner {
  name: string;
  color: SideColor;
}

interface ScoreControl {
  action: ScoreAction;
  label: string;
  /** Joins `label` to a name. The default is "for". */
  preposition?: string;
  /** What Undo calls the action. The default is `label` in lower case. */
  noun?: string;
}

export interface SideScore {
  /** The one number that the LED clock shows. */
  score: number;
  penaltyCount: number;
  advantageCount: number;
  /** The figures that the phone shows in place of `score`, in a sport that has several. */
  columns?: { label: string; value: number }[];
  /** The name of the latest penalty, in a sport whose penalties have names. */
  penaltyName?: string;
}

/** What each rule set's module provides. A reason is text that the user sees. */
export interface Rules {
  name: string;
  corners: readonly [Corner, Corner];
  /** The official match times. The first is the default; without any, the timer is optional. */
  durations: readonly { label: string; matchSec: number }[];
  fixedWarnSec?: number;
  controls: readonly ScoreControl[];
  getScore: (own: Competitor, opponent: Competitor) => SideScore;
  /** Returns the reason that `own` has won whatever the time, or null. */
  getOutrightReason?: (own: Competitor, opponent: Competitor) => string | null;
  /** Lists what decides the match at time, in order. The higher value wins. */
  listCriteria?: (own: Competitor, opponent: Competitor) => [reason: string, value: number][];
  /** Applies what a score changes besides its count. */
  applyScore?: (tally: Tally, side: Side, action: ScoreAction) => Tally;
  /** The reason for a win in a match that was level at time, in a sport without golden score. */
  decisionName?: string;
}

export const RED: Corner = { name: 'Red', color: 'red' };
export const BLUE: Corner = { name: 'Blue', color: 'blue' };
export const WHITE: Corner = { name: 'White', color: 'white' };
