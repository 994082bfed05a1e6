import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

import { appLifecycle } from './appLifecycle';
import { createExpoAudioOutput } from './audio/expoAudioOutput';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { keyValueStore } from './keyValueStore';
import { createScheduler } from './scheduler';
import { screenReader } from './screenReader';
import type { Services } from './services';
import { speech } from './speech';
import { holdSplashScreen } from './splashScreen';
import { systemSettings } from './systemSettings';
import { systemTime } from './systemTime';
import { createTimeSource } from './timeSource';

/** The services that each entry point chooses for itself. */
type EntryServices = Pick<Services, 'clockLink' | 'fileExchange' | 'notifications'>;

export function createDeviceServices(entryServices: EntryServices): Services {
  const timeSource = createTimeSource(systemTime, appLifecycle);
  return {
    appLifecycle,
    audioOutput: createExpoAudioOutput(),
    haptics,
    keepAwake,
    keyValueStore,
    scheduler: createScheduler(systemTime, timeSource, appLifecycle),
    screenReader,
    speech,
    splashScreen: holdSplashScreen(),
    systemSettings,
    timeSource,
    createId: randomUUID,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    ...entryServices,
  };
}
