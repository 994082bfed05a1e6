import type { ReactElement } from 'react';

import { colors } from '../../theme/tokens';
import { RowGroup } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { useShowOverlay } from '../../ui/overlays';
import { PressableRow } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { useDeviceStore, useStores } from '../app/appContext';

import { BrightnessRow } from './BrightnessRow';
import { selectIsRemembered } from './selectors';

/** Renders nothing unless the current clock is the remembered one, as a connected clock always is. */
export function ClockSettings(): ReactElement | null {
  const showOverlay = useShowOverlay();
  const { forget, setBuzzer } = useStores().deviceStore.getState();
  const { isRemembered, isConnected, isBuzzerOn } = useDeviceStore((state) => ({
    isRemembered: selectIsRemembered(state),
    isConnected: state.connection.status === 'connected',
    isBuzzerOn: state.device?.buzzer ?? false,
  }));
  if (!isRemembered) return null;

  function confirmForget(): void {
    showOverlay(
      <Dialog
        title="Forget this clock?"
        message="Roundhouse will stop connecting to it. You can scan for it again at any time."
        actions={[{ label: 'Forget', variant: 'destructive', onPress: forget }]}
      />,
    );
  }

  return (
    <RowGroup>
      {isConnected && <BrightnessRow />}
      {isConnected && <SwitchRow title="Buzzer" isOn={isBuzzerOn} onChange={setBuzzer} />}
      <PressableRow
        title="Forget this clock"
        titleColor={colors.redText}
        trailing={null}
        onPress={confirmForget}
      />
    </RowGroup>
  );
}
