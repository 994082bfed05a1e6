import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/tokens';

import { Icon, type IconName } from './Icon';

const BADGE_SIZES = { medium: 44, large: 56, hero: 88 } as const;

interface IconBadgeProps {
  icon: IconName;
  size?: keyof typeof BADGE_SIZES;
}

/** An icon on a tinted square. */
export function IconBadge({ icon, size = 'medium' }: IconBadgeProps): ReactElement {
  const side = BADGE_SIZES[size];
  return (
    <View style={[styles.badge, { width: side, height: side, borderRadius: side * 0.3 }]}>
      <Icon name={icon} size={side / 2} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    borderColor: colors.accentBorder,
    borderWidth: 1,
  },
});
