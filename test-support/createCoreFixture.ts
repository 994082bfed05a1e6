import { createFakeAppLifecycle } from '../dev/fakes/fakeAppLifecycle';
import { createFakeHaptics } from '../dev/fakes/fakeHaptics';
import { createFakeKeyValueStore } from '../dev/fakes/fakeKeyValueStore';
import { createFakeSystemTime } from '../dev/fakes/fakeSystemTime';
import type { Segment } from '../src/domain/workout/segment';
import { startRunTicks } from '../src/effects/runTicks';
import { createScheduler } from '../src/services/scheduler';
import { createTimeSource } from '../src/services/timeSource';
import { createRecordStorage } from '../src/storage/recordStorage';
import { createMessageStore } from '../src/stores/messageStore';
import { createRunStore } from '../src/stores/runStore';
import { loadSettingsStore } from '../src/stores/settingsStore';
import { createViewStore } from '../src/stores/viewStore';

import { createRunRequest } from './segments';

/**
 * Builds the time services, storage and core stores on fakes, with the run ticking. It is for tests
 * of one store or effect, which pass it as both `services` and `stores`.
 */
export async function createCoreFixture(keyValueStore = createFakeKeyValueStore()) {
  const time = createFakeSystemTime();
  const appLifecycle = createFakeAppLifecycle();
  const timeSource = createTimeSource(time, appLifecycle);
  const scheduler = createScheduler(time, timeSource, appLifecycle);
  const storage = createRecordStorage(keyValueStore, timeSource);
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  const messageStore = createMessageStore(scheduler);
  const runStore = createRunStore({ timeSource, createId, messageStore }, null);
  startRunTicks({ scheduler }, { runStore });

  return {
    time,
    appLifecycle,
    timeSource,
    scheduler,
    keyValueStore,
    storage,
    createId,
    haptics: createFakeHaptics(),
    messageStore,
    runStore,
    settingsStore: await loadSettingsStore(storage, true),
    viewStore: createViewStore(),
    startRun: (...segments: Segment[]) => {
      runStore.getState().open(createRunRequest(...segments));
      runStore.getState().start();
    },
  };
}
