import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSearchable, searchItems } from '../../domain/library/itemLists';
import { describeSegments, isWorkout, type LibraryItem } from '../../domain/library/libraryItem';
import { describeSegment } from '../../domain/workout/describeSegment';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { useCloseOverlay } from '../../ui/overlays';
import { PressableRow } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { getItemIcon } from '../library/getItemIcon';

interface ItemPickerSheetProps<Item> {
  title: string;
  items: Item[];
  /** A button above the list. The sheet closes before this `onPress` or `onPick` runs. */
  createAction?: { label: string; onPress: () => void };
  onPick: (item: Item) => void;
}

/** Picks one saved workout or exercise. */
export function ItemPickerSheet<Item extends LibraryItem>({
  title,
  items,
  createAction,
  onPick,
}: ItemPickerSheetProps<Item>): ReactElement {
  const close = useCloseOverlay();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  function renderItem({ item }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <PressableRow
        title={item.name}
        detail={isWorkout(item) ? describeSegments(item.segments) : describeSegment(item.segment)}
        leading={<IconBadge icon={getItemIcon(item)} />}
        trailing={<Icon name="add" color={colors.accent} />}
        onPress={() => {
          close();
          onPick(item);
        }}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {createAction && (
        <Button
          label={createAction.label}
          icon="add"
          onPress={() => {
            close();
            createAction.onPress();
          }}
        />
      )}
      {isSearchable(items) && (
        <SearchField isInSheet label="Search" query={query} onChange={setQuery} />
      )}
    </View>
  );

  return (
    <Sheet
      title={title}
      list={
        <BottomSheetFlatList
          data={searchItems(items, query)}
          keyExtractor={({ id }: Item) => id}
          renderItem={renderItem}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <Text color={colors.secondaryText}>No name matches. Try another word.</Text>
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
});
