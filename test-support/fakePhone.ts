import { createFakeClockLink } from '../dev/fakeClock/fakeClockLink';
import { createFakeAppLifecycle } from '../dev/fakes/fakeAppLifecycle';
import { createFakeAudioOutput } from '../dev/fakes/fakeAudioOutput';
import { createFakeFileExchange } from '../dev/fakes/fakeFileExchange';
import { createFakeHaptics } from '../dev/fakes/fakeHaptics';
import { createFakeKeyValueStore } from '../dev/fakes/fakeKeyValueStore';
import { createFakeNotifications } from '../dev/fakes/fakeNotifications';
import { createFakeSpeech } from '../dev/fakes/fakeSpeech';
import { createFakeSystemSettings } from '../dev/fakes/fakeSystemSettings';
import { createFakeSystemTime } from '../dev/fakes/fakeSystemTime';
import { createScheduler } from '../src/services/scheduler';
import type { Services } from '../src/services/services';
import { createTimeSource } from '../src/services/timeSource';

export type FakePhone = ReturnType<typeof createFakePhone>;

/** Creates the state that outlives the app's process: time, storage and hardware. */
export function createFakePhone() {
  const time = createFakeSystemTime();
  return {
    time,
    appLifecycle: createFakeAppLifecycle(),
    audioOutput: createFakeAudioOutput(time.external),
    clockLink: createFakeClockLink(time.external),
    fileExchange: createFakeFileExchange(),
    haptics: createFakeHaptics(),
    keyValueStore: createFakeKeyValueStore(),
    notifications: createFakeNotifications(time.external),
    speech: createFakeSpeech(),
    systemSettings: createFakeSystemSettings(),
    uses24HourClock: true,
    isScreenKeptAwake: false,
    isSplashVisible: false,
    screenReaderTexts: [] as string[],
    createdIdCount: 0,
  };
}

/** Starts a new process on `phone`, in the foreground, and returns its services. */
export function startProcess(phone: FakePhone): Services {
  const { time } = phone;
  const appLifecycle = createFakeAppLifecycle();
  Object.assign(phone, { appLifecycle, isSplashVisible: true });
  Object.assign(time, { isAsleep: false, areJsTimersStopped: false });
  const timeSource = createTimeSource(time, appLifecycle);
  return {
    ...phone,
    timeSource,
    scheduler: createScheduler(time, timeSource, appLifecycle),
    keepAwake: { setEnabled: (isEnabled) => void (phone.isScreenKeptAwake = isEnabled) },
    screenReader: { announce: (text) => void phone.screenReaderTexts.push(text) },
    splashScreen: { hide: () => void (phone.isSplashVisible = false) },
    createId: () => `id-${(phone.createdIdCount += 1)}`,
  };
}

export function killProcess(phone: FakePhone): void {
  phone.time.clearJsTimers();
  phone.audioOutput.killProcess();
  phone.clockLink.simulateProcessDeath();
  phone.isScreenKeptAwake = false;
}
