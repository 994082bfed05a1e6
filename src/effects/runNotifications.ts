import { listAlerts } from '../domain/match/matchAlerts';
import type { BoundaryAlert } from '../domain/run/alertSchedule';
import { isSamePosition } from '../domain/run/runState';
import type { AppLifecycle } from '../services/appLifecycle';
import type { AudioOutput } from '../services/audio/audioOutput';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Notifications, NotificationSignal } from '../services/notifications/notifications';
import type { TimeSource } from '../services/timeSource';
import type { MatchStore } from '../stores/matchStore';
import { areRoundAlertsOn, type RoundAlertsStore } from '../stores/roundAlertsStore';
import type { RunStore } from '../stores/runStore';
import type { SettingsStore } from '../stores/settingsStore';

/** A live background tick silences the notifications this far ahead, and plays their cues. */
const SILENCE_LEAD_MS = 2000;

type ScheduledAlert = BoundaryAlert & NotificationSignal;

interface Services {
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  notifications: Notifications;
  timeSource: TimeSource;
}

interface Stores {
  matchStore: MatchStore;
  roundAlertsStore: RoundAlertsStore;
  runStore: RunStore;
  settingsStore: SettingsStore;
}

function hasSignal({ sound, vibrate }: NotificationSignal): boolean {
  return sound !== null || vibrate;
}

/**
 * Keeps a notification pending for each coming boundary while the app is in the background. Each
 * one has its sound from the start, because the app can be suspended or killed without notice.
 */
export function startRunNotifications(
  { appLifecycle, audioOutput, notifications, timeSource }: Services,
  { matchStore, roundAlertsStore, runStore, settingsStore }: Stores,
): Unsubscribe {
  let pendingAlerts: ScheduledAlert[] = [];
  let lastDueAlert: ScheduledAlert | undefined;
  let silentUntilMs = 0;

  function listRequiredAlerts(nowMs: number): ScheduledAlert[] {
    if (appLifecycle.isActive() || !areRoundAlertsOn(roundAlertsStore.getState())) return [];
    const { sound, vibrate } = settingsStore.getState().settings;
    return listAlerts(runStore.getState().run, matchStore.getState().match, nowMs).map((alert) =>
      sound && alert.atMs <= silentUntilMs
        ? { ...alert, sound: null, vibrate: false }
        : { ...alert, sound: sound ? alert.cue : null, vibrate },
    );
  }

  /** Leaves the latest due alert alone, which may be undelivered yet, and removes earlier ones. */
  function retireDueAlerts(nowMs: number): void {
    for (const alert of pendingAlerts.filter(({ atMs }) => atMs <= nowMs)) {
      if (lastDueAlert) notifications.remove(lastDueAlert.id);
      lastDueAlert = alert;
    }
    pendingAlerts = pendingAlerts.filter(({ atMs }) => atMs > nowMs);
  }

  /** Sends only the differences, so a boundary costs a few native calls instead of 60. */
  function syncAlerts(): void {
    const nowMs = timeSource.getNowMs();
    retireDueAlerts(nowMs);
    const requiredAlerts = listRequiredAlerts(nowMs);
    const obsoleteAlerts = new Map(pendingAlerts.map((alert) => [alert.id, alert]));
    for (const alert of requiredAlerts) {
      const isPending = JSON.stringify(obsoleteAlerts.get(alert.id)) === JSON.stringify(alert);
      if (!isPending) notifications.schedule({ ...alert, delayMs: alert.atMs - nowMs });
      obsoleteAlerts.delete(alert.id);
      // After a step back, a phase ends a second time under the same identifier.
      if (alert.id === lastDueAlert?.id) lastDueAlert = undefined;
    }
    for (const id of obsoleteAlerts.keys()) notifications.remove(id);
    pendingAlerts = requiredAlerts;

    const alerts = lastDueAlert ? [lastDueAlert, ...pendingAlerts] : pendingAlerts;
    roundAlertsStore.setState({
      signalledTimesMs: alerts.filter(hasSignal).map(({ atMs }) => atMs),
    });
  }

  function rebuildAlerts(): void {
    retireDueAlerts(timeSource.getNowMs());
    notifications.removeAll();
    pendingAlerts = [];
    syncAlerts();
  }

  function handleBackgroundTick(isPlaying: boolean): void {
    silentUntilMs = isPlaying ? timeSource.getNowMs() + SILENCE_LEAD_MS : 0;
    const nextSignalledAlert = pendingAlerts.find(hasSignal);
    if (!isPlaying || (nextSignalledAlert && nextSignalledAlert.atMs <= silentUntilMs))
      syncAlerts();
  }

  rebuildAlerts();
  return combineSubscriptions(
    appLifecycle.onActiveChange((isActive) => (isActive ? rebuildAlerts() : syncAlerts())),
    audioOutput.onBackgroundTick(handleBackgroundTick),
    runStore.subscribe(({ run, cause }, { run: previous }) => {
      const isWithinPhase = run?.status === 'running' && previous && isSamePosition(run, previous);
      if (!appLifecycle.isActive() && (cause !== 'tick' || !isWithinPhase)) syncAlerts();
    }),
    matchStore.subscribe(() => {
      if (!appLifecycle.isActive()) syncAlerts();
    }),
    settingsStore.subscribe(syncAlerts),
    roundAlertsStore.subscribe((state, previous) => {
      if (areRoundAlertsOn(state) !== areRoundAlertsOn(previous)) syncAlerts();
    }),
  );
}
