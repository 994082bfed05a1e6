import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { StackRoutes } from '../../navigation/routes';
import { useConfirmDiscard } from '../../ui/useConfirmDiscard';
import { useServices, useStores } from '../app/appContext';

import { createDraftStore, hasUnsavedChanges, type DraftStore } from './draftStore';

/** Creates the screen's draft, and asks before the screen is left with unsaved changes. */
export function useDraft({ workoutId, addedSegment }: StackRoutes['Builder']): DraftStore {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { createId } = useServices();
  const { libraryStore, messageStore } = useStores();

  const [draftStore] = useState(() => {
    const { workouts, saveWorkout } = libraryStore.getState();
    const workout = workouts.find(({ id }) => id === workoutId) ?? null;
    const store = createDraftStore(workout?.id ?? createId(), workout, saveWorkout);
    if (addedSegment) store.getState().putSegment({ ...addedSegment, id: createId() });
    return store;
  });

  usePreventRemove(useStore(draftStore, hasUnsavedChanges), ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    // Save and Run navigate before React renders the saved state, so the guard is still set.
    if (hasUnsavedChanges(draftStore.getState())) confirmDiscard(leaveScreen);
    else leaveScreen();
  });

  // The app has one Undo offer. The Builder neither shows another screen's nor leaves its own.
  useFocusEffect(
    useCallback(() => {
      const { dismissUndo } = messageStore.getState();
      dismissUndo();
      return dismissUndo;
    }, [messageStore]),
  );

  return draftStore;
}
