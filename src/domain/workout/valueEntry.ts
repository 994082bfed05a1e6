/** How the keypad and the − and + buttons turn taps into a value. */
import { SEC_PER_MINUTE } from '../duration';

import type { ValueRange } from './limits';

/** A count takes one digit more than it needs, so 100 gets a message instead of becoming 10. */
export const MAX_ENTRY_LENGTH = { duration: 4, count: 3 } as const;

/** Shifts `key` in from the right. Leading zeros do not count, and a full entry ignores it. */
export function appendDigits(entry: string, key: string, { unit }: ValueRange): string {
  return (entry + key).replace(/^0+(?=\d)/, '').slice(0, MAX_ENTRY_LENGTH[unit]);
}

/** Reads the last two digits of a duration as seconds, so "430" is 4:30 and "90" is 1:30. */
export function parseEntry(entry: string, { unit }: ValueRange): number {
  if (unit === 'count') return Number(entry);
  return Number(entry.slice(0, -2)) * SEC_PER_MINUTE + Number(entry.slice(-2));
}

/** Longer times move in larger steps. */
function getStepSec(valueSec: number): number {
  if (valueSec < 60) return 5;
  if (valueSec < 180) return 15;
  return valueSec < 600 ? 30 : 60;
}

/** Returns the next multiple of the step in `direction`, within `range`. */
export function stepValue(value: number, direction: 1 | -1, range: ValueRange): number {
  const anchor = direction === 1 ? value : value - 1;
  const step = range.unit === 'count' ? 1 : getStepSec(anchor);
  const stepped = Math.floor(anchor / step) * step + (direction === 1 ? step : 0);
  return Math.min(range.max, Math.max(range.canBeOff ? 0 : range.min, stepped));
}
