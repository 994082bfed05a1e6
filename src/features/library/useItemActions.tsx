import { useNavigation } from '@react-navigation/native';

import { isWorkout, type LibraryItem } from '../../domain/library/libraryItem';
import { Dialog } from '../../ui/Dialog';
import type { MenuItem } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useStores } from '../app/appContext';

import { ExerciseSheet } from './ExerciseSheet';

interface ItemActions {
  swipeActions: MenuItem[];
  /** For the long-press menu and for screen readers. */
  menuActions: MenuItem[];
}

export function useItemActions(item: LibraryItem): ItemActions {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const { libraryStore, libraryTransfer, messageStore } = useStores();
  const { deleteItem, duplicateItem } = libraryStore.getState();
  const { showToast } = messageStore.getState();

  function openEditor(): void {
    if (isWorkout(item)) navigation.navigate('Builder', { workoutId: item.id });
    else showOverlay(<ExerciseSheet title="Edit exercise" draft={item} />);
  }

  function addCopy(): void {
    const copy = duplicateItem(item.id);
    if (copy) showToast(`Added ${copy.name}`, 'success');
  }

  async function shareItem(): Promise<void> {
    const error = await libraryTransfer.shareItem(item);
    if (error) showToast(error, 'error');
  }

  function confirmDelete(): void {
    const consequence = isWorkout(item)
      ? 'The workout and its segments will be removed.'
      : 'Workouts that use this exercise keep their copy.';
    showOverlay(
      <Dialog
        title={`Delete ${item.name}?`}
        message={`${consequence} This can't be undone.`}
        actions={[{ label: 'Delete', variant: 'destructive', onPress: () => deleteItem(item.id) }]}
      />,
    );
  }

  const edit: MenuItem = { label: 'Edit', icon: 'pencil', onPress: openEditor };
  const duplicate: MenuItem = { label: 'Duplicate', icon: 'copy', onPress: addCopy };
  const share: MenuItem = { label: 'Share', icon: 'share', onPress: () => void shareItem() };
  const remove: MenuItem = {
    label: 'Delete',
    icon: 'trash',
    isDestructive: true,
    onPress: confirmDelete,
  };
  return { swipeActions: [edit, duplicate, remove], menuActions: [edit, duplicate, share, remove] };
}
