import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { describeSegment } from '../../domain/workout/describeSegment';
import { getSegmentName, type Segment } from '../../domain/workout/segment';
import { colors, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { Touchable } from '../../ui/Touchable';
import { SegmentRow } from '../timeline/SegmentRow';

import { SEGMENT_ACTIONS, type PerformSegmentAction } from './useSegmentActions';

/** Above this, the text needs the full width and the two controls go below it. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface SegmentCardProps {
  segment: Segment;
  isFirst: boolean;
  isLast: boolean;
  onAction: PerformSegmentAction;
}

export const SegmentCard = memo(function SegmentCard({
  segment,
  isFirst,
  isLast,
  onAction,
}: SegmentCardProps): ReactElement {
  const showOverlay = useShowOverlay();
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const segmentName = getSegmentName(segment);
  const items = SEGMENT_ACTIONS.map((action) => ({
    ...action,
    isDestructive: action.name === 'delete',
    disabled: (action.name === 'moveUp' && isFirst) || (action.name === 'moveDown' && isLast),
    onPress: () => onAction(action.name, segment),
  }));
  const enabledItems = items.filter(({ disabled }) => !disabled);

  return (
    <View style={[commonStyles.card, styles.card, isStacked && styles.stackedCard]}>
      {!isStacked && <DragHandle />}
      <Touchable
        aria-label={`Edit ${segmentName}, ${describeSegment(segment)}`}
        accessibilityActions={enabledItems.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          enabledItems.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        onPress={() => onAction('edit', segment)}
        style={isStacked ? styles.stackedContent : commonStyles.fill}
      >
        <SegmentRow segment={segment} />
      </Touchable>
      {isStacked && <DragHandle />}
      <IconButton
        icon="ellipsis-vertical"
        iconSize={18}
        label={`Options for ${segmentName}`}
        color={colors.secondaryText}
        onPress={() => showOverlay(<MenuSheet title={segmentName} items={items} />)}
      />
    </View>
  );
});

/**
 * Hidden from screen readers, which cannot drag and have the move actions instead. The hook
 * re-renders its caller whenever the row's index changes, so it is kept out of the card.
 */
function DragHandle(): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <IconButton
      aria-hidden
      focusable={false}
      testID="drag-handle"
      icon="reorder-three"
      label="Drag to reorder"
      color={colors.secondaryText}
      onPressIn={startDrag}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: spacing.sm },
  stackedCard: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stackedContent: { width: '100%', paddingHorizontal: spacing.md },
});
