import { useState, type ReactElement } from 'react';

import type { WorkoutTemplate } from '../../domain/library/templates';
import { Button } from '../../ui/Button';
import { useServices, useStores } from '../app/appContext';
import { useShowWorkouts } from '../library/useShowWorkouts';

/** Saves a copy of `template` and shows it in the Library. */
export function AddTemplateButton({ template }: { template: WorkoutTemplate }): ReactElement {
  const showWorkouts = useShowWorkouts();
  const { libraryStore, messageStore } = useStores();
  // One ID for every press, so that a double tap adds one copy.
  const [workoutId] = useState(useServices().createId);

  function addCopy(): void {
    const { name } = libraryStore.getState().addTemplateCopy(template, workoutId);
    messageStore.getState().showToast(`Added ${name}`, 'success');
    showWorkouts();
  }

  return <Button label="Add to my workouts" icon="add" onPress={addCopy} />;
}
