import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ListName } from '../../domain/library/libraryItem';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLibraryStore } from '../app/appContext';

import { ItemList } from './ItemList';
import { useCreateItem } from './useCreateItem';

const EMPTY_STATES = {
  workouts: {
    icon: 'layers',
    title: 'No saved workouts yet',
    message:
      'Put your warm-up, drills and rounds in order, then run the whole class with one button.',
  },
  exercises: {
    icon: 'barbell',
    title: 'No saved exercises yet',
    message: 'Save a timer you use often. Run it on its own, or add it to any workout.',
  },
} as const;

/** The rows of `list`, or its empty state. */
export function LibraryContent({ list }: { list: ListName }): ReactElement {
  const navigation = useNavigation();
  const items = useLibraryStore((state) => state[list]);
  const createItem = useCreateItem(list);
  const [newestItem] = items;

  // The key resets the search and the scroll position, either of which could hide a new item.
  if (newestItem) {
    return <ItemList key={newestItem.id} list={list} items={items} onCreate={createItem} />;
  }
  return (
    <EmptyState {...EMPTY_STATES[list]}>
      <Button label="Create" icon="add" onPress={createItem} />
      {list === 'workouts' && (
        <Button
          label="Browse templates"
          variant="outline"
          onPress={() => navigation.navigate('Templates')}
        />
      )}
    </EmptyState>
  );
}
