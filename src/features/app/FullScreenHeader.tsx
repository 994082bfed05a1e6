import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { ClockChip } from '../device/ClockChip';

interface FullScreenHeaderProps {
  title?: string;
  /** The accessible name of the button that leaves the screen. */
  leaveLabel: string;
  isLocked?: boolean;
}

/** The header of Run, Scoreboard and Clock mode. */
export function FullScreenHeader({
  title,
  leaveLabel,
  isLocked,
}: FullScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={leaveLabel}
        disabled={isLocked}
        onPress={() => navigation.goBack()}
      />
      <View style={commonStyles.fill}>
        {title && (
          <Text isCompact role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <ClockChip isHiddenWithoutClock />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: -spacing.sm },
});
