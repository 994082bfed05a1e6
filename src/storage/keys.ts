/** Every storage key and key prefix. `docs/data-formats.md` describes the values. */
export const STORAGE_KEYS = {
  settings: 'settings',
  modeValues: 'modeValues',
  device: 'device',
  match: 'match',
  roundAlerts: 'roundAlerts',
  runDefinition: 'runDefinition',
  runSnapshot: 'runSnapshot',
  workoutPrefix: 'workout/',
  exercisePrefix: 'exercise/',
  unreadablePrefix: 'unreadable/',
} as const;
