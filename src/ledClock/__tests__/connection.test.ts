import { FAKE_CLOCK } from '../../../dev/fakeClock/fakeClockLink';
import {
  createClockFixture,
  createConnectedFixture,
  type ClockFixture,
} from '../../../test-support/createClockFixture';
import { createCountdown } from '../../../test-support/segments';

/** Records the seconds from now at which the link is asked to connect. */
function recordAttempts({ time, clockLink }: ClockFixture): number[] {
  const attemptsSec: number[] = [];
  const startMs = time.getMonotonicMs();
  const { connect } = clockLink;
  clockLink.connect = (deviceId) => {
    attemptsSec.push((time.getMonotonicMs() - startMs) / 1000);
    return connect(deviceId);
  };
  return attemptsSec;
}

describe('first connection', () => {
  it('is Connecting until the reply to HELLO', async () => {
    const { time, clockLink, deviceStore, getStatus } = await createClockFixture();
    clockLink.setSwitches({ ackDelayMs: 1000 });

    deviceStore.getState().connect(FAKE_CLOCK);
    await time.advance(1299);
    expect(getStatus()).toBe('connecting');
    await time.advance(1);

    expect(getStatus()).toBe('connected');
  });

  it.each([
    ['unreachable', { isPowered: false }],
    ['notAClock', { isSilent: true }],
    ['unknownVersion', { protocolVersion: 2 }],
  ])('fails as %s, ends the link and remembers nothing', async (failure, switches) => {
    const { time, clockLink, deviceStore, toastTexts } = await createClockFixture();
    clockLink.setSwitches(switches);

    deviceStore.getState().connect(FAKE_CLOCK);
    await time.advance(5000);

    expect(deviceStore.getState()).toMatchObject({
      connection: { status: 'disconnected', clock: FAKE_CLOCK, failure },
      device: null,
    });
    expect([clockLink.isConnected(), toastTexts]).toEqual([false, []]);
  });

  it('fails after 15 s when the link hangs', async () => {
    const { time, clockLink, deviceStore } = await createClockFixture();
    clockLink.connect = () => new Promise(() => undefined);

    deviceStore.getState().connect(FAKE_CLOCK);
    await time.advance(15_000);

    expect(deviceStore.getState().connection).toMatchObject({ failure: 'unreachable' });
  });

  it('makes one attempt for a double tap', async () => {
    const fixture = await createClockFixture();
    const attemptsSec = recordAttempts(fixture);

    fixture.deviceStore.getState().connect(FAKE_CLOCK);
    fixture.deviceStore.getState().connect(FAKE_CLOCK);
    await fixture.time.advance(1000);

    expect(attemptsSec).toEqual([0]);
  });
});

describe('dropped link', () => {
  it('retries every 5 s for 1 minute, then reads Disconnected', async () => {
    const fixture = await createConnectedFixture();
    const attemptsSec = recordAttempts(fixture);

    fixture.clockLink.setSwitches({ isPowered: false });
    await fixture.time.advance(59_999);
    expect(fixture.getStatus()).toBe('reconnecting');
    await fixture.time.advance(1);
    expect(fixture.getStatus()).toBe('disconnected');
    await fixture.time.advance(60_000);

    expect(attemptsSec).toEqual([0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55]);
  });

  it('makes one attempt at a time', async () => {
    const fixture = await createConnectedFixture();
    fixture.clockLink.connect = () => new Promise(() => undefined);
    const attemptsSec = recordAttempts(fixture);

    fixture.clockLink.dropLink();
    await fixture.time.advance(120_000);

    expect(attemptsSec).toEqual([0, 15, 30, 45]);
  });

  it('does not restart the minute when an attempt drops before HELLO is answered', async () => {
    const { time, clockLink, getStatus } = await createConnectedFixture();
    clockLink.setSwitches({ isSilent: true });
    clockLink.dropLink();
    await time.advance(31_000);

    clockLink.dropLink();
    await time.advance(29_000);

    expect(getStatus()).toBe('disconnected');
  });

  it('resends the full state to a clock that lost its power', async () => {
    const { time, clockLink, startRun, takeCommands } = await createConnectedFixture();
    startRun(createCountdown(5), createCountdown(60), createCountdown(90));
    clockLink.setSwitches({ isPowered: false });
    await time.advance(7000);
    takeCommands();

    clockLink.setSwitches({ isPowered: true });
    await time.advance(4000);

    expect(takeCommands()).toEqual([
      'HELLO',
      'SET 7 1 10 1 67511',
      'CLEAR 3',
      'BLOCK 1 0 60 0 1 0 0',
      'START R 1 W 1 5350 60',
      'SCORE 0 0 0 0 0 0',
      'SHOW TIMER',
      'BLOCK 2 0 90 0 1 0 0',
    ]);
  });

  it('stops retrying at an unknown protocol version', async () => {
    const fixture = await createConnectedFixture();
    const attemptsSec = recordAttempts(fixture);
    fixture.clockLink.setSwitches({ protocolVersion: 2 });

    fixture.clockLink.dropLink();
    await fixture.time.advance(20_000);

    expect(attemptsSec).toEqual([0]);
  });
});

describe('release', () => {
  it('stops the clock before it ends the link', async () => {
    const { time, clockLink, deviceStore, startRun, takeCommands } = await createConnectedFixture();
    startRun(createCountdown(60));
    takeCommands();

    deviceStore.getState().disconnect();
    expect(clockLink.isConnected()).toBe(true);
    await time.advance(100);

    expect(takeCommands()).toEqual(['RESET I 0 W 1 0 0', 'SHOW TIME']);
    expect(clockLink.isConnected()).toBe(false);
  });

  it('ends the link to a silent clock after 4 s, without a toast', async () => {
    const { time, clockLink, deviceStore, toastTexts } = await createConnectedFixture();
    clockLink.setSwitches({ isSilent: true });

    deviceStore.getState().disconnect();
    await time.advance(4000);

    expect([clockLink.isConnected(), toastTexts]).toEqual([false, []]);
  });

  it('cancels an attempt in progress', async () => {
    const { time, clockLink, deviceStore, getStatus } = await createClockFixture();
    deviceStore.getState().connect(FAKE_CLOCK);

    deviceStore.getState().disconnect();
    await time.advance(1000);

    expect([getStatus(), clockLink.isConnected()]).toEqual(['disconnected', false]);
  });

  it('releases the first clock before it connects to another', async () => {
    const { time, clockLink, deviceStore, takeCommands } = await createConnectedFixture();
    const { connect } = clockLink;
    clockLink.connect = () =>
      clockLink.isConnected() ? Promise.reject(new Error('link is busy')) : connect(FAKE_CLOCK.id);

    deviceStore.getState().connect({ id: 'second', name: 'Mat 2' });
    await time.advance(1000);

    expect(takeCommands().slice(0, 3)).toEqual(['RESET I 0 W 1 0 0', 'SHOW TIME', 'HELLO']);
    expect(deviceStore.getState().device).toMatchObject({ id: 'second', name: 'Mat 2' });
  });
});
