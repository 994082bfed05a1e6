import type { Services } from '../services/services';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';
import { readRun } from '../storage/runRecords';

import { loadDeviceStore, type DeviceStore } from './deviceStore';
import { loadLibraryStore, type LibraryStore } from './libraryStore';
import { createLibraryTransfer, type LibraryTransfer } from './libraryTransfer';
import { loadMatchStore, type MatchStore } from './matchStore';
import { createMessageStore, type MessageStore } from './messageStore';
import { loadRoundAlertsStore, type RoundAlertsStore } from './roundAlertsStore';
import { createRunStore, type RunStore } from './runStore';
import { loadSettingsStore, type SettingsStore } from './settingsStore';
import { createViewStore, type ViewStore } from './viewStore';

export interface Stores {
  storage: RecordStorage;
  deviceStore: DeviceStore;
  libraryStore: LibraryStore;
  libraryTransfer: LibraryTransfer;
  matchStore: MatchStore;
  messageStore: MessageStore;
  roundAlertsStore: RoundAlertsStore;
  runStore: RunStore;
  settingsStore: SettingsStore;
  viewStore: ViewStore;
}

/** Creates every store with its stored data. */
export async function loadStores(services: Services): Promise<Stores> {
  const storage = createRecordStorage(services.keyValueStore, services.timeSource);
  const messageStore = createMessageStore(services.scheduler);
  const restoredRun = await readRun(storage, services.timeSource);
  const runStore = createRunStore({ ...services, messageStore }, restoredRun);

  const dependencies = { ...services, storage, messageStore, runStore };
  const [deviceStore, libraryStore, matchStore, roundAlertsStore, settingsStore] =
    await Promise.all([
      loadDeviceStore(dependencies),
      loadLibraryStore(dependencies),
      loadMatchStore(dependencies),
      loadRoundAlertsStore(dependencies),
      loadSettingsStore(storage, services.uses24HourClock),
    ]);

  return {
    storage,
    deviceStore,
    libraryStore,
    libraryTransfer: createLibraryTransfer(services, libraryStore),
    matchStore,
    messageStore,
    roundAlertsStore,
    runStore,
    settingsStore,
    viewStore: createViewStore(),
  };
}
