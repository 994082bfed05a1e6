import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOSING_SHIDO_COUNT } from '../../domain/match/judo';
import type { Side } from '../../domain/match/match';
import { colors, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { useMatchStore } from '../app/appContext';

import { useBoardMetrics } from './useBoardMetrics';

/** One card for each possible shido, filled when it has been given. */
export function ShidoCards({ side, color }: { side: Side; color: string }): ReactElement {
  const { badgeFontSize } = useBoardMetrics();
  const shidoCount = useMatchStore(({ board }) => board[side].penaltyCount);
  const name = useMatchStore(({ board }) => board[side].name);
  const cardStyle = { width: badgeFontSize, height: badgeFontSize * 1.4, borderColor: color };
  return (
    <View accessible aria-label={`${name}, Shido ${shidoCount}`} style={styles.row}>
      {Array.from({ length: LOSING_SHIDO_COUNT }, (_, index) => (
        <View key={index} style={[styles.card, cardStyle, index < shidoCount && styles.given]} />
      ))}
    </View>
  );
}

/** BJJ's advantages and penalties, or karate's senshu and latest warning. */
export function SideBadges({ side }: { side: Side }): ReactElement {
  const { badgeFontSize } = useBoardMetrics();
  const { name, merit, penalty } = useMatchStore(({ board, match }) => {
    const { name, advantageCount, penaltyCount, hasSenshu, penaltyName } = board[side];
    return match.ruleSet === 'bjj'
      ? { name, merit: `Adv ${advantageCount}`, penalty: `Pen ${penaltyCount}` }
      : { name, merit: hasSenshu ? 'Senshu' : undefined, penalty: penaltyName };
  });

  function renderBadge(text: string | undefined, color: string): ReactElement | null {
    if (!text) return null;
    return (
      <View accessible aria-label={`${name}, ${text}`} style={styles.badge}>
        <Text
          variant="displaySmall"
          allowFontScaling={false}
          color={color}
          numberOfLines={1}
          style={{ fontSize: badgeFontSize }}
        >
          {text}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.row, { height: badgeFontSize * 1.6 }]}>
      {renderBadge(merit, colors.green)}
      {renderBadge(penalty, colors.amber)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
  card: { borderWidth: 1.5, borderRadius: spacing.xs },
  given: { backgroundColor: colors.amber },
  badge: {
    flexShrink: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 1,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
  },
});
