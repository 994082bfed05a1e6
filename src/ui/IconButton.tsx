import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../theme/tokens';

import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. It names the action and its target. */
  label: string;
  variant?: ButtonVariant;
  iconSize?: number;
  /** Overrides the icon colour of `variant`. */
  color?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  iconSize = 24,
  color = BUTTON_COLORS[variant].contentColor,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { backgroundColor, borderColor } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor, borderColor }, style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
