import { lightFormat } from 'date-fns/lightFormat';

import { getExportFileName } from '../domain/library/exportFileName';
import { planImport, type ImportPlan } from '../domain/library/importPlan';
import { isWorkout, type Library, type LibraryItem } from '../domain/library/libraryItem';
import type { FileExchange } from '../services/fileExchange';
import type { TimeSource } from '../services/timeSource';
import { MAX_FILE_BYTES, parseLibraryFile, serializeLibraryFile } from '../storage/libraryFile';

import type { LibraryStore } from './libraryStore';

const SHARE_FAILURE_TEXT = "Couldn't share the file. Check your phone's free space and try again.";
const READ_FAILURE_TEXT =
  "This file couldn't be read as text. Choose one that was shared from Roundhouse.";
const OVERSIZED_FILE_TEXT = 'This file is over 20 MB, too large to import.';

export type ImportPreview =
  | { status: 'cancelled' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; incoming: Library; plan: ImportPlan };

/** No function rejects. A share resolves to an error message for the user, or to null. */
export interface LibraryTransfer {
  shareLibrary: () => Promise<string | null>;
  shareItem: (item: LibraryItem) => Promise<string | null>;
  /** Opens the document picker and changes nothing. `importItems(incoming)` applies the result. */
  previewImport: () => Promise<ImportPreview>;
}

export function createLibraryTransfer(
  { fileExchange, timeSource }: { fileExchange: FileExchange; timeSource: TimeSource },
  libraryStore: LibraryStore,
): LibraryTransfer {
  async function shareFile(title: string, library: Library): Promise<string | null> {
    const { value: text, error } = serializeLibraryFile(library);
    if (error !== null) return error;
    return fileExchange.shareJsonFile(getExportFileName(title), text).then(
      () => null,
      () => SHARE_FAILURE_TEXT,
    );
  }

  return {
    shareLibrary() {
      const date = lightFormat(timeSource.getWallTimeMs(), 'yyyy-MM-dd');
      return shareFile(`backup ${date}`, libraryStore.getState());
    },
    shareItem(item) {
      // The recipient gets a new item, without the sender's star and history.
      const timestamp = new Date(timeSource.getWallTimeMs()).toISOString();
      const copy = { ...item, favourite: false, createdAt: timestamp, updatedAt: timestamp };
      const library = isWorkout(copy)
        ? { workouts: [{ ...copy, lastRunAt: null }], exercises: [] }
        : { workouts: [], exercises: [copy] };
      return shareFile(item.name, library);
    },
    async previewImport() {
      const file = await fileExchange.pickTextFile(MAX_FILE_BYTES).catch(() => null);
      if (file === null) return { status: 'failed', message: READ_FAILURE_TEXT };
      if (file.status === 'cancelled') return file;
      if (file.status === 'tooLarge') return { status: 'failed', message: OVERSIZED_FILE_TEXT };
      const { value: incoming, error } = parseLibraryFile(file.text);
      if (error !== null) return { status: 'failed', message: error };
      return { status: 'ready', incoming, plan: planImport(libraryStore.getState(), incoming) };
    },
  };
}
