import { TIMER_TOURS } from './timerTours';
import type { Tour } from './tour';

export const TOURS: Record<string, Tour> = { ...TIMER_TOURS };
