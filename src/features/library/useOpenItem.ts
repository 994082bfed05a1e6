import { useNavigation } from '@react-navigation/native';

import { isWorkout, type LibraryItem } from '../../domain/library/libraryItem';
import { isRunInProgress } from '../../domain/run/runState';
import { useStores } from '../app/appContext';
import { useRunLauncher } from '../run/useRunLauncher';

/** Returns a function that opens Run idle for an item, or returns to the item's run in progress. */
export function useOpenItem(): (item: LibraryItem) => void {
  const navigation = useNavigation();
  const { runStore } = useStores();
  const launchRun = useRunLauncher();

  return (item) => {
    const { id, name } = item;
    const { run } = runStore.getState();
    if (run?.plan.workoutId === id && isRunInProgress(run)) return navigation.navigate('Run');
    // An exercise runs as a workout of one segment.
    const segments = isWorkout(item) ? item.segments : [{ ...item.segment, label: name }];
    launchRun({ name, workoutId: id, segments }, { startsAtOnce: false });
  };
}
