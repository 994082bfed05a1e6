import { useNavigation } from '@react-navigation/native';

import type { ListName } from '../../domain/library/libraryItem';
import { MODE_NAMES } from '../../domain/workout/segment';
import { MenuSheet } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useServices } from '../app/appContext';
import { useModeMenuItems } from '../setup/useModeMenuItems';

import { ExerciseSheet } from './ExerciseSheet';

/** Returns a function that opens the Builder, or asks for the mode of a new exercise. */
export function useCreateItem(list: ListName): () => void {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const { createId } = useServices();
  const modeItems = useModeMenuItems((segment) => {
    const title = `New ${MODE_NAMES[segment.mode]} exercise`;
    showOverlay(<ExerciseSheet title={title} draft={{ id: createId(), name: '', segment }} />);
  });

  return list === 'workouts'
    ? () => navigation.navigate('Builder', {})
    : () => showOverlay(<MenuSheet title="Pick a mode" items={modeItems} />);
}
