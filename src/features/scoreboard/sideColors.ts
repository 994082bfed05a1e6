import type { SideColor } from '../../domain/match/rules';
import { colors } from '../../theme/tokens';

interface SideColors {
  fill: string;
  onFill: string;
  /** A translucent form of `fill`, for a button with light text. */
  tint: { backgroundColor: string; borderColor: string };
}

/** `fill` is `#RRGGBB`, and `tintAlpha` is two hexadecimal digits. */
function createColors(fill: string, onFill: string, tintAlpha: string): SideColors {
  return { fill, onFill, tint: { backgroundColor: fill + tintAlpha, borderColor: `${fill}59` } };
}

export const SIDE_COLORS: Record<SideColor, SideColors> = {
  red: createColors(colors.red, colors.white, '38'),
  blue: createColors(colors.blue, colors.white, '38'),
  white: createColors(colors.text, colors.background, '21'),
};
