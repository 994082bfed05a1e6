import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { motion, radii, sizes, spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../../ui/Button';
import { TouchGuard } from '../../ui/TouchGuard';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore, useRunStore, useStores } from '../app/appContext';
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
  const isFinished = useRunStore(({ run }) => run?.status === 'finished');
  const hasHold = useMatchStore(({ board }) => board.hold !== null);
  const hasEnded = isFinished && !hasHold;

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
    <View style={style}>
      <Button
        // The new key cancels a press that began before 0:00.
        key={String(hasEnded)}
        size="hero"
        textVariant={isTablet ? 'displayLarge' : 'displaySmall'}
        style={styles.button}
        {...getControlProps()}
      />
      {hasEnded && <TouchGuard durationMs={motion.lateTapMs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.largeTarget,
    gap: spacing.xs,
    paddingHorizontal: 0,
    borderRadius: radii.card,
  },
});
