import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileExchange } from '../fileExchange';

const mockFiles = new Map<string, string>();
const mockDirectories = new Set<string>();
const mockReadUris: string[] = [];

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri) || mockDirectories.has(this.uri);
    }
    get size() {
      return mockFiles.get(this.uri)?.length ?? 0;
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      mockDirectories.add(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      mockDirectories.delete(this.uri);
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
    write(text: string) {
      mockFiles.set(this.uri, text);
    }
    text() {
      mockReadUris.push(this.uri);
      return Promise.resolve(mockFiles.get(this.uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const PICKED_URI = Platform.OS === 'ios' ? 'file:///tmp/Inbox/class.bin' : 'content://documents/7';

function pickFile(text: string, size: number | undefined): void {
  mockFiles.set(PICKED_URI, text);
  const asset = { uri: PICKED_URI, name: 'class.bin', size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  mockFiles.clear();
  mockDirectories.clear();
  mockReadUris.length = 0;
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
  jest.mocked(getDocumentAsync).mockReset();
});

describe('sharing', () => {
  it('opens the share sheet with a JSON file in the cache', async () => {
    await fileExchange.shareJsonFile('Judo.json', '{}');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Judo.json', {
      mimeType: 'application/json',
    });
  });

  it('keeps only the latest file in the cache', async () => {
    await fileExchange.shareJsonFile('Judo.json', '1');
    await fileExchange.shareJsonFile('BJJ.json', '2');

    expect([...mockFiles]).toEqual([['file:///cache/exports/BJJ.json', '2']]);
  });

  it('ignores a second tap while the sheet is open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(createCodedError('ERR_SHARING_IN_PROGRESS'));

    await expect(fileExchange.shareJsonFile('Judo.json', '{}')).resolves.toBeUndefined();
  });

  it('rejects when sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValue(createCodedError('ERR_SHARING_FAILED'));

    await expect(fileExchange.shareJsonFile('Judo.json', '{}')).rejects.toThrow('SHARING_FAILED');
  });
});

describe('picking', () => {
  it('offers every type of file and makes no copy in the cache', async () => {
    pickFile('{}', 2);

    await fileExchange.pickTextFile(4);

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  it('reads a file of exactly the maximum size', async () => {
    pickFile('1234', 4);

    expect(await fileExchange.pickTextFile(4)).toEqual({ status: 'picked', text: '1234' });
  });

  it.each([5, undefined])(
    'refuses a larger file unread when its listed size is %s',
    async (size) => {
      pickFile('12345', size);

      expect(await fileExchange.pickTextFile(4)).toEqual({ status: 'tooLarge' });
      expect(mockReadUris).toEqual([]);
    },
  );

  it("deletes the temporary copy on iOS and keeps the user's file on Android", async () => {
    pickFile('{}', 2);

    await fileExchange.pickTextFile(4);

    expect(mockFiles.has(PICKED_URI)).toBe(Platform.OS === 'android');
  });

  it('reports a dismissed picker as cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileExchange.pickTextFile(4)).toEqual({ status: 'cancelled' });
  });

  it('ignores a second tap while the picker is open', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(createCodedError('ERR_PICKING_IN_PROGRESS'));

    expect(await fileExchange.pickTextFile(4)).toEqual({ status: 'cancelled' });
  });
});
