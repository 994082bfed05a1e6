import { isFinalStopwatch } from '../../domain/run/runLabels';
import {
  getNextPosition,
  getNextSegmentPosition,
  getPreviousPosition,
} from '../../domain/run/runState';
import { canAddTime } from '../../domain/run/transitions';
import type { IconName } from '../../ui/Icon';
import { useStores } from '../app/appContext';

import { useRun } from './useRun';

interface RunControl {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

type IconControl = RunControl & { icon: IconName };

interface RunControls {
  startPause: IconControl;
  reset: IconControl;
  skipSegment: IconControl;
  previousPhase: IconControl;
  nextPhase: IconControl;
  addTenSeconds: RunControl;
  addMinute: RunControl;
}

/** Defines each control once, for the portrait and landscape layouts and the menu. */
export function useRunControls(): RunControls {
  const actions = useStores().runStore.getState();
  const state = useRun((run) => {
    const isIdle = run.status === 'idle';
    return {
      isRunning: run.status === 'running',
      isFinish: isFinalStopwatch(run),
      canAddTime: canAddTime(run),
      canSkipSegment: !isIdle || getNextSegmentPosition(run) !== null,
      canSkipPhase: !isIdle || getNextPosition(run) !== null,
      canRewind: !isIdle || getPreviousPosition(run) !== null,
    };
  });

  return {
    startPause: state.isRunning
      ? { label: 'Pause', icon: 'pause', onPress: actions.pause }
      : { label: 'Start', icon: 'play', onPress: actions.start },
    reset: { label: 'Reset', icon: 'refresh', onPress: actions.reset },
    skipSegment: {
      label: state.isFinish ? 'Finish' : 'Skip segment',
      icon: state.isFinish ? 'flag' : 'play-forward',
      disabled: !state.canSkipSegment,
      onPress: actions.skipSegment,
    },
    previousPhase: {
      label: 'Previous phase',
      icon: 'play-skip-back',
      disabled: !state.canRewind,
      onPress: actions.rewindPhase,
    },
    nextPhase: {
      label: 'Next phase',
      icon: 'play-skip-forward',
      disabled: !state.canSkipPhase,
      onPress: actions.skipPhase,
    },
    addTenSeconds: {
      label: '+10 s',
      disabled: !state.canAddTime,
      onPress: () => actions.addTime(10_000),
    },
    addMinute: {
      label: '+1 min',
      disabled: !state.canAddTime,
      onPress: () => actions.addTime(60_000),
    },
  };
}
