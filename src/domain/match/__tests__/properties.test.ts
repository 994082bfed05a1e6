import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../../test-support/arbitraries';
import {
  describeOutcome,
  expireTime,
  playMatch,
  recordEvents,
} from '../../../../test-support/matches';
import { getBoard } from '../board';
import { getLedScore } from '../ledScore';
import { getOpposite, RULE_SETS, SIDES, type Match, type MatchEvent, type RuleSet } from '../match';
import { RULES } from '../ruleSets';
import { canRecordEvent, undoEvent } from '../transitions';

const side = fc.constantFrom(...SIDES);

function createEventArbitrary(ruleSet: RuleSet): fc.Arbitrary<MatchEvent> {
  const action = fc.constantFrom(...RULES[ruleSet].controls.map((control) => control.action));
  const otherEvent: fc.Arbitrary<MatchEvent> = fc.oneof(
    fc.record({
      type: fc.constant('hold'),
      side,
      elapsedMs: fc.nat(19_999),
      updatedAt: fc.constant(null),
    }),
    fc.record({ type: fc.constantFrom('moveHold', 'endHold') }),
    fc.record({ type: fc.constant('senshu'), side: fc.option(side) }),
    fc.record({ type: fc.constant('declareWinner'), side }),
    fc.record({ type: fc.constantFrom('swap', 'reset', 'goldenScore') }),
  );
  return fc.oneof(
    { weight: 4, arbitrary: fc.record({ type: fc.constant('score'), side, action }) },
    { weight: 1, arbitrary: otherEvent },
  );
}

/** Builds a match from `earlyEvents`, and when there are `lateEvents`, from those after 0:00. */
function buildMatch(
  ruleSet: RuleSet,
  earlyEvents: MatchEvent[],
  lateEvents: MatchEvent[] | null,
): Match {
  const match = playMatch(ruleSet, earlyEvents);
  return lateEvents ? recordEvents(expireTime(match), { type: 'goldenScore' }, lateEvents) : match;
}

function mirrorEvent(event: MatchEvent): MatchEvent {
  return 'side' in event && event.side ? { ...event, side: getOpposite(event.side) } : event;
}

it('has the same hold and scores after Move hold or End hold and Undo', () => {
  const events = fc.array(createEventArbitrary('judo'), { maxLength: 3 });
  const type = fc.constantFrom('moveHold', 'endHold');
  fc.assert(
    fc.property(side, fc.nat(19_999), events, type, (side, elapsedMs, events, type) => {
      const match = playMatch('judo', { type: 'hold', side, elapsedMs, updatedAt: null }, events);
      fc.pre(canRecordEvent(match, { type }));

      expect(getBoard(undoEvent(recordEvents(match, { type })))).toEqual(getBoard(match));
    }),
    PROPERTY_OPTIONS,
  );
});

describe.each(RULE_SETS)('any %s match', (ruleSet) => {
  const event = createEventArbitrary(ruleSet);
  const earlyEvents = fc.array(event, { maxLength: 6 });
  const lateEvents = fc.option(fc.array(event, { maxLength: 2 }), { freq: 2 });

  it('has the same scores and result after an action and Undo', () => {
    fc.assert(
      fc.property(earlyEvents, lateEvents, event, (early, late, action) => {
        const match = buildMatch(ruleSet, early, late);
        fc.pre(canRecordEvent(match, action));

        expect(getBoard(undoEvent(recordEvents(match, action)))).toEqual(getBoard(match));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has the same winner after a swap', () => {
    fc.assert(
      fc.property(earlyEvents, lateEvents, (early, late) => {
        const match = buildMatch(ruleSet, early, late);

        expect(describeOutcome(recordEvents(match, { type: 'swap' }))).toBe(describeOutcome(match));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has the same winner and scores when it is played on swapped sides', () => {
    fc.assert(
      fc.property(earlyEvents, lateEvents, (early, late) => {
        const match = buildMatch(ruleSet, early, late);
        const mirrored = buildMatch(
          ruleSet,
          [{ type: 'swap' }, ...early.map(mirrorEvent)],
          late && late.map(mirrorEvent),
        );

        expect([describeOutcome(mirrored), getLedScore(mirrored).right]).toEqual([
          describeOutcome(match),
          getLedScore(match).left,
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
