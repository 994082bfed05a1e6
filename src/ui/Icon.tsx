import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the control or text around it carries the accessible name. */
export function Icon({ name, size = 22, color = colors.text }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
