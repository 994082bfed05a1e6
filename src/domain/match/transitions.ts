/** Changes to a match's events. Each function returns `match` itself when it has no effect. */
import { getNameError } from '../name';

import { isHoldActive, pauseHold } from './hold';
import { createTally, findHolder, SIDES, type Match, type MatchEvent, type RuleSet } from './match';
import { getStage, isScoringOpen } from './result';
import { RULES } from './ruleSets';
import { applyEvent, areScoresInRange, getSideName, getTally, hasScores } from './tally';

/** The depth of Undo. It bounds the stored record and the cost of deriving the scores. */
const MAX_EVENT_COUNT = 100;

/** Creates a match that keeps the names and corners of `previous`, and its time in the same sport. */
export function createMatch(ruleSet: RuleSet, previous?: Match): Match {
  const defaultMatchSec = RULES[ruleSet].durations[0]?.matchSec ?? null;
  return {
    ruleSet,
    matchSec: previous?.ruleSet === ruleSet ? previous.matchSec : defaultMatchSec,
    timerSec: null,
    baseTally: createTally(previous && getTally(previous)),
    events: [],
  };
}

/** Returns whether the rules allow `event` and it would change anything. */
export function canRecordEvent(match: Match, event: MatchEvent, tally = getTally(match)): boolean {
  const { ruleSet } = match;
  switch (event.type) {
    case 'score':
      return (
        isScoringOpen(match, tally) &&
        RULES[ruleSet].controls.some(({ action }) => action === event.action) &&
        areScoresInRange(ruleSet, applyEvent(ruleSet, tally, event))
      );
    case 'hold':
      return ruleSet === 'judo' && isScoringOpen(match, tally) && !findHolder(tally);
    case 'moveHold':
    case 'endHold':
      return isHoldActive(match);
    case 'senshu': {
      const senshuSide = SIDES.find((side) => tally[side].hasSenshu) ?? null;
      return ruleSet === 'karate' && isScoringOpen(match, tally) && event.side !== senshuSide;
    }
    case 'declareWinner':
      return !tally[event.side].isDeclaredWinner;
    case 'rename':
      return !getNameError(event.name) && event.name !== getSideName(ruleSet, tally[event.side]);
    case 'swap':
      return true;
    case 'reset':
      return hasScores(ruleSet, tally);
    case 'goldenScore':
      return getStage(match, tally) === 'goldenScorePending';
  }
}

/** A hold cannot continue outside the events, so it moves to `baseTally` together with its end. */
function limitEventCount(match: Match): Match {
  if (match.events.length <= MAX_EVENT_COUNT) return match;
  const events = [...match.events];
  let { baseTally } = match;
  do {
    baseTally = applyEvent(match.ruleSet, baseTally, events.shift() ?? { type: 'endHold' });
  } while (findHolder(baseTally));
  return { ...match, baseTally, events };
}

function pauseInactiveHold(match: Match): Match {
  return isHoldActive(match) ? match : pauseHold(match);
}

/** Expects a match whose hold `advanceHold` has brought up to the current time. */
export function recordEvent(match: Match, event: MatchEvent): Match {
  if (!canRecordEvent(match, event)) return match;
  return pauseInactiveHold(limitEventCount({ ...match, events: [...match.events, event] }));
}

/** Removes the last event. Taking back golden score returns the match timer to 0:00. */
export function undoEvent(match: Match): Match {
  const event = match.events.at(-1);
  if (!event) return match;
  const timerSec = event.type === 'goldenScore' ? 0 : match.timerSec;
  return pauseInactiveHold({ ...match, timerSec, events: match.events.slice(0, -1) });
}
