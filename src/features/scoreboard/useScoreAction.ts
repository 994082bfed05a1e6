import type { ScoreAction, Side } from '../../domain/match/match';
import { useMatchStore, useStores } from '../app/appContext';

interface ScoreControl {
  label: string;
  'aria-label': string;
  disabled: boolean;
  onPress: () => void;
}

/** Returns the props of the button that records `action` for `side`. */
export function useScoreAction(side: Side, action: ScoreAction): ScoreControl {
  const { addScore } = useStores().matchStore.getState();
  // After a change of rule set, the selector runs once more before its component unmounts.
  const button = useMatchStore(({ board }) =>
    board[side].buttons.find((candidate) => candidate.action === action),
  );
  return {
    label: button?.label ?? '',
    'aria-label': button?.accessibilityLabel ?? '',
    disabled: !button?.isEnabled,
    onPress: () => addScore(side, action),
  };
}
