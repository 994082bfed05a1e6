import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { WorkoutTemplate } from '../../domain/library/templates';
import { Button } from '../../ui/Button';
import { useServices, useStores } from '../app/appContext';

/** Saves a copy of `template` and shows it in the Library. */
export function AddTemplateButton({ template }: { template: WorkoutTemplate }): ReactElement {
  const navigation = useNavigation();
  const { libraryStore, messageStore } = useStores();
  // One ID for every press, so that a double tap adds one copy.
  const [workoutId] = useState(useServices().createId);

  function addCopy(): void {
    const { name } = libraryStore.getState().addTemplateCopy(template, workoutId);
    messageStore.getState().showToast(`Added ${name}`, 'success');
    navigation.navigate('Tabs', { screen: 'Library', params: { list: 'workouts' } }, { pop: true });
  }

  return <Button label="Add to my workouts" icon="add" onPress={addCopy} />;
}
