import { FAKE_CLOCK } from '../../../dev/fakeClock/fakeClockLink';
import {
  createClockFixture,
  createConnectedFixture,
  type ClockFixture,
} from '../../../test-support/createClockFixture';

async function returnToForeground({ time, appLifecycle }: ClockFixture): Promise<void> {
  appLifecycle.setActive(false);
  appLifecycle.setActive(true);
  await time.advance(1000);
}

async function relaunchApp({ time, keyValueStore }: ClockFixture): Promise<ClockFixture> {
  await time.advance(1000);
  const fixture = await createClockFixture(keyValueStore);
  await fixture.time.advance(1000);
  return fixture;
}

/** The remembered clock is reachable again, after the minute of retries has ended. */
async function createTimedOutFixture(): Promise<ClockFixture> {
  const fixture = await createConnectedFixture();
  fixture.clockLink.setSwitches({ isPowered: false });
  await fixture.time.advance(60_000);
  fixture.clockLink.setSwitches({ isPowered: true });
  return fixture;
}

describe('scan', () => {
  it('leaves Bluetooth alone for a user who has never used a clock', async () => {
    const fixture = await createClockFixture();

    await returnToForeground(fixture);

    expect(fixture.deviceStore.getState().bluetooth).toBe('unchecked');
  });

  it('requests the permission and lists the clock', async () => {
    const { time, clockLink, deviceStore } = await createClockFixture();
    clockLink.setSwitches({ permission: 'undetermined' });

    deviceStore.getState().scan();
    await time.advance(3000);

    expect(deviceStore.getState()).toMatchObject({
      bluetooth: 'ready',
      scanStatus: 'finished',
      foundClocks: [{ name: 'Main hall', signalLevel: 3 }],
    });
  });

  it.each([
    [{ permission: 'denied' }, { bluetooth: 'permissionDenied', scanStatus: 'idle' }],
    [{ isBluetoothOn: false }, { bluetooth: 'poweredOff', scanStatus: 'idle' }],
    [{ isSupported: false }, { bluetooth: 'unsupported', scanStatus: 'idle' }],
    [{ isLocationOn: false }, { bluetooth: 'ready', scanStatus: 'locationOff' }],
    [{ isPowered: false }, { bluetooth: 'ready', scanStatus: 'finished' }],
  ] as const)('finds nothing with %o and says why', async (switches, expected) => {
    const { time, clockLink, deviceStore } = await createClockFixture();
    clockLink.setSwitches(switches);

    deviceStore.getState().scan();
    await time.advance(3000);

    expect(deviceStore.getState()).toMatchObject({ ...expected, foundClocks: [] });
  });

  it.each<[string, (fixture: ClockFixture) => void]>([
    ['on request', ({ deviceStore }) => deviceStore.getState().stopScan()],
    ['on connect', ({ deviceStore }) => deviceStore.getState().connect(FAKE_CLOCK)],
    ['in the background', ({ appLifecycle }) => appLifecycle.setActive(false)],
    ['without Bluetooth', ({ clockLink }) => clockLink.setSwitches({ isBluetoothOn: false })],
  ])('stops %s', async (_name, interrupt) => {
    const fixture = await createClockFixture();
    fixture.deviceStore.getState().scan();
    await fixture.time.advance(100);

    interrupt(fixture);
    await fixture.time.advance(5000);

    expect(fixture.deviceStore.getState()).toMatchObject({ scanStatus: 'idle', foundClocks: [] });
  });

  it('continues when the permission prompt takes the foreground', async () => {
    const fixture = await createClockFixture();

    fixture.deviceStore.getState().scan();
    await returnToForeground(fixture);

    expect(fixture.deviceStore.getState().foundClocks).toHaveLength(1);
  });

  it('checks a denied permission again in the foreground', async () => {
    const fixture = await createClockFixture();
    fixture.clockLink.setSwitches({ permission: 'denied' });
    fixture.deviceStore.getState().scan();
    await fixture.time.advance(0);

    fixture.clockLink.getBluetoothState = () => Promise.resolve('ready');
    await returnToForeground(fixture);

    expect(fixture.deviceStore.getState().bluetooth).toBe('ready');
  });
});

