export const WARN_SEC_OPTIONS = [0, 5, 10, 15, 30] as const;

export interface Settings {
  /** 0 is off. */
  defaultPrepSec: number;
  sound: boolean;
  vibrate: boolean;
  /** One of `WARN_SEC_OPTIONS`; 0 is off. */
  warnSec: number;
  clock24h: boolean;
  /** The 3-2-1 cue. */
  countdownTicks: boolean;
  /** Speech after a boundary cue. */
  announcements: boolean;
}

export function createDefaultSettings(clock24h: boolean): Settings {
  return {
    defaultPrepSec: 0,
    sound: true,
    vibrate: true,
    warnSec: 10,
    clock24h,
    countdownTicks: true,
    announcements: false,
  };
}
