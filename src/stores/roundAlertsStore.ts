import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isRunInProgress } from '../domain/run/runState';
import type {
  NotificationPermission,
  Notifications,
} from '../services/notifications/notifications';
import { STORAGE_KEYS } from '../storage/keys';
import type { RecordStorage } from '../storage/recordStorage';

import type { RunStore } from './runStore';

const preferencesSchema = v.object({
  isOptedIn: v.boolean(),
  /** The Home card is `due` from the first run until the user dismisses it or uses the switch. */
  offer: v.picklist(['notDue', 'due', 'closed']),
});

type Preferences = v.InferOutput<typeof preferencesSchema>;

export interface RoundAlertsState extends Preferences {
  permission: NotificationPermission;
  /** The boundaries that a notification signals, so that the app does not play their cues too. */
  signalledTimesMs: readonly number[];
  /** Prompts if the system has not asked yet. With a run in progress it refuses to prompt. */
  turnOn: () => Promise<'on' | 'denied' | 'runInProgress'>;
  turnOff: () => void;
  makeOfferDue: () => void;
  dismissOffer: () => void;
  refreshPermission: () => Promise<void>;
}

export type RoundAlertsStore = StoreApi<RoundAlertsState>;

interface RoundAlertsDependencies {
  storage: RecordStorage;
  notifications: Notifications;
  runStore: RunStore;
}

export function areRoundAlertsOn({ isOptedIn, permission }: RoundAlertsState): boolean {
  return isOptedIn && permission === 'allowed';
}

export function shouldOfferRoundAlerts(
  { offer, permission }: RoundAlertsState,
  hasRunInProgress: boolean,
): boolean {
  return offer === 'due' && permission !== 'denied' && !hasRunInProgress;
}

export async function loadRoundAlertsStore({
  storage,
  notifications,
  runStore,
}: RoundAlertsDependencies): Promise<RoundAlertsStore> {
  const [storedPreferences, initialPermission] = await Promise.all([
    storage.read(STORAGE_KEYS.roundAlerts, preferencesSchema),
    notifications.getPermission(),
  ]);

  return createStore<RoundAlertsState>((set, get) => {
    function savePreferences(changes: Partial<Preferences>): void {
      set(changes);
      const { isOptedIn, offer } = get();
      storage.write(STORAGE_KEYS.roundAlerts, { isOptedIn, offer });
    }

    return {
      isOptedIn: false,
      offer: 'notDue',
      ...storedPreferences,
      permission: initialPermission,
      signalledTimesMs: [],
      async turnOn() {
        const needsPrompt = get().permission === 'notAsked';
        if (needsPrompt && isRunInProgress(runStore.getState().run)) return 'runInProgress';
        // The opt-in outlasts a refusal, so allowing notifications in the system settings suffices.
        savePreferences({ isOptedIn: true, offer: 'closed' });
        if (needsPrompt) set({ permission: await notifications.requestPermission() });
        return areRoundAlertsOn(get()) ? 'on' : 'denied';
      },
      turnOff: () => savePreferences({ isOptedIn: false, offer: 'closed' }),
      makeOfferDue() {
        if (get().offer === 'notDue') savePreferences({ offer: 'due' });
      },
      dismissOffer: () => savePreferences({ offer: 'closed' }),
      refreshPermission: async () => set({ permission: await notifications.getPermission() }),
    };
  });
}
