import type { SystemSettings } from '../../src/services/systemSettings';

export interface FakeSystemSettings extends SystemSettings {
  openCount: number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const systemSettings: FakeSystemSettings = {
    openCount: 0,
    open() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}
