import { createFakeSystemTime } from '../../fakes/fakeSystemTime';
import { createFakeClock } from '../fakeClock';
import { createFakeClockLink } from '../fakeClockLink';

function createFixture(...commands: string[]) {
  const time = createFakeSystemTime();
  const clock = createFakeClock(time.external);
  const send = (command: string) => clock.receive(`$1 ${command}\n`, 1);
  commands.forEach(send);
  return { time, send, getTimer: () => clock.getDisplay().timer };
}

it.each([
  ['HELLO', '$1 ACK 1 1.0.0'],
  ['SHOW BOTH', '$1 ACK'],
  ['SHOW DATE', '$1 ERR SYNTAX'],
  ['CLEAR', '$1 ERR SYNTAX'],
  ['START R 0 W 1 0.5 60', '$1 ERR SYNTAX'],
  ['SET 11 1 10 1 0', '$1 ERR RANGE'],
])('answers %s with %s', (command, expected) => {
  expect(createFixture().send(command)).toBe(expected);
});

it.each([
  [4000, { blockIndex: 0, phase: 'P', round: 1, displaySec: 1 }],
  [26_000, { blockIndex: 0, phase: 'R', round: 1, displaySec: 9 }],
  [56_000, { blockIndex: 0, phase: 'R', round: 2, displaySec: 29 }],
  [185_000, { blockIndex: 1, phase: 'W', round: 1, displaySec: 100 }],
])('counts by itself for %d ms', async (durationMs, expected) => {
  const { time, getTimer } = createFixture(
    'CLEAR 2',
    'BLOCK 0 5 20 10 2 30 0',
    'BLOCK 1 0 0 0 1 0 1',
    'START R 0 P 1 0 5',
  );

  await time.advance(durationMs);

  expect(getTimer()).toMatchObject(expected);
});

it('waits at 0:00 until a missing block arrives', async () => {
  const { time, send, getTimer } = createFixture(
    'CLEAR 2',
    'BLOCK 0 0 5 0 1 0 0',
    'START R 0 W 1 0 5',
  );
  await time.advance(60_000);
  expect(getTimer()).toMatchObject({ status: 'R', blockIndex: 0, displaySec: 0 });

  send('BLOCK 1 0 30 0 1 0 0');

  expect(getTimer()).toMatchObject({ blockIndex: 1, displaySec: 30 });
});

it('completes a block whose slot has been reused', async () => {
  const { time, getTimer } = createFixture(
    'CLEAR 40',
    'BLOCK 0 0 5 0 1 0 0',
    'BLOCK 1 0 30 0 1 0 0',
    'START R 0 W 1 0 5',
    'BLOCK 32 0 9 0 9 0 0',
  );

  await time.advance(6000);

  expect(getTimer()).toMatchObject({ blockIndex: 1, displaySec: 29 });
});

it('notifies a subscriber every 100 ms until it unsubscribes', async () => {
  const time = createFakeSystemTime();
  const listener = jest.fn();
  const unsubscribe = createFakeClockLink(time.external).subscribe(listener);

  await time.advance(300);
  unsubscribe();
  await time.advance(300);

  expect(listener).toHaveBeenCalledTimes(3);
});
