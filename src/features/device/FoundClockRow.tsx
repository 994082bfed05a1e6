import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FoundClock } from '../../ledClock/foundClocks';
import { colors, spacing } from '../../theme/tokens';
import { IconBadge } from '../../ui/IconBadge';
import { PressableRow } from '../../ui/Row';
import { useStores } from '../app/appContext';

/** The words for signal levels 1 to 4. */
const SIGNAL_WORDS = ['Weak', 'Fair', 'Good', 'Strong'];
const BAR_HEIGHTS = [8, 12, 16, 20];

export function FoundClockRow({ clock }: { clock: FoundClock }): ReactElement {
  const { connect } = useStores().deviceStore.getState();
  return (
    <PressableRow
      title={clock.name}
      detail={`${SIGNAL_WORDS[clock.signalLevel - 1]} signal`}
      accessibilityHint="Connects to this clock"
      onPress={() => connect(clock)}
      style={styles.row}
      leading={<IconBadge icon="tv-outline" />}
      trailing={
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, barIndex) => (
            <View
              key={height}
              style={[styles.bar, { height }, barIndex < clock.signalLevel && styles.filledBar]}
            />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: 2, backgroundColor: colors.inactive },
  filledBar: { backgroundColor: colors.text },
});
