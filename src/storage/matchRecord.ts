import * as v from 'valibot';

import { RULE_SETS, SCORE_ACTIONS, SIDES, type Match } from '../domain/match/match';
import { areScoresInRange, getTally } from '../domain/match/tally';
import { DURATION_RANGE } from '../domain/workout/limits';
import type { TimeSource } from '../services/timeSource';

import { STORAGE_KEYS } from './keys';
import type { RecordSchema } from './recordFormat';
import type { RecordStorage } from './recordStorage';
import { createRangeSchema, nameSchema } from './segmentSchema';

const side = v.picklist(SIDES);
const action = v.picklist(SCORE_ACTIONS);
const count = v.pipe(v.number(), v.integer(), v.minValue(0));

const competitorSchema = v.object({
  name: v.nullable(nameSchema),
  cornerIndex: v.picklist([0, 1]),
  counts: v.record(action, count),
  holdMs: v.null(),
  hasSenshu: v.boolean(),
  isDeclaredWinner: v.boolean(),
});

const eventSchema = v.variant('type', [
  v.object({ type: v.literal('hold'), side, elapsedMs: count, updatedAt: v.nullable(v.number()) }),
  v.object({ type: v.literal('score'), side, action }),
  v.object({ type: v.literal('senshu'), side: v.nullable(side) }),
  v.object({ type: v.literal('declareWinner'), side }),
  v.object({ type: v.literal('rename'), side, name: nameSchema }),
  v.object({ type: v.picklist(['swap', 'reset', 'goldenScore', 'moveHold', 'endHold']) }),
]);

const matchFieldsSchema: RecordSchema<Match> = v.object({
  ruleSet: v.picklist(RULE_SETS),
  matchSec: v.nullable(createRangeSchema(DURATION_RANGE)),
  timerSec: v.nullable(count),
  baseTally: v.object({
    left: competitorSchema,
    right: competitorSchema,
    isGoldenScore: v.boolean(),
    isSenshuSettled: v.boolean(),
  }),
  events: v.array(eventSchema),
});

const matchSchema: RecordSchema<Match> = v.pipe(
  matchFieldsSchema,
  v.check((match) => areScoresInRange(match.ruleSet, getTally(match))),
);

/** A running hold is stored in wall time, because `TimeSource` instants end with the process. */
function convertHoldTime(match: Match, fromNowMs: number, toNowMs: number): Match {
  const events = match.events.map((event) =>
    event.type === 'hold' && event.updatedAt !== null
      ? { ...event, updatedAt: toNowMs - Math.max(0, fromNowMs - event.updatedAt) }
      : event,
  );
  return { ...match, events };
}

export async function readMatch(
  storage: RecordStorage,
  timeSource: TimeSource,
): Promise<Match | null> {
  const match = await storage.read(STORAGE_KEYS.match, matchSchema);
  return match && convertHoldTime(match, timeSource.getWallTimeMs(), timeSource.getNowMs());
}

export function writeMatch(storage: RecordStorage, timeSource: TimeSource, match: Match): void {
  const record = convertHoldTime(match, timeSource.getNowMs(), timeSource.getWallTimeMs());
  storage.write(STORAGE_KEYS.match, record);
}
