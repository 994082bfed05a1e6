import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  describeSegments,
  getItemSegments,
  type LibraryItem,
} from '../../domain/library/libraryItem';
import { colors } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { ItemSummary } from '../library/ItemSummary';
import { useOpenItem } from '../library/useOpenItem';

const MAX_CARD_WIDTH = 264;
/** Leaves the edge of the next card in view when large text widens the cards. */
const MAX_WINDOW_FRACTION = 0.8;

export const FavouriteCard = memo(function FavouriteCard({
  item,
}: {
  item: LibraryItem;
}): ReactElement {
  const openItem = useOpenItem();
  const window = useWindowDimensions();
  const maxWidth = Math.min(MAX_CARD_WIDTH * window.fontScale, window.width * MAX_WINDOW_FRACTION);
  const segments = getItemSegments(item);
  return (
    <Touchable
      aria-label={`${item.name}, ${describeSegments(segments)}`}
      onPress={() => openItem(item)}
      style={[commonStyles.card, styles.card, { maxWidth }]}
    >
      <ItemSummary
        name={item.name}
        maxNameLines={2}
        segments={segments}
        trailing={<Icon name="play" size={18} color={colors.accent} />}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { minWidth: 196 },
});
