import { reloadAppAsync } from 'expo';
import { useEffect, useReducer, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { KeyValueStore } from '../../src/services/keyValueStore';
import { spacing } from '../../src/theme/tokens';
import { Button } from '../../src/ui/Button';
import type { FakeClockLink } from '../fakeClock/fakeClockLink';
import { createSampleLibrary, writeLibrary } from '../sampleLibrary';

import { FaultSwitches } from './FaultSwitches';
import { FrameLog } from './FrameLog';
import { LedDisplay } from './LedDisplay';

export interface DevPanelProps {
  clockLink: FakeClockLink;
  keyValueStore: KeyValueStore;
}

/** The fake LED clock with its frame log and switches, in two columns where they fit. */
export function DevPanel({ clockLink, keyValueStore }: DevPanelProps): ReactElement {
  const [, refreshPanel] = useReducer((refreshCount: number) => refreshCount + 1, 0);
  useEffect(() => clockLink.subscribe(refreshPanel), [clockLink]);

  async function loadSampleLibrary(): Promise<void> {
    await writeLibrary(keyValueStore, createSampleLibrary());
    await reloadAppAsync();
  }

  return (
    <ScrollView contentContainerStyle={styles.columns}>
      <View style={styles.column}>
        <LedDisplay display={clockLink.getDisplay()} isConnected={clockLink.isConnected()} />
        <FrameLog frames={clockLink.frameLog} />
        <Button label="Drop the link" variant="secondary" onPress={clockLink.dropLink} />
        <Button
          label="Load sample library"
          variant="secondary"
          onPress={() => void loadSampleLibrary()}
        />
      </View>
      <View style={styles.column}>
        <FaultSwitches switches={clockLink.getSwitches()} onChange={clockLink.setSwitches} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg, padding: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: spacing.sm },
});
