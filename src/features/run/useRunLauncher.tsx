import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RunDefinition } from '../../domain/run/runPlan';
import { isRunInProgress } from '../../domain/run/runState';
import { Dialog } from '../../ui/Dialog';
import { useShowOverlay } from '../../ui/overlays';
import { useStores } from '../app/appContext';

/** Returns a function that calls `onReplace`, after asking when that would end a run in progress. */
export function useConfirmReplaceRun(): (onReplace: () => void) => void {
  const { runStore } = useStores();
  const showOverlay = useShowOverlay();

  return useCallback(
    (onReplace) => {
      const { run } = runStore.getState();
      if (!run || !isRunInProgress(run)) return onReplace();
      showOverlay(
        <Dialog
          title="Replace the current timer?"
          message={`${run.plan.name} is still ${run.status}. Only one timer runs at a time.`}
          actions={[{ label: 'Replace timer', variant: 'destructive', onPress: onReplace }]}
        />,
      );
    },
    [runStore, showOverlay],
  );
}

type TrainingRequest = Pick<RunDefinition, 'name' | 'workoutId' | 'segments'>;

type LaunchRun = (request: TrainingRequest, options: { startsAtOnce: boolean }) => void;

/** Returns a function that opens a training run and shows Run directly above the tabs. */
export function useRunLauncher(): LaunchRun {
  const navigation = useNavigation();
  const { runStore } = useStores();
  const confirmReplaceRun = useConfirmReplaceRun();

  return useCallback(
    (request, { startsAtOnce }) =>
      confirmReplaceRun(() => {
        runStore.getState().open({ ...request, kind: 'training', fixedWarnSec: null });
        if (startsAtOnce) runStore.getState().start();
        navigation.navigate('Tabs', undefined, { pop: true });
        navigation.navigate('Run');
      }),
    [confirmReplaceRun, navigation, runStore],
  );
}
