import { createFakeAudioOutput } from '../dev/fakes/fakeAudioOutput';
import { createFakeNotifications } from '../dev/fakes/fakeNotifications';
import { createFakeSpeech } from '../dev/fakes/fakeSpeech';
import { flushPromises } from '../dev/fakes/fakeSystemTime';
import type { Settings } from '../src/domain/settings';
import type { Segment } from '../src/domain/workout/segment';
import { startAnnouncements } from '../src/effects/announcements';
import { startBackgroundTick } from '../src/effects/backgroundTick';
import { startMatchEvents } from '../src/effects/matchEvents';
import { startRoundAlertsStatus } from '../src/effects/roundAlertsStatus';
import { startRunCues } from '../src/effects/runCues';
import { startRunNotifications } from '../src/effects/runNotifications';
import { startRunSnapshots } from '../src/effects/runSnapshots';
import { startRunTicks } from '../src/effects/runTicks';
import { combineSubscriptions, type Unsubscribe } from '../src/services/emitter';
import { createScheduler } from '../src/services/scheduler';
import { createTimeSource } from '../src/services/timeSource';
import { readRun } from '../src/storage/runRecords';
import { loadMatchStore } from '../src/stores/matchStore';
import { loadRoundAlertsStore } from '../src/stores/roundAlertsStore';
import { createRunStore } from '../src/stores/runStore';

import { createCoreFixture } from './createCoreFixture';
import { createRunRequest } from './segments';

/** Leaves only the boundary cues. */
export const BOUNDARY_CUES_ONLY: Partial<Settings> = { warnSec: 0, countdownTicks: false };

/**
 * Runs the cue, background, notification, resume and announcement effects together. A relaunch
 * replaces `app`, and keeps the time, the stored data and the notifications.
 */
export async function createBackgroundFixture(settings: Partial<Settings> = {}) {
  const core = await createCoreFixture();
  const { time, appLifecycle } = core;
  const phone = {
    ...core,
    audioOutput: createFakeAudioOutput(time.external),
    notifications: createFakeNotifications(time.external),
    speech: createFakeSpeech(),
  };
  core.settingsStore.getState().updateSettings(settings);
  let stopEffects: Unsubscribe;

  async function launchApp() {
    const timeSource = createTimeSource(time, appLifecycle);
    const scheduler = createScheduler(time, timeSource, appLifecycle);
    const restoredRun = await readRun(core.storage, timeSource);
    const runStore = createRunStore({ ...core, timeSource }, restoredRun);
    const roundAlertsStore = await loadRoundAlertsStore({ ...phone, runStore });
    const matchStore = await loadMatchStore({ ...phone, timeSource, runStore });
    const app = { ...phone, timeSource, scheduler, matchStore, runStore, roundAlertsStore };
    stopEffects = combineSubscriptions(
      startRunTicks(app, app),
      startRunCues(app, app),
      startMatchEvents(app, app),
      startBackgroundTick(app, app),
      startRunNotifications(app, app),
      startRoundAlertsStatus(app, app),
      startRunSnapshots(app, app),
      startAnnouncements(app, app),
    );
    return app;
  }

  function setForeground(isForeground: boolean): void {
    time.areJsTimersStopped = !isForeground;
    appLifecycle.setActive(isForeground);
  }

  const fixture = {
    app: await launchApp(),
    time,
    audioOutput: phone.audioOutput,
    notifications: phone.notifications,
    getRun: () => fixture.app.runStore.getState().run,
    getControls: () => fixture.app.runStore.getState(),
    startRun: (...segments: Segment[]) => {
      fixture.getControls().open(createRunRequest(...segments));
      fixture.getControls().start();
    },
    /** Stops the JS timers too, as Android does. */
    enterBackground: () => setForeground(false),
    enterForeground: () => setForeground(true),
    /** Android can destroy the activity and keep the process. */
    destroyActivity: () => stopEffects(),
    killApp: async () => {
      await flushPromises();
      stopEffects();
      phone.audioOutput.killProcess();
      time.clearJsTimers();
    },
    relaunchApp: async () => {
      setForeground(true);
      fixture.app = await launchApp();
    },
    /** Lists everything that was heard, from either source, as "<second> <source> <cue>". */
    listSounds: (): string[] => {
      const { playedCues, playTimesMs } = phone.audioOutput;
      return [
        ...playedCues.map((cue, index) => ({ cue, atMs: playTimesMs[index] ?? 0, from: 'audio' })),
        ...phone.notifications.delivered.flatMap(({ sound, dueAtMs }) =>
          sound ? [{ cue: sound, atMs: dueAtMs, from: 'notification' }] : [],
        ),
      ]
        .sort((first, second) => first.atMs - second.atMs)
        .map(({ atMs, from, cue }) => `${atMs / 1000} ${from} ${cue}`);
    },
  };
  return fixture;
}

/** A fixture whose user has turned round alerts on, with only the boundary cues. */
export async function createAlertsFixture(settings: Partial<Settings> = {}) {
  const fixture = await createBackgroundFixture({ ...BOUNDARY_CUES_ONLY, ...settings });
  await fixture.app.roundAlertsStore.getState().turnOn();
  return fixture;
}
