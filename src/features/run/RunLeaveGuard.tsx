import { useRunStore, useStores } from '../app/appContext';

import { useLeaveConfirmation } from './useLeaveConfirmation';

/** A component of its own, so that Start and Pause do not re-render the whole screen. */
export function RunLeaveGuard({ isLocked }: { isLocked: boolean }): null {
  const isRunning = useRunStore(({ run }) => run?.status === 'running');
  const { close } = useStores().runStore.getState();
  useLeaveConfirmation({ isRunning, isLocked, onStop: close });
  return null;
}
