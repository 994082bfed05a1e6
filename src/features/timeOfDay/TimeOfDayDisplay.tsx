import { intlFormat } from 'date-fns/intlFormat';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWallTime } from './useWallTime';
import { formatTimeOfDay } from '../../domain/timeOfDay';
import { colors, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { FittedText } from '../../ui/FittedText';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useSettingsStore } from '../app/appContext';

export function TimeOfDayDisplay(): ReactElement {
  const date = useWallTime();
  const clock24h = useSettingsStore((state) => state.settings.clock24h);
  const { isLandscape } = useWindowLayout();
  const time = formatTimeOfDay(date, clock24h);

  return (
    <View style={styles.display}>
      <View style={isLandscape ? styles.landscapeTime : styles.portraitTime}>
        <FittedText
          testID="time-of-day"
          text={time}
          style={isLandscape ? styles.landscapeDigits : styles.portraitDigits}
        />
        <View style={isLandscape ? styles.landscapeSuffix : styles.portraitSuffix}>
          {!clock24h && (
            <FittedText
              text={lightFormat(date, 'a')}
              color={colors.secondaryText}
              style={styles.suffixText}
            />
          )}
          <FittedText
            testID="time-of-day-seconds"
            text={lightFormat(date, 'ss')}
            color={colors.accent}
            style={styles.suffixText}
          />
        </View>
      </View>
      <Text
        variant="heading"
        color={colors.secondaryText}
        style={[commonStyles.centeredText, styles.date]}
      >
        {intlFormat(date, { weekday: 'long', day: 'numeric', month: 'long' })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  landscapeTime: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.lg,
    aspectRatio: 3.6,
    maxWidth: '100%',
    alignSelf: 'center',
    width: '100%',
  },
  portraitTime: { gap: spacing.xxl },
  landscapeDigits: { flex: 6 },
  portraitDigits: { flex: 0, flexBasis: 'auto', width: '100%', aspectRatio: 2.6 },
  landscapeSuffix: { flex: 1, justifyContent: 'flex-end', gap: spacing.lg },
  portraitSuffix: { flexDirection: 'row-reverse', justifyContent: 'center', gap: spacing.lg },
  suffixText: { flex: 0, flexBasis: 'auto', width: 84, height: 60 },
  date: { textTransform: 'uppercase', letterSpacing: 2 },
});
