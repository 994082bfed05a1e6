import type { Advertisement } from '../services/clockLink/clockLink';

import type { ClockIdentity } from './connection';

const UNNAMED_CLOCK_NAME = 'LED clock';

/** The lowest RSSI, in dBm, of signal levels 2, 3 and 4. */
const SIGNAL_THRESHOLDS = [-85, -72, -60];

export interface FoundClock extends ClockIdentity {
  /** 1 to 4: the strongest signal of this scan. */
  signalLevel: number;
}

function getSignalLevel(rssi: number | null): number {
  // iOS reports 127 when it has no reading.
  if (rssi === null || rssi >= 0) return 1;
  return 1 + SIGNAL_THRESHOLDS.filter((threshold) => rssi >= threshold).length;
}

/**
 * Returns `clocks` itself unless the advertisement adds a clock, a name or a signal level. Clocks
 * stay in order of discovery, so a row never moves under the user's finger.
 */
export function addAdvertisement(
  clocks: readonly FoundClock[],
  { id, name, rssi }: Advertisement,
): readonly FoundClock[] {
  const known = clocks.find((clock) => clock.id === id);
  const found = {
    id,
    name: name?.trim() || known?.name || UNNAMED_CLOCK_NAME,
    signalLevel: Math.max(getSignalLevel(rssi), known?.signalLevel ?? 1),
  };
  if (!known) return [...clocks, found];
  if (known.name === found.name && known.signalLevel === found.signalLevel) return clocks;
  return clocks.map((clock) => (clock === known ? found : clock));
}
