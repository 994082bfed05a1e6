import type { AppLifecycle } from '../services/appLifecycle';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { RecordStorage } from '../storage/recordStorage';
import type { MessageStore } from '../stores/messageStore';

const WRITE_FAILURE_TEXT = "Couldn't save. Free up some space on your phone.";

/** Reports failed writes, and retries them when the app enters or leaves the foreground. */
export function startWriteRetries(
  { appLifecycle }: { appLifecycle: AppLifecycle },
  { storage, messageStore }: { storage: RecordStorage; messageStore: MessageStore },
): Unsubscribe {
  return combineSubscriptions(
    storage.onWriteFailure(() => messageStore.getState().showToast(WRITE_FAILURE_TEXT, 'error')),
    appLifecycle.onActiveChange(storage.retryFailedWrites),
  );
}
