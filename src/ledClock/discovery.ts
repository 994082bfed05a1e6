import type { BluetoothState, ClockLink, ScanOutcome } from '../services/clockLink/clockLink';
import type { Unsubscribe } from '../services/emitter';

import { callLink } from './callLink';
import { addAdvertisement, type FoundClock } from './foundClocks';

export interface DiscoveryState {
  /** `unchecked` until the user scans or a remembered clock is tried. */
  bluetooth: BluetoothState | 'unchecked';
  /** `starting` lasts while the permission prompt is open. */
  scanStatus: 'idle' | 'starting' | 'scanning' | ScanOutcome;
  foundClocks: readonly FoundClock[];
}

interface Discovery {
  /** Updates `bluetooth` without a permission request, and resolves to whether it is ready. */
  checkBluetooth: () => Promise<boolean>;
  scan: () => Promise<void>;
  stopScan: () => void;
}

export function isScanInProgress({ scanStatus }: DiscoveryState): boolean {
  return scanStatus === 'starting' || scanStatus === 'scanning';
}

/** Maintains the Bluetooth state and the scan results through `getState` and `setState`. */
export function createDiscovery(
  clockLink: ClockLink,
  getState: () => DiscoveryState,
  setState: (changes: Partial<DiscoveryState>) => void,
): Discovery {
  let stopLinkScan: Unsubscribe | undefined;

  function stopScan(): void {
    stopLinkScan?.();
    if (isScanInProgress(getState())) setState({ scanStatus: 'idle' });
  }

  async function updateBluetooth(getBluetooth: () => Promise<BluetoothState>): Promise<boolean> {
    // The library fails as a whole only where its native module or the hardware is missing.
    const bluetooth = (await callLink(getBluetooth)) ?? 'unsupported';
    if (bluetooth !== getState().bluetooth) setState({ bluetooth });
    if (bluetooth !== 'ready' && getState().scanStatus === 'scanning') stopScan();
    return bluetooth === 'ready';
  }

  function startLinkScan(): void {
    setState({ scanStatus: 'scanning' });
    try {
      stopLinkScan = clockLink.scan(
        (advertisement) => {
          const foundClocks = addAdvertisement(getState().foundClocks, advertisement);
          if (foundClocks !== getState().foundClocks) setState({ foundClocks });
        },
        (scanStatus) => setState({ scanStatus }),
      );
    } catch {
      setState({ scanStatus: 'failed' });
    }
  }

  return {
    stopScan,
    checkBluetooth: () => updateBluetooth(clockLink.getBluetoothState),
    async scan() {
      if (isScanInProgress(getState())) return;
      setState({ scanStatus: 'starting', foundClocks: [] });
      const isReady = await updateBluetooth(clockLink.requestPermission);
      if (getState().scanStatus !== 'starting') return;
      if (isReady) startLinkScan();
      else stopScan();
    },
  };
}
