import type { PhaseKind } from '../../domain/workout/phases';
import { colors } from '../../theme/tokens';

interface PhaseColors {
  fill: string;
  onFill: string;
  /** The phase's colour as text on a dark surface. */
  text: string;
}

export const PHASE_COLORS: Record<PhaseKind | 'done', PhaseColors> = {
  prep: { fill: colors.amber, onFill: colors.background, text: colors.amber },
  work: { fill: colors.green, onFill: colors.background, text: colors.green },
  rest: { fill: colors.red, onFill: colors.white, text: colors.redText },
  done: { fill: colors.blue, onFill: colors.white, text: colors.text },
};
