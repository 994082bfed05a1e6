import { Dialog } from '../../ui/Dialog';
import { useShowOverlay } from '../../ui/overlays';
import { useServices, useStores } from '../app/appContext';

/** Returns a function that turns round alerts on, or explains why it cannot. */
export function useTurnOnRoundAlerts(): () => void {
  const { systemSettings } = useServices();
  const { roundAlertsStore } = useStores();
  const showOverlay = useShowOverlay();

  async function turnOnRoundAlerts(): Promise<void> {
    const outcome = await roundAlertsStore.getState().turnOn();
    if (outcome === 'runInProgress') {
      showOverlay(
        <Dialog
          title="Finish your timer first"
          message="Your phone has to ask for permission, and that would interrupt the timer."
          dismissLabel="OK"
        />,
      );
    } else if (outcome === 'denied') {
      showOverlay(
        <Dialog
          title="Notifications are off"
          message="Allow notifications for Roundhouse in your phone's settings to get round alerts."
          actions={[{ label: 'Open settings', onPress: systemSettings.open }]}
          dismissLabel="Not now"
        />,
      );
    }
  }

  return () => void turnOnRoundAlerts();
}
