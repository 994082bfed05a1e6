import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Side } from '../../domain/match/match';
import { spacing } from '../../theme/tokens';
import { FittedText } from '../../ui/FittedText';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore } from '../app/appContext';

/** The score as one figure, or as judo's labelled columns. */
export function SideScore({ side, color }: { side: Side; color: string }): ReactElement {
  const { isLandscape, isTablet } = useWindowLayout();
  const { width } = useWindowDimensions();
  const name = useMatchStore(({ board }) => board[side].name);
  const labels = useMatchStore(({ board }) => board[side].columns?.map(({ label }) => label));
  const figures = useMatchStore(({ board }) => {
    const { columns, score } = board[side];
    return (columns?.map(({ value }) => value) ?? [score]).map(String);
  });
  const spokenFigures = figures.map((figure, index) => `${labels?.[index] ?? 'Score'} ${figure}`);
  // About the height of three digits that fill the panel's width, which keeps their labels close.
  const columnStyle = { maxHeight: width * (isLandscape ? 0.15 : 0.23), gap: spacing.xs };

  return (
    <View accessible aria-label={[name, ...spokenFigures].join(', ')} style={styles.score}>
      <View testID={`score-${side}`} style={[styles.figures, labels && columnStyle]}>
        {figures.map((figure, index) => (
          // A single figure is sized for two digits, so that it does not shrink at 10.
          <FittedText
            key={index}
            text={figure}
            widestText={labels ? figure : figure.padStart(2, '0')}
            color={color}
          />
        ))}
      </View>
      {labels && (
        <View style={styles.labels}>
          {labels.map((label) => (
            <Text
              key={label}
              allowFontScaling={false}
              variant={isTablet ? 'title' : 'caption'}
              color={color}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  score: { flex: 1, justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  figures: { flex: 1, flexDirection: 'row', paddingHorizontal: '7%' },
  labels: { flexDirection: 'row', paddingHorizontal: '6%' },
  label: { flex: 1, marginHorizontal: -spacing.xs, textAlign: 'center' },
});
