/** The judo hold timer. Each transition returns `match` itself when it has no effect. */
import { MS_PER_SEC } from '../duration';

import { getHoldAction, getWinningHoldMs } from './judo';
import { findHolder, type HoldEvent, type Match, type Side } from './match';
import { isScoringOpen } from './result';
import { getTally } from './tally';

interface Hold {
  event: HoldEvent;
  /** Where the holder is now, which differs from `event.side` after a swap or a move. */
  side: Side;
  winningMs: number;
}

/** A hold that has ended or been interrupted stays in the events for Undo, but is not returned. */
export function getHold(match: Match, tally = getTally(match)): Hold | null {
  const side = findHolder(tally);
  const event = match.events.findLast((candidate) => candidate.type === 'hold');
  if (!side || !event || !isScoringOpen(match, tally)) return null;
  return { event, side, winningMs: getWinningHoldMs(tally[side], tally.isGoldenScore) };
}

/** True while a hold is running or paused. */
export function isHoldActive(match: Match): boolean {
  return getHold(match) !== null;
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

/** Removes the hold and its moves, and appends the score, so that Undo takes that back next. */
function replaceWithWinningScore(match: Match, { event, side, winningMs }: Hold): Match {
  const holdIndex = match.events.indexOf(event);
  const events = match.events.filter(
    ({ type }, index) => index < holdIndex || (type !== 'hold' && type !== 'moveHold'),
  );
  const action = getHoldAction(winningMs);
  return { ...match, events: action ? [...events, { type: 'score', side, action }] : events };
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
    : replaceWithWinningScore(match, hold);
}

/** Also pauses a hold that has just ended or been interrupted, so that Undo returns it paused. */
export function pauseHold(match: Match): Match {
  const event = match.events.findLast((candidate) => candidate.type === 'hold');
  return event && event.updatedAt !== null ? updateHold(match, event, { updatedAt: null }) : match;
}

export function resumeHold(match: Match, nowMs: number): Match {
  const event = getHold(match)?.event;
  return event?.updatedAt === null ? updateHold(match, event, { updatedAt: nowMs }) : match;
}
