import { describeBoundary } from '../domain/run/describeBoundary';
import { isSamePosition } from '../domain/run/runState';
import type { Unsubscribe } from '../services/emitter';
import type { Services } from '../services/services';
import type { Stores } from '../stores/stores';

/** Tells a screen reader of each phase change, and of no tick within a phase. */
export function startScreenReaderPhases(
  { appLifecycle, screenReader }: Services,
  { runStore }: Stores,
): Unsubscribe {
  return runStore.subscribe(({ run }, { run: previous }) => {
    if (!run || !previous || run.status === 'idle' || !appLifecycle.isActive()) return;
    if (run.phase !== previous.phase || !isSamePosition(run, previous)) {
      screenReader.announce(describeBoundary(run));
    }
  });
}
