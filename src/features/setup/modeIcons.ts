import type { TimerMode } from '../../domain/workout/segment';
import type { IconName } from '../../ui/Icon';

export const MODE_ICONS: Record<TimerMode, IconName> = {
  randori: 'people',
  tabata: 'flash',
  interval: 'repeat',
  countdown: 'hourglass',
  stopwatch: 'stopwatch',
};
