import { formatDuration, MAX_DURATION_SEC } from '../duration';

import type { Segment } from './segment';

export const MAX_COUNT = 99;

/** The range of one numeric input. Where `canBeOff` is true, 0 is valid as well and means off. */
export interface ValueRange {
  unit: 'duration' | 'count';
  min: number;
  max: number;
  canBeOff: boolean;
}

export const DURATION_RANGE: ValueRange = {
  unit: 'duration',
  min: 1,
  max: MAX_DURATION_SEC,
  canBeOff: false,
};
export const OPTIONAL_DURATION_RANGE: ValueRange = { ...DURATION_RANGE, canBeOff: true };
const COUNT_RANGE: ValueRange = { unit: 'count', min: 1, max: MAX_COUNT, canBeOff: false };

/** The one definition of each segment field's limits, for forms, storage and import. */
export const SEGMENT_FIELD_RANGES = {
  durationSec: DURATION_RANGE,
  workSec: DURATION_RANGE,
  restSec: OPTIONAL_DURATION_RANGE,
  prepSec: OPTIONAL_DURATION_RANGE,
  capSec: OPTIONAL_DURATION_RANGE,
  interSetRestSec: OPTIONAL_DURATION_RANGE,
  rounds: COUNT_RANGE,
  setCount: COUNT_RANGE,
} as const;

export type SegmentField = keyof typeof SEGMENT_FIELD_RANGES;

export function isInRange(value: number, range: ValueRange): boolean {
  if (range.canBeOff && value === 0) return true;
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

export function formatValue(value: number, range: ValueRange): string {
  if (range.canBeOff && value === 0) return 'Off';
  return range.unit === 'duration' ? formatDuration(value) : String(value);
}

/** Returns a message that names the range when `value` is outside it, or null. */
export function getRangeError(value: number, range: ValueRange): string | null {
  if (isInRange(value, range)) return null;
  const noun = range.unit === 'duration' ? 'time' : 'number';
  return `Enter a ${noun} from ${formatValue(range.min, range)} to ${formatValue(range.max, range)}.`;
}

/** Reads a field as the forms show it, where 0 is off. */
export function getFieldValue(segment: Segment, field: SegmentField): number {
  return segment[field] ?? 0;
}

export function setFieldValue(segment: Segment, field: SegmentField, value: number): Segment {
  if (field === 'capSec') return { ...segment, capSec: value === 0 ? null : value };
  // Set rest replaces the rest between two sets, so left off it would join their rounds.
  const startsSets =
    field === 'setCount' && segment.setCount === 1 && segment.interSetRestSec === 0;
  const interSetRestSec =
    startsSets && value > 1 ? (segment.restSec ?? 0) : segment.interSetRestSec;
  return { ...segment, interSetRestSec, [field]: value };
}
