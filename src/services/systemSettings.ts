import { openSettings } from 'expo-linking';

export interface SystemSettings {
  /** Opens the app's own page in the system settings. */
  open: () => void;
}

export const systemSettings: SystemSettings = {
  // Android rejects when no activity handles the intent, and the app has no other route to offer.
  open: () => void openSettings().catch(() => undefined),
};
