import { Platform } from 'react-native';

import { flushPromises } from '../../../../dev/fakes/fakeSystemTime';
import { createBleFixture } from '../../../../test-support/createBleFixture';

const isAndroid = Platform.OS === 'android';

it('does not construct the manager for subscriptions or a disconnect', async () => {
  const { link, nativeModule } = createBleFixture();

  link.onBluetoothChange(jest.fn());
  await link.disconnect();

  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

it.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'poweredOff'],
  ['Resetting', 'poweredOff'],
  ['Unauthorized', 'permissionDenied'],
  ['Unsupported', 'unsupported'],
])('reports the adapter state %s as %s', async (adapterState, expected) => {
  const { link, setAdapterState } = createBleFixture();

  setAdapterState(adapterState);

  expect(await link.getBluetoothState()).toBe(expected);
});

it('waits for an adapter state other than Unknown', async () => {
  const { link, setAdapterState } = createBleFixture();
  setAdapterState('Unknown');

  const request = link.requestPermission();
  await flushPromises();
  setAdapterState('Unauthorized');

  expect(await request).toBe('permissionDenied');
});

it('reports a change of the adapter state', async () => {
  const { link, setAdapterState } = createBleFixture();
  const listener = jest.fn();
  link.onBluetoothChange(listener);
  await link.getBluetoothState();

  setAdapterState('PoweredOff');

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('requests the runtime permissions of API %d, on Android only', async (apiLevel, expected) => {
  const { link, requestedPermissions } = createBleFixture({ apiLevel, isGranted: false });

  expect(await link.requestPermission()).toBe('ready');
  expect(requestedPermissions).toEqual(isAndroid ? expected : []);
});

if (isAndroid) {
  it('reports a missing permission without requesting it', async () => {
    const { link, requestedPermissions } = createBleFixture({ isGranted: false });

    expect(await link.getBluetoothState()).toBe('permissionNeeded');
    expect(requestedPermissions).toEqual([]);
  });

  it('keeps reporting a refused permission as denied', async () => {
    const { link } = createBleFixture({ isGranted: false, willGrant: false });

    expect(await link.requestPermission()).toBe('permissionDenied');
    expect(await link.getBluetoothState()).toBe('permissionDenied');
  });
}
