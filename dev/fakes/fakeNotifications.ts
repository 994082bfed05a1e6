import { createEmitter, type Unsubscribe } from '../../src/services/emitter';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/services/notifications/notifications';
import type { SystemTime } from '../../src/services/systemTime';

interface TimedNotification extends LocalNotification {
  /** The external monotonic time of delivery. */
  dueAtMs: number;
}

export interface FakeNotifications extends Notifications {
  /** Set it to simulate a change in the system settings. */
  permission: NotificationPermission;
  /** The user's answer to the next prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  scheduleCount: number;
  /** Everything that was delivered, in order. An entry sounded unless its `sound` is null. */
  delivered: TimedNotification[];
  /** The delivered notifications that are still on the lock screen. */
  visibleIds: Set<string>;
  /** Lists the pending notifications, earliest first. */
  listPending: () => TimedNotification[];
  /** Without a listener, the tap is the one that launches the app. */
  tap: () => void;
}

export function createFakeNotifications(externalTime: SystemTime): FakeNotifications {
  const pending = new Map<string, { notification: TimedNotification; cancel: Unsubscribe }>();
  const taps = createEmitter();
  let hasUnhandledTap = false;

  function cancelPending(id: string): void {
    pending.get(id)?.cancel();
    pending.delete(id);
  }

  function deliver(notification: TimedNotification): void {
    pending.delete(notification.id);
    if (notifications.permission !== 'allowed') return;
    notifications.delivered.push(notification);
    notifications.visibleIds.add(notification.id);
  }

  const notifications: FakeNotifications = {
    permission: 'notAsked',
    promptAnswer: 'allowed',
    promptCount: 0,
    scheduleCount: 0,
    delivered: [],
    visibleIds: new Set(),
    getPermission: () => Promise.resolve(notifications.permission),
    requestPermission() {
      if (notifications.permission === 'notAsked') {
        notifications.promptCount += 1;
        notifications.permission = notifications.promptAnswer;
      }
      return notifications.getPermission();
    },
    schedule(request) {
      const notification = { ...request, dueAtMs: externalTime.getMonotonicMs() + request.delayMs };
      cancelPending(request.id);
      const cancel = externalTime.startTimeout(() => deliver(notification), request.delayMs);
      pending.set(request.id, { notification, cancel });
      notifications.scheduleCount += 1;
    },
    remove(id) {
      cancelPending(id);
      notifications.visibleIds.delete(id);
    },
    removeAll() {
      [...pending.keys()].forEach(cancelPending);
      notifications.visibleIds.clear();
    },
    onTap(listener) {
      function handleTap(): void {
        hasUnhandledTap = false;
        listener();
      }
      if (hasUnhandledTap) handleTap();
      return taps.subscribe(handleTap);
    },
    listPending: () =>
      [...pending.values()]
        .map(({ notification }) => notification)
        .sort((first, second) => first.dueAtMs - second.dueAtMs),
    tap() {
      hasUnhandledTap = true;
      taps.emit();
    },
  };
  return notifications;
}
