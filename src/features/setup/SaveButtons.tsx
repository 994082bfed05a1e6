import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Segment } from '../../domain/workout/segment';
import { Button } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import { NameSheet } from '../../ui/NameSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useServices, useStores } from '../app/appContext';

import { ItemPickerSheet } from './ItemPickerSheet';

/** Mode Setup's "Save as exercise" and "Add to workout". */
export function SaveButtons({ segment }: { segment: Segment }): ReactElement {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const { isSmall } = useWindowLayout();
  const { createId } = useServices();
  const { libraryStore, messageStore } = useStores();

  function askExerciseName(): void {
    // One ID for the whole prompt, so that a double tap saves one exercise.
    const id = createId();
    function saveExercise(name: string): string | null {
      const errors = libraryStore.getState().saveExercise({ id, name, segment });
      if (errors) return errors.name ?? errors.segments;
      messageStore.getState().showToast('Exercise saved to your library', 'success');
      return null;
    }
    showOverlay(
      <NameSheet title="Save as exercise" placeholder="Exercise name" onSubmit={saveExercise} />,
    );
  }

  function openBuilder(workoutId?: string): void {
    navigation.navigate('Builder', { workoutId, addedSegment: segment });
  }

  function pickWorkout(): void {
    const { workouts } = libraryStore.getState();
    if (workouts.length === 0) return openBuilder();
    showOverlay(
      <ItemPickerSheet
        title="Add to workout"
        items={workouts}
        createAction={{ label: 'New workout', onPress: openBuilder }}
        onPick={({ id }) => openBuilder(id)}
      />,
    );
  }

  const buttonProps = {
    variant: 'secondary',
    size: isSmall ? 'small' : 'medium',
    style: styles.button,
  } as const;
  return (
    <View style={[commonStyles.buttonRow, styles.buttons]}>
      <Button label="Save as exercise" onPress={askExerciseName} {...buttonProps} />
      <Button label="Add to workout" onPress={pickWorkout} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons stack when large text needs the width.
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '48%' },
});
