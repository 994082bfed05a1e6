import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSegment } from '../../domain/workout/describeSegment';
import { MODE_NAMES, TIMER_MODES } from '../../domain/workout/segment';
import { Section } from '../../ui/Section';
import { useSettingsStore } from '../app/appContext';
import { MODE_ICONS } from '../setup/modeIcons';

import { ModeTile } from './ModeTile';

export function ModeGrid(): ReactElement {
  const navigation = useNavigation();
  const modeValues = useSettingsStore((state) => state.modeValues);
  return (
    <Section title="Modes">
      <View style={styles.grid}>
        {TIMER_MODES.map((mode) => (
          <ModeTile
            key={mode}
            name={MODE_NAMES[mode]}
            detail={describeSegment(modeValues[mode])}
            icon={MODE_ICONS[mode]}
            isFeatured={mode === 'randori'}
            onPress={() => navigation.navigate('ModeSetup', { mode })}
          />
        ))}
        <ModeTile
          name="Scoreboard"
          detail="Points and penalties"
          icon="trophy"
          onPress={() => navigation.navigate('Scoreboard')}
        />
        <ModeTile
          name="Clock"
          detail="Time of day"
          icon="time"
          onPress={() => navigation.navigate('TimeOfDay')}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
