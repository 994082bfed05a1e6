import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme/tokens';

import { commonStyles } from './commonStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[commonStyles.card, styles.chip, isSelected && styles.selectedChip]}
    >
      <Text variant="label" color={isSelected ? colors.accent : colors.text}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selectedChip: { backgroundColor: colors.accentFill, borderColor: colors.accentBorder },
});
