import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBoard, type Board } from '../domain/match/board';
import { pauseHold, resumeHold } from '../domain/match/hold';
import type { Match, MatchEvent, RuleSet, ScoreAction, Side } from '../domain/match/match';
import { getMatchTimer, getOwnRun } from '../domain/match/matchTimer';
import { getResult } from '../domain/match/result';
import { getTally, hasScores } from '../domain/match/tally';
import { createMatch, recordEvent, undoEvent } from '../domain/match/transitions';
import type { Haptics } from '../services/haptics';
import type { TimeSource } from '../services/timeSource';
import { readMatch, writeMatch } from '../storage/matchRecord';
import type { RecordStorage } from '../storage/recordStorage';

import { createMatchTimerActions, pauseOwnRun, type MatchTimerActions } from './matchTimerActions';
import type { MessageStore } from './messageStore';
import type { RunStore } from './runStore';

/** An action that the rules do not allow does nothing. */
export interface MatchState extends MatchTimerActions {
  match: Match;
  /** Derived from `match` once for each change, because many components select from it. */
  board: Board;
  /** The instant at which the latest change took effect. A late tick reports it late. */
  changedAt: number;
  /** Whether Undo made the latest change. */
  isUndo: boolean;
  addScore: (side: Side, action: ScoreAction) => void;
  startHold: (side: Side) => void;
  moveHold: () => void;
  endHold: () => void;
  /** Null removes senshu. */
  setSenshu: (side: Side | null) => void;
  declareWinner: (side: Side) => void;
  renameSide: (side: Side, name: string) => void;
  swapSides: () => void;
  resetScores: () => void;
  undo: () => void;
  startNewMatch: () => void;
  setRuleSet: (ruleSet: RuleSet) => void;
}

export type MatchStore = StoreApi<MatchState>;

interface MatchStoreDependencies {
  storage: RecordStorage;
  timeSource: TimeSource;
  haptics: Haptics;
  runStore: RunStore;
  messageStore: MessageStore;
}

function createMatchStore(
  { storage, timeSource, haptics, runStore, messageStore }: MatchStoreDependencies,
  storedMatch: Match,
): MatchStore {
  /** The Undo offer that this store made last. It is valid until the events change. */
  let offeredUndo: (() => void) | undefined;

  return createStore<MatchState>((set, get) => {
    const getMatch = () => get().match;
    const { resetTimer, ...timerActions } = createMatchTimerActions({
      timeSource,
      runStore,
      getMatch,
      saveMatch,
      offerRestore,
    });

    function saveMatch(match: Match, changedAt = timeSource.getNowMs(), isUndo = false): void {
      if (match === getMatch()) return;
      if (match.events !== getMatch().events) withdrawUndoOffer();
      set({ match, board: getBoard(match), changedAt, isUndo });
      writeMatch(storage, timeSource, match);
    }

    function offerUndo(text: string, onUndo: () => void): void {
      offeredUndo = onUndo;
      messageStore.getState().offerUndo(text, onUndo);
    }

    function offerRestore(text: string, previous: Match): void {
      offerUndo(text, () => {
        timerActions.closeTimer();
        saveMatch(previous, timeSource.getNowMs(), true);
      });
    }

    function withdrawUndoOffer(): void {
      const { undoOffer, dismissUndo } = messageStore.getState();
      if (undoOffer && undoOffer.onUndo === offeredUndo) dismissUndo();
    }

    /** Returns whether `transition` changed the match. */
    function applyAction(transition: (match: Match) => Match, isUndo = false): boolean {
      timerActions.tick();
      const match = transition(getMatch());
      if (match === getMatch()) return false;
      const nowMs = timeSource.getNowMs();
      haptics.confirmTap();
      saveMatch(match, nowMs, isUndo);
      if (getResult(match)) pauseOwnRun(runStore, nowMs);
      return true;
    }

    function applyEvent(event: MatchEvent): boolean {
      return applyAction((match) => recordEvent(match, event));
    }

    function undo(): void {
      if (getMatch().events.at(-1)?.type === 'goldenScore') timerActions.closeTimer();
      applyAction(undoEvent, true);
      // A hold that Undo has brought back is paused, and has to run again while the timer does.
      if (getOwnRun(runStore.getState().run)?.status !== 'running') return;
      saveMatch(resumeHold(getMatch(), timeSource.getNowMs()));
    }

    function replaceMatch(ruleSet: RuleSet, undoText: string): void {
      pauseOwnRun(runStore, timeSource.getNowMs());
      const previous = pauseHold(getMatch());
      const isStarted =
        previous.timerSec !== null || hasScores(previous.ruleSet, getTally(previous));
      // A double tap must not take away the Undo of its first tap.
      if (!isStarted && ruleSet === previous.ruleSet) return;
      resetTimer(createMatch(ruleSet, previous));
      if (isStarted) offerRestore(undoText, previous);
    }

    return {
      ...timerActions,
      match: storedMatch,
      board: getBoard(storedMatch),
      changedAt: timeSource.getNowMs(),
      isUndo: false,
      addScore: (side, action) => void applyEvent({ type: 'score', side, action }),
      startHold(side) {
        const isPaused = getMatchTimer(getMatch(), runStore.getState().run).status === 'paused';
        const updatedAt = isPaused ? null : timeSource.getNowMs();
        applyEvent({ type: 'hold', side, elapsedMs: 0, updatedAt });
      },
      moveHold: () => void applyEvent({ type: 'moveHold' }),
      endHold: () => void applyEvent({ type: 'endHold' }),
      setSenshu: (side) => void applyEvent({ type: 'senshu', side }),
      declareWinner: (side) => void applyEvent({ type: 'declareWinner', side }),
      renameSide: (side, name) => void applyEvent({ type: 'rename', side, name: name.trim() }),
      swapSides: () => void applyEvent({ type: 'swap' }),
      resetScores() {
        // The next bout cannot use the stopwatch of a golden score that has ended.
        const isGoldenScoreOver = get().board.result && getTally(getMatch()).isGoldenScore;
        if (isGoldenScoreOver) replaceMatch(getMatch().ruleSet, 'Scores reset');
        else if (applyEvent({ type: 'reset' })) offerUndo('Scores reset', undo);
      },
      undo,
      startNewMatch: () => replaceMatch(getMatch().ruleSet, 'New match'),
      setRuleSet(ruleSet) {
        if (ruleSet !== getMatch().ruleSet) replaceMatch(ruleSet, 'Rules changed');
      },
    };
  });
}

/** Expects the restored run in `runStore`, and catches up with the time that the app was closed. */
export async function loadMatchStore(dependencies: MatchStoreDependencies): Promise<MatchStore> {
  const storedMatch = await readMatch(dependencies.storage, dependencies.timeSource);
  const store = createMatchStore(dependencies, storedMatch ?? createMatch('points'));
  const { tick, syncWithRun } = store.getState();
  tick();
  syncWithRun(null);
  return store;
}
