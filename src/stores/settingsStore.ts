import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings, type Settings } from '../domain/settings';
import { applyPrepToModes, type ModeValues } from '../domain/workout/modeValues';
import type { Segment } from '../domain/workout/segment';
import { STORAGE_KEYS } from '../storage/keys';
import type { RecordStorage } from '../storage/recordStorage';
import { readModeValues, readSettings } from '../storage/settingsRecords';

export interface SettingsState {
  settings: Settings;
  modeValues: ModeValues;
  updateSettings: (changes: Partial<Settings>) => void;
  setModeValues: (segment: Segment) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore(
  storage: RecordStorage,
  defaultClock24h: boolean,
): Promise<SettingsStore> {
  const storedSettings = await readSettings(storage, createDefaultSettings(defaultClock24h));
  const storedModeValues = await readModeValues(storage, storedSettings.defaultPrepSec);

  return createStore<SettingsState>((set, get) => {
    function saveModeValues(modeValues: ModeValues): void {
      set({ modeValues });
      storage.write(STORAGE_KEYS.modeValues, modeValues);
    }

    return {
      settings: storedSettings,
      modeValues: storedModeValues,
      updateSettings(changes) {
        const previous = get().settings;
        const settings = { ...previous, ...changes };
        set({ settings });
        storage.write(STORAGE_KEYS.settings, settings);
        if (settings.defaultPrepSec !== previous.defaultPrepSec) {
          saveModeValues(applyPrepToModes(get().modeValues, settings.defaultPrepSec));
        }
      },
      setModeValues: (segment) => saveModeValues({ ...get().modeValues, [segment.mode]: segment }),
    };
  });
}
