import { FAKE_CLOCK } from '../dev/fakeClock/fakeClockLink';
import type { Device } from '../src/storage/deviceRecord';

/** With this record in storage, the app connects to the fake clock at launch. */
export const REMEMBERED_CLOCK: Device = {
  ...FAKE_CLOCK,
  lastConnectedAt: '2027-01-11T18:00:00.000Z',
  firmware: '1.0.0',
  brightness: 7,
  buzzer: true,
  autoReconnect: true,
};
