import type { AppLifecycle } from './appLifecycle';
import type { AudioOutput } from './audio/audioOutput';
import type { ClockLink } from './clockLink/clockLink';
import type { FileExchange } from './fileExchange';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStore } from './keyValueStore';
import type { Notifications } from './notifications/notifications';
import type { Scheduler } from './scheduler';
import type { ScreenReader } from './screenReader';
import type { Speech } from './speech';
import type { SplashScreen } from './splashScreen';
import type { SystemSettings } from './systemSettings';
import type { TimeSource } from './timeSource';

/** Everything that the app needs from the device. An entry point hands it to `<App>`. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  clockLink: ClockLink;
  fileExchange: FileExchange;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  notifications: Notifications;
  scheduler: Scheduler;
  screenReader: ScreenReader;
  speech: Speech;
  splashScreen: SplashScreen;
  systemSettings: SystemSettings;
  timeSource: TimeSource;
  createId: () => string;
  /** The phone's own preference, which is the default for the clock format. */
  uses24HourClock: boolean;
}
