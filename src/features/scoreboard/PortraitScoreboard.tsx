import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULE_SETS } from '../../domain/match/match';
import { RULES } from '../../domain/match/ruleSets';
import { sizes, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore } from '../app/appContext';
import { FullScreenHeader } from '../app/FullScreenHeader';

import { DelayedUndoSnackbar } from './DelayedUndoSnackbar';
import { HoldCard } from './HoldCard';
import { LEAVE_LABEL, MatchToolbar } from './MatchToolbar';
import { ResultBar } from './ResultBar';
import { SideControls } from './SideControls';
import { SidePanel } from './SidePanel';
import { TimerButton } from './TimerButton';
import { TimerReadout } from './TimerReadout';
import { useBoardMetrics } from './useBoardMetrics';
import { useChangeRuleSet } from './useChangeRuleSet';

const RULE_SET_OPTIONS = RULE_SETS.map((value) => ({ value, label: RULES[value].name }));

/** A hold or a result takes its height from the panels, so that no control moves. */
export function PortraitScoreboard(): ReactElement {
  const { isSmall, isTablet } = useWindowLayout();
  const { gap, panelRadius } = useBoardMetrics();
  const ruleSet = useMatchStore(({ match }) => match.ruleSet);
  const changeRuleSet = useChangeRuleSet();
  const rowStyle = [commonStyles.buttonRow, { gap }];

  return (
    <View style={[commonStyles.fill, { gap }, !isSmall && styles.margins]}>
      {isSmall ? (
        <MatchToolbar />
      ) : (
        <>
          <FullScreenHeader title="Scoreboard" leaveLabel={LEAVE_LABEL} />
          <SegmentedControl options={RULE_SET_OPTIONS} value={ruleSet} onChange={changeRuleSet} />
        </>
      )}
      <View
        style={[
          commonStyles.card,
          rowStyle,
          styles.timer,
          { padding: gap, borderRadius: panelRadius },
        ]}
      >
        <TimerReadout />
        <TimerButton style={styles.timerButton} />
      </View>
      <View style={[commonStyles.fill, { gap }]}>
        <View style={[rowStyle, commonStyles.fill]}>
          <SidePanel side="left" />
          <SidePanel side="right" />
          <DelayedUndoSnackbar />
        </View>
        <HoldCard />
        <ResultBar />
      </View>
      <View style={[rowStyle, styles.controls, { minHeight: 3 * sizes.largeTarget + 2 * gap }]}>
        <SideControls side="left" />
        <SideControls side="right" />
      </View>
      {!isSmall && <MatchToolbar style={isTablet && styles.tallToolbar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.sm },
  // Percentages, because Yoga adds an item's flex share to its minimum size and a browser does not.
  timer: { height: '15%', minHeight: sizes.primaryControl },
  controls: { height: '26%' },
  timerButton: { width: '40%', minWidth: 146 },
  tallToolbar: { height: sizes.primaryControl },
});
