import type { DisplayMode } from './frameCodec';
import { formatDuration } from '../domain/duration';
import { isRunInProgress, type RunPhase, type RunState } from '../domain/run/runState';
import { getDisplaySec } from '../domain/run/runTimes';

/** An idle or finished match timer outlives the Scoreboard, but is shown only there. */
function isRunShown(run: RunState | null): run is RunState {
  return run !== null && (run.plan.kind !== 'match' || isRunInProgress(run));
}

export function getDisplayMode(
  run: RunState | null,
  focusedView: 'run' | 'scoreboard' | 'timeOfDay' | 'other',
): DisplayMode {
  if (focusedView === 'scoreboard') return run ? 'BOTH' : 'SCORE';
  return focusedView !== 'timeOfDay' && isRunShown(run) ? 'TIMER' : 'TIME';
}

interface ClockPreview {
  digits: string;
  /** Null while `digits` is the time of day. */
  phase: RunPhase | null;
}

/** Returns what the clock shows while the Device tab is in focus. */
export function getClockPreview(
  run: RunState | null,
  clock24h: boolean,
  wallTimeMs: number,
): ClockPreview {
  if (isRunShown(run)) return { digits: formatDuration(getDisplaySec(run)), phase: run.phase };
  const date = new Date(wallTimeMs);
  const hours = clock24h ? date.getHours() : date.getHours() % 12 || 12;
  return { digits: `${hours}:${String(date.getMinutes()).padStart(2, '0')}`, phase: null };
}
