import type { LedScore } from '../domain/match/ledScore';
import { isSamePosition, type RunState } from '../domain/run/runState';
import { advanceRun } from '../domain/run/transitions';
import type { Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';
import type { TimeSource } from '../services/timeSource';

import { getTimerState } from './blocks';
import type { Delivery } from './delivery';
import {
  EMPTY_TIMER,
  encodeScore,
  encodeSet,
  encodeShow,
  encodeTimer,
  type ClockSettings,
  type DisplayMode,
} from './frameCodec';
import { createScheduleUpload } from './scheduleUpload';

const TIMER_REPEAT_MS = 30_000;

/** The phone's side of each value that the clock holds. */
interface ClockSource {
  getSettings: () => ClockSettings;
  getRun: () => RunState | null;
  getScore: () => LedScore;
  getDisplayMode: () => DisplayMode;
}

/** Each `sync` function sends a frame only if the clock's copy is out of date. */
interface ClockSync {
  sendFullState: () => void;
  sendTimer: (isAddedTime?: boolean) => void;
  syncBlocks: () => void;
  syncSettings: () => void;
  syncScore: () => void;
  syncDisplayMode: () => void;
  stop: () => void;
}

/** Turns the phone's state into the frames of one connection. */
export function createClockSync(
  { scheduler, timeSource }: { scheduler: Scheduler; timeSource: TimeSource },
  delivery: Delivery,
  source: ClockSource,
): ClockSync {
  const upload = createScheduleUpload(delivery, getCurrentRun, resendTimerAfterBoundary);
  const sentValues = new Map<string, string>();
  /** The run as the last timer frame described it. */
  let sentRun: RunState | null = null;
  let cancelTimerRepeat: Unsubscribe | undefined;

  function getCurrentRun(): RunState | null {
    const run = source.getRun();
    return run && advanceRun(run, timeSource.getNowMs());
  }

  function sendTimer(isAddedTime = false): void {
    upload.sendCurrentBlock();
    delivery.send('timer', {
      createCommand() {
        sentRun = getCurrentRun();
        const timer = sentRun ? getTimerState(upload.getLayout(), sentRun) : EMPTY_TIMER;
        return encodeTimer(timer, isAddedTime);
      },
      onReply: upload.sendNextBlock,
    });
    // It repeats in every status, because during an outage its ACK is what detects the recovery.
    cancelTimerRepeat?.();
    cancelTimerRepeat = scheduler.scheduleAfter(TIMER_REPEAT_MS, sendTimer);
  }

  /** A clock that reached a phase boundary without the block has waited there and is now late. */
  function resendTimerAfterBoundary(): void {
    const run = getCurrentRun();
    if (!run || !sentRun) return;
    if (!isSamePosition(run, sentRun) || run.status !== sentRun.status) sendTimer();
  }

  function sendIfChanged<Value>(
    kind: 'set' | 'score' | 'show',
    value: Value,
    encode: (value: Value) => string,
  ): void {
    const text = JSON.stringify(value);
    if (sentValues.get(kind) === text) return;
    sentValues.set(kind, text);
    delivery.send(kind, { createCommand: () => encode(value) });
  }

  const sync: ClockSync = {
    sendTimer,
    sendFullState() {
      delivery.cancelAll();
      sentValues.clear();
      sync.syncSettings();
      upload.restart();
      sendTimer();
      sync.syncScore();
      sync.syncDisplayMode();
    },
    syncBlocks() {
      upload.sendCurrentBlock();
      upload.sendNextBlock();
    },
    syncSettings: () =>
      sendIfChanged('set', source.getSettings(), (settings) =>
        encodeSet(settings, timeSource.getWallTimeMs()),
      ),
    syncScore: () => sendIfChanged('score', source.getScore(), encodeScore),
    syncDisplayMode: () => sendIfChanged('show', source.getDisplayMode(), encodeShow),
    stop() {
      cancelTimerRepeat?.();
      delivery.cancelAll();
    },
  };
  return sync;
}
