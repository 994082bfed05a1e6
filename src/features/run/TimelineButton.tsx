import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSegmentPosition, getNextSegmentName } from '../../domain/run/runLabels';
import { sizes, spacing } from '../../theme/tokens';
import { useShowOverlay } from '../../ui/overlays';
import { Touchable } from '../../ui/Touchable';
import { Timeline } from '../timeline/Timeline';

import { SegmentLine } from './SegmentLine';
import { SegmentListSheet } from './SegmentListSheet';
import { useRun } from './useRun';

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
  timeline: { minHeight: sizes.minTarget, justifyContent: 'center', gap: spacing.sm },
});
