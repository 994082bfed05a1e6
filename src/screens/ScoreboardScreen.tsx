import type { ReactElement } from 'react';

import { useMatchStore, useStores } from '../features/app/appContext';
import { useLeaveConfirmation } from '../features/run/useLeaveConfirmation';
import { LandscapeScoreboard } from '../features/scoreboard/LandscapeScoreboard';
import { PortraitScoreboard } from '../features/scoreboard/PortraitScoreboard';
import { useMatchTimer } from '../features/scoreboard/useMatchTimer';
import { FullScreen } from '../ui/Screen';
import { useWindowLayout } from '../ui/useWindowLayout';

export function ScoreboardScreen(): ReactElement {
  const { stopTimer } = useStores().matchStore.getState();
  const { isLandscape } = useWindowLayout();
  const isTimerRunning = useMatchTimer(({ status }) => status === 'running');
  const isHoldRunning = useMatchStore(({ board }) => board.hold?.isRunning ?? false);
  useLeaveConfirmation({ isRunning: isTimerRunning || isHoldRunning, onStop: stopTimer });

  return <FullScreen>{isLandscape ? <LandscapeScoreboard /> : <PortraitScoreboard />}</FullScreen>;
}
