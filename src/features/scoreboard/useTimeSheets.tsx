import { formatDuration } from '../../domain/duration';
import { getMatchTimer } from '../../domain/match/matchTimer';
import { getMatchSecRange, RULES } from '../../domain/match/ruleSets';
import { DURATION_RANGE } from '../../domain/workout/limits';
import { MenuSheet } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useStores } from '../app/appContext';
import { KeypadSheet } from '../setup/KeypadSheet';

interface TimeSheets {
  /** Offers the sport's official times, or the keypad in a rule set without any. */
  showMatchTime: () => void;
  showCorrection: () => void;
}

export function useTimeSheets(): TimeSheets {
  const { matchStore, runStore } = useStores();
  const showOverlay = useShowOverlay();

  function showMatchTimeKeypad(): void {
    const { match, setMatchSec } = matchStore.getState();
    showOverlay(
      <KeypadSheet
        title="Match time"
        range={getMatchSecRange(match.ruleSet)}
        initialValue={match.matchSec ?? 0}
        onConfirm={setMatchSec}
      />,
    );
  }

  function showMatchTime(): void {
    const { match, setMatchSec } = matchStore.getState();
    const choices = RULES[match.ruleSet].durations.map(({ label, matchSec }) => ({
      label: formatDuration(matchSec),
      detail: label,
      isSelected: matchSec === match.matchSec,
      onPress: () => setMatchSec(matchSec),
    }));
    if (choices.length === 0) return showMatchTimeKeypad();
    const otherTime = {
      label: 'Another time',
      isSelected: !choices.some(({ isSelected }) => isSelected),
      onPress: showMatchTimeKeypad,
    };
    showOverlay(<MenuSheet title="Match time" items={[...choices, otherTime]} />);
  }

  function showCorrection(): void {
    const { match, correctTime } = matchStore.getState();
    showOverlay(
      <KeypadSheet
        title="Correct time"
        range={DURATION_RANGE}
        initialValue={getMatchTimer(match, runStore.getState().run).displaySec ?? 0}
        onConfirm={correctTime}
      />,
    );
  }

  return { showMatchTime, showCorrection };
}
