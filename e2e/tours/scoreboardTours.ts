import type { Tour } from './tour';

export const SCOREBOARD_TOURS: Record<string, Tour> = {};
