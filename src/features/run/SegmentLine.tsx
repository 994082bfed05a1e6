import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatSegmentPosition,
  formatSet,
  getFollowingStationName,
  getNextSegmentName,
} from '../../domain/run/runLabels';
import { colors } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';

import { useRun } from './useRun';

interface SegmentLineProps {
  color?: string;
  /** Names the next station instead of the next segment, where the layout has one line for both. */
  prefersStation?: boolean;
}

/** "Segment 3/4" and what comes next. */
export function SegmentLine({ color, prefersStation }: SegmentLineProps): ReactElement {
  const [position, nextName] = useRun(
    (run) =>
      [
        formatSegmentPosition(run),
        (prefersStation && getFollowingStationName(run)) || getNextSegmentName(run),
      ] as const,
  );
  const { isLandscape, isSmall, isTablet } = useWindowLayout();
  const variant = isTablet ? 'title' : 'label';
  // A small phone's landscape header has no room for a name beside the set and round counters.
  const isCrowded = useRun((run) => formatSet(run) !== null) && isLandscape && isSmall;
  return (
    <View style={[commonStyles.spacedRow, styles.segmentLine]}>
      <Text isCompact variant={variant} color={color} style={styles.fixedText}>
        {'Segment '}
        <Text isCompact testID="run-segment" variant={variant} color={color}>
          {position}
        </Text>
      </Text>
      {nextName && !isCrowded && (
        <Text isCompact variant={variant} color={color ?? colors.secondaryText} numberOfLines={1}>
          {`Next: ${nextName}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segmentLine: { flexShrink: 1, overflow: 'hidden' },
  fixedText: { flexShrink: 0 },
});
