import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../src/theme/tokens';
import { Card } from '../../src/ui/Card';
import { FittedText } from '../../src/ui/FittedText';
import { Section } from '../../src/ui/Section';
import { Text } from '../../src/ui/Text';
import type { FakeDisplay } from '../fakeClock/fakeClock';

interface LedDisplayProps {
  /** Null while the clock has no power. */
  display: FakeDisplay | null;
  isConnected: boolean;
}

const PHASE_WORDS: Record<string, string> = { P: 'PREP', W: 'WORK', R: 'REST', D: 'DONE' };

function getCaption({ mode, timer, score }: FakeDisplay): string {
  if (mode === 'TIME') return '';
  if (mode === 'TIMER') return `${PHASE_WORDS[timer.phase]} · ROUND ${timer.round}`;
  return `${score[0]} – ${score[1]} · PEN ${score[2]} – ${score[3]}`;
}

function describeSettings({ brightness, buzzer, warnSec }: FakeDisplay): string {
  return `Brightness ${brightness} · buzzer ${buzzer ? 'on' : 'off'} · warning ${warnSec} s`;
}

export function LedDisplay({ display, isConnected }: LedDisplayProps): ReactElement {
  const opacity = 0.4 + 0.06 * (display?.brightness ?? 0);
  return (
    <Section title={`Fake LED clock · ${isConnected ? 'linked' : 'no link'}`}>
      <Card style={styles.display}>
        <FittedText
          testID="fake-clock-display"
          text={display?.text ?? ''}
          widestText="00:00"
          color={colors.redText}
          style={{ opacity }}
        />
        <Text variant="displaySmall" color={colors.amber} style={styles.caption}>
          {display && getCaption(display)}
        </Text>
      </Card>
      <Text variant="detail" color={colors.secondaryText}>
        {display ? describeSettings(display) : 'No power'}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  display: { height: 180, alignItems: 'center', backgroundColor: colors.black },
  caption: { minHeight: 28 },
});
