import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { isSearchable, searchItems } from '../../domain/library/itemLists';
import type { LibraryItem, ListName } from '../../domain/library/libraryItem';
import { colors, radii, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

import { LibraryRow } from './LibraryRow';
import { useSwipedRow } from './useSwipedRow';

const FAB_SIZE = 64;
const CREATE_LABELS: Record<ListName, string> = {
  workouts: 'New workout',
  exercises: 'New exercise',
};

interface ItemListProps {
  list: ListName;
  items: LibraryItem[];
  onCreate: () => void;
}

export function ItemList({ list, items, onCreate }: ItemListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchItems(items, query), [items, query]);
  const { setSwipedRow, closeSwipedRow } = useSwipedRow();
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<LibraryItem>) => (
      <LibraryRow item={item} onSwipeStart={setSwipedRow} />
    ),
    [setSwipedRow],
  );

  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));

  return (
    <View style={commonStyles.fill}>
      {isSearchable(items) && (
        <View style={commonStyles.contentColumn}>
          <SearchField label={`Search ${list}`} query={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={renderItem}
        windowSize={7}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={closeSwipedRow}
        ListEmptyComponent={<NoMatches list={list} />}
        contentContainerStyle={[commonStyles.contentColumn, styles.rows]}
      />
      <View style={[commonStyles.contentColumn, styles.fabColumn]}>
        <IconButton
          icon="add"
          label={CREATE_LABELS[list]}
          variant="primary"
          iconSize={32}
          onPress={onCreate}
          style={styles.fab}
        />
      </View>
    </View>
  );
}

/** Stays at the top of the list, where the keyboard does not cover it. */
function NoMatches({ list }: { list: ListName }): ReactElement {
  const title = `No matching ${list}`;
  useAnnouncement(title);
  return (
    <View accessible style={styles.noMatches}>
      <Text variant="heading" style={commonStyles.centeredText}>
        {title}
      </Text>
      <Text color={colors.secondaryText} style={commonStyles.centeredText}>
        Check the spelling, or try fewer words.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Each row has the side margins, so that a swipe moves it past them.
  rows: { gap: spacing.md, paddingHorizontal: 0, paddingBottom: FAB_SIZE + 2 * spacing.lg },
  noMatches: { gap: spacing.xs, padding: spacing.xxl },
  fabColumn: {
    position: 'absolute',
    bottom: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  fab: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: radii.sheet,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
});
