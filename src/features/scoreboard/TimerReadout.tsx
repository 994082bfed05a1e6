import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../domain/duration';
import { colors, radii, spacing } from '../../theme/tokens';
import { FittedText } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useMatchStore, useRunStore } from '../app/appContext';

import { getMatchCaption, getTrainingCaption } from './timerCaption';
import { useBoardMetrics } from './useBoardMetrics';
import { useMatchTimer } from './useMatchTimer';
import { useTimeSheets } from './useTimeSheets';

/** The time and its state. While the time can be changed, a tap on it opens the sheet for that. */
export function TimerReadout(): ReactElement {
  const { labelText } = useBoardMetrics();
  const { showMatchTime, showCorrection } = useTimeSheets();
  const stage = useMatchStore(({ board }) => board.stage);
  const { isTraining, canCorrectTime, canSetMatchSec, ...matchCaption } = useMatchTimer(
    (timer) => ({
      isTraining: timer.isTraining,
      canCorrectTime: timer.canCorrectTime,
      canSetMatchSec: timer.canSetMatchSec,
      ...getMatchCaption(timer, stage),
    }),
  );
  const trainingCaption = useRunStore(({ run }) =>
    isTraining && run ? getTrainingCaption(run) : null,
  );
  const { text, color } = trainingCaption ?? matchCaption;
  const isEditable = canCorrectTime || canSetMatchSec;

  return (
    <View style={styles.readout}>
      <TimerDigits color={color} />
      <View style={styles.caption}>
        <Text
          isCompact
          testID="match-timer-status"
          variant={labelText}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </Text>
        {isEditable && <Icon name="pencil" size={12} color={colors.secondaryText} />}
      </View>
      {isEditable && (
        // A sibling of the digits, which would remount and measure again inside a new parent.
        <Touchable
          aria-label={canCorrectTime ? 'Correct time' : 'Match time'}
          onPress={canCorrectTime ? showCorrection : showMatchTime}
          style={StyleSheet.absoluteFill}
        >
          {({ pressed }) => pressed && <View style={styles.pressed} />}
        </Touchable>
      )}
    </View>
  );
}

/** The only component that a tick of the timer renders. */
function TimerDigits({ color }: { color: string }): ReactElement {
  const [text, widestText] = useMatchTimer(({ displaySec, maxDisplaySec }) => [
    displaySec === null ? 'OFF' : formatDuration(displaySec),
    formatDuration(maxDisplaySec),
  ]);
  return <FittedText testID="match-time" text={text} widestText={widestText} color={color} />;
}

const styles = StyleSheet.create({
  readout: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingBottom: 0,
  },
  pressed: { flex: 1, borderRadius: radii.control, backgroundColor: colors.accentFill },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
