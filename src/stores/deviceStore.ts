import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createConnection,
  DISCONNECTED,
  type ClockIdentity,
  type ConnectionServices,
  type ConnectionState,
} from '../ledClock/connection';
import { createDiscovery, type DiscoveryState } from '../ledClock/discovery';
import type { AppLifecycle } from '../services/appLifecycle';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import {
  DEFAULT_DEVICE_SETTINGS,
  MAX_BRIGHTNESS,
  MIN_BRIGHTNESS,
  readDevice,
  writeDevice,
  type Device,
} from '../storage/deviceRecord';
import type { RecordStorage } from '../storage/recordStorage';

const BRIGHTNESS_DEBOUNCE_MS = 200;

export interface DeviceState extends DiscoveryState {
  connection: ConnectionState;
  /** Null until a clock has connected, and after `forget`. */
  device: Device | null;
  /** The slider's value. It reaches `device`, the clock and storage once it stops changing. */
  brightness: number;
  /** The only action that requests the Bluetooth permission. */
  scan: () => void;
  stopScan: () => void;
  connect: (clock: ClockIdentity) => void;
  /**
   * Tries the clock whose connection failed, or else the remembered one. Resolves to the state of
   * Bluetooth, which prevents the attempt unless it is `ready`.
   */
  retry: () => Promise<DiscoveryState['bluetooth']>;
  disconnect: () => void;
  forget: () => void;
  setBrightness: (brightness: number) => void;
  setBuzzer: (buzzer: boolean) => void;
  /** Tries the remembered clock now, in the foreground and when Bluetooth comes on. */
  startAutoReconnect: () => Unsubscribe;
}

export type DeviceStore = StoreApi<DeviceState>;

interface DeviceStoreDependencies extends ConnectionServices {
  appLifecycle: AppLifecycle;
  storage: RecordStorage;
}

export async function loadDeviceStore(services: DeviceStoreDependencies): Promise<DeviceStore> {
  const { appLifecycle, clockLink, scheduler, storage, timeSource } = services;
  const storedDevice = await readDevice(storage);
  let cancelBrightnessSave: Unsubscribe | undefined;

  return createStore<DeviceState>((set, get) => {
    const discovery = createDiscovery(clockLink, get, set);
    const connection = createConnection(services, (state) => {
      if (state.status === 'connected') rememberClock(state.clock, state.firmware);
      set({ connection: state });
    });

    function saveDevice(device: Device | null): void {
      set({ device });
      writeDevice(storage, device);
    }

    function updateDevice(changes: Partial<Device>): void {
      const { device } = get();
      if (device) saveDevice({ ...device, ...changes });
    }

    function rememberClock({ id, name }: ClockIdentity, firmware: string): void {
      const { brightness, device } = get();
      const lastConnectedAt = new Date(timeSource.getWallTimeMs()).toISOString();
      const { buzzer } = device ?? DEFAULT_DEVICE_SETTINGS;
      saveDevice({ id, name, lastConnectedAt, firmware, brightness, buzzer, autoReconnect: true });
    }

    /** Checks Bluetooth, then tries `getClock()`, which the user can have changed meanwhile. */
    async function connectIfReady(getClock: () => ClockIdentity | null): Promise<void> {
      const clock = (await discovery.checkBluetooth()) && getClock();
      if (clock) connection.connect({ id: clock.id, name: clock.name });
    }

    function getClockToReconnect(): ClockIdentity | null {
      const { device, connection: state } = get();
      if (state.status !== 'disconnected') return state.clock;
      return device?.autoReconnect ? device : null;
    }

    function refreshBluetooth(): void {
      // Checking would raise the iOS prompt for a user who has not asked for Bluetooth.
      if (get().bluetooth === 'unchecked' && !get().device?.autoReconnect) return;
      void connectIfReady(getClockToReconnect);
    }

    function handleActiveChange(isActive: boolean): void {
      if (isActive) refreshBluetooth();
      // Android's permission prompt also leaves the foreground, so a starting scan continues.
      else if (get().scanStatus === 'scanning') discovery.stopScan();
    }

    return {
      bluetooth: 'unchecked',
      scanStatus: 'idle',
      foundClocks: [],
      connection: DISCONNECTED,
      device: storedDevice,
      brightness: (storedDevice ?? DEFAULT_DEVICE_SETTINGS).brightness,
      scan: () => void discovery.scan(),
      stopScan: discovery.stopScan,
      connect({ id, name }) {
        discovery.stopScan();
        connection.connect({ id, name });
      },
      async retry() {
        await connectIfReady(() => get().connection.clock ?? get().device);
        return get().bluetooth;
      },
      disconnect() {
        const isRemembered = get().connection.clock?.id === get().device?.id;
        connection.disconnect();
        if (isRemembered) updateDevice({ autoReconnect: false });
      },
      forget() {
        connection.disconnect();
        saveDevice(null);
      },
      setBrightness(value) {
        const brightness = Math.min(MAX_BRIGHTNESS, Math.max(MIN_BRIGHTNESS, Math.round(value)));
        if (brightness === get().brightness) return;
        set({ brightness });
        cancelBrightnessSave?.();
        cancelBrightnessSave = scheduler.scheduleAfter(BRIGHTNESS_DEBOUNCE_MS, () =>
          updateDevice({ brightness }),
        );
      },
      setBuzzer: (buzzer) => updateDevice({ buzzer }),
      startAutoReconnect() {
        refreshBluetooth();
        return combineSubscriptions(
          appLifecycle.onActiveChange(handleActiveChange),
          clockLink.onBluetoothChange(refreshBluetooth),
          connection.dispose,
          () => cancelBrightnessSave?.(),
        );
      },
    };
  });
}
