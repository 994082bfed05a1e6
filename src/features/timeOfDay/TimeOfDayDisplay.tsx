import { intlFormat } from 'date-fns/intlFormat';
import { lightFormat } from 'date-fns/lightFormat';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeOfDay } from '../../domain/timeOfDay';
import { colors, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { FittedText, getFittedAspectRatio } from '../../ui/FittedText';
import { Text } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useSettingsStore } from '../app/appContext';

import { useWallTime } from './useWallTime';

/** The width of the seconds beside the digits in landscape, as a multiple of the digits' height. */
const SUFFIX_WIDTH_RATIO = 0.5;

export function TimeOfDayDisplay(): ReactElement {
  const date = useWallTime();
  const clock24h = useSettingsStore((state) => state.settings.clock24h);
  const { isLandscape } = useWindowLayout();
  const time = formatTimeOfDay(date, clock24h);
  const aspectRatio = getFittedAspectRatio(time);
  const suffixStyle = isLandscape ? styles.sideSuffixText : styles.lowerSuffixText;

  return (
    <View style={styles.display}>
      <View
        style={
          isLandscape
            ? [styles.sideBySide, { aspectRatio: aspectRatio + SUFFIX_WIDTH_RATIO }]
            : styles.stacked
        }
      >
        <View style={isLandscape ? { flex: aspectRatio } : { aspectRatio }}>
          <FittedText testID="time-of-day" text={time} />
        </View>
        <View style={isLandscape ? styles.sideSuffix : styles.lowerSuffix}>
          {!clock24h && (
            <View style={suffixStyle}>
              <FittedText text={lightFormat(date, 'a')} color={colors.secondaryText} />
            </View>
          )}
          <View style={suffixStyle}>
            <FittedText
              testID="time-of-day-seconds"
              text={lightFormat(date, 'ss')}
              color={colors.accent}
            />
          </View>
        </View>
      </View>
      <DateText dayStartMs={new Date(date).setHours(0, 0, 0, 0)} />
    </View>
  );
}

function DateText({ dayStartMs }: { dayStartMs: number }): ReactElement {
  // Hermes builds each Intl formatter through the platform, which is too slow for every second.
  const text = useMemo(
    () => intlFormat(dayStartMs, { weekday: 'long', day: 'numeric', month: 'long' }),
    [dayStartMs],
  );
  return (
    <Text
      isCompact
      variant="heading"
      color={colors.secondaryText}
      style={[commonStyles.centeredText, styles.date]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  sideBySide: {
    flexDirection: 'row',
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    gap: spacing.md,
  },
  stacked: { gap: spacing.xxl },
  sideSuffix: { flex: SUFFIX_WIDTH_RATIO, justifyContent: 'flex-end', gap: spacing.lg },
  lowerSuffix: { flexDirection: 'row-reverse', justifyContent: 'center', gap: spacing.lg },
  sideSuffixText: { aspectRatio: 1.4 },
  lowerSuffixText: { width: '24%', aspectRatio: 1.4 },
  date: { flexShrink: 0, textTransform: 'uppercase', letterSpacing: 2 },
});
