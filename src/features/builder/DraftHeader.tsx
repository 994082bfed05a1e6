import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '../../domain/formatCount';
import { spacing } from '../../theme/tokens';
import { RowGroup } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { InlineError } from '../../ui/InlineError';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';

import type { DraftStore } from './draftStore';

/** What precedes the segments. It holds both errors, so scrolling to the top shows either. */
export function DraftHeader({ draftStore }: { draftStore: DraftStore }): ReactElement {
  const { name, segments, errors, setName } = useStore(draftStore);
  const isEmpty = segments.length === 0;
  return (
    <View style={styles.header}>
      <TextField
        label="Name"
        placeholder="Workout name"
        value={name}
        error={errors.name}
        onChangeText={setName}
      />
      <Section title={isEmpty ? 'Segments' : formatCount(segments.length, 'segment')}>
        <InlineError message={errors.segments} />
        {isEmpty && (
          <RowGroup>
            <View style={styles.emptyRow}>
              <Row
                title="No segments yet"
                detail="Add your warm-up, drills and rounds. The timer runs them in order."
                leading={<IconBadge icon="layers" />}
              />
            </View>
          </RowGroup>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  emptyRow: { paddingVertical: spacing.sm },
});
