import { RULE_SETS, SIDES } from '../../domain/match/match';
import { RULES } from '../../domain/match/ruleSets';
import type { IconName } from '../../ui/Icon';
import { MenuSheet } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useMatchStore, useStores } from '../app/appContext';

import { useChangeRuleSet } from './useChangeRuleSet';
import { useMatchTimer } from './useMatchTimer';
import { useTimeSheets } from './useTimeSheets';

interface MatchControl {
  label: string;
  detail?: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

type ControlName =
  | 'resetScores'
  | 'swapSides'
  | 'newMatch'
  | 'declareWinner'
  | 'changeRules'
  | 'matchTime'
  | 'correctTime';

/** Defines each control of the whole match once, for the layouts and the menu. */
export function useMatchControls(): Record<ControlName, MatchControl> {
  const { matchStore } = useStores();
  const actions = matchStore.getState();
  const showOverlay = useShowOverlay();
  const changeRuleSet = useChangeRuleSet();
  const { showMatchTime, showCorrection } = useTimeSheets();
  const hasScores = useMatchStore(({ board }) => board.hasScores);
  const [canSetMatchSec, canCorrectTime] = useMatchTimer((timer) => [
    timer.canSetMatchSec,
    timer.canCorrectTime,
  ]);

  function showWinnerChoice(): void {
    const { board } = matchStore.getState();
    const hasSameNames = board.left.name === board.right.name;
    const items = SIDES.map((side) => ({
      label: `${board[side].name}${hasSameNames ? ` (${board[side].color})` : ''} wins`,
      icon: 'trophy-outline' as const,
      onPress: () => actions.declareWinner(side),
    }));
    showOverlay(<MenuSheet title="Declare winner" items={items} />);
  }

  function showRuleSetChoice(): void {
    const items = RULE_SETS.map((ruleSet) => ({
      label: RULES[ruleSet].name,
      isSelected: ruleSet === matchStore.getState().match.ruleSet,
      onPress: () => changeRuleSet(ruleSet),
    }));
    showOverlay(<MenuSheet title="Rules" items={items} />);
  }

  return {
    resetScores: {
      label: 'Reset scores',
      icon: 'refresh',
      disabled: !hasScores,
      onPress: actions.resetScores,
    },
    swapSides: { label: 'Swap sides', icon: 'swap-horizontal', onPress: actions.swapSides },
    newMatch: { label: 'New match', icon: 'add-circle-outline', onPress: actions.startNewMatch },
    declareWinner: { label: 'Declare winner', icon: 'trophy-outline', onPress: showWinnerChoice },
    changeRules: { label: 'Rules', icon: 'book-outline', onPress: showRuleSetChoice },
    matchTime: {
      label: 'Match time',
      detail: canSetMatchSec && canCorrectTime ? 'Restarts the timer' : undefined,
      icon: 'timer-outline',
      disabled: !canSetMatchSec,
      onPress: showMatchTime,
    },
    correctTime: {
      label: 'Correct time',
      icon: 'pencil',
      disabled: !canCorrectTime,
      onPress: showCorrection,
    },
  };
}
