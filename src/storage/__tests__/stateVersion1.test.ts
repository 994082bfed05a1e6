import { createFakePhone, startProcess } from '../../../test-support/fakePhone';
import { loadStores, type Stores } from '../../stores/stores';

import storedValues from './fixtures/stateVersion1.json';

// The fixture is what version 1 wrote during a judo match. Never edit it.

function loadVersion1Stores(): Promise<Stores> {
  const phone = createFakePhone();
  phone.keyValueStore.values = new Map(Object.entries(storedValues));
  return loadStores(startProcess(phone));
}

it('opens the remembered clock', async () => {
  const { deviceStore } = await loadVersion1Stores();

  expect(deviceStore.getState().device).toMatchObject({ name: 'Main hall', buzzer: false });
});

it('opens the round alerts preference', async () => {
  const { roundAlertsStore } = await loadVersion1Stores();

  expect(roundAlertsStore.getState()).toMatchObject({ isOptedIn: true, offer: 'closed' });
});

it('opens the run', async () => {
  const { runStore } = await loadVersion1Stores();

  expect(runStore.getState().run).toMatchObject({ status: 'paused', remainingMs: 174_000 });
});

it('opens the match', async () => {
  const { matchStore } = await loadVersion1Stores();

  expect(matchStore.getState().board).toMatchObject({
    left: { score: 10 },
    right: { score: 1, penaltyCount: 1 },
    hold: { side: 'right', elapsedSec: 6 },
  });
});
