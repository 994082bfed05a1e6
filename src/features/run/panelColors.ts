import { getCurrentPhase, type RunState } from '../../domain/run/runState';
import { colors } from '../../theme/tokens';
import { PHASE_COLORS } from '../timeline/phaseColors';

interface PanelColors {
  backgroundColor: string;
  borderColor: string;
  contentColor: string;
}

/** A running or finished panel is filled with its phase's colour. An idle or paused one inverts. */
export function getPanelColors(run: RunState): PanelColors {
  const isFinished = run.status === 'finished';
  const { fill, onFill, text } = PHASE_COLORS[isFinished ? 'done' : getCurrentPhase(run).kind];
  return isFinished || run.status === 'running'
    ? { backgroundColor: fill, borderColor: fill, contentColor: onFill }
    : { backgroundColor: colors.surface, borderColor: text, contentColor: text };
}
