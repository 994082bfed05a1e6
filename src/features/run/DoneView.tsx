import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../domain/duration';
import { formatRound, formatSegmentPosition, PHASE_WORDS } from '../../domain/run/runLabels';
import { getCurrentPhase } from '../../domain/run/runState';
import { getElapsedSec } from '../../domain/run/runTimes';
import { colors, motion, radii, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import { FittedText, getFittedAspectRatio } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TouchGuard } from '../../ui/TouchGuard';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useStores } from '../app/appContext';
import { FullScreenHeader } from '../app/FullScreenHeader';
import { UndoSnackbar } from '../app/UndoSnackbar';

import { RunDigits } from './RunDigits';
import { useRun } from './useRun';

const WORD_ASPECT_RATIO = getFittedAspectRatio(PHASE_WORDS.done);

export function DoneView(): ReactElement {
  const navigation = useNavigation();
  const { restart } = useStores().runStore.getState();
  const { isLandscape } = useWindowLayout();
  const { name, total, round, segment } = useRun((run) => ({
    name: run.plan.name,
    total: formatDuration(getElapsedSec(run)),
    round: formatRound(run),
    segment: formatSegmentPosition(run),
  }));
  const header = <FullScreenHeader title={name} leaveLabel="Leave timer" />;

  return (
    <View style={[styles.layout, isLandscape && styles.sideBySide]}>
      {!isLandscape && header}
      <DonePanel />
      <View style={[styles.summary, isLandscape && styles.sideSummary]}>
        {isLandscape && header}
        <View style={commonStyles.buttonRow}>
          <Statistic label="Total" value={total} testID="run-elapsed" />
          <Statistic label="Round" value={round} testID="run-round" />
          <Statistic label="Segment" value={segment} testID="run-segment" />
        </View>
        <Button
          label="Run again"
          icon="refresh"
          variant="secondary"
          onPress={restart}
          style={styles.action}
        />
        <Button
          label="Close"
          size="hero"
          onPress={() => navigation.goBack()}
          style={styles.action}
        />
        <TouchGuard durationMs={motion.lateTapMs} />
      </View>
    </View>
  );
}

/** DONE, above the stopwatch's time when the run ended on one. */
function DonePanel(): ReactElement {
  const endedOnStopwatch = useRun((run) => getCurrentPhase(run).isCountUp);
  return (
    <View style={styles.panel}>
      {!endedOnStopwatch && <Icon name="checkmark-circle" size={80} color={colors.white} />}
      <View style={endedOnStopwatch ? styles.smallWord : styles.large}>
        <FittedText testID="run-phase" text={PHASE_WORDS.done} color={colors.white} />
      </View>
      {endedOnStopwatch && (
        <View style={styles.large}>
          <RunDigits testID="run-time" color={colors.white} />
        </View>
      )}
      <UndoSnackbar style={styles.snackbar} />
    </View>
  );
}

function Statistic({
  label,
  value,
  testID,
}: Record<'label' | 'value' | 'testID', string>): ReactElement {
  return (
    <View accessible style={[commonStyles.card, styles.statistic]}>
      <Text
        allowFontScaling={false}
        variant="overline"
        color={colors.secondaryText}
        numberOfLines={1}
      >
        {label}
      </Text>
      <Text
        allowFontScaling={false}
        testID={testID}
        variant="displayMedium"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  sideBySide: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 0 },
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radii.panel,
    backgroundColor: colors.blue,
  },
  large: { flexShrink: 1, width: '100%', aspectRatio: WORD_ASPECT_RATIO },
  smallWord: { flexShrink: 1, width: '45%', aspectRatio: WORD_ASPECT_RATIO },
  snackbar: { left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  summary: { gap: spacing.sm },
  sideSummary: { width: 292, justifyContent: 'center' },
  statistic: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  action: { borderRadius: radii.sheet },
});
