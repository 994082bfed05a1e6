import { getControlCue, getTickCue, type Cue, type CueOptions } from '../domain/run/cues';
import type { RunState } from '../domain/run/runState';
import type { RunStoreState } from '../stores/runStore';

/** Returns the cue for one change of the run store, or null. */
export function getChangeCue(
  previous: RunState | null,
  { run, cause }: RunStoreState,
  nowMs: number,
  options: CueOptions,
): Cue | null {
  if (!run || cause === 'restore' || cause === 'undo') return null;
  // The Scoreboard plays a match's finish cue, because a hold can outlast the timer.
  if (run.plan.kind === 'match' && run.status === 'finished') return null;
  return cause === 'tick' && previous
    ? getTickCue(previous, run, nowMs, options)
    : getControlCue(previous, run);
}
