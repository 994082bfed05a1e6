import { isRunInProgress } from '../domain/run/runState';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Services } from '../services/services';
import type { Stores } from '../stores/stores';

/**
 * Withdraws the Undo offer when the view changes. Closes an idle or finished run with its view, and
 * the timer of a decided match whenever the Scoreboard is not shown.
 */
export function startViewExit(
  { scheduler }: Services,
  { viewStore, runStore, matchStore, messageStore }: Stores,
): Unsubscribe {
  function closeUnusedMatchTimer(): void {
    if (viewStore.getState().focusedView === 'scoreboard') return;
    const { board, closeTimer } = matchStore.getState();
    if (board.result || !isRunInProgress(runStore.getState().run)) closeTimer();
  }

  return combineSubscriptions(
    viewStore.subscribe(({ focusedView }, previous) => {
      if (focusedView === previous.focusedView) return;
      messageStore.getState().dismissUndo();
      const { run, close } = runStore.getState();
      if (previous.focusedView === 'run' && run && !isRunInProgress(run)) close();
      if (previous.focusedView === 'scoreboard') closeUnusedMatchTimer();
    }),
    matchStore.subscribe(({ board }, previous) => {
      // A hold can win off screen. The store pauses and corrects the timer after this call.
      if (previous.board.hold && board.result) scheduler.scheduleAfter(0, closeUnusedMatchTimer);
    }),
  );
}
