import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/tokens';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spacedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  /** Buttons of equal height side by side. */
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  centeredText: { textAlign: 'center' },
  /** Keeps content readable on a tablet. */
  contentColumn: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
