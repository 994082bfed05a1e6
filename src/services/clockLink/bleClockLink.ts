import type { Subscription } from 'react-native-ble-plx';

import { createEmitter } from '../emitter';
import type { SystemTime } from '../systemTime';

import { createBleAdapter } from './bleAdapter';
import { createBleScanner } from './bleScanner';
import type { ClockLink, LinkState } from './clockLink';
import { createReplyBuffer } from './replyBuffer';
import { NOTIFY_CHARACTERISTIC_UUID, SERVICE_UUID, WRITE_CHARACTERISTIC_UUID } from './uuids';

/** Shorter than the 5 s between two reconnection attempts. */
const CONNECT_TIMEOUT_MS = 4500;

/** The payload of the default MTU. */
const CHUNK_LENGTH = 20;

interface Connection {
  deviceId: string;
  isEstablished: boolean;
  subscriptions: Subscription[];
  writeQueue: Promise<void>;
}

export function createBleClockLink(systemTime: SystemTime): ClockLink {
  const replies = createEmitter<string>();
  const linkStates = createEmitter<LinkState>();
  const { getManager, ...adapter } = createBleAdapter(() => void disconnect());
  let current: Connection | null = null;

  async function closeConnection(connection: Connection | null): Promise<void> {
    if (connection === null || connection !== current) return;
    current = null;
    connection.subscriptions.forEach((subscription) => subscription.remove());
    const cancellation = getManager().cancelDeviceConnection(connection.deviceId);
    if (connection.isEstablished) linkStates.emit('disconnected');
    // The library rejects when the device has already disconnected.
    await cancellation.catch(() => undefined);
  }

  function disconnect(): Promise<void> {
    return closeConnection(current);
  }

  function assertCurrent(connection: Connection): void {
    if (connection !== current) throw new Error(`connection to ${connection.deviceId} has ended`);
  }

  function subscribeToDevice(connection: Connection): void {
    const appendBytes = createReplyBuffer(replies.emit);
    connection.subscriptions = [
      getManager().onDeviceDisconnected(connection.deviceId, () => {
        void closeConnection(connection);
      }),
      getManager().monitorCharacteristicForDevice(
        connection.deviceId,
        SERVICE_UUID,
        NOTIFY_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          // An error ends the monitor, so no further reply could arrive on this connection.
          if (error) void closeConnection(connection);
          else if (connection === current) appendBytes(atob(characteristic?.value ?? ''));
        },
      ),
    ];
  }

  async function connect(deviceId: string): Promise<void> {
    const connection: Connection = {
      deviceId,
      isEstablished: false,
      subscriptions: [],
      writeQueue: Promise.resolve(),
    };
    if (current) current.isEstablished = false;
    const disconnection = disconnect();
    current = connection;
    try {
      // On Android the library cancels a device that is still connected, and rejects a second cancel.
      await disconnection;
      assertCurrent(connection);
      await getManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
      assertCurrent(connection);
      await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
      assertCurrent(connection);
      // Subscribing only now skips the disconnection event that Android emits for a failed attempt.
      subscribeToDevice(connection);
    } catch (error) {
      await closeConnection(connection);
      throw error;
    }
    connection.isEstablished = true;
    linkStates.emit('connected');
  }

  async function writeFrame(connection: Connection, frame: string): Promise<void> {
    for (let offset = 0; offset < frame.length; offset += CHUNK_LENGTH) {
      assertCurrent(connection);
      await getManager().writeCharacteristicWithResponseForDevice(
        connection.deviceId,
        SERVICE_UUID,
        WRITE_CHARACTERISTIC_UUID,
        btoa(frame.slice(offset, offset + CHUNK_LENGTH)),
      );
    }
  }

  function send(createFrame: () => string | null): Promise<void> {
    const connection = current;
    if (!connection?.isEstablished) return Promise.reject(new Error('no clock is connected'));
    const write = connection.writeQueue.then(() => writeFrame(connection, createFrame() ?? ''));
    connection.writeQueue = write.catch(() => undefined);
    return write;
  }

  return {
    ...adapter,
    scan: createBleScanner(getManager, systemTime),
    connect,
    disconnect,
    send,
    onAck: replies.subscribe,
    onState: linkStates.subscribe,
  };
}
