import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '../theme/tokens';

import { commonStyles } from './commonStyles';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[commonStyles.card, styles.card, style]} {...props} />;
}

/** A card that draws a divider between its children. */
export function RowGroup({ children }: Pick<ViewProps, 'children'>): ReactElement {
  return (
    <View style={[commonStyles.card, styles.group]}>
      {Children.toArray(children).map((row, rowIndex) => (
        <View key={(row as ReactElement).key} style={rowIndex > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  group: { paddingHorizontal: spacing.lg },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
});
