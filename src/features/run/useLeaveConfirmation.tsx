import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { Dialog } from '../../ui/Dialog';
import { useShowOverlay } from '../../ui/overlays';

interface LeaveOptions {
  isRunning: boolean;
  /** Ignores every attempt to leave. */
  isLocked?: boolean;
  onStop: () => void;
}

/** Asks before the screen is left, by any means, while its timer is running. */
export function useLeaveConfirmation({ isRunning, isLocked = false, onStop }: LeaveOptions): void {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();

  usePreventRemove(isRunning || isLocked, ({ data }) => {
    if (isLocked) return;
    const leaveScreen = () => navigation.dispatch(data.action);
    const stopAndLeave = () => {
      onStop();
      leaveScreen();
    };
    showOverlay(
      <Dialog
        title="The timer is running"
        message="It can keep running while you use the rest of the app."
        actions={[
          { label: 'Keep running', onPress: leaveScreen },
          { label: 'Stop timer', variant: 'destructive', onPress: stopAndLeave },
        ]}
      />,
    );
  });
}
