import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { matchesPreset, PRESETS } from '../../domain/workout/presets';
import type { Segment } from '../../domain/workout/segment';
import { spacing } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';

interface PresetChipsProps {
  segment: Segment;
  onChange: (segment: Segment) => void;
}

export function PresetChips({ segment, onChange }: PresetChipsProps): ReactElement | null {
  const presets = PRESETS[segment.mode];
  if (presets.length === 0) return null;
  return (
    // Gesture Handler's ScrollView still scrolls inside a sheet that can be dragged.
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          label={preset.label}
          isSelected={matchesPreset(segment, preset)}
          onPress={() => onChange({ ...segment, ...preset.values })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
