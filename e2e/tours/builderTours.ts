import type { Tour } from './tour';

export const BUILDER_TOURS: Record<string, Tour> = {};
