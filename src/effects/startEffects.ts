import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Services } from '../services/services';
import type { Stores } from '../stores/stores';

import { startAnnouncements } from './announcements';
import { startBackgroundTick } from './backgroundTick';
import { startClockMirror } from './clockMirror';
import { startLastRunDates } from './lastRunDates';
import { startMatchEvents } from './matchEvents';
import { startRoundAlertsStatus } from './roundAlertsStatus';
import { startRunCues } from './runCues';
import { startRunNotifications } from './runNotifications';
import { startRunSnapshots } from './runSnapshots';
import { startRunTicks } from './runTicks';
import { startScreenAwake } from './screenAwake';
import { startScreenReaderPhases } from './screenReaderPhases';
import { startViewExit } from './viewExit';
import { startWriteRetries } from './writeRetries';

/**
 * Subscribers run in this order. The two that play cues come first, so that nothing delays a cue
 * and the background tick sees the finish cue before it releases the audio.
 */
const EFFECTS = [
  startRunCues,
  startMatchEvents,
  startRunTicks,
  startBackgroundTick,
  startClockMirror,
  startRunNotifications,
  startRunSnapshots,
  startAnnouncements,
  startScreenReaderPhases,
  startScreenAwake,
  startLastRunDates,
  startRoundAlertsStatus,
  startViewExit,
  startWriteRetries,
];

export function startEffects(services: Services, stores: Stores): Unsubscribe {
  return combineSubscriptions(...EFFECTS.map((startEffect) => startEffect(services, stores)));
}