describe('remembered clock', () => {
  it('connects at launch with its settings', async () => {
    const fixture = await createConnectedFixture();
    fixture.deviceStore.getState().setBrightness(3);
    fixture.deviceStore.getState().setBuzzer(false);

    const { clockLink, deviceStore } = await relaunchApp(fixture);

    expect(deviceStore.getState().device).toMatchObject({ name: 'Main hall', firmware: '1.0.0' });
    expect(clockLink.getDisplay()).toMatchObject({ brightness: 3, buzzer: false });
  });

  it('connects on return to the foreground', async () => {
    const fixture = await createTimedOutFixture();

    await returnToForeground(fixture);

    expect(fixture.getStatus()).toBe('connected');
  });

  it('connects on retry', async () => {
    const { time, deviceStore, getStatus } = await createTimedOutFixture();

    await deviceStore.getState().retry();
    await time.advance(1000);

    expect(getStatus()).toBe('connected');
  });

  it.each([7000, 57_000, 90_000])('connects when Bluetooth is back after %d ms', async (offMs) => {
    const { time, clockLink, getStatus } = await createConnectedFixture();
    clockLink.setSwitches({ isBluetoothOn: false });
    await time.advance(offMs);

    clockLink.setSwitches({ isBluetoothOn: true });
    await time.advance(1000);

    expect(getStatus()).toBe('connected');
  });

  it('does not request a permission that was reset', async () => {
    const fixture = await createTimedOutFixture();
    fixture.clockLink.setSwitches({ permission: 'undetermined' });

    await fixture.deviceStore.getState().retry();
    await returnToForeground(fixture);

    expect(fixture.deviceStore.getState().bluetooth).toBe('permissionNeeded');
  });

  it('stays disconnected after Disconnect, in the foreground and at launch', async () => {
    const fixture = await createConnectedFixture();

    fixture.deviceStore.getState().disconnect();
    await returnToForeground(fixture);

    expect(fixture.getStatus()).toBe('disconnected');
    expect((await relaunchApp(fixture)).getStatus()).toBe('disconnected');
  });

  it.each([
    ['cancelled', 0],
    ['dismissed', 6000],
  ])('connects at launch after an attempt on another clock is %s', async (_name, elapsedMs) => {
    const fixture = await createConnectedFixture();
    fixture.deviceStore.getState().connect({ id: 'other-clock', name: 'Mat 2' });
    await fixture.time.advance(elapsedMs);

    fixture.deviceStore.getState().disconnect();

    expect((await relaunchApp(fixture)).getStatus()).toBe('connected');
  });

  it('connects at launch again once the user has reconnected', async () => {
    const fixture = await createConnectedFixture();
    fixture.deviceStore.getState().disconnect();

    await fixture.deviceStore.getState().retry();

    expect((await relaunchApp(fixture)).getStatus()).toBe('connected');
  });

  it('is disconnected and removed by Forget', async () => {
    const fixture = await createConnectedFixture();

    fixture.deviceStore.getState().forget();

    expect((await relaunchApp(fixture)).deviceStore.getState().device).toBeNull();
    expect(fixture.clockLink.isConnected()).toBe(false);
  });

  it('is ignored when its record is damaged', async () => {
    const fixture = await createClockFixture();
    fixture.keyValueStore.values.set('device', '{"formatVersion":1,"data":{"id":7}}');

    expect((await relaunchApp(fixture)).deviceStore.getState().device).toBeNull();
  });
});

it('sends one frame and makes one write for a drag of the slider', async () => {
  const { time, deviceStore, keyValueStore, takeCommands } = await createConnectedFixture();
  keyValueStore.writtenKeys.length = 0;

  for (let stepIndex = 0; stepIndex < 100; stepIndex += 1) {
    deviceStore.getState().setBrightness(1 + (stepIndex % 10));
    await time.advance(20);
  }
  await time.advance(1000);

  expect(takeCommands()).toEqual(['SET 10 1 10 1 67503']);
  expect(keyValueStore.writtenKeys).toEqual(['device']);
});
