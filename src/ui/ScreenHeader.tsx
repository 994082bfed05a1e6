import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';

import { commonStyles } from './commonStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <View style={[commonStyles.contentColumn, styles.header]}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />
        )}
      </View>
      <Text isCompact role="heading" variant="heading" numberOfLines={1}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.largeTarget },
  side: { flex: 1, minWidth: sizes.minTarget, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  back: { marginLeft: -spacing.md },
});
