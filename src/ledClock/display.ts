import type { FocusedView } from '../domain/focusedView';
import { isRunInProgress, type RunState } from '../domain/run/runState';

import type { DisplayMode } from './frameCodec';

/** An idle or finished run can outlive its screen, but is shown only while that is in focus. */
export function getDisplayMode(run: RunState | null, focusedView: FocusedView): DisplayMode {
  switch (focusedView) {
    case 'run':
      return run ? 'TIMER' : 'TIME';
    case 'scoreboard':
      return run ? 'BOTH' : 'SCORE';
    case 'timeOfDay':
      return 'TIME';
    case 'other':
      return isRunInProgress(run) ? 'TIMER' : 'TIME';
  }
}
