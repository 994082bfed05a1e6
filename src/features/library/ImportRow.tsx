import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportEntry } from '../../domain/library/importPlan';
import { describeSegments, getItemSegments, isWorkout } from '../../domain/library/libraryItem';
import { colors } from '../../theme/tokens';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const ACTION_TAGS = {
  add: { label: 'New', color: colors.green },
  rename: { label: 'Renamed', color: colors.amber },
  skip: { label: 'Skipped', color: colors.secondaryText },
} as const;

function describeEntry({ item, action }: ImportEntry): string {
  const kind = isWorkout(item) ? 'Workout' : 'Exercise';
  if (action === 'skip') return `${kind} · already saved`;
  if (action === 'rename') return `${kind} · was “${item.name}”`;
  return `${kind} · ${describeSegments(getItemSegments(item))}`;
}

export function ImportRow({ entry }: { entry: ImportEntry }): ReactElement {
  const { label, color } = ACTION_TAGS[entry.action];
  const detail = describeEntry(entry);
  return (
    <View accessible aria-label={`${entry.name}, ${label}, ${detail}`} style={styles.row}>
      <Row
        title={entry.name}
        titleColor={entry.action === 'skip' ? colors.secondaryText : colors.text}
        detail={detail}
        trailing={
          <Text isCompact variant="overline" color={color}>
            {label}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.border },
});
