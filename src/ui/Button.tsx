import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../theme/tokens';

import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Text, type TextVariant } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** `tile` stacks the icon over a small label. `hero` is the main control of a full-screen view. */
type ButtonSize = 'small' | 'medium' | 'large' | 'tile' | 'hero';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: ButtonSize;
  /** Overrides the text style of `size`. */
  textVariant?: TextVariant;
  /** Overrides the text and icon colour of `variant`. */
  color?: string;
}

const CONTENT_SIZES: Record<ButtonSize, { text: TextVariant; iconSize: number }> = {
  small: { text: 'label', iconSize: 18 },
  medium: { text: 'strong', iconSize: 20 },
  large: { text: 'title', iconSize: 22 },
  tile: { text: 'caption', iconSize: 22 },
  hero: { text: 'displayMedium', iconSize: 30 },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  textVariant = CONTENT_SIZES[size].text,
  color = BUTTON_COLORS[variant].contentColor,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { backgroundColor, borderColor } = BUTTON_COLORS[variant];
  const isSingleLine = size === 'tile' || size === 'hero';
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[size], { backgroundColor, borderColor }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={CONTENT_SIZES[size].iconSize} color={color} />}
      <Text
        variant={textVariant}
        color={color}
        isCompact={isSingleLine}
        numberOfLines={isSingleLine ? 1 : undefined}
        adjustsFontSizeToFit={isSingleLine}
        style={[styles.label, size === 'hero' && styles.heroLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.minTarget },
  medium: { minHeight: sizes.button },
  large: { minHeight: 64, borderRadius: radii.card },
  tile: {
    minHeight: sizes.largeTarget,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: radii.card,
  },
  hero: { minHeight: sizes.primaryControl, borderRadius: radii.sheet },
  label: { textAlign: 'center' },
  heroLabel: { textTransform: 'uppercase', letterSpacing: 1 },
});
