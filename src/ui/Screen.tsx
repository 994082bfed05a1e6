import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme/tokens';

import { commonStyles } from './commonStyles';
import { TouchGuard } from './TouchGuard';

interface ContainerProps {
  children: ReactNode;
}

/** The root of a portrait screen. The tab bar or a `ScreenFooter` covers the bottom inset. */
export function Screen({ children }: ContainerProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
      <TouchGuard />
    </View>
  );
}

/** The root of a view that rotates and does not scroll. Stays clear of all four insets. */
export function FullScreen({ children }: ContainerProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(top, spacing.sm),
    paddingBottom: Math.max(bottom, spacing.sm),
    paddingLeft: Math.max(left, spacing.sm),
    paddingRight: Math.max(right, spacing.sm),
  };
  return (
    <View style={[styles.screen, padding]}>
      {children}
      <TouchGuard />
    </View>
  );
}

export function ScreenScroll({ children }: ContainerProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[commonStyles.contentColumn, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

/** Pins the main actions below the scrolling content. */
export function ScreenFooter({ children }: ContainerProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <View style={[commonStyles.contentColumn, styles.footerContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { gap: spacing.md, paddingBottom: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  footerContent: { gap: spacing.sm },
});
