import { useNavigation } from '@react-navigation/native';

import { ExerciseSheet } from './ExerciseSheet';
import type { ListName } from '../../domain/library/libraryItem';
import { describeSegment } from '../../domain/workout/describeSegment';
import { MODE_NAMES, TIMER_MODES, type Segment } from '../../domain/workout/segment';
import { MenuSheet } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useServices, useStores } from '../app/appContext';
import { MODE_ICONS } from '../setup/modeIcons';

/** Returns a function that opens the Builder, or asks for the mode of a new exercise. */
export function useCreateItem(list: ListName): () => void {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const { createId } = useServices();
  const { settingsStore } = useStores();

  function showExerciseSheet(segment: Segment): void {
    const title = `New ${MODE_NAMES[segment.mode]} exercise`;
    showOverlay(<ExerciseSheet title={title} draft={{ id: createId(), name: '', segment }} />);
  }

  return () => {
    if (list === 'workouts') return navigation.navigate('Builder', {});
    const { modeValues, settings } = settingsStore.getState();
    const items = TIMER_MODES.map((mode) => ({
      label: MODE_NAMES[mode],
      detail: describeSegment(modeValues[mode]),
      icon: MODE_ICONS[mode],
      onPress: () => showExerciseSheet({ ...modeValues[mode], prepSec: settings.defaultPrepSec }),
    }));
    showOverlay(<MenuSheet title="Pick a mode" items={items} />);
  };
}
