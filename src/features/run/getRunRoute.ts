import type { RunState } from '../../domain/run/runState';

/** Returns the screen on which `run` is shown and controlled. */
export function getRunRoute(run: RunState): 'Run' | 'Scoreboard' {
  return run.plan.kind === 'match' ? 'Scoreboard' : 'Run';
}
