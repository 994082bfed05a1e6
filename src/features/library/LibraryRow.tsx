import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  describeSegments,
  getItemSegments,
  type LibraryItem,
} from '../../domain/library/libraryItem';
import { colors, sizes, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { Touchable } from '../../ui/Touchable';
import { useStores } from '../app/appContext';

import { getItemIcon } from './getItemIcon';
import { ItemSummary } from './ItemSummary';
import { SwipeableRow, type SwipeableRef } from './SwipeableRow';
import { useItemActions } from './useItemActions';
import { useOpenItem } from './useOpenItem';

interface LibraryRowProps {
  item: LibraryItem;
  onSwipeStart: (row: SwipeableRef) => void;
}

export const LibraryRow = memo(function LibraryRow({
  item,
  onSwipeStart,
}: LibraryRowProps): ReactElement {
  const { toggleFavourite } = useStores().libraryStore.getState();
  const { swipeActions, menuActions } = useItemActions(item);
  const openItem = useOpenItem();
  const showOverlay = useShowOverlay();
  const segments = getItemSegments(item);
  const showMenu = () => showOverlay(<MenuSheet title={item.name} items={menuActions} />);

  return (
    <SwipeableRow actions={swipeActions} onSwipeStart={onSwipeStart}>
      {(isSwiped) => (
        <View style={commonStyles.card}>
          <Touchable
            aria-label={`${item.name}, ${describeSegments(segments)}`}
            accessibilityActions={menuActions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              menuActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
            onPress={() => isSwiped || openItem(item)}
            onLongPress={() => isSwiped || showMenu()}
          >
            <ItemSummary
              name={item.name}
              segments={segments}
              icon={getItemIcon(item)}
              trailing={<View style={styles.starSpace} />}
            />
          </Touchable>
          <IconButton
            icon={item.favourite ? 'star' : 'star-outline'}
            label={`Star ${item.name}`}
            aria-selected={item.favourite}
            color={item.favourite ? colors.accent : colors.secondaryText}
            onPress={() => toggleFavourite(item.id)}
            style={styles.star}
          />
        </View>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  starSpace: { width: spacing.xxl + spacing.sm },
  // A sibling that overlaps the row, because screen readers cannot reach a nested control.
  star: { position: 'absolute', top: 0, right: 0, bottom: 18, width: sizes.largeTarget },
});
