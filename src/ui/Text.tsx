import type { ReactElement, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography } from '../theme/tokens';

export type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: string;
  /** Limits text scaling in a layout that cannot scroll or wrap. */
  isCompact?: boolean;
}

const MAX_FONT_SCALE = 2;
const MAX_COMPACT_FONT_SCALE = 1.2;

export function Text({
  variant = 'body',
  color = colors.text,
  isCompact = false,
  style,
  ...props
}: TextProps): ReactElement {
  const isDisplay = variant.startsWith('display');
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact || isDisplay ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[styles.text, typography[variant], isDisplay && styles.digits, { color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  digits: { fontVariant: ['tabular-nums'] },
});
