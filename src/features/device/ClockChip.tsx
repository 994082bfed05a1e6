import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useDeviceStore, useStores } from '../app/appContext';

import { BLUETOOTH_NOTICES } from './notices';

const STATUS_LOOKS = {
  disconnected: { text: 'Disconnected', color: colors.secondaryText },
  connecting: { text: 'Connecting', color: colors.amber },
  connected: { text: 'Connected', color: colors.green },
  reconnecting: { text: 'Reconnecting', color: colors.amber },
};

/** In a narrower window the full-size chip would reach the centred title of a header. */
const MIN_FULL_SIZE_WIDTH = 380;

interface ClockChipProps {
  /** Shows nothing to a user who has never connected a clock. */
  isHiddenWithoutClock?: boolean;
  /** Runs when a tap cannot start an attempt to connect. */
  onOpenDevice?: () => void;
}

/** The state of the link to the LED clock. A tap while disconnected tries the clock again. */
export function ClockChip({
  isHiddenWithoutClock,
  onOpenDevice,
}: ClockChipProps): ReactElement | null {
  const { deviceStore, messageStore } = useStores();
  const { isSmall } = useWindowLayout();
  const { width } = useWindowDimensions();
  const { status, hasClock } = useDeviceStore(({ connection, device }) => ({
    status: connection.status,
    hasClock: device !== null,
  }));
  if (isHiddenWithoutClock && !hasClock) return null;

  async function retryConnection(): Promise<void> {
    const notice = BLUETOOTH_NOTICES[await deviceStore.getState().retry()];
    if (!notice) return;
    if (onOpenDevice) onOpenDevice();
    else messageStore.getState().showToast(notice.title, 'error');
  }

  const { text, color } = STATUS_LOOKS[status];
  const canRetry = hasClock && status === 'disconnected';
  const onPress = canRetry ? () => void retryConnection() : onOpenDevice;
  const label = `${text}, LED clock${canRetry ? ', try again' : ''}`;
  const isCompact = isSmall || width < MIN_FULL_SIZE_WIDTH;
  const chipStyle = [commonStyles.card, styles.chip, isCompact && styles.compactChip];
  const content = (
    <>
      <Icon name="bluetooth" size={isCompact ? 12 : 15} color={color} />
      <Text
        testID="clock-status"
        allowFontScaling={false}
        variant={isCompact ? 'caption' : 'label'}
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
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.pill,
  },
  compactChip: { gap: 2, paddingHorizontal: spacing.xs + 2 },
});
