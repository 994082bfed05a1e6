import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useLibraryStore } from '../app/appContext';

/** Says what could not be opened at launch. A dismissal lasts until the next launch. */
export function LoadWarning(): ReactElement | null {
  const warning = useLibraryStore((state) => state.loadWarning);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!warning || isDismissed) return null;
  return (
    <View style={commonStyles.contentColumn}>
      <View style={[commonStyles.card, commonStyles.row, styles.warning]}>
        <Icon name="warning" color={colors.amber} />
        <Text isCompact role="alert" variant="detail" style={commonStyles.fill}>
          {warning}
        </Text>
        <IconButton
          icon="close"
          label="Dismiss warning"
          iconSize={20}
          color={colors.secondaryText}
          onPress={() => setIsDismissed(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderColor: colors.amber,
  },
});
