import { useState, type ReactElement } from 'react';

import { useRunStore, useStores } from '../features/app/appContext';
import { DoneView } from '../features/run/DoneView';
import { LandscapeRun } from '../features/run/LandscapeRun';
import { PortraitRun } from '../features/run/PortraitRun';
import { useLeaveConfirmation } from '../features/run/useLeaveConfirmation';
import { FullScreen } from '../ui/Screen';
import { useWindowLayout } from '../ui/useWindowLayout';

export function RunScreen(): ReactElement | null {
  const status = useRunStore(({ run }) => run?.status);
  const { close } = useStores().runStore.getState();
  const { isLandscape } = useWindowLayout();
  const [isLocked, setIsLocked] = useState(false);
  if (isLocked && status === 'finished') setIsLocked(false);
  useLeaveConfirmation({ isRunning: status === 'running', isLocked, onStop: close });

  if (!status) return null;
  const Layout = isLandscape ? LandscapeRun : PortraitRun;
  return (
    <FullScreen>
      {status === 'finished' ? (
        <DoneView />
      ) : (
        <Layout isLocked={isLocked} onLockChange={setIsLocked} />
      )}
    </FullScreen>
  );
}
