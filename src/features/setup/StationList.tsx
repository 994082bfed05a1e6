import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/formatCount';
import { getNameError } from '../../domain/name';
import { MAX_COUNT } from '../../domain/workout/limits';
import type { Segment } from '../../domain/workout/segment';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { NameSheet } from '../../ui/NameSheet';
import { useShowOverlay } from '../../ui/overlays';
import { PressableRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TouchGuard } from '../../ui/TouchGuard';

interface StationListProps {
  segment: Segment;
  onChange: (segment: Segment) => void;
}

function getStationHint(stationCount: number, rounds: number): string {
  if (stationCount === 0) return 'Name what happens in each round, and the timer shows it.';
  if (stationCount === rounds) return 'One station for each round.';
  const outcome = stationCount < rounds ? 'the list repeats' : 'the last stations are left out';
  return `With ${formatCount(rounds, 'round')} in a set, ${outcome}.`;
}

export function StationList({ segment, onChange }: StationListProps): ReactElement {
  const showOverlay = useShowOverlay();
  const { stationNames } = segment;
  const stationCount = stationNames.length;
  const rounds = segment.rounds ?? 1;

  /** Adds a station when `stationIndex` is one past the end. */
  function editStation(stationIndex: number): void {
    function saveName(name: string): string | null {
      const error = getNameError(name);
      if (error) return error;
      const nextNames = [...stationNames];
      nextNames[stationIndex] = name;
      onChange({ ...segment, stationNames: nextNames });
      return null;
    }
    showOverlay(
      <NameSheet
        title={`Station ${stationIndex + 1}`}
        initialName={stationNames[stationIndex]}
        placeholder="Kettlebell swings"
        onSubmit={saveName}
      />,
    );
  }

  function removeStation(stationIndex: number): void {
    onChange({
      ...segment,
      stationNames: stationNames.filter((_, index) => index !== stationIndex),
    });
  }

  return (
    <Section title="Stations">
      {stationCount > 0 && (
        <View>
          <RowGroup>
            {stationNames.map((name, stationIndex) => (
              <View key={stationIndex} style={styles.station}>
                <PressableRow
                  title={name}
                  aria-label={`Rename ${name}`}
                  leading={
                    <Text variant="displaySmall" color={colors.accent}>
                      {stationIndex + 1}
                    </Text>
                  }
                  trailing={null}
                  onPress={() => editStation(stationIndex)}
                  style={commonStyles.fill}
                />
                <IconButton
                  icon="remove-circle-outline"
                  label={`Remove ${name}`}
                  color={colors.secondaryText}
                  onPress={() => removeStation(stationIndex)}
                />
              </View>
            ))}
          </RowGroup>
          <TouchGuard key={stationCount} />
        </View>
      )}
      <Button
        label="Add station"
        icon="add"
        variant="outline"
        color={colors.accent}
        disabled={stationCount >= MAX_COUNT}
        onPress={() => editStation(stationCount)}
      />
      <View style={commonStyles.spacedRow}>
        <Text variant="detail" color={colors.secondaryText}>
          {getStationHint(stationCount, rounds)}
        </Text>
        {stationCount > 1 && stationCount !== rounds && (
          <Button
            label={`Use ${stationCount} rounds`}
            variant="secondary"
            size="small"
            onPress={() => onChange({ ...segment, rounds: stationCount })}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  station: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});
