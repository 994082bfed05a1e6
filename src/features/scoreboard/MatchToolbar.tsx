import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { ClockChip } from '../device/ClockChip';

import { UndoButton } from './UndoButton';
import { useBoardMetrics } from './useBoardMetrics';
import { useMatchControls } from './useMatchControls';

export const LEAVE_LABEL = 'Leave scoreboard';

/**
 * Undo, the match controls that fit beside it, and a menu of the others. On a small phone in
 * portrait it is the header too.
 */
export function MatchToolbar({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const { isLandscape, isSmall, isTablet } = useWindowLayout();
  const { gap } = useBoardMetrics();
  const controls = useMatchControls();
  const isFullWidth = !isLandscape && !isSmall;
  const isLeaveInMenu = isLandscape && isSmall;
  const leave = {
    label: LEAVE_LABEL,
    icon: 'chevron-down',
    onPress: () => navigation.goBack(),
  } as const;
  const iconProps = { variant: 'raised', style: isTablet && styles.wideButton } as const;
  const tileProps = {
    variant: 'raised',
    size: 'tile',
    textVariant: isTablet ? 'strong' : 'caption',
    style: commonStyles.fill,
  } as const;

  function showMenu(): void {
    const items: MenuItem[] = [
      ...(isLeaveInMenu ? [leave] : []),
      ...(isFullWidth ? [] : [controls.changeRules, controls.swapSides, controls.resetScores]),
      controls.newMatch,
      controls.declareWinner,
      controls.matchTime,
      controls.correctTime,
    ];
    showOverlay(<MenuSheet title="More controls" items={items} />);
  }

  return (
    <View style={[commonStyles.buttonRow, { gap }, style]}>
      {isFullWidth && <Button {...tileProps} {...controls.resetScores} />}
      {isFullWidth && <Button {...tileProps} {...controls.swapSides} />}
      {!isFullWidth && !isLeaveInMenu && <IconButton {...iconProps} {...leave} />}
      {isSmall && !isLandscape && <ClockChip isHiddenWithoutClock />}
      <UndoButton />
      <IconButton
        {...iconProps}
        icon="ellipsis-horizontal"
        label="More controls"
        onPress={showMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wideButton: { width: 72 },
});
