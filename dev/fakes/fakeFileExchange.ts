import type { FileExchange } from '../../src/services/fileExchange';

export interface FakeFileExchange extends FileExchange {
  sharedFiles: { fileName: string; text: string }[];
  /** The text of the file that the user picks. Null cancels the picker. */
  pickedText: string | null;
  isRejecting: boolean;
}

export function createFakeFileExchange(): FakeFileExchange {
  const exchange: FakeFileExchange = {
    sharedFiles: [],
    pickedText: null,
    isRejecting: false,
    shareJsonFile(fileName, text) {
      if (exchange.isRejecting) return Promise.reject(new Error(`${fileName} was not shared`));
      exchange.sharedFiles.push({ fileName, text });
      return Promise.resolve();
    },
    pickTextFile(maxBytes) {
      const text = exchange.pickedText;
      if (exchange.isRejecting) return Promise.reject(new Error('the picked file was not read'));
      if (text === null) return Promise.resolve({ status: 'cancelled' });
      const isTooLarge = new TextEncoder().encode(text).length > maxBytes;
      return Promise.resolve(isTooLarge ? { status: 'tooLarge' } : { status: 'picked', text });
    },
  };
  return exchange;
}
