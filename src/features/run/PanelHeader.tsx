import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRound, formatSet, PHASE_WORDS } from '../../domain/run/runLabels';
import { spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';

import { useRun } from './useRun';

interface PanelHeaderProps {
  color: string;
  /** Sits between the phase word and the counters. */
  children?: ReactNode;
}

/** The phase word, and the set and round. */
export function PanelHeader({ color, children }: PanelHeaderProps): ReactElement {
  const { isLandscape, isSmall, isTablet } = useWindowLayout();
  const { word, round, set } = useRun((run) => ({
    word: PHASE_WORDS[run.phase],
    round: formatRound(run),
    set: formatSet(run),
  }));
  const isLarge = isTablet || !(isLandscape || isSmall);
  // Two counters side by side would push the phase word out of a portrait panel.
  const areStacked = set !== null && !isLandscape;
  const valueVariant = areStacked || isSmall ? 'displayMedium' : 'displayLarge';

  function renderCounter(label: string, value: string, testID: string): ReactElement {
    return (
      <View accessible style={styles.counter}>
        <Text allowFontScaling={false} variant="displaySmall" color={color}>
          {label}
        </Text>
        <Text allowFontScaling={false} testID={testID} variant={valueVariant} color={color}>
          {value}
        </Text>
      </View>
    );
  }

  return (
    <View style={commonStyles.spacedRow}>
      <Text
        testID="run-phase"
        allowFontScaling={false}
        variant="displayLarge"
        color={color}
        style={[styles.word, isLarge && styles.largeWord]}
      >
        {word}
      </Text>
      {children}
      <View style={areStacked ? styles.stackedCounters : commonStyles.row}>
        {set !== null && renderCounter('SET', set, 'run-set')}
        {renderCounter('ROUND', round, 'run-round')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  word: { flexShrink: 0 },
  largeWord: { fontSize: 58 },
  stackedCounters: { alignItems: 'flex-end' },
  counter: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs + 2 },
});
