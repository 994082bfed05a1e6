import { BUILDER_TOURS } from './builderTours';
import { DEVICE_TOURS } from './deviceTours';
import { LIBRARY_TOURS } from './libraryTours';
import { SCOREBOARD_TOURS } from './scoreboardTours';
import { TIMER_TOURS } from './timerTours';
import type { Tour } from './tour';

export const TOURS: Record<string, Tour> = {
  ...TIMER_TOURS,
  ...DEVICE_TOURS,
  ...SCOREBOARD_TOURS,
  ...BUILDER_TOURS,
  ...LIBRARY_TOURS,
};
