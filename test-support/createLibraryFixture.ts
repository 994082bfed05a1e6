import { createFakeFileExchange } from '../dev/fakes/fakeFileExchange';
import { createFakeKeyValueStore, type FakeKeyValueStore } from '../dev/fakes/fakeKeyValueStore';
import { writeLibrary } from '../dev/sampleLibrary';
import type { Library, LibraryItem } from '../src/domain/library/libraryItem';
import { loadLibraryStore } from '../src/stores/libraryStore';
import { createLibraryTransfer } from '../src/stores/libraryTransfer';

import { createCoreFixture } from './createCoreFixture';

/** Creates a key-value store that holds `library` and has no writes on record. */
export async function createStoreWith(library: Library): Promise<FakeKeyValueStore> {
  const keyValueStore = createFakeKeyValueStore();
  await writeLibrary(keyValueStore, library);
  keyValueStore.writtenKeys.length = 0;
  return keyValueStore;
}

/** Adds the library to the core fixture. A second call on one `keyValueStore` is a relaunch. */
export async function createLibraryFixture(keyValueStore?: FakeKeyValueStore) {
  const core = await createCoreFixture(keyValueStore);
  const fileExchange = createFakeFileExchange();
  const libraryStore = await loadLibraryStore(core);
  return {
    ...core,
    fileExchange,
    getLibrary: libraryStore.getState,
    transfer: createLibraryTransfer({ ...core, fileExchange }, libraryStore),
  };
}

export function getNames(items: LibraryItem[]): string[] {
  return items.map(({ name }) => name);
}
