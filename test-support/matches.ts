import { getBoard } from '../src/domain/match/board';
import type { Match, MatchEvent, RuleSet, ScoreAction } from '../src/domain/match/match';
import { createMatch, recordEvent } from '../src/domain/match/transitions';

export function scoreLeft(action: ScoreAction, count = 1): MatchEvent[] {
  return Array.from({ length: count }, () => ({ type: 'score', side: 'left', action }));
}

export function scoreRight(action: ScoreAction, count = 1): MatchEvent[] {
  return Array.from({ length: count }, () => ({ type: 'score', side: 'right', action }));
}

export function recordEvents(match: Match, ...events: (MatchEvent | MatchEvent[])[]): Match {
  return events.flat().reduce(recordEvent, match);
}

export function playMatch(ruleSet: RuleSet, ...events: (MatchEvent | MatchEvent[])[]): Match {
  return recordEvents(createMatch(ruleSet), ...events);
}

export function expireTime(match: Match): Match {
  return { ...match, timerSec: 0 };
}

/** Returns the winner's name and the reason, as "White: Ippon", or the stage without a result. */
export function describeOutcome(match: Match): string {
  const board = getBoard(match);
  return board.result ? `${board[board.result.winner].name}: ${board.result.reason}` : board.stage;
}
