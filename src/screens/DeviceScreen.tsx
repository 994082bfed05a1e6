import type { ReactElement } from 'react';

import { useDeviceStore } from '../features/app/appContext';
import { ClockCard } from '../features/device/ClockCard';
import { ClockChip } from '../features/device/ClockChip';
import { ClockSettings } from '../features/device/ClockSettings';
import { DeviceNotice } from '../features/device/DeviceNotice';
import { NearbyClocks } from '../features/device/NearbyClocks';
import { selectNotice } from '../features/device/selectors';
import { useStopScanOnBlur } from '../features/device/useStopScanOnBlur';
import { Screen, ScreenScroll } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function DeviceScreen(): ReactElement {
  const notice = useDeviceStore(selectNotice);
  useStopScanOnBlur();

  return (
    <Screen>
      <ScreenHeader title="Device" trailing={<ClockChip />} />
      {notice ? (
        <DeviceNotice {...notice} />
      ) : (
        <ScreenScroll>
          <ClockCard />
          <ClockSettings />
          <NearbyClocks />
        </ScreenScroll>
      )}
    </Screen>
  );
}
