import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { flushPromises } from '../../../../dev/fakes/fakeSystemTime';
import { createExpoNotifications } from '../expoNotifications';
import type { LocalNotification } from '../notifications';

jest.mock('expo-notifications', () => ({
  __esModule: true,
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
}));

const NOW_MS = 1_800_000_000_000;
const REST: LocalNotification = {
  id: 'rest',
  delayMs: 19_250,
  title: 'Rest',
  body: 'Randori',
  sound: 'restStart',
  vibrate: true,
};
const IS_ANDROID = Platform.OS === 'android';

function createFixture() {
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  const pending = new Map<string | undefined, ExpoNotifications.NotificationRequestInput>();
  const channels = new Map<string, object>();
  const state = { lastResponse: null as object | null, tap: () => {} };
  const library = {
    setNotificationHandler: jest.fn<void, [{ handleNotification: () => Promise<object> }]>(),
    getPermissionsAsync: jest.fn<Promise<object>, []>(),
    requestPermissionsAsync: jest.fn<Promise<object>, []>(),
    setNotificationChannelAsync: (id: string, channel: object) =>
      Promise.resolve(channels.set(id, channel)),
    // Slower than a cancellation, which would overtake it without the queue.
    scheduleNotificationAsync: jest.fn(
      async (request: ExpoNotifications.NotificationRequestInput) => {
        await Promise.resolve();
        pending.set(request.identifier, request);
      },
    ),
    cancelScheduledNotificationAsync: (id: string) => Promise.resolve(pending.delete(id)),
    cancelAllScheduledNotificationsAsync: () => Promise.resolve(pending.clear()),
    dismissNotificationAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse: () => void (state.lastResponse = null),
    addNotificationResponseReceivedListener(listener: () => void) {
      state.tap = listener;
      return { remove: jest.fn() };
    },
  };
  Object.assign(ExpoNotifications, library);
  return { notifications: createExpoNotifications(), library, pending, channels, state, dateNow };
}

it('uses a trigger that keeps milliseconds, less the time spent in the queue', async () => {
  const { notifications, pending, dateNow } = createFixture();

  notifications.schedule(REST);
  dateNow.mockReturnValue(NOW_MS + 100);
  await flushPromises();

  expect(pending.get('rest')?.trigger).toEqual(
    IS_ANDROID
      ? { type: 'date', date: 1_800_000_019_250, channelId: 'restStart-vibrate-v1' }
      : { type: 'timeInterval', seconds: 19.15 },
  );
});

it.each([
  ['restStart', true, 'rest_start.wav', [0, 500, 150, 500]],
  ['restStart', false, 'rest_start.wav', undefined],
  [null, true, IS_ANDROID ? false : 'silence.wav', [0, 500, 150, 500]],
  [null, false, false, undefined],
] as const)('maps sound %s and vibrate %s to the content', async (sound, vibrate, ...expected) => {
  const { notifications, pending } = createFixture();

  notifications.schedule({ ...REST, sound, vibrate });
  await flushPromises();

  const content = pending.get('rest')?.content;
  expect([content?.sound, content?.vibrate]).toEqual(expected);
});

it('gives a silent notification a silent channel on Android', async () => {
  const { notifications, channels } = createFixture();

  notifications.schedule({ ...REST, sound: null, vibrate: false });
  await flushPromises();

  expect([...channels]).toMatchObject(
    IS_ANDROID ? [['silent-v1', { sound: null, enableVibrate: false }]] : [],
  );
});

it.each(['remove', 'removeAll'] as const)(
  'applies %s after an earlier schedule',
  async (method) => {
    const { notifications, pending } = createFixture();

    notifications.schedule(REST);
    notifications[method]('rest');
    await flushPromises();

    expect(pending.size).toBe(0);
  },
);

it('schedules the next notification after one fails', async () => {
  const { notifications, library, pending } = createFixture();
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));

  notifications.schedule(REST);
  notifications.schedule({ ...REST, id: 'work' });
  await flushPromises();

  expect([...pending.keys()]).toEqual(['work']);
});

it('presents a notification that arrives while the app is visible but inactive', async () => {
  const { library } = createFixture();

  const behaviour = await library.setNotificationHandler.mock.lastCall?.[0].handleNotification();

  expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

describe('permission', () => {
  it.each([
    ['granted', true, true, 'allowed'],
    ['undetermined', false, true, 'notAsked'],
    ['denied', false, true, 'notAsked'],
    ['denied', false, false, 'denied'],
    ['denied', true, true, 'denied'],
  ])(
    'maps status %s, granted %s, canAskAgain %s to %s',
    async (status, granted, canAskAgain, expected) => {
      const { notifications, library } = createFixture();
      library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

      expect(await notifications.getPermission()).toBe(expected);
    },
  );

  it('counts a failed query as denied', async () => {
    const { notifications, library } = createFixture();
    library.getPermissionsAsync.mockRejectedValue(new Error('query failed'));

    expect(await notifications.getPermission()).toBe('denied');
  });

  it('is requested after the Android channels exist', async () => {
    const { notifications, library, channels } = createFixture();
    let channelCountAtPrompt: number | undefined;
    library.requestPermissionsAsync.mockImplementation(() => {
      channelCountAtPrompt = channels.size;
      return Promise.resolve({ status: 'granted' });
    });

    await notifications.requestPermission();

    expect(channelCountAtPrompt).toBe(IS_ANDROID ? 4 : 0);
  });
});

describe('taps', () => {
  it('reports a tap while the app runs', () => {
    const { notifications, state } = createFixture();
    const listener = jest.fn();
    notifications.onTap(listener);

    state.tap();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the tap that launched the app once', () => {
    const { notifications, state } = createFixture();
    const listener = jest.fn();
    state.lastResponse = {};

    notifications.onTap(listener)();
    notifications.onTap(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
