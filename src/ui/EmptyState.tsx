import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme/tokens';

import { commonStyles } from './commonStyles';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when large text does not fit. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconBadge icon={icon} size="hero" />
      <View style={styles.column}>
        <Text role="heading" variant="title" style={commonStyles.centeredText}>
          {title}
        </Text>
        <Text color={colors.secondaryText} style={commonStyles.centeredText}>
          {message}
        </Text>
      </View>
      {children ? <View style={[styles.column, styles.actions]}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  column: { width: '100%', maxWidth: 320, gap: spacing.sm },
  actions: { maxWidth: 260 },
});
