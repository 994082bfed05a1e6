import { isHoldActive } from '../domain/match/hold';
import { getLedScore } from '../domain/match/ledScore';
import { createStoppedRun, getOwnRun } from '../domain/match/matchTimer';
import { getWarnSec } from '../domain/run/cues';
import { isRunInProgress, type RunState } from '../domain/run/runState';
import { createClockSync } from '../ledClock/clockSync';
import type { Delivery } from '../ledClock/delivery';
import { getDisplayMode } from '../ledClock/display';
import type { ClockSettings } from '../ledClock/frameCodec';
import type { AppLifecycle } from '../services/appLifecycle';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';
import type { TimeSource } from '../services/timeSource';
import { DEFAULT_DEVICE_SETTINGS } from '../storage/deviceRecord';
import type { DeviceStore } from '../stores/deviceStore';
import type { MatchStore } from '../stores/matchStore';
import type { MessageStore } from '../stores/messageStore';
import type { RunStore } from '../stores/runStore';
import type { SettingsStore } from '../stores/settingsStore';
import type { ViewStore } from '../stores/viewStore';

/**
 * The time for which the clock stays on a run that has ended, so that it reaches 0:00 and sounds
 * before it changes its display. The finish cue keeps the background tick alive for longer.
 */
const FINISH_DISPLAY_DELAY_MS = 2000;

const FAILURE_TEXTS = {
  outage: 'Clock not responding',
  rejection: "The clock didn't accept a command",
};

interface MirrorServices {
  appLifecycle: AppLifecycle;
  scheduler: Scheduler;
  timeSource: TimeSource;
}

interface MirrorStores {
  deviceStore: DeviceStore;
  matchStore: MatchStore;
  messageStore: MessageStore;
  runStore: RunStore;
  settingsStore: SettingsStore;
  viewStore: ViewStore;
}

function getClockSettings(stores: MirrorStores): ClockSettings {
  const { brightness, buzzer } = stores.deviceStore.getState().device ?? DEFAULT_DEVICE_SETTINGS;
  const { settings } = stores.settingsStore.getState();
  return {
    brightness,
    buzzer: buzzer && !isHoldActive(stores.matchStore.getState().match),
    warnSec: getWarnSec(stores.runStore.getState().run, settings),
    clock24h: settings.clock24h,
  };
}

function mirrorConnection(
  services: MirrorServices,
  stores: MirrorStores,
  delivery: Delivery,
): Unsubscribe {
  const { deviceStore, matchStore, messageStore, runStore, settingsStore, viewStore } = stores;
  let mirroredRun: RunState | null = null;
  let cancelDisplayChange: Unsubscribe | undefined;
  const sync = createClockSync(services, delivery, {
    getRun: () => mirroredRun,
    getSettings: () => getClockSettings(stores),
    getScore: () => getLedScore(matchStore.getState().match),
    getDisplayMode: () => getDisplayMode(mirroredRun, viewStore.getState().focusedView),
  });

  /** Returns the store's run, or the match's stopped timer while the Scoreboard shows that. */
  function selectRun(): RunState | null {
    const { run } = runStore.getState();
    const isScoreboard = viewStore.getState().focusedView === 'scoreboard';
    if (!isScoreboard || isRunInProgress(run) || getOwnRun(run)) return run;
    const isFinishDisplayed =
      run?.status === 'finished' &&
      run.plan === mirroredRun?.plan &&
      services.timeSource.getNowMs() < run.updatedAt + FINISH_DISPLAY_DELAY_MS;
    if (isFinishDisplayed) return run;
    const stoppedRun = createStoppedRun(matchStore.getState().match);
    return stoppedRun?.plan.id === mirroredRun?.plan.id ? mirroredRun : stoppedRun;
  }

  function mirrorRun(): void {
    const run = selectRun();
    // A control that another subscriber applies is reported twice.
    if (run === mirroredRun) return;
    const cause = run?.plan === mirroredRun?.plan ? runStore.getState().cause : 'open';
    mirroredRun = run;
    if (cause === 'tick') {
      sync.syncBlocks();
    } else {
      sync.syncSettings();
      sync.sendTimer(cause === 'addTime');
    }
    cancelDisplayChange?.();
    if (cause === 'tick' && run?.status === 'finished') {
      const displayChangeAt = run.updatedAt + FINISH_DISPLAY_DELAY_MS;
      cancelDisplayChange = services.scheduler.scheduleAt(displayChangeAt, syncDisplay);
    } else {
      sync.syncDisplayMode();
    }
  }

  function syncDisplay(): void {
    mirrorRun();
    sync.syncDisplayMode();
  }

  mirroredRun = selectRun();
  sync.sendFullState();
  return combineSubscriptions(
    runStore.subscribe(mirrorRun),
    settingsStore.subscribe(sync.syncSettings),
    deviceStore.subscribe(sync.syncSettings),
    matchStore.subscribe(sync.syncSettings),
    matchStore.subscribe(sync.syncScore),
    matchStore.subscribe(mirrorRun),
    viewStore.subscribe(syncDisplay),
    services.appLifecycle.onActiveChange((isActive) => {
      if (isActive) sync.sendTimer();
    }),
    delivery.onEvent((event) => {
      if (event === 'recovery') sync.sendFullState();
      else messageStore.getState().showToast(FAILURE_TEXTS[event], 'error');
    }),
    () => cancelDisplayChange?.(),
    sync.stop,
  );
}

/**
 * Reconnects the remembered LED clock and mirrors the stores to it. It subscribes to the run only
 * while a clock is connected.
 */
export function startClockMirror(services: MirrorServices, stores: MirrorStores): Unsubscribe {
  const { deviceStore } = stores;
  let stopMirroring: Unsubscribe | undefined;

  return combineSubscriptions(
    deviceStore.subscribe(({ connection }, previous) => {
      if (connection === previous.connection) return;
      stopMirroring?.();
      stopMirroring =
        connection.status === 'connected'
          ? mirrorConnection(services, stores, connection.delivery)
          : undefined;
    }),
    () => stopMirroring?.(),
    deviceStore.getState().startAutoReconnect(),
  );
}
