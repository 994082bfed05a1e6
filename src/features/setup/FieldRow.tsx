import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatValue,
  getFieldValue,
  SEGMENT_FIELD_RANGES,
  setFieldValue,
  type SegmentField,
} from '../../domain/workout/limits';
import type { Segment } from '../../domain/workout/segment';
import { stepValue } from '../../domain/workout/valueEntry';
import { colors, radii, spacing } from '../../theme/tokens';
import { useShowOverlay } from '../../ui/overlays';
import { RepeatButton } from '../../ui/RepeatButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useWindowLayout } from '../../ui/useWindowLayout';

import { KeypadSheet } from './KeypadSheet';

const FIELDS: Record<SegmentField, { label: string; testID: string; color: string }> = {
  durationSec: { label: 'Duration', testID: 'field-duration', color: colors.green },
  capSec: { label: 'Time cap', testID: 'field-cap', color: colors.green },
  workSec: { label: 'Work', testID: 'field-work', color: colors.green },
  restSec: { label: 'Rest', testID: 'field-rest', color: colors.red },
  rounds: { label: 'Rounds', testID: 'field-rounds', color: colors.secondaryText },
  prepSec: { label: 'Prep', testID: 'field-prep', color: colors.amber },
  setCount: { label: 'Sets', testID: 'field-sets', color: colors.secondaryText },
  interSetRestSec: { label: 'Set rest', testID: 'field-set-rest', color: colors.red },
};

interface FieldRowProps {
  segment: Segment;
  field: SegmentField;
  onChange: (segment: Segment) => void;
}

/** One numeric field: − and + around a value that opens the keypad. */
export function FieldRow({ segment, field, onChange }: FieldRowProps): ReactElement {
  const showOverlay = useShowOverlay();
  const { isSmall } = useWindowLayout();
  const { label, testID, color } = FIELDS[field];
  const range = SEGMENT_FIELD_RANGES[field];
  const value = getFieldValue(segment, field);
  const valueText = formatValue(value, range);
  const setValue = (nextValue: number) => onChange(setFieldValue(segment, field, nextValue));

  function renderStepButton(direction: 1 | -1): ReactElement {
    const nextValue = stepValue(value, direction, range);
    return (
      <RepeatButton
        icon={direction === 1 ? 'add' : 'remove'}
        label={`${direction === 1 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
        variant="raised"
        disabled={nextValue === value}
        onStep={() => setValue(nextValue)}
        style={!isSmall && styles.stepButton}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.label}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        <Text variant="strong">{label}</Text>
      </View>
      <View style={styles.stepper}>
        {renderStepButton(-1)}
        <Touchable
          testID={testID}
          aria-label={`${label}, ${valueText}`}
          onPress={() =>
            showOverlay(
              <KeypadSheet title={label} range={range} initialValue={value} onConfirm={setValue} />,
            )
          }
          style={[styles.value, isSmall && styles.smallValue]}
        >
          <Text
            allowFontScaling={false}
            variant={isSmall ? 'displayMedium' : 'displayLarge'}
            color={value === 0 ? colors.secondaryText : colors.text}
          >
            {valueText}
          </Text>
        </Touchable>
        {renderStepButton(1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The stepper wraps below the label when large text needs the width.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 11 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  stepper: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  stepButton: { width: 52, height: 52 },
  value: { width: 108, alignItems: 'center', justifyContent: 'center' },
  smallValue: { width: 76 },
});
