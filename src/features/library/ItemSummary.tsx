import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeSegments } from '../../domain/library/libraryItem';
import type { Segment } from '../../domain/workout/segment';
import { colors, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import type { IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { Timeline } from '../timeline/Timeline';

/** In a narrower window, measured relative to the font scale, the name needs the icon's space. */
const MIN_WIDTH_WITH_ICON = 330;

interface ItemSummaryProps {
  name: string;
  maxNameLines?: number;
  segments: readonly Segment[];
  icon?: IconName;
  description?: string;
  trailing: ReactNode;
}

/** The content of a card for a workout, an exercise or a template. Not pressable itself. */
export function ItemSummary({
  name,
  maxNameLines,
  segments,
  icon,
  description,
  trailing,
}: ItemSummaryProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.summary}>
      <View style={commonStyles.row}>
        {icon && width / fontScale >= MIN_WIDTH_WITH_ICON && <IconBadge icon={icon} />}
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={maxNameLines}>
            {name}
          </Text>
          <Text variant="detail" color={colors.secondaryText}>
            {describeSegments(segments)}
          </Text>
        </View>
        {trailing}
      </View>
      {description && <Text variant="detail">{description}</Text>}
      <Timeline segments={segments} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md, padding: 14 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
