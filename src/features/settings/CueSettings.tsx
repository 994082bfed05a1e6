import type { ReactElement } from 'react';

import { WARN_SEC_OPTIONS } from '../../domain/settings';
import { RowGroup } from '../../ui/Card';
import { MenuSheet } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { PressableRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSettingsStore, useStores } from '../app/appContext';

import { SoundsSheet } from './SoundsSheet';

const WARNING_TITLE = 'Warning before the end';

function formatWarning(warnSec: number): string {
  return warnSec === 0 ? 'Off' : `${warnSec} s`;
}

export function CueSettings(): ReactElement {
  const showOverlay = useShowOverlay();
  const settings = useSettingsStore((state) => state.settings);
  const { updateSettings } = useStores().settingsStore.getState();

  const warningItems = WARN_SEC_OPTIONS.map((warnSec) => ({
    label: formatWarning(warnSec),
    isSelected: warnSec === settings.warnSec,
    onPress: () => updateSettings({ warnSec }),
  }));

  return (
    <Section title="Sound and vibration">
      <RowGroup>
        <SwitchRow
          title="Beeps"
          isOn={settings.sound}
          onChange={(sound) => updateSettings({ sound })}
        />
        <PressableRow
          title={WARNING_TITLE}
          value={formatWarning(settings.warnSec)}
          onPress={() => showOverlay(<MenuSheet title={WARNING_TITLE} items={warningItems} />)}
        />
        <SwitchRow
          title="3-2-1 countdown"
          isOn={settings.countdownTicks}
          onChange={(countdownTicks) => updateSettings({ countdownTicks })}
        />
        <SwitchRow
          title="Announcements"
          detail={
            settings.sound ? 'Says the round, segment or station' : 'Turn on Beeps to hear them'
          }
          isOn={settings.announcements}
          onChange={(announcements) => updateSettings({ announcements })}
        />
        <SwitchRow
          title="Vibration"
          isOn={settings.vibrate}
          onChange={(vibrate) => updateSettings({ vibrate })}
        />
        <PressableRow title="Try the sounds" onPress={() => showOverlay(<SoundsSheet />)} />
      </RowGroup>
    </Section>
  );
}
