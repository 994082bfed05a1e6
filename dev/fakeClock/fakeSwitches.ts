import type { BluetoothState } from '../../src/services/clockLink/clockLink';

/** The conditions that a test or the dev panel can impose on the fake clock and its link. */
export interface FakeSwitches {
  ackDelayMs: number;
  /** The clock neither applies nor answers frames. */
  isSilent: boolean;
  /** The clock applies the next frame, but its reply is lost. It then switches itself off. */
  shouldLoseNextAck: boolean;
  /** The next frame never reaches the clock. It then switches itself off. */
  shouldLoseNextFrame: boolean;
  /** Without power the link drops and the clock loses all state. */
  isPowered: boolean;
  protocolVersion: number;
  /** A request turns `undetermined` into `granted`. */
  permission: 'granted' | 'undetermined' | 'denied';
  isBluetoothOn: boolean;
  isLocationOn: boolean;
  isSupported: boolean;
  shouldFailScans: boolean;
  /** A second clock advertises, but is too far away to accept a connection. */
  isDistantClockOn: boolean;
}

export const DEFAULT_SWITCHES: Readonly<FakeSwitches> = {
  ackDelayMs: 50,
  isSilent: false,
  shouldLoseNextAck: false,
  shouldLoseNextFrame: false,
  isPowered: true,
  protocolVersion: 1,
  permission: 'granted',
  isBluetoothOn: true,
  isLocationOn: true,
  isSupported: true,
  shouldFailScans: false,
  isDistantClockOn: false,
};

export function getBluetoothState(switches: FakeSwitches): BluetoothState {
  if (!switches.isSupported) return 'unsupported';
  if (switches.permission === 'denied') return 'permissionDenied';
  if (switches.permission === 'undetermined') return 'permissionNeeded';
  return switches.isBluetoothOn ? 'ready' : 'poweredOff';
}
