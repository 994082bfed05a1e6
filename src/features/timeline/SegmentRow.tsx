import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSegment } from '../../domain/workout/describeSegment';
import { getSegmentName, hasRounds, MODE_NAMES, type Segment } from '../../domain/workout/segment';
import { formatTotalDuration, getSegmentDuration } from '../../domain/workout/totals';
import { colors, sizes, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { MODE_ICONS } from '../setup/modeIcons';

/** The content of a segment in any list: icon, name, timing and duration. Not pressable itself. */
export function SegmentRow({ segment }: { segment: Segment }): ReactElement {
  const { isSmall } = useWindowLayout();
  const showsMode = segment.label !== '' && !hasRounds(segment.mode);
  return (
    <View style={[commonStyles.row, styles.row]}>
      {!isSmall && <IconBadge icon={MODE_ICONS[segment.mode]} />}
      <View style={commonStyles.fill}>
        <Text variant="strong" numberOfLines={2}>
          {getSegmentName(segment)}
        </Text>
        <Text variant="detail" color={colors.secondaryText}>
          {showsMode ? MODE_NAMES[segment.mode] : describeSegment(segment)}
        </Text>
      </View>
      <Text variant="displaySmall">{formatTotalDuration(getSegmentDuration(segment))}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.largeTarget, paddingVertical: spacing.md },
});
