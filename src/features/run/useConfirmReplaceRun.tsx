import { useCallback } from 'react';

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
