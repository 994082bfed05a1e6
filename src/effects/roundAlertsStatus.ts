import type { AppLifecycle } from '../services/appLifecycle';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { RoundAlertsStore } from '../stores/roundAlertsStore';
import type { RunStore } from '../stores/runStore';

/** Follows the system's notification permission, and makes the offer due with the first run. */
export function startRoundAlertsStatus(
  { appLifecycle }: { appLifecycle: AppLifecycle },
  { runStore, roundAlertsStore }: { runStore: RunStore; roundAlertsStore: RoundAlertsStore },
): Unsubscribe {
  const { makeOfferDue, refreshPermission } = roundAlertsStore.getState();
  return combineSubscriptions(
    runStore.subscribe(({ cause }) => {
      if (cause === 'start') makeOfferDue();
    }),
    appLifecycle.onActiveChange((isActive) => {
      if (isActive) void refreshPermission();
    }),
  );
}
