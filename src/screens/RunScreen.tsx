import { useState, type ReactElement } from 'react';

import { useRunStore } from '../features/app/appContext';
import { DoneView } from '../features/run/DoneView';
import { LandscapeRun } from '../features/run/LandscapeRun';
import { PortraitRun } from '../features/run/PortraitRun';
import { RunLeaveGuard } from '../features/run/RunLeaveGuard';
import { FullScreen } from '../ui/Screen';
import { useWindowLayout } from '../ui/useWindowLayout';

export function RunScreen(): ReactElement | null {
  const { hasRun, isFinished } = useRunStore(({ run }) => ({
    hasRun: run !== null,
    isFinished: run?.status === 'finished',
  }));
  const { isLandscape } = useWindowLayout();
  const [isLocked, setIsLocked] = useState(false);
  if (isLocked && isFinished) setIsLocked(false);

  if (!hasRun) return null;
  const Layout = isLandscape ? LandscapeRun : PortraitRun;
  return (
    <FullScreen>
      <RunLeaveGuard isLocked={isLocked} />
      {isFinished ? <DoneView /> : <Layout isLocked={isLocked} onLockChange={setIsLocked} />}
    </FullScreen>
  );
}
