import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDuration } from '../../domain/duration';
import { getDisplaySec } from '../../domain/run/runTimes';
import { formatTimeOfDay } from '../../domain/timeOfDay';
import { getDisplayMode } from '../../ledClock/display';
import { colors } from '../../theme/tokens';
import { FittedText } from '../../ui/FittedText';
import { useRunStore, useSettingsStore } from '../app/appContext';
import { useWallTime } from '../timeOfDay/useWallTime';

/** The digits of the connected clock. Out of focus it has no subscription and no timer. */
export function ClockPreview(): ReactElement | null {
  return useIsFocused() ? <FocusedPreview /> : null;
}

/** A run's digits follow the run's own tick. Only the time of day needs a timer. */
function FocusedPreview(): ReactElement {
  const runText = useRunStore(({ run }) =>
    run && getDisplayMode(run, 'other') === 'TIMER' ? formatDuration(getDisplaySec(run)) : null,
  );
  return runText ? <PreviewDigits text={runText} /> : <TimeOfDayPreview />;
}

function TimeOfDayPreview(): ReactElement {
  const clock24h = useSettingsStore(({ settings }) => settings.clock24h);
  return <PreviewDigits text={formatTimeOfDay(useWallTime(), clock24h)} />;
}

function PreviewDigits({ text }: { text: string }): ReactElement {
  return (
    <FittedText
      testID="clock-preview"
      accessibilityLabel={`The clock shows ${text}`}
      text={text}
      color={colors.redText}
    />
  );
}
