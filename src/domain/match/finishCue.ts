import { getHold } from './hold';
import type { Match } from './match';
import { getResult, isTimeUp } from './result';
import { getTally } from './tally';

/** Identifies the winner by corner, which a swap does not change. */
function getWinnerCornerIndex(match: Match): number | null {
  const result = getResult(match);
  return result && getTally(match)[result.winner].cornerIndex;
}

/**
 * Returns whether the change from `previous` to `match` ended the match time or produced a winner.
 * Undo is silent, unless it takes back the hold that the cue was waiting for.
 */
export function isFinishCueDue(previous: Match, match: Match, isUndo: boolean): boolean {
  const hasTimeEnded = isTimeUp(match) && !getHold(match);
  if (hasTimeEnded && isTimeUp(previous) && getHold(previous)) return true;
  if (isUndo) return false;
  if (hasTimeEnded && !isTimeUp(previous)) return getResult(previous) === null;
  const winnerCornerIndex = getWinnerCornerIndex(match);
  return winnerCornerIndex !== null && winnerCornerIndex !== getWinnerCornerIndex(previous);
}
