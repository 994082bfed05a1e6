import { useNavigation } from '@react-navigation/native';

import type { RunDefinition } from '../../domain/run/runPlan';
import { useStores } from '../app/appContext';

import { useConfirmReplaceRun } from './useConfirmReplaceRun';

type TrainingRequest = Pick<RunDefinition, 'name' | 'workoutId' | 'segments'>;

type LaunchRun = (request: TrainingRequest, options: { startsAtOnce: boolean }) => void;

/** Returns a function that opens a training run and shows Run directly above the tabs. */
export function useRunLauncher(): LaunchRun {
  const navigation = useNavigation();
  const { runStore } = useStores();
  const confirmReplaceRun = useConfirmReplaceRun();

  return (request, { startsAtOnce }) => {
    // The second tap of a double tap arrives while the screen is already leaving.
    if (!navigation.isFocused()) return;
    confirmReplaceRun(() => {
      runStore.getState().open({ ...request, kind: 'training', fixedWarnSec: null });
      if (startsAtOnce) runStore.getState().start();
      navigation.navigate('Tabs', undefined, { pop: true });
      navigation.navigate('Run');
    });
  };
}
