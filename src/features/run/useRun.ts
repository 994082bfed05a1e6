import type { RunState } from '../../domain/run/runState';
import { useRunStore } from '../app/appContext';

/** Selects from the run, for a component that its parent renders only while there is one. */
export function useRun<Value>(selector: (run: RunState) => Value): Value {
  return useRunStore(({ run }) => {
    if (!run) throw new Error('useRun was called while run is null');
    return selector(run);
  });
}
