import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, spacing } from '../../theme/tokens';
import { Snackbar } from '../../ui/Snackbar';

import { useMessageStore } from './appContext';

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: colors.green },
  error: { name: 'alert-circle', color: colors.redText },
} as const;

/** Shows the toast above every screen and sheet. Touches pass through it. */
export function ToastHost(): ReactElement | null {
  const toast = useMessageStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(motion.shortMs)}
      style={[styles.host, { top: top + spacing.xs }]}
    >
      <Snackbar text={toast.text} icon={TONE_ICONS[toast.tone]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
});
