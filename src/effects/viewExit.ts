import { isRunInProgress } from '../domain/run/runState';
import type { Unsubscribe } from '../services/emitter';
import type { Services } from '../services/services';
import type { Stores } from '../stores/stores';

/** Withdraws the Undo offer when the view changes, and closes an idle or finished run with Run. */
export function startViewExit(
  _services: Services,
  { viewStore, runStore, messageStore }: Stores,
): Unsubscribe {
  return viewStore.subscribe(({ focusedView }, previous) => {
    if (focusedView === previous.focusedView) return;
    messageStore.getState().dismissUndo();
    const { run, close } = runStore.getState();
    if (previous.focusedView === 'run' && run && !isRunInProgress(run)) close();
  });
}
