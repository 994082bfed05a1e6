import type { DiscoveryState } from '../../ledClock/discovery';
import type { ConnectionFailure } from '../../ledClock/session';
import type { IconName } from '../../ui/Icon';

/** A reason why there is no clock to list, and what the user can do about it. */
export interface Notice {
  icon: IconName;
  title: string;
  message: string;
  /** The label of a button that starts a scan. */
  scanLabel?: string;
}

const ACCESS_MESSAGE =
  'Roundhouse needs Bluetooth to find your LED clock. Every timer still works on this phone.';

export const BLUETOOTH_NOTICES: Partial<Record<DiscoveryState['bluetooth'], Notice>> = {
  permissionNeeded: {
    icon: 'bluetooth',
    title: 'Allow Bluetooth access',
    message: ACCESS_MESSAGE,
    scanLabel: 'Continue',
  },
  permissionDenied: {
    icon: 'bluetooth',
    title: 'Bluetooth access is off',
    message: ACCESS_MESSAGE,
  },
  poweredOff: {
    icon: 'bluetooth',
    title: 'Turn on Bluetooth',
    message: "Switch it on in your phone's settings to use the LED clock. Timers work without it.",
  },
  unsupported: {
    icon: 'phone-portrait-outline',
    title: "Bluetooth isn't available",
    message: "This phone can't connect to an LED clock. Every timer still works on its own screen.",
  },
};

/** Applies while no clock has been found. A scan in progress has none. */
export const SCAN_NOTICES: Partial<Record<DiscoveryState['scanStatus'], Notice>> = {
  idle: {
    icon: 'tv-outline',
    title: 'Connect your LED clock',
    message: 'Show every timer and score on the wall. Switch the clock on, then scan.',
    scanLabel: 'Scan for clocks',
  },
  finished: {
    icon: 'search',
    title: 'No clocks found',
    message: 'Check that the clock is on, nearby and not connected to another phone.',
    scanLabel: 'Scan again',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: "The scan didn't work",
    message: 'Scan again. If it keeps failing, turn Bluetooth off and on.',
    scanLabel: 'Scan again',
  },
  locationOff: {
    icon: 'location-outline',
    title: 'Turn on Location',
    message:
      'This phone finds Bluetooth devices only while Location is on. Roundhouse never reads where you are.',
    scanLabel: 'Scan again',
  },
};

export const FAILURE_MESSAGES: Record<ConnectionFailure, string> = {
  unreachable: "Couldn't reach the clock. Check that it's on and nearby.",
  notAClock: "It didn't answer like an LED clock. If it is one, switch it off and on.",
  unknownVersion: "Roundhouse doesn't support this clock's firmware. Update the app or the clock.",
};
