import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListName } from '../../domain/library/libraryItem';
import { spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { SegmentedControl } from '../../ui/SegmentedControl';

const LIST_OPTIONS = [
  { value: 'workouts', label: 'Workouts' },
  { value: 'exercises', label: 'Exercises' },
] as const;

interface ListSelectorProps {
  list: ListName;
  onChange: (list: ListName) => void;
}

export function ListSelector({ list, onChange }: ListSelectorProps): ReactElement {
  return (
    <View style={[commonStyles.contentColumn, styles.selector]}>
      <SegmentedControl options={LIST_OPTIONS} value={list} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { paddingBottom: spacing.md },
});
