import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Side } from '../../domain/match/match';
import { getNameError } from '../../domain/name';
import { spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { NameSheet } from '../../ui/NameSheet';
import { useShowOverlay } from '../../ui/overlays';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore, useStores } from '../app/appContext';

import { SIDE_COLORS } from './sideColors';
import { ShidoCards, SideBadges } from './SideMarks';
import { SideScore } from './SideScore';
import { useBoardMetrics } from './useBoardMetrics';

/** One competitor's name, score and penalties, in the colour of their corner. */
export function SidePanel({ side }: { side: Side }): ReactElement {
  const { renameSide } = useStores().matchStore.getState();
  const showOverlay = useShowOverlay();
  const { isLandscape } = useWindowLayout();
  const { panelRadius, nameText } = useBoardMetrics();
  const { name, color, ruleSet } = useMatchStore(({ board, match }) => ({
    name: board[side].name,
    color: board[side].color,
    ruleSet: match.ruleSet,
  }));
  const { fill, onFill } = SIDE_COLORS[color];
  const shidoCards = ruleSet === 'judo' && <ShidoCards side={side} color={onFill} />;

  function submitName(nextName: string): string | null {
    const error = getNameError(nextName);
    if (!error) renameSide(side, nextName);
    return error;
  }

  return (
    <View style={[styles.panel, { backgroundColor: fill, borderRadius: panelRadius }]}>
      <View style={styles.header}>
        <Touchable
          aria-label={`Rename ${name}`}
          onPress={() =>
            showOverlay(<NameSheet title="Rename side" initialName={name} onSubmit={submitName} />)
          }
          style={[styles.name, !(isLandscape && shidoCards) && styles.centeredName]}
        >
          <Text isCompact variant={nameText} color={onFill} numberOfLines={1}>
            {name}
          </Text>
          <Icon name="pencil" size={15} color={onFill} />
        </Touchable>
        {isLandscape && shidoCards}
      </View>
      <SideScore side={side} color={onFill} />
      {!isLandscape && shidoCards}
      {(ruleSet === 'bjj' || ruleSet === 'karate') && <SideBadges side={side} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  centeredName: { justifyContent: 'center' },
});
