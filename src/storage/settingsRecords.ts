import * as v from 'valibot';

import { WARN_SEC_OPTIONS, type Settings } from '../domain/settings';
import { SEGMENT_FIELD_RANGES } from '../domain/workout/limits';
import { createModeValues, type ModeValues } from '../domain/workout/modeValues';
import type { TimerMode } from '../domain/workout/segment';

import { STORAGE_KEYS } from './keys';
import type { RecordStorage } from './recordStorage';
import { createRangeSchema, segmentSchema } from './segmentSchema';

/** Falls back to `defaults` field by field, so one invalid field does not reset the others. */
export async function readSettings(storage: RecordStorage, defaults: Settings): Promise<Settings> {
  const prepSchema = createRangeSchema(SEGMENT_FIELD_RANGES.prepSec);
  const schema = v.object({
    defaultPrepSec: v.fallback(prepSchema, defaults.defaultPrepSec),
    sound: v.fallback(v.boolean(), defaults.sound),
    vibrate: v.fallback(v.boolean(), defaults.vibrate),
    warnSec: v.fallback(v.picklist<readonly number[]>(WARN_SEC_OPTIONS), defaults.warnSec),
    clock24h: v.fallback(v.boolean(), defaults.clock24h),
    countdownTicks: v.fallback(v.boolean(), defaults.countdownTicks),
    announcements: v.fallback(v.boolean(), defaults.announcements),
  });
  return (await storage.read(STORAGE_KEYS.settings, schema)) ?? defaults;
}

/** Falls back to the defaults mode by mode. */
export async function readModeValues(storage: RecordStorage, prepSec: number): Promise<ModeValues> {
  const defaults = createModeValues(prepSec);
  const createModeSchema = (mode: TimerMode) =>
    v.fallback(
      v.pipe(
        segmentSchema,
        v.check((segment) => segment.mode === mode),
      ),
      defaults[mode],
    );
  const schema = v.object({
    randori: createModeSchema('randori'),
    tabata: createModeSchema('tabata'),
    interval: createModeSchema('interval'),
    countdown: createModeSchema('countdown'),
    stopwatch: createModeSchema('stopwatch'),
  });
  return (await storage.read(STORAGE_KEYS.modeValues, schema)) ?? defaults;
}
