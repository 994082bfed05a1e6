import type { Tour } from './tour';

export const LIBRARY_TOURS: Record<string, Tour> = {};
