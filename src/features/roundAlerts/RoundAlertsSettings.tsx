import type { ReactElement } from 'react';

import { areRoundAlertsOn } from '../../stores/roundAlertsStore';
import { colors } from '../../theme/tokens';
import { RowGroup } from '../../ui/Card';
import { PressableRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useRoundAlertsStore, useServices, useStores } from '../app/appContext';

import { useTurnOnRoundAlerts } from './useTurnOnRoundAlerts';

export function RoundAlertsSettings(): ReactElement {
  const { systemSettings } = useServices();
  const { turnOff } = useStores().roundAlertsStore.getState();
  const turnOn = useTurnOnRoundAlerts();
  const isOn = useRoundAlertsStore(areRoundAlertsOn);
  const isDenied = useRoundAlertsStore(({ permission }) => permission === 'denied');

  return (
    <Section title="When the phone is locked">
      <RowGroup>
        <SwitchRow
          title="Round alerts"
          detail={
            isDenied ? 'Notifications are off for Roundhouse' : 'A notification when a round ends'
          }
          isOn={isOn}
          onChange={isOn ? turnOff : turnOn}
        />
        {isDenied && (
          <PressableRow
            title="Open settings"
            titleColor={colors.accent}
            onPress={systemSettings.open}
          />
        )}
      </RowGroup>
    </Section>
  );
}
