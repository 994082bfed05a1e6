import { createConnectedFixture } from '../../../test-support/createClockFixture';
import { createCountdown, createRounds, createStopwatch } from '../../../test-support/segments';

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_value, offset) => first + offset);
}

/** A run of 100 one-minute blocks that is 5 s old, with the first 32 uploaded. */
async function createLongRunFixture() {
  const fixture = await createConnectedFixture();
  fixture.startRun(...createRange(0, 99).map(() => createCountdown(60)));
  await fixture.time.advance(5000);
  fixture.takeCommands();
  return { ...fixture, listStored: () => fixture.clockLink.getDisplay()?.storedBlockIndexes };
}

it('sends one block per set, with prep in the first and no set rest after the last', async () => {
  const { time, startRun, takeCommands } = await createConnectedFixture();

  startRun(
    createRounds({ prepSec: 5, workSec: 30, restSec: 10, setCount: 3, interSetRestSec: 45 }),
    createStopwatch(null),
    createStopwatch(90),
  );
  await time.advance(1000);

  expect(takeCommands().filter((command) => /^(CLEAR|BLOCK)/.test(command))).toEqual([
    'CLEAR 5',
    'BLOCK 0 5 30 10 5 45 0',
    'BLOCK 1 0 30 10 5 45 0',
    'BLOCK 2 0 30 10 5 0 0',
    'BLOCK 3 0 0 0 1 0 1',
    'BLOCK 4 0 90 0 1 0 1',
  ]);
});

it('uploads only 32 of 99,000 blocks', async () => {
  const { time, clockLink, startRun, takeCommands } = await createConnectedFixture();

  startRun(...createRange(1, 1000).map(() => createRounds({ setCount: 99 })));
  await time.advance(10_000);

  expect(takeCommands()[0]).toBe('CLEAR 99000');
  expect(clockLink.getDisplay()?.storedBlockIndexes).toEqual(createRange(0, 31));
});

it('uploads later blocks one at a time, and a timer frame does not wait for them', async () => {
  const { time, runStore, startRun, takeCommands } = await createConnectedFixture();
  startRun(createRounds({ setCount: 40 }));
  takeCommands();

  await time.advance(100);
  runStore.getState().pause();

  expect(takeCommands()).toEqual([
    'BLOCK 1 0 300 60 5 0 0',
    'BLOCK 2 0 300 60 5 0 0',
    'PAUSE P 0 W 1 100 300',
  ]);
});

it('refills one slot when the run enters the next block', async () => {
  const { time, takeCommands } = await createLongRunFixture();

  await time.advance(56_000);

  expect(takeCommands().filter((command) => command.startsWith('BLOCK'))).toEqual([
    'BLOCK 32 0 60 0 1 0 0',
  ]);
});

it('sends a block beyond the window before the timer frame of a jump', async () => {
  const { runStore, takeCommands } = await createLongRunFixture();

  runStore.getState().jumpToSegment(70);

  expect(takeCommands()).toEqual(['BLOCK 70 0 60 0 1 0 0', 'START R 70 W 1 0 60']);
});

it('restores the overwritten slots after a reset', async () => {
  const { time, runStore, listStored } = await createLongRunFixture();
  runStore.getState().jumpToSegment(20);
  await time.advance(5000);
  expect(listStored()).toEqual(createRange(20, 51));

  runStore.getState().reset();
  await time.advance(5000);

  expect(listStored()).toEqual(createRange(0, 31));
});

it('sends the overwritten block again when a jump is undone', async () => {
  const { runStore, messageStore, takeCommands } = await createLongRunFixture();
  runStore.getState().jumpToSegment(64);
  takeCommands();

  messageStore.getState().acceptUndo();

  expect(takeCommands()).toEqual(['BLOCK 0 0 60 0 1 0 0', 'START R 0 W 1 5000 60']);
});

it('uploads the schedule again after a retried CLEAR', async () => {
  const { time, clockLink, startRun } = await createConnectedFixture();
  clockLink.setSwitches({ shouldLoseNextAck: true });

  startRun(createRounds({ setCount: 3 }));
  await time.advance(1999);
  expect(clockLink.getDisplay()?.storedBlockIndexes).toEqual([0]);
  await time.advance(1000);

  expect(clockLink.getDisplay()?.storedBlockIndexes).toEqual([0, 1, 2]);
});

it('does not retry a block of the previous run', async () => {
  const { time, clockLink, runStore, startRun, listStored } = await createLongRunFixture();
  clockLink.setSwitches({ shouldLoseNextFrame: true });
  runStore.getState().jumpToSegment(70);

  startRun(createCountdown(30));
  await time.advance(5000);

  expect(listStored()).toEqual([0]);
});

it('corrects a clock that waited at a boundary for a lost block', async () => {
  const { time, clockLink, startRun } = await createConnectedFixture();
  startRun(createCountdown(1), createCountdown(60));
  clockLink.setSwitches({ shouldLoseNextFrame: true });

  await time.advance(5000);

  expect(clockLink.getDisplay()?.timer).toMatchObject({ blockIndex: 1, displayMs: 56_000 });
});
