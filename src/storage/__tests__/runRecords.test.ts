import { flushPromises } from '../../../dev/fakes/fakeSystemTime';
import { createCoreFixture } from '../../../test-support/createCoreFixture';
import { createRounds, createRunRequest } from '../../../test-support/segments';
import { createRunPlan } from '../../domain/run/runPlan';
import { createRun, type RunState } from '../../domain/run/runState';
import { startRun } from '../../domain/run/transitions';
import { readRun, writeRunDefinition, writeRunSnapshot } from '../runRecords';

const PLAN = createRunPlan({ ...createRunRequest(createRounds()), id: 'run-1' });

async function storeRun(changes: Partial<RunState> = {}) {
  const fixture = await createCoreFixture();
  const run = startRun(createRun(PLAN, 0), fixture.timeSource.getNowMs());
  writeRunDefinition(fixture.storage, PLAN);
  writeRunSnapshot(fixture.storage, fixture.timeSource, { ...run, ...changes });
  await flushPromises();
  return fixture;
}

it('reads back the plan', async () => {
  const { storage, timeSource } = await storeRun();

  expect((await readRun(storage, timeSource))?.plan).toEqual(PLAN);
});

it('counts no time when the system time was set back', async () => {
  const { storage, timeSource, time } = await storeRun({ phaseElapsedMs: 20_000 });

  time.stepWallTime(-3_600_000);

  expect((await readRun(storage, timeSource))?.remainingMs).toBe(280_000);
});

it('rejects the snapshot of another run', async () => {
  const { storage, timeSource } = await storeRun({ plan: { ...PLAN, id: 'run-2' } });

  expect(await readRun(storage, timeSource)).toBeNull();
});

it.each([
  { segmentIndex: 1 },
  { phaseIndex: 9 },
  { phaseIndex: -1 },
  { phaseIndex: 0.5 },
  { phaseElapsedMs: 300_000 },
  { addedMs: 6_000_000 },
])('rejects a snapshot with %j', async (changes) => {
  const { storage, timeSource } = await storeRun(changes);

  expect(await readRun(storage, timeSource)).toBeNull();
});

it.each(['runDefinition', 'runSnapshot'])('restores nothing when %s is damaged', async (key) => {
  const { storage, timeSource, keyValueStore } = await storeRun();

  keyValueStore.values.set(key, '{"formatVersion":1,"da');

  expect(await readRun(storage, timeSource)).toBeNull();
});
