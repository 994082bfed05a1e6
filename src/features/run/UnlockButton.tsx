import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useServices } from '../app/appContext';

const UNLOCK_HOLD_MS = 800;

/** Stands in for the controls while they are locked. A screen reader unlocks without holding. */
export function UnlockButton({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);

  function unlockControls(): void {
    haptics.confirmTap();
    onUnlock();
  }

  return (
    <Touchable
      aria-label="Unlock controls"
      accessibilityActions={[{ name: 'activate', label: 'Unlock' }]}
      onAccessibilityAction={unlockControls}
      onAccessibilityTap={unlockControls}
      delayLongPress={UNLOCK_HOLD_MS}
      onLongPress={unlockControls}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[commonStyles.card, styles.button]}
    >
      <Icon name="lock-closed" size={34} color={colors.accent} />
      <Text isCompact variant="strong" style={commonStyles.centeredText}>
        {isHeld ? 'Keep holding' : 'Hold to unlock'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.sheet,
  },
});
