import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MS_PER_SEC } from '../../domain/duration';
import type { BoundaryCue } from '../../domain/run/cues';
import { createSerialQueue } from '../serialQueue';

import { createChannel, getChannelId, SOUNDS, VIBRATION_PATTERN } from './channels';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationSignal,
} from './notifications';

const { PermissionStatus, SchedulableTriggerInputTypes } = ExpoNotifications;

/** Android 13 reports `denied` before its first prompt, so `canAskAgain` decides. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) return 'allowed';
  return canAskAgain && !granted ? 'notAsked' : 'denied';
}

/** An omitted sound is the system's default sound. iOS vibrates only along with a sound. */
function getSound({ sound, vibrate }: NotificationSignal): string | false {
  if (sound) return SOUNDS[sound].fileName;
  return vibrate && Platform.OS === 'ios' ? 'silence.wav' : false;
}

/** iOS truncates a date trigger to whole seconds, and Android truncates an interval trigger. */
function createTrigger(
  signal: NotificationSignal,
  dueWallTimeMs: number,
): ExpoNotifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    const channelId = getChannelId(signal);
    return { type: SchedulableTriggerInputTypes.DATE, date: dueWallTimeMs, channelId };
  }
  // iOS rejects an interval that is not positive.
  const seconds = Math.max(1, dueWallTimeMs - Date.now()) / MS_PER_SEC;
  return { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds };
}

export function createExpoNotifications(): Notifications {
  const enqueue = createSerialQueue();
  const createdChannelIds = new Set<string>();

  // Reached while the app is visible but inactive, such as under Control Centre. The app leaves
  // such a boundary to the notification, which the system would drop without a handler.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  async function ensureChannel(signal: NotificationSignal): Promise<void> {
    const channelId = getChannelId(signal);
    if (Platform.OS !== 'android' || createdChannelIds.has(channelId)) return;
    await ExpoNotifications.setNotificationChannelAsync(channelId, createChannel(signal));
    createdChannelIds.add(channelId);
  }

  async function showPrompt(): Promise<NotificationPermission> {
    for (const sound of Object.keys(SOUNDS) as BoundaryCue[]) {
      await ensureChannel({ sound, vibrate: true });
    }
    const request = { ios: { allowAlert: true, allowSound: true } };
    return toPermission(await ExpoNotifications.requestPermissionsAsync(request));
  }

  async function scheduleAt(notification: LocalNotification, dueWallTimeMs: number): Promise<void> {
    const { id, title, body, vibrate } = notification;
    await ensureChannel(notification);
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: getSound(notification),
        // Android silences content with neither a sound nor a pattern, whatever its channel says.
        ...(vibrate && { vibrate: VIBRATION_PATTERN }),
        interruptionLevel: 'timeSensitive',
      },
      trigger: createTrigger(notification, dueWallTimeMs),
    });
  }

  return {
    getPermission: () => ExpoNotifications.getPermissionsAsync().then(toPermission, () => 'denied'),
    requestPermission: () => showPrompt().catch(() => 'denied'),
    schedule(notification) {
      // Fixed now, so that the time spent in the queue does not delay the notification.
      const dueWallTimeMs = Date.now() + notification.delayMs;
      enqueue(() => scheduleAt(notification, dueWallTimeMs));
    },
    remove(id) {
      enqueue(() => ExpoNotifications.cancelScheduledNotificationAsync(id));
      enqueue(() => ExpoNotifications.dismissNotificationAsync(id));
    },
    removeAll() {
      enqueue(ExpoNotifications.cancelAllScheduledNotificationsAsync);
      enqueue(ExpoNotifications.dismissAllNotificationsAsync);
    },
    onTap(listener) {
      function handleTap(): void {
        ExpoNotifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleTap);
      if (ExpoNotifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
