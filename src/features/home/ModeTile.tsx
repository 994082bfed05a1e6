import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon, type IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

interface ModeTileProps {
  name: string;
  detail: string;
  icon: IconName;
  /** A tinted tile across the whole grid. */
  isFeatured?: boolean;
  onPress: () => void;
}

export function ModeTile({ name, detail, icon, isFeatured, onPress }: ModeTileProps): ReactElement {
  const isFullWidth = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <Touchable
      aria-label={`${name}, ${detail}`}
      onPress={onPress}
      style={[
        commonStyles.card,
        styles.tile,
        isFullWidth && styles.fullWidthTile,
        isFeatured && styles.featuredTile,
      ]}
    >
      <IconBadge icon={icon} size={isFeatured ? 'large' : 'medium'} />
      <View style={isFeatured && commonStyles.fill}>
        <Text variant={isFeatured ? 'title' : 'heading'}>{name}</Text>
        <Text variant="detail" color={isFeatured ? colors.text : colors.secondaryText}>
          {detail}
        </Text>
      </View>
      {isFeatured && <Icon name="chevron-forward" color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.sm,
    paddingVertical: 14,
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  fullWidthTile: { flexBasis: '100%' },
  featuredTile: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingRight: spacing.lg,
    backgroundColor: colors.accentFill,
    borderColor: colors.accentBorder,
  },
});
