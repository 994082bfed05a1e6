import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScoreAction, Side } from '../../domain/match/match';
import { colors, sizes } from '../../theme/tokens';
import { Button, type ButtonProps } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import type { TextVariant } from '../../ui/Text';
import { TouchGuard } from '../../ui/TouchGuard';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore, useStores } from '../app/appContext';

import { SIDE_COLORS } from './sideColors';
import { useBoardMetrics } from './useBoardMetrics';
import { useScoreAction } from './useScoreAction';

interface GridButtonProps extends ButtonProps {
  side: Side;
  /** Whether a tap changes what the button does, so that a second tap has to be absorbed. */
  isToggle?: boolean;
}

/** Tinted with its side's colour, because in portrait the two sides' buttons form one grid. */
function GridButton({ side, isToggle, ...props }: GridButtonProps): ReactElement {
  const { isSmall, isLandscape, isTablet } = useWindowLayout();
  const { labelText, figureText } = useBoardMetrics();
  const { tint } = useMatchStore(({ board }) => SIDE_COLORS[board[side].color]);
  const hasLongLabels = useMatchStore(({ match }) => match.ruleSet === 'bjj');

  function getTextVariant(): TextVariant {
    if (props.label.startsWith('+')) return figureText;
    if (isTablet) return labelText;
    if (isSmall && (hasLongLabels || isLandscape)) return 'caption';
    return hasLongLabels ? 'detail' : 'label';
  }

  return (
    <View style={styles.tile}>
      <Button
        variant="raised"
        size="tile"
        textVariant={getTextVariant()}
        style={[commonStyles.fill, !props.variant && tint]}
        {...props}
      />
      {isToggle && <TouchGuard key={props.label} />}
    </View>
  );
}

export function ScoreButton({ side, action }: { side: Side; action: ScoreAction }): ReactElement {
  const control = useScoreAction(side, action);
  return (
    <GridButton side={side} {...control} color={action === 'penalty' ? colors.amber : undefined} />
  );
}

/** Starts a hold. During one, the holder's button ends it and the opponent's takes it over. */
export function HoldButton({ side }: { side: Side }): ReactElement {
  const { startHold, endHold, moveHold } = useStores().matchStore.getState();
  const { name, holderSide, isScoringOpen } = useMatchStore(({ board }) => ({
    name: board[side].name,
    holderSide: board.hold?.side,
    isScoringOpen: board.isScoringOpen,
  }));

  if (holderSide === side) {
    return (
      <GridButton
        side={side}
        isToggle
        label="End hold"
        aria-label={`End hold for ${name}`}
        variant="primary"
        onPress={endHold}
      />
    );
  }
  if (holderSide) {
    return (
      <GridButton
        side={side}
        isToggle
        label="Move hold"
        aria-label={`Move hold to ${name}`}
        onPress={moveHold}
      />
    );
  }
  return (
    <GridButton
      side={side}
      isToggle
      label="Hold"
      aria-label={`Hold for ${name}`}
      disabled={!isScoringOpen}
      onPress={() => startHold(side)}
    />
  );
}

/** Gives senshu to its side, or removes it from there. */
export function SenshuButton({ side }: { side: Side }): ReactElement {
  const { setSenshu } = useStores().matchStore.getState();
  const { name, hasSenshu, isScoringOpen } = useMatchStore(({ board }) => ({
    name: board[side].name,
    hasSenshu: board[side].hasSenshu,
    isScoringOpen: board.isScoringOpen,
  }));
  return (
    <GridButton
      side={side}
      isToggle
      label={hasSenshu ? 'Remove senshu' : 'Senshu'}
      aria-label={hasSenshu ? `Remove senshu from ${name}` : `Senshu for ${name}`}
      disabled={!isScoringOpen}
      onPress={() => setSenshu(hasSenshu ? null : side)}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, minWidth: sizes.largeTarget },
});
