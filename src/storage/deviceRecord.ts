import * as v from 'valibot';

import { STORAGE_KEYS } from './keys';
import type { RecordSchema } from './recordFormat';
import type { RecordStorage } from './recordStorage';

export const MIN_BRIGHTNESS = 1;
export const MAX_BRIGHTNESS = 10;
export const DEFAULT_DEVICE_SETTINGS = { brightness: 7, buzzer: true } as const;

/** The remembered LED clock. */
export interface Device {
  id: string;
  name: string;
  /** An ISO 8601 instant. */
  lastConnectedAt: string;
  firmware: string | null;
  brightness: number;
  buzzer: boolean;
  /** False from Disconnect until the next connection. */
  autoReconnect: boolean;
}

const deviceSchema: RecordSchema<Device> = v.object({
  id: v.string(),
  name: v.string(),
  lastConnectedAt: v.string(),
  firmware: v.nullable(v.string()),
  brightness: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_BRIGHTNESS),
    v.maxValue(MAX_BRIGHTNESS),
  ),
  buzzer: v.boolean(),
  autoReconnect: v.boolean(),
});

export function readDevice(storage: RecordStorage): Promise<Device | null> {
  return storage.read(STORAGE_KEYS.device, deviceSchema);
}

export function writeDevice(storage: RecordStorage, device: Device | null): void {
  if (device) storage.write(STORAGE_KEYS.device, device);
  else storage.remove(STORAGE_KEYS.device);
}
