import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatSegmentPosition,
  getFollowingStationName,
  getNextSegmentName,
} from '../../domain/run/runLabels';
import { colors, sizes, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { useShowOverlay } from '../../ui/overlays';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { Timeline } from '../timeline/Timeline';

import { SegmentListSheet } from './SegmentListSheet';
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
  return (
    <View style={[commonStyles.spacedRow, styles.segmentLine]}>
      <Text isCompact variant="label" color={color} style={styles.fixedText}>
        {'Segment '}
        <Text isCompact testID="run-segment" variant="label" color={color}>
          {position}
        </Text>
      </Text>
      {nextName && (
        <Text isCompact variant="label" color={color ?? colors.secondaryText} numberOfLines={1}>
          {`Next: ${nextName}`}
        </Text>
      )}
    </View>
  );
}

function RunTimeline(): ReactElement {
  const { segments, ...position } = useRun(({ plan, segmentIndex, phaseIndex }) => ({
    segments: plan.segments,
    segmentIndex,
    phaseIndex,
  }));
  return <Timeline segments={segments} position={position} size="thick" />;
}

/** The segment line and the timeline, as one button that opens the segment list. */
export function TimelineButton({ disabled }: { disabled: boolean }): ReactElement {
  const showOverlay = useShowOverlay();
  const label = useRun((run) => {
    const nextName = getNextSegmentName(run);
    return `Segments, at ${formatSegmentPosition(run)}${nextName ? `, next: ${nextName}` : ''}`;
  });
  const content = (
    <>
      <SegmentLine />
      <RunTimeline />
    </>
  );
  return disabled ? (
    <View style={styles.timeline}>{content}</View>
  ) : (
    <Touchable
      aria-label={label}
      onPress={() => showOverlay(<SegmentListSheet />)}
      style={styles.timeline}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segmentLine: { flexShrink: 1, overflow: 'hidden' },
  fixedText: { flexShrink: 0 },
  timeline: { minHeight: sizes.minTarget, justifyContent: 'center', gap: spacing.sm },
});
