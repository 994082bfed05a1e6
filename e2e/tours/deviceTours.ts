import type { Tour } from './tour';

export const DEVICE_TOURS: Record<string, Tour> = {};
