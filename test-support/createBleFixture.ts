import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createFakeSystemTime } from '../dev/fakes/fakeSystemTime';
import { createBleClockLink } from '../src/services/clockLink/bleClockLink';

import { createMockBleNative } from './mockBleNative';

jest.mock('react-native-ble-plx/src/BleModule', () => ({
  BleModule: {},
  EventEmitter: jest.requireActual<{ NativeEventEmitter: unknown }>('react-native')
    .NativeEventEmitter,
}));

// The library keeps its manager as a singleton until it is destroyed.
afterEach(() => new BleManager().destroy());

export function createBleFixture({ apiLevel = 34, isGranted = true, willGrant = true } = {}) {
  const native = createMockBleNative();
  const { BleModule } = jest.requireMock<{ BleModule: object }>(
    'react-native-ble-plx/src/BleModule',
  );
  Object.assign(BleModule, native.nativeModule);

  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(() => Promise.resolve(isGranted));
  const requestedPermissions: string[] = [];
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation((permissions) => {
    requestedPermissions.push(...permissions);
    isGranted = willGrant;
    return Promise.resolve({} as Awaited<ReturnType<typeof PermissionsAndroid.requestMultiple>>);
  });

  const time = createFakeSystemTime();
  const link = createBleClockLink(time);
  const replies: string[] = [];
  const linkStates: string[] = [];
  link.onAck((reply) => replies.push(reply));
  link.onState((state) => linkStates.push(state));
  return { ...native, time, link, replies, linkStates, requestedPermissions };
}
