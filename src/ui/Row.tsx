import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme/tokens';

import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  titleColor?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A title with optional content on both sides. Not pressable itself. */
export function Row({ title, detail, titleColor, leading, trailing }: RowProps): ReactElement {
  return (
    <View style={[commonStyles.row, styles.row]}>
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color={colors.secondaryText}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

type PressableRowProps = RowProps &
  Omit<TouchableProps, 'children'> & {
    /** The current value, shown before the chevron that is the default `trailing`. */
    value?: string;
  };

export function PressableRow({
  title,
  detail,
  titleColor,
  leading,
  value,
  trailing = <ValueWithChevron value={value} />,
  ...props
}: PressableRowProps): ReactElement {
  return (
    <Touchable aria-label={[title, value, detail].filter(Boolean).join(', ')} {...props}>
      <Row {...{ title, detail, titleColor, leading, trailing }} />
    </Touchable>
  );
}

function ValueWithChevron({ value }: { value?: string }): ReactElement {
  return (
    <View style={styles.value}>
      {value ? <Text color={colors.secondaryText}>{value}</Text> : null}
      <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.largeTarget, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: 2 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '50%' },
});
