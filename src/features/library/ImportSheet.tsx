import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import {
  describeAdditions,
  describeImport,
  listImportEntries,
} from '../../domain/library/describeImport';
import type { ImportEntry, ImportPlan } from '../../domain/library/importPlan';
import type { Library, ListName } from '../../domain/library/libraryItem';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { useCloseOverlay } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useStores } from '../app/appContext';

import { ImportRow } from './ImportRow';

/** More rows go into a virtualized list, in a sheet of fixed height. */
const MAX_FITTED_ROW_COUNT = 8;

interface ImportSheetProps {
  incoming: Library;
  plan: ImportPlan;
  onImported: (list: ListName) => void;
}

/** Shows what `plan` adds, renames and skips. Nothing changes until the user confirms. */
export function ImportSheet({ incoming, plan, onImported }: ImportSheetProps): ReactElement {
  const close = useCloseOverlay();
  const { libraryStore, messageStore } = useStores();
  const entries = listImportEntries(plan);
  const summary = <Text color={colors.secondaryText}>{describeImport(plan)}</Text>;

  function confirmImport(): void {
    close();
    libraryStore.getState().importItems(incoming);
    messageStore.getState().showToast(`Imported ${describeAdditions(plan)}`, 'success');
    onImported(plan.workouts.some(({ action }) => action !== 'skip') ? 'workouts' : 'exercises');
  }

  return (
    <Sheet
      title="Import from a file"
      footer={<Button label="Import" onPress={confirmImport} />}
      list={
        entries.length > MAX_FITTED_ROW_COUNT ? (
          <BottomSheetFlatList
            enableFooterMarginAdjustment
            data={entries}
            windowSize={5}
            renderItem={({ item }: ListRenderItemInfo<ImportEntry>) => <ImportRow entry={item} />}
            ListHeaderComponent={summary}
            ListHeaderComponentStyle={styles.summary}
            contentContainerStyle={styles.rows}
          />
        ) : undefined
      }
    >
      {summary}
      <View>
        {entries.slice(0, MAX_FITTED_ROW_COUNT).map((entry, entryIndex) => (
          <ImportRow key={entryIndex} entry={entry} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  rows: { paddingHorizontal: spacing.lg },
});
