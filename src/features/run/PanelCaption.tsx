import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getActivityText, getFollowingStationName } from '../../domain/run/runLabels';
import { colors, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';

import { useRun } from './useRun';

/** What athletes do now and next, or that the run is paused. */
export function PanelCaption({ color }: { color: string }): ReactElement {
  const { isLandscape, isSmall, isTablet } = useWindowLayout();
  const { isPaused, activity, followingStation } = useRun((run) => ({
    isPaused: run.status === 'paused',
    activity: getActivityText(run),
    followingStation: getFollowingStationName(run),
  }));
  const phoneVariant = isSmall ? 'displaySmall' : 'displayMedium';

  return (
    <View style={styles.caption}>
      <View style={styles.line}>
        {isPaused && <Icon name="pause" />}
        <Text
          variant={isTablet ? 'displayLarge' : phoneVariant}
          color={isPaused ? colors.text : color}
          numberOfLines={isLandscape || isSmall ? 1 : 2}
        >
          {isPaused ? 'PAUSED' : activity}
        </Text>
      </View>
      {followingStation && !isLandscape && (
        <Text
          variant={isSmall ? 'label' : 'displaySmall'}
          isCompact
          color={color}
          numberOfLines={1}
        >
          {`Up next: ${followingStation}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
