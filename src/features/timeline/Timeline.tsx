import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RunPosition } from '../../domain/run/runState';
import type { Segment } from '../../domain/workout/segment';
import { countReachedBars, getTimelineBars } from '../../domain/workout/timeline';

import { PHASE_COLORS } from './phaseColors';

interface TimelineProps {
  segments: readonly Segment[];
  size?: 'thin' | 'thick';
  /** Dims the phases after this one. */
  position?: RunPosition;
}

/** Draws the phases of `segments` to scale, with a bounded number of views. */
export function Timeline({ segments, size = 'thin', position }: TimelineProps): ReactElement {
  const bars = useMemo(() => getTimelineBars(segments), [segments]);
  const reachedCount = position ? countReachedBars(bars, position) : bars.length;
  return (
    <View
      aria-hidden
      testID="timeline"
      style={[styles.timeline, styles[size], { gap: bars.length > 30 ? 1 : 2 }]}
    >
      {bars.map(({ kind, weightSec }, barIndex) => (
        <View
          key={barIndex}
          style={[
            styles.bar,
            { flexGrow: weightSec, backgroundColor: PHASE_COLORS[kind].fill },
            barIndex >= reachedCount && styles.upcomingBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', overflow: 'hidden' },
  thin: { height: 6 },
  thick: { height: 11 },
  bar: { flexBasis: 2, borderRadius: 3 },
  upcomingBar: { opacity: 0.32 },
});
