import { createFakeKeyValueStore } from '../../../dev/fakes/fakeKeyValueStore';
import { flushPromises } from '../../../dev/fakes/fakeSystemTime';
import { createCoreFixture } from '../../../test-support/createCoreFixture';
import { createCountdown, createRounds } from '../../../test-support/segments';
import { serializeRecord } from '../recordFormat';

async function launchWith(key: string, data: unknown) {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.values.set(key, serializeRecord(data));
  const { settingsStore } = await createCoreFixture(keyValueStore);
  return { ...settingsStore.getState(), keyValueStore };
}

describe('settings', () => {
  it('fall back only in the fields that are invalid or missing', async () => {
    const { settings } = await launchWith('settings', {
      defaultPrepSec: 6000,
      sound: false,
      vibrate: 'no',
      warnSec: 7,
      clock24h: false,
    });

    expect(settings).toEqual({
      defaultPrepSec: 0,
      sound: false,
      vibrate: true,
      warnSec: 10,
      clock24h: false,
      countdownTicks: true,
      announcements: false,
    });
  });

  it('are not copied as unreadable after a field fell back', async () => {
    const { updateSettings, keyValueStore } = await launchWith('settings', { warnSec: 7 });

    updateSettings({ sound: false });
    await flushPromises();

    expect(keyValueStore.writtenKeys).toEqual(['settings']);
  });

  it('are the defaults when the value is not an object', async () => {
    expect((await launchWith('settings', 'loud')).settings.sound).toBe(true);
  });
});

describe('mode values', () => {
  it('fall back only in the mode that is invalid', async () => {
    const { modeValues } = await launchWith('modeValues', {
      randori: createRounds({ rounds: 100 }),
      countdown: createCountdown(90),
    });

    expect(modeValues).toMatchObject({ randori: { rounds: 5 }, countdown: { durationSec: 90 } });
  });

  it("fall back when a mode holds another mode's values", async () => {
    const { modeValues } = await launchWith('modeValues', { tabata: createRounds() });

    expect(modeValues.tabata).toMatchObject({ mode: 'tabata', workSec: 20 });
  });
});
