import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../domain/duration';
import { getElapsedSec, getRemainingTotal } from '../../domain/run/runTimes';
import { formatTotalDuration } from '../../domain/workout/totals';
import { colors, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';

import { useRun } from './useRun';

interface RunTotalProps {
  kind: 'Elapsed' | 'Remaining';
  /** Puts the label on the value's line, in this colour. */
  inlineColor?: string;
}

export function RunTotal({ kind, inlineColor }: RunTotalProps): ReactElement {
  const { isSmall } = useWindowLayout();
  const isElapsed = kind === 'Elapsed';
  const value = useRun((run) =>
    isElapsed ? formatDuration(getElapsedSec(run)) : formatTotalDuration(getRemainingTotal(run)),
  );
  const isInline = isSmall || inlineColor !== undefined;
  return (
    <View accessible style={isInline ? styles.inlineTotal : !isElapsed && styles.endAligned}>
      <Text
        isCompact
        variant="overline"
        numberOfLines={1}
        color={inlineColor ?? colors.secondaryText}
      >
        {kind}
      </Text>
      <Text
        testID={isElapsed ? 'run-elapsed' : 'run-remaining'}
        variant={isInline ? 'displaySmall' : 'displayMedium'}
        color={inlineColor}
        style={styles.fixedText}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fixedText: { flexShrink: 0 },
  inlineTotal: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  endAligned: { alignItems: 'flex-end' },
});
