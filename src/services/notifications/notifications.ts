import type { BoundaryCue } from '../../domain/run/cues';
import type { Unsubscribe } from '../emitter';

/** `notAsked` means that the system can show its prompt. */
export type NotificationPermission = 'notAsked' | 'allowed' | 'denied';

export interface NotificationSignal {
  sound: BoundaryCue | null;
  vibrate: boolean;
}

export interface LocalNotification extends NotificationSignal {
  id: string;
  delayMs: number;
  title: string;
  body: string;
}

/** Local notifications. Changes take effect in the order of the calls, and no method rejects. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces any pending notification with the same `id`. */
  schedule: (notification: LocalNotification) => void;
  /** Removes one notification, pending or delivered. */
  remove: (id: string) => void;
  /** Removes every notification, including those of an earlier process. */
  removeAll: () => void;
  /** Reports each tap. If a tap launched the app, the first listener is called at once. */
  onTap: (listener: () => void) => Unsubscribe;
}
