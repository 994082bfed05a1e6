import { createSegment, TIMER_MODES, type Segment, type TimerMode } from './segment';

/** The values last entered in each mode's setup. */
export type ModeValues = Record<TimerMode, Segment>;

function mapModes(getSegment: (mode: TimerMode) => Segment): ModeValues {
  return Object.fromEntries(TIMER_MODES.map((mode) => [mode, getSegment(mode)])) as ModeValues;
}

export function createModeValues(prepSec: number): ModeValues {
  return mapModes((mode) => createSegment({ id: mode, mode, prepSec }));
}

export function applyPrepToModes(modeValues: ModeValues, prepSec: number): ModeValues {
  return mapModes((mode) => ({ ...modeValues[mode], prepSec }));
}
