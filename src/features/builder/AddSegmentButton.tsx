import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../domain/formatCount';
import type { Segment } from '../../domain/workout/segment';
import { colors, radii, sizes } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useServices, useStores } from '../app/appContext';
import { ItemPickerSheet } from '../setup/ItemPickerSheet';
import { useModeMenuItems } from '../setup/useModeMenuItems';

import { SegmentEditor } from './SegmentEditor';

/** Offers the modes and the saved exercises. `onAdd` receives a segment with a new `id`. */
export function AddSegmentButton({ onAdd }: { onAdd: (segment: Segment) => void }): ReactElement {
  const showOverlay = useShowOverlay();
  const { createId } = useServices();
  const { libraryStore } = useStores();
  const modeItems = useModeMenuItems((segment) =>
    showOverlay(<SegmentEditor segment={segment} submitLabel="Add" onSubmit={onAdd} />),
  );

  function getExerciseItem(): MenuItem {
    const { exercises } = libraryStore.getState();
    const isEmpty = exercises.length === 0;
    return {
      label: 'Saved exercise',
      detail: isEmpty
        ? 'None in your library yet'
        : `${formatCount(exercises.length, 'exercise')} in your library`,
      icon: 'albums',
      disabled: isEmpty,
      onPress: () =>
        showOverlay(
          <ItemPickerSheet
            title="Saved exercises"
            items={exercises}
            onPick={({ name, segment }) => onAdd({ ...segment, id: createId(), label: name })}
          />,
        ),
    };
  }

  return (
    <Button
      label="Add segment"
      icon="add"
      variant="outline"
      color={colors.accent}
      onPress={() =>
        showOverlay(<MenuSheet title="Add segment" items={[...modeItems, getExerciseItem()]} />)
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.largeTarget,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderColor: colors.inactive,
  },
});
