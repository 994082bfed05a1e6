export const MS_PER_SEC = 1000;
export const SEC_PER_MINUTE = 60;
const SEC_PER_HOUR = 3600;

/** The largest time value that a user can enter: 99:59. */
export const MAX_DURATION_SEC = 5999;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `totalSec` as `m:ss` up to 99:59 and as `h:mm:ss` beyond. */
export function formatDuration(totalSec: number): string {
  const seconds = padTwoDigits(totalSec % SEC_PER_MINUTE);
  if (totalSec <= MAX_DURATION_SEC) {
    return `${Math.floor(totalSec / SEC_PER_MINUTE)}:${seconds}`;
  }
  const minutes = padTwoDigits(Math.floor((totalSec % SEC_PER_HOUR) / SEC_PER_MINUTE));
  return `${Math.floor(totalSec / SEC_PER_HOUR)}:${minutes}:${seconds}`;
}

/** Rounds up, so a countdown reaches 0:00 at the instant that its phase ends. */
export function toCountdownSec(remainingMs: number): number {
  return Math.ceil(remainingMs / MS_PER_SEC);
}

/** Rounds down, so a count-up shows only seconds that have fully elapsed. */
export function toCountUpSec(elapsedMs: number): number {
  return Math.floor(elapsedMs / MS_PER_SEC);
}
