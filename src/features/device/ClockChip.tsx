import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useDeviceStore, useStores } from '../app/appContext';

const STATUS_LOOKS = {
  disconnected: { text: 'Disconnected', color: colors.secondaryText },
  connecting: { text: 'Connecting', color: colors.amber },
  connected: { text: 'Connected', color: colors.green },
  reconnecting: { text: 'Reconnecting', color: colors.amber },
};

interface ClockChipProps {
  /** Shows nothing to a user who has never connected a clock. */
  isHiddenWithoutClock?: boolean;
  /** Runs when a tap cannot be a new attempt to connect. Without it the chip is then no button. */
  onOpenDevice?: () => void;
}

/** The state of the link to the LED clock. A tap while disconnected tries the clock again. */
export function ClockChip({
  isHiddenWithoutClock,
  onOpenDevice,
}: ClockChipProps): ReactElement | null {
  const { retry } = useStores().deviceStore.getState();
  const { isSmall } = useWindowLayout();
  const { status, hasClock } = useDeviceStore(({ connection, device }) => ({
    status: connection.status,
    hasClock: device !== null,
  }));
  if (isHiddenWithoutClock && !hasClock) return null;

  const { text, color } = STATUS_LOOKS[status];
  const canRetry = hasClock && status === 'disconnected';
  const onPress = canRetry ? retry : onOpenDevice;
  const label = `${text}, LED clock${canRetry ? ', try again' : ''}`;
  const chipStyle = [commonStyles.card, styles.chip, isSmall && styles.smallChip];
  const content = (
    <>
      <Icon name="bluetooth" size={15} color={color} />
      <Text
        testID="clock-status"
        allowFontScaling={false}
        variant={isSmall ? 'caption' : 'label'}
        color={color}
        numberOfLines={1}
      >
        {text}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={chipStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={chipStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.minTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  smallChip: { gap: 2, paddingHorizontal: spacing.xs + 2 },
});
