import { getLedScore, isHoldActive } from '../domain/match/ledScore';
import { getWarnSec } from '../domain/run/cues';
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
import type { RunStore, RunStoreState } from '../stores/runStore';
import type { SettingsStore } from '../stores/settingsStore';
import type { ViewStore } from '../stores/viewStore';

/**
 * The time for which the clock stays on a run that has ended, so that it reaches 0:00 and sounds
 * before it changes its display. The finish cue keeps the background tick alive for longer.
 */
const FINISH_HOLD_MS = 2000;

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
  const getRun = () => runStore.getState().run;
  const sync = createClockSync(services, delivery, {
    getRun,
    getSettings: () => getClockSettings(stores),
    getScore: () => getLedScore(matchStore.getState().match),
    getDisplayMode: () => getDisplayMode(getRun(), viewStore.getState().focusedView),
  });
  let mirroredRun = getRun();
  let cancelFinishHold: Unsubscribe | undefined;

  function mirrorRun({ run, cause }: RunStoreState): void {
    // A control that another subscriber applies is reported twice.
    if (run === mirroredRun) return;
    mirroredRun = run;
    if (cause === 'tick') {
      sync.syncBlocks();
    } else {
      sync.syncSettings();
      sync.sendTimer(cause === 'addTime');
    }
    cancelFinishHold?.();
    if (cause === 'tick' && run?.status === 'finished') {
      const holdEndsAt = run.updatedAt + FINISH_HOLD_MS;
      cancelFinishHold = services.scheduler.scheduleAt(holdEndsAt, sync.syncDisplayMode);
    } else {
      sync.syncDisplayMode();
    }
  }

  sync.sendFullState();
  return combineSubscriptions(
    runStore.subscribe(mirrorRun),
    settingsStore.subscribe(sync.syncSettings),
    deviceStore.subscribe(sync.syncSettings),
    matchStore.subscribe(sync.syncSettings),
    matchStore.subscribe(sync.syncScore),
    viewStore.subscribe(sync.syncDisplayMode),
    services.appLifecycle.onActiveChange((isActive) => {
      if (isActive) sync.sendTimer();
    }),
    delivery.onEvent((event) => {
      if (event === 'recovery') sync.sendFullState();
      else messageStore.getState().showToast(FAILURE_TEXTS[event], 'error');
    }),
    () => cancelFinishHold?.(),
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
