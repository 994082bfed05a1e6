import type { RuleSet } from '../../domain/match/match';
import { RULES } from '../../domain/match/ruleSets';
import { Dialog } from '../../ui/Dialog';
import { useShowOverlay } from '../../ui/overlays';
import { useStores } from '../app/appContext';

/** Returns a function that changes the rule set, after asking when that would clear scores. */
export function useChangeRuleSet(): (ruleSet: RuleSet) => void {
  const { matchStore } = useStores();
  const showOverlay = useShowOverlay();

  return (ruleSet) => {
    const { match, board, setRuleSet } = matchStore.getState();
    if (ruleSet === match.ruleSet) return;
    if (!board.hasScores) return setRuleSet(ruleSet);
    showOverlay(
      <Dialog
        title={`Change to ${RULES[ruleSet].name}?`}
        message="This clears the scores and starts a new match."
        actions={[
          { label: 'Change rules', variant: 'destructive', onPress: () => setRuleSet(ruleSet) },
        ]}
      />,
    );
  };
}
