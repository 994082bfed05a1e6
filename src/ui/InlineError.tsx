import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Shows and announces `message`. Renders nothing when it is null. */
export function InlineError({ message }: { message: string | null }): ReactElement | null {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color={colors.redText} />
      <Text variant="label" color={colors.redText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
