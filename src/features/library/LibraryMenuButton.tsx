import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ListName } from '../../domain/library/libraryItem';
import { spacing } from '../../theme/tokens';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useLibraryStore, useStores } from '../app/appContext';

import { ImportSheet } from './ImportSheet';

interface LibraryMenuButtonProps {
  /** Receives a list to which an import added items. */
  onImported: (list: ListName) => void;
}

export function LibraryMenuButton({ onImported }: LibraryMenuButtonProps): ReactElement {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const { libraryTransfer } = useStores();
  const isEmpty = useLibraryStore((state) => state.workouts.length + state.exercises.length === 0);

  function showNotice(title: string, message: string): void {
    showOverlay(<Dialog title={title} message={message} dismissLabel="OK" />);
  }

  async function previewImport(): Promise<void> {
    const preview = await libraryTransfer.previewImport();
    if (preview.status === 'cancelled') return;
    if (preview.status === 'failed') return showNotice('Nothing was imported', preview.message);
    if (preview.plan.additionCount === 0) {
      return showNotice('Nothing new to import', 'You already have everything in this file.');
    }
    showOverlay(
      <ImportSheet incoming={preview.incoming} plan={preview.plan} onImported={onImported} />,
    );
  }

  async function exportLibrary(): Promise<void> {
    const error = await libraryTransfer.shareLibrary();
    if (error) showNotice('Nothing was exported', error);
  }

  const items: MenuItem[] = [
    {
      label: 'Browse templates',
      detail: 'Start from a ready-made class',
      icon: 'grid',
      onPress: () => navigation.navigate('Templates'),
    },
    {
      label: 'Import from a file',
      detail: 'Add a shared workout or a backup',
      icon: 'download',
      onPress: () => void previewImport(),
    },
    {
      label: 'Export library',
      detail: isEmpty ? 'Nothing to back up yet' : 'Back up everything in one file',
      icon: 'share',
      disabled: isEmpty,
      onPress: () => void exportLibrary(),
    },
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Library options"
      onPress={() => showOverlay(<MenuSheet title="Library options" items={items} />)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm },
});
