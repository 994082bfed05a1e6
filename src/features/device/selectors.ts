import type { ClockIdentity } from '../../ledClock/connection';
import type { DeviceState } from '../../stores/deviceStore';

import { BLUETOOTH_NOTICES, SCAN_NOTICES, type Notice } from './notices';

/** Returns the clock of the last connection attempt, or else the remembered one. */
export function selectCurrentClock({ connection, device }: DeviceState): ClockIdentity | null {
  return connection.clock ?? device;
}

export function selectIsRemembered(state: DeviceState): boolean {
  return state.device !== null && state.device.id === selectCurrentClock(state)?.id;
}

/** Returns the notice that replaces the content of the Device tab, if any. */
export function selectNotice(state: DeviceState): Notice | undefined {
  const hasClock = selectCurrentClock(state) !== null || state.foundClocks.length > 0;
  const scanNotice = hasClock ? undefined : SCAN_NOTICES[state.scanStatus];
  return BLUETOOTH_NOTICES[state.bluetooth] ?? scanNotice;
}
