import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULES } from '../../domain/match/ruleSets';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore } from '../app/appContext';

import { SIDE_COLORS } from './sideColors';
import { useBoardMetrics } from './useBoardMetrics';
import { useMatchControls } from './useMatchControls';

const DECISION_COLORS = { fill: colors.amber, onFill: colors.background };

/** Names the winner and the reason, or asks for the decision in a level match. */
export function ResultBar(): ReactElement | null {
  const { isSmall } = useWindowLayout();
  const { barHeight, nameText, labelText } = useBoardMetrics();
  const { newMatch, declareWinner } = useMatchControls();
  const { isShown, name, color, reason } = useMatchStore(({ board, match }) => {
    const winner = board.result && board[board.result.winner];
    return {
      isShown: board.stage === 'result' || board.stage === 'decision',
      name: winner?.name,
      color: winner?.color,
      reason: board.result?.reason ?? RULES[match.ruleSet].decisionName,
    };
  });
  const announcement = isShown ? `${name ? `${name} wins` : 'Level at time'}, ${reason}` : null;
  useAnnouncement(announcement);

  if (!announcement) return null;
  const { fill, onFill } = color ? SIDE_COLORS[color] : DECISION_COLORS;
  const { label, onPress } = name ? newMatch : declareWinner;
  const textProps = { isCompact: true, color: onFill, numberOfLines: 1 };
  return (
    <View style={[styles.bar, { height: barHeight, backgroundColor: fill }]}>
      {!isSmall && <Icon name={name ? 'trophy' : 'flag'} size={barHeight * 0.45} color={onFill} />}
      <View accessible aria-label={announcement} testID="match-result" style={styles.texts}>
        <View style={styles.title}>
          <Text {...textProps} variant={nameText}>
            {name ?? 'Level at time'}
          </Text>
          {name && (
            <Text {...textProps} variant={nameText} style={styles.verb}>
              {'\u00A0wins'}
            </Text>
          )}
        </View>
        <Text {...textProps} variant={labelText}>
          {reason}
        </Text>
      </View>
      <Button
        label={label}
        size="tile"
        textVariant={isSmall ? 'label' : labelText}
        variant={onFill === colors.white ? 'light' : 'raised'}
        onPress={onPress}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row' },
  verb: { flexShrink: 0 },
  action: {
    alignSelf: 'stretch',
    minHeight: sizes.minTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
