import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatValue, SEGMENT_FIELD_RANGES } from '../../domain/workout/limits';
import { colors } from '../../theme/tokens';
import { RowGroup } from '../../ui/Card';
import { useShowOverlay } from '../../ui/overlays';
import { PressableRow, Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useSettingsStore, useStores } from '../app/appContext';
import { KeypadSheet } from '../setup/KeypadSheet';

const PREP_TITLE = 'Default prep countdown';

const CLOCK_FORMATS = [
  { value: false, label: '12 h' },
  { value: true, label: '24 h' },
];

export function TimerSettings(): ReactElement {
  const showOverlay = useShowOverlay();
  const settings = useSettingsStore((state) => state.settings);
  const { updateSettings } = useStores().settingsStore.getState();

  function editDefaultPrep(): void {
    showOverlay(
      <KeypadSheet
        title={PREP_TITLE}
        range={SEGMENT_FIELD_RANGES.prepSec}
        initialValue={settings.defaultPrepSec}
        onConfirm={(defaultPrepSec) => updateSettings({ defaultPrepSec })}
      />,
    );
  }

  return (
    <Section title="Timer">
      <RowGroup>
        <PressableRow
          title={PREP_TITLE}
          value={formatValue(settings.defaultPrepSec, SEGMENT_FIELD_RANGES.prepSec)}
          onPress={editDefaultPrep}
        />
        <Row
          title="Clock format"
          trailing={
            <SegmentedControl
              options={CLOCK_FORMATS}
              value={settings.clock24h}
              onChange={(clock24h) => updateSettings({ clock24h })}
              style={styles.clockFormat}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  clockFormat: { width: 128, backgroundColor: colors.background },
});
