import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Segment } from '../../domain/workout/segment';
import { formatTotalDuration, getTotalDuration } from '../../domain/workout/totals';
import { colors, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Text } from '../../ui/Text';

import { Timeline } from './Timeline';

interface TotalSummaryProps {
  segments: readonly Segment[];
  /** Spaces it for a `ScreenFooter`, above the buttons. */
  isInFooter?: boolean;
}

/** The live total above the timeline. */
export function TotalSummary({ segments, isInFooter }: TotalSummaryProps): ReactElement {
  const total = useMemo(() => formatTotalDuration(getTotalDuration(segments)), [segments]);
  return (
    <View style={[styles.summary, isInFooter && styles.footerSummary]}>
      <View accessible style={commonStyles.spacedRow}>
        <Text variant="overline" color={colors.secondaryText}>
          Total
        </Text>
        <Text testID="total-duration" variant="displayMedium">
          {total}
        </Text>
      </View>
      {segments.length > 0 && <Timeline segments={segments} size="thick" />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  footerSummary: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
