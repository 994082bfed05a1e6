import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSegmentName, type Segment } from '../../domain/workout/segment';
import { colors, radii, spacing } from '../../theme/tokens';
import { useCloseOverlay } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { Touchable } from '../../ui/Touchable';
import { useRunStore, useStores } from '../app/appContext';
import { SegmentRow } from '../timeline/SegmentRow';

/** Lists the run's segments, and jumps to the one that is tapped. */
export function SegmentListSheet(): ReactElement {
  const close = useCloseOverlay();
  const { bottom } = useSafeAreaInsets();
  const { jumpToSegment } = useStores().runStore.getState();
  const { segments, currentIndex, isFinished } = useRunStore(({ run }) => ({
    segments: run?.plan.segments,
    currentIndex: run?.segmentIndex,
    isFinished: run?.status === 'finished',
  }));

  function renderSegment({ item, index }: ListRenderItemInfo<Segment>): ReactElement {
    return (
      <Touchable
        aria-label={`Jump to segment ${index + 1}, ${getSegmentName(item)}`}
        aria-selected={index === currentIndex}
        disabled={isFinished}
        onPress={() => {
          close();
          jumpToSegment(index);
        }}
        style={[styles.segment, index === currentIndex && styles.currentSegment]}
      >
        <SegmentRow segment={item} />
      </Touchable>
    );
  }

  return (
    <Sheet
      title="Jump to a segment"
      list={
        <BottomSheetFlatList
          data={segments}
          keyExtractor={(_: Segment, index: number) => String(index)}
          renderItem={renderSegment}
          contentContainerStyle={{ paddingBottom: bottom + spacing.md }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  segment: {
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  currentSegment: { backgroundColor: colors.accentFill, borderColor: colors.accentBorder },
});
