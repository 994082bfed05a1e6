import { createEmitter, type Unsubscribe } from '../services/emitter';
import type { KeyValueStore } from '../services/keyValueStore';
import type { TimeSource } from '../services/timeSource';

import { STORAGE_KEYS } from './keys';
import { parseRecord, serializeRecord, type RecordSchema } from './recordFormat';

/** Versioned, validated records on a key-value store. Writes are queued and land in order. */
export interface RecordStorage {
  /** Resolves to null when the record is missing or unreadable. Never rejects. */
  read: <Data>(key: string, schema: RecordSchema<Data>) => Promise<Data | null>;
  /** Rejects when the key-value store does. */
  listKeys: () => Promise<readonly string[]>;
  write: (key: string, data: unknown) => void;
  remove: (key: string) => void;
  retryFailedWrites: () => void;
  /** Reports each pass through the queue that left a write pending. */
  onWriteFailure: (listener: () => void) => Unsubscribe;
}

export function createRecordStorage(store: KeyValueStore, timeSource: TimeSource): RecordStorage {
  /** The latest text of each key that has not landed yet. Null is a removal. */
  const pendingWrites = new Map<string, string | null>();
  const unreadableKeys = new Set<string>();
  const writeFailures = createEmitter();
  let queue = Promise.resolve();
  let isFlushQueued = false;

  async function read<Data>(key: string, schema: RecordSchema<Data>): Promise<Data | null> {
    const text = await store.getItem(key).catch(() => undefined);
    if (text === null) return null;
    const data = text === undefined ? null : parseRecord(text, schema);
    if (data === null) unreadableKeys.add(key);
    return data;
  }

  /** Copies an unreadable value to a key of its own, so that the next write does not destroy it. */
  async function preserveUnreadableValue(key: string): Promise<void> {
    const text = await store.getItem(key);
    const copyKey = `${STORAGE_KEYS.unreadablePrefix}${key}/${timeSource.getWallTimeMs()}`;
    if (text !== null) await store.setItem(copyKey, text);
    unreadableKeys.delete(key);
  }

  async function flushPendingWrites(): Promise<void> {
    isFlushQueued = false;
    let hasFailed = false;
    for (const [key, text] of [...pendingWrites]) {
      try {
        if (unreadableKeys.has(key)) await preserveUnreadableValue(key);
        await (text === null ? store.removeItem(key) : store.setItem(key, text));
        if (pendingWrites.get(key) === text) pendingWrites.delete(key);
      } catch {
        hasFailed = true;
      }
    }
    if (hasFailed) writeFailures.emit();
  }

  function queueFlush(): void {
    if (isFlushQueued) return;
    isFlushQueued = true;
    queue = queue.then(flushPendingWrites);
  }

  function queueWrite(key: string, text: string | null): void {
    pendingWrites.set(key, text);
    queueFlush();
  }

  return {
    read,
    listKeys: () => store.getAllKeys(),
    write: (key, data) => queueWrite(key, serializeRecord(data)),
    remove: (key) => queueWrite(key, null),
    retryFailedWrites: queueFlush,
    onWriteFailure: writeFailures.subscribe,
  };
}
