import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/tokens';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface SnackbarProps {
  text: string;
  icon?: { name: IconName; color: string };
  action?: { label: string; onPress: () => void };
}

/** A short message, which screen readers announce. Its parent positions and dismisses it. */
export function Snackbar({ text, icon, action }: SnackbarProps): ReactElement {
  useAnnouncement(text);

  return (
    <View style={[styles.snackbar, action && styles.wideSnackbar]}>
      {icon && <Icon {...icon} />}
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="plain" color={colors.accent} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inactive,
    backgroundColor: colors.secondaryButton,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.45)',
  },
  wideSnackbar: { width: '100%', maxWidth: 480 },
  text: { paddingVertical: spacing.sm },
  action: { marginLeft: 'auto', marginRight: -spacing.lg, paddingHorizontal: spacing.xl },
});
