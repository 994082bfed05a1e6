import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useStore } from 'zustand';

import type { Segment } from '../../domain/workout/segment';
import { sizes, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { UndoSnackbar } from '../app/UndoSnackbar';

import { AddSegmentButton } from './AddSegmentButton';
import { DraftHeader } from './DraftHeader';
import type { DraftStore } from './draftStore';
import { SegmentCard } from './SegmentCard';
import { useSegmentActions } from './useSegmentActions';

/** The list's own pan activates in any direction, and would take iOS's back swipe. */
const DRAG_ACTIVATION_OFFSET = 8;

/** A list of unmeasured rows can open at its end only by rendering them all. */
const MAX_INITIAL_ROW_COUNT = 50;

interface DraftListProps {
  draftStore: DraftStore;
  listRef: RefObject<FlatList<Segment> | null>;
  /** The draft opens with a segment appended to a saved workout. */
  opensAtEnd: boolean;
}

/** The scrolling part of the Builder: the name, the segments and "Add segment". */
export function DraftList({ draftStore, listRef, opensAtEnd }: DraftListProps): ReactElement {
  const segments = useStore(draftStore, (state) => state.segments);
  const { moveSegment, putSegment } = draftStore.getState();
  const performAction = useSegmentActions(draftStore);
  const [rendersAllRows] = useState(opensAtEnd && segments.length <= MAX_INITIAL_ROW_COUNT);
  const isScrollPending = useRef(rendersAllRows);
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET]),
  );

  function appendSegment(segment: Segment): void {
    isScrollPending.current = true;
    putSegment(segment);
  }

  function scrollToAppendedSegment(_width: number, contentHeight: number): void {
    if (isScrollPending.current) listRef.current?.scrollToOffset({ offset: contentHeight });
    isScrollPending.current = false;
  }

  return (
    <View style={commonStyles.fill}>
      <ReorderableList
        ref={listRef}
        testID="segment-list"
        data={segments}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <SegmentCard
            segment={item}
            isFirst={index === 0}
            isLast={index === segments.length - 1}
            onAction={performAction}
          />
        )}
        ListHeaderComponent={<DraftHeader draftStore={draftStore} />}
        ListFooterComponent={<AddSegmentButton onAdd={appendSegment} />}
        initialNumToRender={rendersAllRows ? MAX_INITIAL_ROW_COUNT : undefined}
        panGesture={panGesture}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onReorder={({ from, to }) => moveSegment(from, to)}
        onContentSizeChange={scrollToAppendedSegment}
        contentContainerStyle={[commonStyles.contentColumn, styles.content]}
      />
      <UndoSnackbar style={styles.undo} />
    </View>
  );
}

const styles = StyleSheet.create({
  // "Add segment" can scroll clear of the Undo offer.
  content: { paddingBottom: sizes.button + spacing.lg },
  undo: { left: spacing.lg, right: spacing.lg, bottom: spacing.sm },
});
