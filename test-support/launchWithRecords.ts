import { serializeRecord } from '../src/storage/recordFormat';

import { launchApp } from './app';
import { createFakePhone, type FakePhone } from './fakePhone';

/** Launches the app with `records` in its storage, by key. */
export function launchWithRecords(records: Record<string, unknown>): Promise<FakePhone> {
  const phone = createFakePhone();
  for (const [key, data] of Object.entries(records)) {
    phone.keyValueStore.values.set(key, serializeRecord(data));
  }
  return launchApp(phone);
}
