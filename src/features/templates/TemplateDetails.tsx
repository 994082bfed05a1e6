import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/formatCount';
import type { WorkoutTemplate } from '../../domain/library/templates';
import { colors, spacing } from '../../theme/tokens';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SegmentRow } from '../timeline/SegmentRow';

/** The description and the segments of `template`, read-only. */
export function TemplateDetails({ template }: { template: WorkoutTemplate }): ReactElement {
  return (
    <>
      <Text color={colors.secondaryText}>{template.description}</Text>
      <Section title={formatCount(template.segments.length, 'segment')}>
        <RowGroup>
          {template.segments.map((segment) => (
            <View accessible key={segment.id}>
              <SegmentRow segment={segment} />
              {segment.stationNames.length > 0 && (
                <Text variant="detail" color={colors.secondaryText} style={styles.stations}>
                  {segment.stationNames.join(' · ')}
                </Text>
              )}
            </View>
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  stations: { paddingBottom: spacing.md },
});
