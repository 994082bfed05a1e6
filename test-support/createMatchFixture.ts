import { createFakeAudioOutput } from '../dev/fakes/fakeAudioOutput';
import { createFakeNotifications } from '../dev/fakes/fakeNotifications';
import { getBoard } from '../src/domain/match/board';
import type { RuleSet } from '../src/domain/match/match';
import { getMatchTimer } from '../src/domain/match/matchTimer';
import { startMatchEvents } from '../src/effects/matchEvents';
import { startRunCues } from '../src/effects/runCues';
import { loadMatchStore } from '../src/stores/matchStore';
import { loadRoundAlertsStore } from '../src/stores/roundAlertsStore';

import { createCoreFixture } from './createCoreFixture';
import { describeOutcome } from './matches';

type CoreFixture = Awaited<ReturnType<typeof createCoreFixture>>;

/** Loads the match store on `core`, and starts its effect and the run's cues. */
export async function loadMatchFixture(core: CoreFixture) {
  const audioOutput = createFakeAudioOutput(core.time.external);
  const notifications = createFakeNotifications(core.time.external);
  const roundAlertsStore = await loadRoundAlertsStore({ ...core, notifications });
  const matchStore = await loadMatchStore(core);
  const app = { ...core, audioOutput, roundAlertsStore, matchStore };
  startRunCues(app, app);
  const stopMatchEvents = startMatchEvents(app, app);
  const getMatch = () => matchStore.getState().match;

  return {
    ...app,
    stopMatchEvents,
    actions: matchStore.getState(),
    getMatch,
    getBoard: () => getBoard(getMatch()),
    getTimer: () => getMatchTimer(getMatch(), core.runStore.getState().run),
    getOutcome: () => describeOutcome(getMatch()),
    countFinishCues: () => audioOutput.playedCues.filter((cue) => cue === 'finish').length,
  };
}

export async function createMatchFixture(ruleSet: RuleSet) {
  const fixture = await loadMatchFixture(await createCoreFixture());
  fixture.actions.setRuleSet(ruleSet);
  return fixture;
}

/** Starts the timer of a match in a sport, and lets `elapsedMs` pass. */
export async function startMatchFixture(ruleSet: RuleSet, elapsedMs = 0) {
  const fixture = await createMatchFixture(ruleSet);
  fixture.actions.startTimer();
  await fixture.time.advance(elapsedMs);
  return fixture;
}
