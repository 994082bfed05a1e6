import type { ClockLink, LinkState } from '../../src/services/clockLink/clockLink';
import { combineSubscriptions, createEmitter, type Unsubscribe } from '../../src/services/emitter';
import type { SystemTime } from '../../src/services/systemTime';

import { createFakeClock, type FakeDisplay } from './fakeClock';
import { DEFAULT_SWITCHES, getBluetoothState, type FakeSwitches } from './fakeSwitches';

export const FAKE_CLOCK = { id: 'fake-clock', name: 'Main hall' };

const DISTANT_CLOCK = { id: 'distant-clock', name: 'Mat 2', rssi: -80 };

const ADVERTISEMENT_DELAY_MS = 300;
const SCAN_DURATION_MS = 3000;
const CONNECT_DELAY_MS = 300;
const DISPLAY_REFRESH_MS = 100;

interface LoggedFrame {
  /** The frame without its newline. */
  text: string;
  outcome: 'answered' | 'ackLost' | 'frameLost' | 'ignored';
}

export interface FakeClockLink extends ClockLink {
  /** Every frame that the phone wrote, oldest first. */
  frameLog: LoggedFrame[];
  /** Null while the clock has no power. */
  getDisplay: () => FakeDisplay | null;
  getSwitches: () => FakeSwitches;
  setSwitches: (changes: Partial<FakeSwitches>) => void;
  isConnected: () => boolean;
  dropLink: () => void;
  /** Ends the link and discards the app's listeners without an event. The clock keeps counting. */
  simulateProcessDeath: () => void;
  /** Calls `listener` every 100 ms, for a panel that reads the functions above. */
  subscribe: (listener: () => void) => Unsubscribe;
}

function createAppEvents() {
  return {
    replies: createEmitter<string>(),
    linkStates: createEmitter<LinkState>(),
    bluetoothChanges: createEmitter(),
  };
}

export function createFakeClockLink(time: SystemTime): FakeClockLink {
  const frameLog: LoggedFrame[] = [];
  let events = createAppEvents();
  let clock = createFakeClock(time);
  let switches: FakeSwitches = DEFAULT_SWITCHES;
  let isConnected = false;
  /** Changes when a connection or an attempt ends, which voids what was in flight. */
  let connectionId = 0;

  function isReachable(): boolean {
    return switches.isPowered && getBluetoothState(switches) === 'ready';
  }

  function dropLink(): void {
    connectionId += 1;
    if (!isConnected) return;
    isConnected = false;
    events.linkStates.emit('disconnected');
  }

  function setSwitches(changes: Partial<FakeSwitches>): void {
    const previous = switches;
    switches = { ...switches, ...changes };
    if (switches.isPowered && !previous.isPowered) clock = createFakeClock(time);
    if (!isReachable()) dropLink();
    if (getBluetoothState(switches) !== getBluetoothState(previous)) events.bluetoothChanges.emit();
  }

  function deliverFrame(frame: string): LoggedFrame['outcome'] {
    if (switches.shouldLoseNextFrame) {
      setSwitches({ shouldLoseNextFrame: false });
      return 'frameLost';
    }
    const reply = switches.isSilent ? null : clock.receive(frame, switches.protocolVersion);
    if (reply === null) return 'ignored';
    if (switches.shouldLoseNextAck) {
      setSwitches({ shouldLoseNextAck: false });
      return 'ackLost';
    }
    const replyConnectionId = connectionId;
    time.startTimeout(() => {
      if (connectionId === replyConnectionId) events.replies.emit(reply);
    }, switches.ackDelayMs);
    return 'answered';
  }

  return {
    frameLog,
    getDisplay: () => (switches.isPowered ? clock.getDisplay() : null),
    getSwitches: () => switches,
    setSwitches,
    isConnected: () => isConnected,
    dropLink,
    simulateProcessDeath() {
      events = createAppEvents();
      dropLink();
    },
    subscribe(listener) {
      let cancelTimeout = time.startTimeout(refreshDisplay, DISPLAY_REFRESH_MS);
      function refreshDisplay(): void {
        cancelTimeout = time.startTimeout(refreshDisplay, DISPLAY_REFRESH_MS);
        listener();
      }
      return () => cancelTimeout();
    },

    getBluetoothState: () => Promise.resolve(getBluetoothState(switches)),
    requestPermission() {
      if (switches.permission === 'undetermined') setSwitches({ permission: 'granted' });
      return Promise.resolve(getBluetoothState(switches));
    },
    scan(onAdvertisement, onEnd) {
      if (!switches.isLocationOn) return time.startTimeout(() => onEnd('locationOff'), 0);
      if (switches.shouldFailScans) return time.startTimeout(() => onEnd('failed'), 0);
      return combineSubscriptions(
        time.startTimeout(() => {
          // A connected peripheral stops advertising.
          if (isReachable() && !isConnected) onAdvertisement({ ...FAKE_CLOCK, rssi: -65 });
          if (switches.isDistantClockOn) onAdvertisement(DISTANT_CLOCK);
        }, ADVERTISEMENT_DELAY_MS),
        time.startTimeout(() => onEnd('finished'), SCAN_DURATION_MS),
      );
    },
    async connect(deviceId) {
      const attemptConnectionId = connectionId;
      await new Promise<void>((resolve) => time.startTimeout(resolve, CONNECT_DELAY_MS));
      if (connectionId !== attemptConnectionId || deviceId !== FAKE_CLOCK.id || !isReachable()) {
        throw new Error(`device ${deviceId} is unreachable`);
      }
      isConnected = true;
      events.linkStates.emit('connected');
    },
    disconnect: () => Promise.resolve(dropLink()),
    send(createFrame) {
      if (!isConnected) return Promise.reject(new Error('no clock is connected'));
      const frame = createFrame();
      if (frame !== null) frameLog.push({ text: frame.trimEnd(), outcome: deliverFrame(frame) });
      return Promise.resolve();
    },
    onAck: (listener) => events.replies.subscribe(listener),
    onState: (listener) => events.linkStates.subscribe(listener),
    onBluetoothChange: (listener) => events.bluetoothChanges.subscribe(listener),
  };
}
