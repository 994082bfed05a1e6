import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Side } from '../../domain/match/match';
import { colors, radii, sizes } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore } from '../app/appContext';

import { useBoardMetrics } from './useBoardMetrics';
import { useScoreAction } from './useScoreAction';

export function PointsControls({ side }: { side: Side }): ReactElement {
  const { isLandscape, isTablet } = useWindowLayout();
  const { gap } = useBoardMetrics();
  const addPoint = useScoreAction(side, 'point');
  const removePoint = useScoreAction(side, 'removePoint');
  const iconSize = isTablet ? 56 : 32;
  const columnStyle = { flex: 2.5, minHeight: 2 * sizes.largeTarget + gap };
  return (
    <View style={[commonStyles.fill, { gap }]}>
      <View style={[isLandscape ? styles.pointRow : columnStyle, { gap }]}>
        <IconButton
          {...addPoint}
          icon="add"
          iconSize={iconSize * 1.4}
          variant="raised"
          style={[styles.button, styles.addPoint]}
        />
        <IconButton
          {...removePoint}
          icon="remove"
          iconSize={iconSize}
          variant="raised"
          style={styles.button}
        />
      </View>
      <PenaltyStepper side={side} />
    </View>
  );
}

function PenaltyStepper({ side }: { side: Side }): ReactElement {
  const { isSmall, isLandscape, isTablet } = useWindowLayout();
  const { figureText } = useBoardMetrics();
  const addPenalty = useScoreAction(side, 'penalty');
  const removePenalty = useScoreAction(side, 'removePenalty');
  const penaltyCount = useMatchStore(({ board }) => board[side].penaltyCount);
  const name = useMatchStore(({ board }) => board[side].name);
  return (
    <View style={styles.stepper}>
      <IconButton {...removePenalty} icon="remove" variant="raised" style={styles.stepButton} />
      <View accessible aria-label={`${name}, Penalties ${penaltyCount}`} style={styles.penalties}>
        <Text
          allowFontScaling={false}
          variant={figureText}
          color={penaltyCount > 0 ? colors.amber : colors.text}
        >
          {penaltyCount}
        </Text>
        <Text
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
          variant={isTablet ? 'strong' : 'caption'}
          color={colors.secondaryText}
        >
          {isSmall && !isLandscape ? 'Pen.' : 'Penalties'}
        </Text>
      </View>
      <IconButton {...addPenalty} icon="add" variant="raised" style={styles.stepButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga adds an item's flex share to its minimum size, so this needs the same one as `stepper`.
  pointRow: { flex: 1, flexDirection: 'row-reverse', minHeight: sizes.largeTarget },
  button: { flex: 1, minWidth: sizes.largeTarget, minHeight: sizes.largeTarget },
  addPoint: { flex: 1.5 },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    minHeight: sizes.largeTarget,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  stepButton: { width: '31%', minWidth: sizes.largeTarget },
  penalties: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
