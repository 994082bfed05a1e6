import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getMatchTimer, type MatchTimer } from '../../domain/match/matchTimer';
import { combineSubscriptions } from '../../services/emitter';
import { useStores } from '../app/appContext';

/** Selects from the timer, which derives from two stores. The results are compared shallowly. */
export function useMatchTimer<Value>(selector: (timer: MatchTimer) => Value): Value {
  const { matchStore, runStore } = useStores();
  const selectValue = useShallow(selector);
  const subscribe = useCallback(
    (onChange: () => void) =>
      combineSubscriptions(matchStore.subscribe(onChange), runStore.subscribe(onChange)),
    [matchStore, runStore],
  );
  return useSyncExternalStore(subscribe, () =>
    selectValue(getMatchTimer(matchStore.getState().match, runStore.getState().run)),
  );
}
