import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPhaseProgress } from '../../domain/run/runTimes';
import { radii } from '../../theme/tokens';

import { useRun } from './useRun';

/** The elapsed part of the phase. It keeps its space, but is invisible, on an open stopwatch. */
export function PhaseProgress({ color }: { color: string }): ReactElement {
  const progress = useRun(getPhaseProgress);
  return (
    <View style={styles.bar}>
      {progress !== null && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: color }]} />
          <View style={[styles.bar, { width: `${progress * 100}%`, backgroundColor: color }]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radii.pill, overflow: 'hidden' },
  track: { opacity: 0.24 },
});
