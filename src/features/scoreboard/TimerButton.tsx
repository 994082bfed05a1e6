import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../../ui/Button';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useStores } from '../app/appContext';
import { useConfirmReplaceRun } from '../run/useConfirmReplaceRun';

import { useMatchTimer } from './useMatchTimer';
import { useTimeSheets } from './useTimeSheets';

/** Starts and pauses the timer, or adds one to a Points match. */
export function TimerButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { startTimer, pauseTimer } = useStores().matchStore.getState();
  const { isTablet } = useWindowLayout();
  const { showMatchTime } = useTimeSheets();
  const confirmReplaceRun = useConfirmReplaceRun();
  const { control, hasTimer, wouldReplaceRun } = useMatchTimer((timer) => ({
    control: timer.control,
    hasTimer: timer.displaySec !== null,
    wouldReplaceRun: timer.wouldReplaceRun,
  }));

  function getControlProps(): ButtonProps {
    if (!hasTimer) return { label: 'Add timer', variant: 'secondary', onPress: showMatchTime };
    if (control === 'pause') {
      return { label: 'Pause', icon: 'pause', variant: 'light', onPress: pauseTimer };
    }
    if (!control) return { label: 'Start', icon: 'play', variant: 'secondary', disabled: true };
    const onPress = () => (wouldReplaceRun ? confirmReplaceRun(startTimer) : startTimer());
    return control === 'start'
      ? { label: 'Start', icon: 'play', onPress }
      : { label: 'Golden score', 'aria-label': 'Start golden score', onPress };
  }

  return (
    <Button
      size="hero"
      textVariant={isTablet ? 'displayLarge' : 'displaySmall'}
      style={[styles.button, style]}
      {...getControlProps()}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.largeTarget,
    gap: spacing.xs,
    paddingHorizontal: 0,
    borderRadius: radii.card,
  },
});
