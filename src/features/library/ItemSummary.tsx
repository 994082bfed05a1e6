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

/** Above this font scale, the name needs the width of the icon. */
const MAX_ICON_FONT_SCALE = 1.3;

interface ItemSummaryProps {
  name: string;
  segments: readonly Segment[];
  icon?: IconName;
  description?: string;
  trailing: ReactNode;
}

/** The content of a card for a workout, an exercise or a template. Not pressable itself. */
export function ItemSummary({
  name,
  segments,
  icon,
  description,
  trailing,
}: ItemSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.summary}>
      <View style={commonStyles.row}>
        {icon && fontScale <= MAX_ICON_FONT_SCALE && <IconBadge icon={icon} />}
        <View style={styles.texts}>
          <Text variant="strong">{name}</Text>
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
  texts: { flex: 1, gap: 2 },
});
