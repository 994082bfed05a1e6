import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRun } from './useRun';
import { getActivityText, getFollowingStationName } from '../../domain/run/runLabels';
import { colors, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';

/** What athletes do now and next, or that the run is paused. */
export function PanelCaption({ color }: { color: string }): ReactElement {
  const { isLandscape, isSmall } = useWindowLayout();
  const { isPaused, activity, followingStation } = useRun((run) => ({
    isPaused: run.status === 'paused',
    activity: getActivityText(run),
    followingStation: getFollowingStationName(run),
  }));
  const variant = isSmall ? 'displaySmall' : 'displayMedium';

  if (isPaused) {
    return (
      <View style={styles.line}>
        <Icon name="pause" />
        <Text variant={variant} color={colors.text}>
          PAUSED
        </Text>
      </View>
    );
  }
  return (
    <View style={isLandscape ? styles.line : styles.lines}>
      <Text variant={variant} color={color} numberOfLines={isLandscape || isSmall ? 1 : 2}>
        {activity}
      </Text>
      {followingStation && (
        <Text variant="displaySmall" color={color} numberOfLines={1}>
          {`Up next: ${followingStation}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flexShrink: 1 },
});
