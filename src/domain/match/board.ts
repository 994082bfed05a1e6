import { toCountUpSec } from '../duration';

import { getHold } from './hold';
import type { Match, ScoreAction, Side, Tally } from './match';
import { getResult, getStage, isScoringOpen, type MatchStage } from './result';
import type { SideColor, SideScore } from './rules';
import { RULES } from './ruleSets';
import { getSideName, getSideScore, getTally, hasScores } from './tally';
import { canRecordEvent } from './transitions';

export interface ScoreButton {
  action: ScoreAction;
  label: string;
  /** Names the action and the competitor: "Add point to Red". */
  accessibilityLabel: string;
  isEnabled: boolean;
}

export interface BoardSide extends SideScore {
  name: string;
  color: SideColor;
  hasSenshu: boolean;
  buttons: ScoreButton[];
}

/** Everything that the Scoreboard shows besides the timer. */
export interface Board extends Record<Side, BoardSide> {
  stage: MatchStage;
  result: { winner: Side; reason: string } | null;
  hold: { side: Side; elapsedSec: number; isRunning: boolean } | null;
  /** False after an outright result, which disables the hold and senshu controls too. */
  isScoringOpen: boolean;
  /** Enables Reset scores, and makes a change of rule set ask first. */
  hasScores: boolean;
  /** What Undo takes back ("waza-ari for White"), or null when there is nothing. */
  undoDescription: string | null;
}

function getBoardSide(match: Match, tally: Tally, side: Side): BoardSide {
  const { corners, controls } = RULES[match.ruleSet];
  const name = getSideName(match.ruleSet, tally[side]);
  return {
    ...getSideScore(match.ruleSet, tally, side),
    name,
    color: corners[tally[side].cornerIndex].color,
    hasSenshu: tally[side].hasSenshu,
    buttons: controls.map(({ action, label, preposition = 'for' }) => ({
      action,
      label,
      accessibilityLabel: `${label} ${preposition} ${name}`,
      isEnabled: canRecordEvent(match, { type: 'score', side, action }, tally),
    })),
  };
}

function describeLastEvent({ ruleSet, events }: Match, tally: Tally): string | null {
  const getName = (side: Side) => getSideName(ruleSet, tally[side]);
  const event = events.at(-1);
  switch (event?.type) {
    case 'score': {
      const control = RULES[ruleSet].controls.find(({ action }) => action === event.action);
      return `${control?.noun ?? control?.label.toLowerCase()} for ${getName(event.side)}`;
    }
    case 'hold':
      return `hold for ${getName(event.side)}`;
    case 'moveHold':
      return 'hold move';
    case 'endHold':
      return 'end of hold';
    case 'senshu':
      return event.side ? `senshu for ${getName(event.side)}` : 'removed senshu';
    case 'declareWinner':
      return `win for ${getName(event.side)}`;
    case 'rename':
      return `name change to ${event.name}`;
    case 'swap':
      return 'side swap';
    case 'reset':
      return 'score reset';
    case 'goldenScore':
      return 'start of golden score';
    case undefined:
      return null;
  }
}

export function getBoard(match: Match): Board {
  const tally = getTally(match);
  const result = getResult(match, tally);
  const hold = getHold(match, tally);
  return {
    left: getBoardSide(match, tally, 'left'),
    right: getBoardSide(match, tally, 'right'),
    stage: getStage(match, tally),
    result: result && { winner: result.winner, reason: result.reason },
    hold: hold && {
      side: hold.side,
      elapsedSec: toCountUpSec(hold.event.elapsedMs),
      isRunning: hold.event.updatedAt !== null,
    },
    isScoringOpen: isScoringOpen(match, tally),
    hasScores: hasScores(match.ruleSet, tally),
    undoDescription: describeLastEvent(match, tally),
  };
}
