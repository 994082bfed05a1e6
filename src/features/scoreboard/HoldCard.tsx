import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { FittedText } from '../../ui/FittedText';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore } from '../app/appContext';

import { SIDE_COLORS } from './sideColors';
import { useBoardMetrics } from './useBoardMetrics';

/** The seconds of a judo hold, in the holder's colour. Renders nothing without a hold. */
export function HoldCard(): ReactElement | null {
  const { isLandscape } = useWindowLayout();
  const { barHeight, labelText, nameText } = useBoardMetrics();
  const hold = useMatchStore(
    ({ board }) =>
      board.hold && {
        name: board[board.hold.side].name,
        color: board[board.hold.side].color,
        isRunning: board.hold.isRunning,
      },
  );
  if (!hold) return null;

  const { fill, onFill } = SIDE_COLORS[hold.color];
  const layoutStyle = isLandscape ? styles.column : [styles.row, { height: barHeight }];
  return (
    <View accessible style={[styles.card, layoutStyle, { backgroundColor: fill }]}>
      <Text
        isCompact
        testID="hold-status"
        variant={isLandscape ? labelText : nameText}
        color={onFill}
        numberOfLines={1}
      >
        {hold.isRunning ? 'Hold' : 'Hold paused'} · {hold.name}
      </Text>
      <View style={isLandscape ? styles.columnDigits : styles.rowDigits}>
        <HoldDigits color={onFill} />
      </View>
    </View>
  );
}

/** The only component that a tick of the hold renders. */
function HoldDigits({ color }: { color: string }): ReactElement {
  const elapsedSec = useMatchStore(({ board }) => board.hold?.elapsedSec ?? 0);
  return <FittedText testID="hold-time" text={String(elapsedSec)} widestText="00" color={color} />;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  column: { flex: 0.8, padding: spacing.sm, paddingTop: spacing.xs },
  rowDigits: { width: '22%', alignSelf: 'stretch' },
  columnDigits: { flex: 1, alignSelf: 'stretch' },
});
