import type { Segment } from '../src/domain/workout/segment';
import { serializeRecord } from '../src/storage/recordFormat';
import { launchApp } from './app';
import { createFakePhone, type FakePhone } from './fakePhone';
import { createRunRecords } from './storedRun';

/** Launches the app on Run, with a run of `segments` that is paused at its start. */
export function launchWithRun(segments: Segment[]): Promise<FakePhone> {
  const phone = createFakePhone();
  for (const [key, data] of Object.entries(createRunRecords(segments))) {
    phone.keyValueStore.values.set(key, serializeRecord(data));
  }
  return launchApp(phone);
}
