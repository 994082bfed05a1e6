import { createFakeClockLink, FAKE_CLOCK } from '../dev/fakeClock/fakeClockLink';
import type { FakeKeyValueStore } from '../dev/fakes/fakeKeyValueStore';
import { startClockMirror } from '../src/effects/clockMirror';
import { loadDeviceStore } from '../src/stores/deviceStore';
import { loadMatchStore } from '../src/stores/matchStore';

import { createCoreFixture } from './createCoreFixture';

/** The core fixture plus the device store and the mirror on a fake clock, not yet connected. */
export async function createClockFixture(keyValueStore?: FakeKeyValueStore) {
  const core = await createCoreFixture(keyValueStore);
  const clockLink = createFakeClockLink(core.time.external);
  const deviceStore = await loadDeviceStore({ ...core, clockLink });
  const matchStore = await loadMatchStore(core);
  const stopMirror = startClockMirror(core, { ...core, deviceStore, matchStore });
  const toastTexts: string[] = [];
  core.messageStore.subscribe(({ toast }, previous) => {
    if (toast && toast !== previous.toast) toastTexts.push(toast.text);
  });

  return {
    ...core,
    clockLink,
    deviceStore,
    matchStore,
    stopMirror,
    toastTexts,
    getStatus: () => deviceStore.getState().connection.status,
    /** Returns the frames written since the last call, without their sequence numbers. */
    takeCommands: () => clockLink.frameLog.splice(0).map(({ text }) => text.replace(/^\S+ /, '')),
  };
}

export type ClockFixture = Awaited<ReturnType<typeof createClockFixture>>;

/** Connects the fake clock in 1 s and discards the frames of the connection. */
export async function createConnectedFixture(): Promise<ClockFixture> {
  const fixture = await createClockFixture();
  fixture.deviceStore.getState().connect(FAKE_CLOCK);
  await fixture.time.advance(1000);
  fixture.takeCommands();
  return fixture;
}
