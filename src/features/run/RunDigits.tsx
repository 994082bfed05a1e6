import type { ReactElement } from 'react';

import { formatDuration } from '../../domain/duration';
import { getDisplaySec, getMaxDisplaySec } from '../../domain/run/runTimes';
import { FittedText } from '../../ui/FittedText';

import { useRun } from './useRun';

/** The large time, which keeps one size within a phase. */
export function RunDigits({ color, testID }: { color: string; testID: string }): ReactElement {
  const [text, widestText] = useRun(
    (run) => [formatDuration(getDisplaySec(run)), formatDuration(getMaxDisplaySec(run))] as const,
  );
  return <FittedText testID={testID} text={text} widestText={widestText} color={color} />;
}
