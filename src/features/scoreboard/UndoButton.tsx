import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore, useStores } from '../app/appContext';

import { useBoardMetrics } from './useBoardMetrics';

/** Names what it takes back. */
export function UndoButton(): ReactElement {
  const { undo } = useStores().matchStore.getState();
  const { isTablet } = useWindowLayout();
  const { labelText } = useBoardMetrics();
  const description = useMatchStore(({ board }) => board.undoDescription);
  return (
    <Touchable
      aria-label={description ? `Undo ${description}` : 'Undo'}
      disabled={!description}
      onPress={undo}
      style={[commonStyles.card, styles.button]}
    >
      <View style={styles.title}>
        <Icon name="arrow-undo" size={isTablet ? 22 : 16} />
        <Text isCompact variant={isTablet ? labelText : 'label'} numberOfLines={1}>
          Undo
        </Text>
      </View>
      {description && (
        <Text
          isCompact
          variant={isTablet ? 'body' : 'caption'}
          color={colors.secondaryText}
          numberOfLines={1}
        >
          {description}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1.6,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.raisedSurface,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
