import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export type PickedFile =
  { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

/** Passes files to and from other apps. Dismissing the system's sheet never rejects. */
export interface FileExchange {
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Offers files of every type, and does not read one that is larger than `maxBytes`. */
  pickTextFile: (maxBytes: number) => Promise<PickedFile>;
}

/** The second tap of a double tap is rejected with one of these while the first sheet is open. */
const IN_PROGRESS_CODES: unknown[] = ['ERR_SHARING_IN_PROGRESS', 'ERR_PICKING_IN_PROGRESS'];

function ignoreInProgressError(error: { code?: unknown } & Error): null {
  if (IN_PROGRESS_CODES.includes(error.code)) return null;
  throw error;
}

async function shareJsonFile(fileName: string, text: string): Promise<void> {
  // On Android the receiving app may read the file after `shareAsync` resolves, so a file is
  // deleted by the next export and not by its own.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json' }).catch(ignoreInProgressError);
}

async function pickTextFile(maxBytes: number): Promise<PickedFile> {
  // `copyToCacheDirectory` would copy a file of any size before its size is known here.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false }).catch(
    ignoreInProgressError,
  );
  const asset = result?.assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const file = new File(asset.uri);
  try {
    if ((asset.size ?? file.size) > maxBytes) return { status: 'tooLarge' };
    return { status: 'picked', text: await file.text() };
  } finally {
    // The iOS picker returns a temporary copy. The Android picker returns the user's own file.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
}

export const fileExchange: FileExchange = { shareJsonFile, pickTextFile };
