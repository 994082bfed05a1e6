import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRunPlan, type RunDefinition } from '../domain/run/runPlan';
import type { RunState } from '../domain/run/runState';
import * as transitions from '../domain/run/transitions';
import type { TimeSource } from '../services/timeSource';

import type { MessageStore } from './messageStore';

/** What produced the current run state. Everything except `tick` and `restore` is a control. */
export type RunChangeCause =
  | 'tick'
  | 'restore'
  | 'open'
  | 'close'
  | 'start'
  | 'pause'
  | 'reset'
  | 'addTime'
  | 'skip'
  | 'correctTime'
  | 'undo';

export type RunRequest = Omit<RunDefinition, 'id'>;

export interface RunStoreState {
  run: RunState | null;
  cause: RunChangeCause;
  /** Replaces the run with an idle one, or with one that is paused at `displaySec`. */
  open: (request: RunRequest, displaySec?: number | null) => void;
  close: () => void;
  tick: () => void;
  start: () => void;
  pause: () => void;
  restart: () => void;
  reset: () => void;
  addTime: (deltaMs: number) => void;
  skipSegment: () => void;
  skipPhase: () => void;
  rewindPhase: () => void;
  jumpToSegment: (segmentIndex: number) => void;
  correctTime: (displaySec: number) => void;
}

export type RunStore = StoreApi<RunStoreState>;

interface RunStoreDependencies {
  timeSource: TimeSource;
  createId: () => string;
  messageStore: MessageStore;
}

/** Skips that follow one another this closely share one Undo, which returns to before the first. */
const SKIP_SEQUENCE_MS = 500;

type Transition = (run: RunState, nowMs: number) => RunState;

export function createRunStore(
  { timeSource, createId, messageStore }: RunStoreDependencies,
  restoredRun: RunState | null,
): RunStore {
  /** The run as it would be without the last undoable control. Later controls apply to it too. */
  let undoRun: RunState | null = null;
  let lastSkipAt = -Infinity;

  return createStore<RunStoreState>((set, get) => {
    function applyTransition(cause: RunChangeCause, transition: Transition, nowMs: number): void {
      const { run } = get();
      const nextRun = run && transition(run, nowMs);
      if (nextRun !== run) set({ run: nextRun, cause });
    }

    /** Publishes the time since the last tick as a tick, so that a control never hides a cue. */
    function advanceToNow(): number {
      const nowMs = timeSource.getNowMs();
      applyTransition('tick', transitions.advanceRun, nowMs);
      return nowMs;
    }

    function applyControl(cause: RunChangeCause, transition: Transition): void {
      const nowMs = advanceToNow();
      undoRun &&= transition(transitions.advanceRun(undoRun, nowMs), nowMs);
      applyTransition(cause, transition, nowMs);
    }

    function applyUndoableControl(cause: RunChangeCause, transition: Transition, text: string) {
      const nowMs = advanceToNow();
      const runBefore = get().run;
      applyTransition(cause, transition, nowMs);
      if (get().run === runBefore) return;
      const continuesSkips = cause === 'skip' && nowMs - lastSkipAt < SKIP_SEQUENCE_MS;
      if (!continuesSkips || !undoRun) undoRun = runBefore;
      lastSkipAt = cause === 'skip' ? nowMs : -Infinity;
      messageStore.getState().offerUndo(text, undoControl);
    }

    function undoControl(): void {
      if (!undoRun) return;
      const run = transitions.advanceRun(undoRun, timeSource.getNowMs());
      undoRun = null;
      set({ run, cause: 'undo' });
    }

    function replaceRun(cause: RunChangeCause, run: RunState | null): void {
      const { undoOffer, dismissUndo } = messageStore.getState();
      if (undoOffer?.onUndo === undoControl) dismissUndo();
      undoRun = null;
      set({ run, cause });
    }

    return {
      run: restoredRun,
      cause: 'restore',
      open(request, displaySec = null) {
        const plan = createRunPlan({ ...request, id: createId() });
        replaceRun('open', transitions.openRun(plan, timeSource.getNowMs(), displaySec));
      },
      close: () => replaceRun('close', null),
      tick: () => void advanceToNow(),
      start: () => applyControl('start', transitions.startRun),
      pause: () => applyControl('pause', transitions.pauseRun),
      restart: () => applyControl('start', transitions.restartRun),
      addTime: (deltaMs) => applyControl('addTime', (run) => transitions.addTime(run, deltaMs)),
      correctTime: (displaySec) =>
        applyControl('correctTime', (run) => transitions.correctTime(run, displaySec)),
      reset: () => applyUndoableControl('reset', transitions.resetRun, 'Timer reset'),
      skipSegment: () => applyUndoableControl('skip', transitions.skipSegment, 'Segment skipped'),
      skipPhase: () => applyUndoableControl('skip', transitions.skipPhase, 'Phase skipped'),
      rewindPhase: () => applyUndoableControl('skip', transitions.rewindPhase, 'Went back'),
      jumpToSegment: (segmentIndex) =>
        applyUndoableControl(
          'skip',
          (run) => transitions.jumpToSegment(run, segmentIndex),
          `Jumped to segment ${segmentIndex + 1}`,
        ),
    };
  });
}
