import { Platform } from 'react-native';
import { BleErrorCode, ScanMode, type BleManager } from 'react-native-ble-plx';

import type { Unsubscribe } from '../emitter';
import type { SystemTime } from '../systemTime';

import type { ClockLink, ScanOutcome } from './clockLink';
import { SERVICE_UUID } from './uuids';

const SCAN_DURATION_MS = 10_000;

/** Android rejects a sixth scan within 30 s. The extra second covers the delay of a native start. */
const MAX_SCANS_PER_WINDOW = 5;
const SCAN_WINDOW_MS = 31_000;

export function createBleScanner(
  getManager: () => BleManager,
  systemTime: SystemTime,
): ClockLink['scan'] {
  let recentStartsMs: number[] = [];
  let stopPreviousScan: Unsubscribe | undefined;

  function getStartDelayMs(): number {
    const oldestStartMs = recentStartsMs.at(-MAX_SCANS_PER_WINDOW);
    if (Platform.OS !== 'android' || oldestStartMs === undefined) return 0;
    return oldestStartMs + SCAN_WINDOW_MS - systemTime.getMonotonicMs();
  }

  return (onAdvertisement, onEnd) => {
    const manager = getManager();
    let cancelTimeout: Unsubscribe | undefined;
    let isStopped = false;

    function stopScan(): void {
      if (isStopped) return;
      isStopped = true;
      cancelTimeout?.();
      manager.stopDeviceScan().catch(() => undefined);
    }

    function endScan(outcome: ScanOutcome): void {
      if (isStopped) return;
      stopScan();
      onEnd(outcome);
    }

    function startScan(): void {
      recentStartsMs = [...recentStartsMs, systemTime.getMonotonicMs()].slice(
        -MAX_SCANS_PER_WINDOW,
      );
      cancelTimeout = systemTime.startTimeout(() => endScan('finished'), SCAN_DURATION_MS);
      manager
        .startDeviceScan([SERVICE_UUID], { scanMode: ScanMode.LowLatency }, (error, device) => {
          if (device) {
            const { id, localName, name, rssi } = device;
            // `name` is cached by the system, so it can be older than the advertised one.
            return onAdvertisement({ id, name: localName ?? name, rssi });
          }
          const isLocationOff = error?.errorCode === BleErrorCode.LocationServicesDisabled;
          endScan(isLocationOff ? 'locationOff' : 'failed');
        })
        .catch(() => endScan('failed'));
    }

    stopPreviousScan?.();
    stopPreviousScan = stopScan;
    const delayMs = getStartDelayMs();
    if (delayMs > 0) cancelTimeout = systemTime.startTimeout(startScan, delayMs);
    else startScan();
    return stopScan;
  };
}
