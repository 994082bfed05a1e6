import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Services } from '../services/services';
import type { Stores } from '../stores/stores';

/** Keeps the screen on while a timer runs, and while Clock mode or Scoreboard is open. */
export function startScreenAwake(
  { keepAwake }: Services,
  { runStore, viewStore }: Stores,
): Unsubscribe {
  let isEnabled = false;

  function updateKeepAwake(): void {
    const { focusedView } = viewStore.getState();
    const shouldEnable =
      runStore.getState().run?.status === 'running' ||
      focusedView === 'timeOfDay' ||
      focusedView === 'scoreboard';
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    keepAwake.setEnabled(isEnabled);
  }

  // Android keeps the tag of a destroyed activity, and sets no flag on a new window while it does.
  keepAwake.setEnabled(false);
  updateKeepAwake();
  return combineSubscriptions(
    runStore.subscribe(updateKeepAwake),
    viewStore.subscribe(updateKeepAwake),
  );
}
