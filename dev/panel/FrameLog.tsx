import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors, spacing } from '../../src/theme/tokens';
import { Card } from '../../src/ui/Card';
import { Section } from '../../src/ui/Section';
import { Text } from '../../src/ui/Text';
import type { FakeClockLink } from '../fakeClock/fakeClockLink';

const VISIBLE_FRAME_COUNT = 12;

const OUTCOME_SUFFIXES = {
  answered: '',
  ackLost: ' (ACK lost)',
  frameLost: ' (frame lost)',
  ignored: ' (no reply)',
};

export function FrameLog({ frames }: { frames: FakeClockLink['frameLog'] }): ReactElement {
  const recentFrames = frames.slice(-VISIBLE_FRAME_COUNT).reverse();
  return (
    <Section title="Frames received, newest first">
      <Card testID="fake-clock-frames" style={styles.log}>
        {frames.length === 0 && (
          <Text variant="detail" color={colors.secondaryText}>
            None yet. Connect from the Device tab.
          </Text>
        )}
        {recentFrames.map(({ text, outcome }, frameIndex) => (
          <Text
            key={frames.length - frameIndex}
            variant="detail"
            color={outcome === 'answered' ? colors.text : colors.amber}
            style={styles.frame}
          >
            {text + OUTCOME_SUFFIXES[outcome]}
          </Text>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  log: { minHeight: 284, gap: spacing.xs },
  frame: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
