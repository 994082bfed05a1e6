/** The judo hold timer. Each transition returns `match` itself when it has no effect. */
import { MS_PER_SEC } from '../duration';

import { getHoldAction, getWinningHoldMs } from './judo';
import { getOpposite, type HoldEvent, type Match, type MatchEvent, type Side } from './match';
import { findHolder, isScoringOpen } from './result';
import { getTally } from './tally';

interface Hold {
  event: HoldEvent;
  /** Where the holder is now, which differs from `event.side` after a swap. */
  side: Side;
  winningMs: number;
}

/** A hold that a result or a reset interrupted stays in the events for Undo, but is not returned. */
export function getHold(match: Match, tally = getTally(match)): Hold | null {
  const side = findHolder(tally);
  const event = match.events.findLast((candidate) => candidate.type === 'hold');
  if (!side || !event || !isScoringOpen(match, tally)) return null;
  return { event, side, winningMs: getWinningHoldMs(tally[side], tally.isGoldenScore) };
}

/** Returns the instant at which the hold's digits next change, or null unless a hold is running. */
export function getNextHoldTickAt(match: Match): number | null {
  const event = getHold(match)?.event;
  if (!event || event.updatedAt === null) return null;
  return event.updatedAt + MS_PER_SEC - (event.elapsedMs % MS_PER_SEC);
}

/** Returns the instant at which a running hold wins the match, or null. */
export function getHoldWinAt(match: Match): number | null {
  const hold = getHold(match);
  if (!hold || hold.event.updatedAt === null) return null;
  return hold.event.updatedAt + hold.winningMs - hold.event.elapsedMs;
}

/** Returns the score event that a hold of `elapsedMs` earns, or null. */
export function createHoldScore(side: Side, elapsedMs: number): MatchEvent | null {
  const action = getHoldAction(elapsedMs);
  return action && { type: 'score', side, action };
}

/** Appends `replacement`, so that it is what Undo takes back next. */
function replaceHold(match: Match, hold: Hold, replacement: MatchEvent | null): Match {
  const events = match.events.filter((event) => event !== hold.event);
  return { ...match, events: replacement ? [...events, replacement] : events };
}

function updateHold(match: Match, holdEvent: HoldEvent, changes: Partial<HoldEvent>): Match {
  const events = match.events.map((event) =>
    event === holdEvent ? { ...holdEvent, ...changes } : event,
  );
  return { ...match, events };
}

/** Brings a running hold up to `nowMs`, and ends it at the score that wins the match. */
export function advanceHold(match: Match, nowMs: number): Match {
  const hold = getHold(match);
  if (!hold || hold.event.updatedAt === null || nowMs <= hold.event.updatedAt) return match;
  const elapsedMs = hold.event.elapsedMs + nowMs - hold.event.updatedAt;
  return elapsedMs < hold.winningMs
    ? updateHold(match, hold.event, { elapsedMs, updatedAt: nowMs })
    : replaceHold(match, hold, createHoldScore(hold.side, hold.winningMs));
}

/** Also pauses a hold that has just been interrupted, so that Undo returns it paused. */
export function pauseHold(match: Match): Match {
  const event = match.events.findLast((candidate) => candidate.type === 'hold');
  return event && event.updatedAt !== null ? updateHold(match, event, { updatedAt: null }) : match;
}

export function resumeHold(match: Match, nowMs: number): Match {
  const event = getHold(match)?.event;
  return event?.updatedAt === null ? updateHold(match, event, { updatedAt: nowMs }) : match;
}

export function moveHold(match: Match): Match {
  const hold = getHold(match);
  if (!hold) return match;
  const movedMatch = replaceHold(match, hold, { ...hold.event, side: getOpposite(hold.side) });
  return getHold(movedMatch) ? movedMatch : pauseHold(movedMatch);
}

export function endHold(match: Match): Match {
  const hold = getHold(match);
  return hold ? replaceHold(match, hold, createHoldScore(hold.side, hold.event.elapsedMs)) : match;
}
