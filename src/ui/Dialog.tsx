import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, motion, radii, spacing } from '../theme/tokens';

import { Button } from './Button';
import type { ButtonVariant } from './buttonVariants';
import { commonStyles } from './commonStyles';
import { useAndroidBackButton, useCloseOverlay } from './overlays';
import { OverlayTitle } from './OverlayTitle';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  /** Each closes the dialog before its `onPress` runs. */
  actions?: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  /** The label of the last button, which only closes the dialog. */
  dismissLabel?: string;
}

/** Show it with `useShowOverlay`. */
export function Dialog({
  title,
  message,
  actions = [],
  dismissLabel = 'Cancel',
}: DialogProps): ReactElement {
  const close = useCloseOverlay();
  useAndroidBackButton(close);

  return (
    <Animated.View entering={FadeIn.duration(motion.shortMs)} style={styles.backdrop}>
      <Pressable aria-hidden focusable={false} onPress={close} style={StyleSheet.absoluteFill} />
      <View
        collapsable={false}
        role="dialog"
        onAccessibilityEscape={close}
        style={[commonStyles.card, styles.dialog]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <OverlayTitle title={title} />
          <Text color={colors.secondaryText} style={styles.message}>
            {message}
          </Text>
          {actions.map(({ label, variant, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => {
                close();
                onPress();
              }}
            />
          ))}
          <Button label={dismissLabel} variant="outline" onPress={close} />
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: { width: '100%', maxWidth: 420, maxHeight: '90%', borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
});
