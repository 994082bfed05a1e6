import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValue, getRangeError, type ValueRange } from '../../domain/workout/limits';
import { appendDigits, MAX_ENTRY_LENGTH, parseEntry } from '../../domain/workout/valueEntry';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { InlineError } from '../../ui/InlineError';
import { useCloseOverlay } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useWindowLayout } from '../../ui/useWindowLayout';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', 'delete'],
];

interface KeypadSheetProps {
  title: string;
  range: ValueRange;
  /** Shown, and confirmed, until the first digit is entered. */
  initialValue: number;
  /** Receives only values within `range`. */
  onConfirm: (value: number) => void;
}

export function KeypadSheet({
  title,
  range,
  initialValue,
  onConfirm,
}: KeypadSheetProps): ReactElement {
  const close = useCloseOverlay();
  const { isLandscape, isSmall } = useWindowLayout();
  const [entry, setEntry] = useState('');
  const [error, setError] = useState<string | null>(null);
  const keyStyle = isLandscape || isSmall ? styles.smallKey : styles.key;

  function editEntry(nextEntry: string): void {
    setEntry(nextEntry);
    setError(null);
  }

  function confirmValue(value: number): void {
    const rangeError = getRangeError(value, range);
    if (rangeError) return setError(rangeError);
    close();
    onConfirm(value);
  }

  const actions = (
    <View style={commonStyles.buttonRow}>
      {range.canBeOff && (
        <Button
          label="Turn off"
          variant="secondary"
          onPress={() => confirmValue(0)}
          style={styles.turnOff}
        />
      )}
      <Button
        testID="keypad-confirm"
        label={range.unit === 'duration' ? 'Set time' : `Set ${title.toLowerCase()}`}
        onPress={() => confirmValue(entry === '' ? initialValue : parseEntry(entry, range))}
        style={styles.confirm}
      />
    </View>
  );

  return (
    <Sheet title={title}>
      <View style={isLandscape ? styles.sideBySide : styles.column}>
        <View style={[styles.column, isLandscape && styles.half]}>
          <View style={styles.readout}>
            <EntryText entry={entry} range={range} initialValue={initialValue} />
            <InlineError message={error} />
          </View>
          {isLandscape && actions}
        </View>
        <View style={[styles.column, isLandscape && styles.half]}>
          {KEY_ROWS.map((keys) => (
            <View key={keys[0]} style={commonStyles.buttonRow}>
              {keys.map((key) =>
                key === 'delete' ? (
                  <IconButton
                    key={key}
                    icon="backspace-outline"
                    label="Delete digit"
                    variant="raised"
                    disabled={entry === ''}
                    onPress={() => editEntry(entry.slice(0, -1))}
                    style={keyStyle}
                  />
                ) : (
                  <Button
                    key={key}
                    testID={`keypad-${key}`}
                    label={key}
                    variant="raised"
                    size="tile"
                    textVariant="displayMedium"
                    onPress={() => editEntry(appendDigits(entry, key, range))}
                    style={keyStyle}
                  />
                ),
              )}
            </View>
          ))}
        </View>
        {!isLandscape && actions}
      </View>
    </Sheet>
  );
}

type EntryTextProps = Pick<KeypadSheetProps, 'range' | 'initialValue'> & { entry: string };

/** Shows the entered digits in the accent colour, after the zeros that they will replace. */
function EntryText({ entry, range, initialValue }: EntryTextProps): ReactElement {
  let dimmed = entry === '' ? formatValue(initialValue, range) : '';
  let entered = entry;
  if (entry !== '' && range.unit === 'duration') {
    const digits = entry.padStart(MAX_ENTRY_LENGTH.duration, '0');
    const text = `${digits.slice(0, 2)}:${digits.slice(2)}`;
    const enteredLength = entry.length > 2 ? entry.length + 1 : entry.length;
    dimmed = text.slice(0, -enteredLength);
    entered = text.slice(-enteredLength);
  }
  useAnnouncement(entry && formatValue(parseEntry(entry, range), range));
  return (
    <Text variant="displayLarge" color={colors.accent} style={styles.entry}>
      <Text variant="displayLarge" color={colors.secondaryText} style={styles.entry}>
        {dimmed}
      </Text>
      {entered}
    </Text>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', gap: spacing.lg },
  half: { flex: 1 },
  readout: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  entry: { fontSize: 84 },
  key: { flex: 1, minHeight: 60 },
  smallKey: { flex: 1, minHeight: 48 },
  turnOff: { flex: 2 },
  confirm: { flex: 3 },
});
