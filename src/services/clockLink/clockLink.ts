import type { Unsubscribe } from '../emitter';

export type BluetoothState =
  'ready' | 'permissionNeeded' | 'permissionDenied' | 'poweredOff' | 'unsupported';

export interface Advertisement {
  id: string;
  name: string | null;
  /** In dBm. */
  rssi: number | null;
}

export type ScanOutcome = 'finished' | 'locationOff' | 'failed';

export type LinkState = 'connected' | 'disconnected';

/**
 * The transport to one LED clock at a time. It carries frames without interpreting them.
 * Subscribing never touches Bluetooth. Any other call can raise the iOS permission prompt.
 */
export interface ClockLink {
  getBluetoothState: () => Promise<BluetoothState>;
  requestPermission: () => Promise<BluetoothState>;
  /** Reports changes of the adapter, once another call has initialized Bluetooth. */
  onBluetoothChange: (listener: () => void) => Unsubscribe;
  /** Scans for a fixed time. Calling the result stops the scan without a call to `onEnd`. */
  scan: (
    onAdvertisement: (advertisement: Advertisement) => void,
    onEnd: (outcome: ScanOutcome) => void,
  ) => Unsubscribe;
  /** Resolves when frames can be sent. It replaces any other connection without an event. */
  connect: (deviceId: string) => Promise<void>;
  /** Ends the connection, or cancels the attempt in progress. */
  disconnect: () => Promise<void>;
  /**
   * Queues one frame. `createFrame` is called when the write begins, so the times in the frame do
   * not age in the queue. It returns null for a frame that is no longer needed.
   */
  send: (createFrame: () => string | null) => Promise<void>;
  /** Reports each complete reply, from its `$` up to but excluding its newline. */
  onAck: (listener: (reply: string) => void) => Unsubscribe;
  /** `disconnected` follows only `connected`, never a failed attempt. */
  onState: (listener: (state: LinkState) => void) => Unsubscribe;
}
