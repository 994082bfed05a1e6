import { DeviceEventEmitter } from 'react-native';

/** The fields of a native device that the link reads. */
interface NativeDevice {
  id: string;
  name?: string | null;
  localName?: string | null;
  rssi?: number | null;
}

function encodeError(errorCode: number): string {
  return JSON.stringify({ errorCode });
}

/** Replaces only the native module, so the tests run the library's own JavaScript. */
export function createMockBleNative() {
  let adapterState = 'PoweredOn';
  let connectedId: string | null = null;
  let monitor: { transactionId: string; reject: (error: Error) => void } | undefined;

  function emitDisconnection(id: string): void {
    connectedId = null;
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
  }

  const nativeModule = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: () => Promise.resolve(),
    state: () => Promise.resolve(adapterState),
    startDeviceScan: jest.fn((_uuids: string[], _options: object) => Promise.resolve()),
    stopDeviceScan: jest.fn(() => Promise.resolve()),
    isDeviceConnected: (id: string) => Promise.resolve(connectedId === id),
    connectToDevice: jest.fn((id: string, _options: object) => {
      connectedId = id;
      return Promise.resolve({ id });
    }),
    cancelDeviceConnection: jest.fn((id: string) => {
      if (connectedId !== id) return Promise.reject(new Error(encodeError(205)));
      emitDisconnection(id);
      return Promise.resolve({ id });
    }),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn((id: string) =>
      Promise.resolve({ id }),
    ),
    servicesForDevice: () => Promise.resolve([]),
    monitorCharacteristicForDevice: jest.fn(
      (_id: string, _service: string, _characteristic: string, transactionId: string) =>
        new Promise((_resolve, reject) => {
          monitor = { transactionId, reject };
        }),
    ),
    cancelTransaction: () => monitor?.reject(new Error(encodeError(2))),
    writeCharacteristicForDevice: jest.fn(
      (_id: string, _service: string, _characteristic: string, _value: string) =>
        Promise.resolve({}),
    ),
  };

  return {
    nativeModule,
    emitDisconnection,
    createError: (errorCode: number) => new Error(encodeError(errorCode)),
    listWrittenChunks: () =>
      nativeModule.writeCharacteristicForDevice.mock.calls.map(([, , , value]) => atob(value)),
    setAdapterState(this: void, state: string) {
      adapterState = state;
      DeviceEventEmitter.emit('StateChangeEvent', state);
    },
    advertise: (device: NativeDevice) => DeviceEventEmitter.emit('ScanEvent', [null, device]),
    failScan: (errorCode: number) =>
      DeviceEventEmitter.emit('ScanEvent', [encodeError(errorCode), null]),
    failMonitor: (errorCode: number) => monitor?.reject(new Error(encodeError(errorCode))),
    notify: (bytes: string) =>
      DeviceEventEmitter.emit('ReadEvent', [null, { value: btoa(bytes) }, monitor?.transactionId]),
  };
}
