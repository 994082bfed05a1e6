import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme/tokens';

import { commonStyles } from './commonStyles';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A control at the end of the title line. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={commonStyles.spacedRow}>
        <Text role="heading" variant="overline" color={colors.secondaryText}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});
