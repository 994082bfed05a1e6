import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import { createEmitter } from '../emitter';

import type { BluetoothState, ClockLink } from './clockLink';

interface BleAdapter extends Pick<
  ClockLink,
  'getBluetoothState' | 'requestPermission' | 'onBluetoothChange'
> {
  /** Constructs the manager on the first call, because its constructor raises the iOS prompt. */
  getManager: () => BleManager;
}

const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'ready',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};

/** iOS has no runtime permission to check: its adapter reports `Unauthorized`. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= 31
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function hasRuntimePermissions(): Promise<boolean> {
  const checks = listRuntimePermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

/** Resolves to the first state other than `Unknown`, which lasts while the iOS prompt is open. */
function waitForKnownState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

export function createBleAdapter(onUnavailable: () => void): BleAdapter {
  const changes = createEmitter();
  let manager: BleManager | undefined;
  let hasRequestedPermission = false;

  function getManager(): BleManager {
    if (manager) return manager;
    manager = new BleManager();
    manager.onStateChange((state) => {
      if (state !== State.PoweredOn) onUnavailable();
      changes.emit();
    });
    return manager;
  }

  async function getBluetoothState(): Promise<BluetoothState> {
    if (!(await hasRuntimePermissions())) {
      return hasRequestedPermission ? 'permissionDenied' : 'permissionNeeded';
    }
    return BLUETOOTH_STATES[await waitForKnownState(getManager())] ?? 'poweredOff';
  }

  return {
    getManager,
    getBluetoothState,
    onBluetoothChange: changes.subscribe,
    async requestPermission() {
      if (!(await hasRuntimePermissions())) {
        await PermissionsAndroid.requestMultiple(listRuntimePermissions());
        hasRequestedPermission = true;
      }
      return getBluetoothState();
    },
  };
}
