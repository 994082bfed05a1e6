import { openApp, skipTime, startMode, tapControl } from '../support/app';
import {
  expectClockStatus,
  slowTimeDuring,
  REMEMBERED_CLOCK,
  tapInPanel,
} from '../support/fakeClock';

import type { Tour } from './tour';

const LONG_NAME = 'Competition hall, east wall over mat 12b';

export const DEVICE_TOURS: Record<string, Tour> = {
  async deviceBluetooth(page, inspectState) {
    await openApp(page);
    await tapControl(page, 'Device', 'tab');
    await inspectState('device-first-visit');
    await tapInPanel(page, 'Denied', 'tab');
    await tapControl(page, 'Scan for clocks');
    await inspectState('device-denied');
    await tapInPanel(page, 'Not asked', 'tab');
    await inspectState('device-permission-needed');
    await tapInPanel(page, 'Allowed', 'tab');
    await tapInPanel(page, 'Bluetooth on');
    await inspectState('device-bluetooth-off');
    await tapInPanel(page, 'Bluetooth supported');
    await inspectState('device-unsupported');
  },

  async deviceScan(page, inspectState) {
    await openApp(page);
    await tapControl(page, 'Device', 'tab');
    await tapInPanel(page, 'Location on');
    await tapControl(page, 'Scan for clocks');
    await inspectState('device-location-off');
    await tapInPanel(page, 'Location on');
    await tapInPanel(page, 'Fail scans');
    await tapControl(page, 'Scan again');
    await inspectState('device-scan-failed');
    await tapInPanel(page, 'Fail scans');
    await tapInPanel(page, 'Power');
    await tapControl(page, 'Scan again');
    await slowTimeDuring(page, () => inspectState('device-scanning'));
    await skipTime(page, 3000);
    await inspectState('device-nothing-found');
    await tapInPanel(page, 'Power');
    await tapInPanel(page, 'Second clock');
    await tapControl(page, 'Scan again');
    await skipTime(page, 3000);
    await inspectState('device-results');
  },

  async deviceConnection(page, inspectState) {
    await openApp(page);
    await tapControl(page, 'Device', 'tab');
    await tapInPanel(page, 'Second clock');
    await tapControl(page, 'Scan for clocks');
    await tapControl(page, 'Mat 2');
    await page.getByText(/reach the clock/).waitFor();
    await inspectState('device-failed-unreachable');
    await tapInPanel(page, 'Stay silent');
    await tapControl(page, 'Main hall');
    await slowTimeDuring(page, () => inspectState('device-connecting'));
    await page.getByText(/answer like an LED clock/).waitFor();
    await inspectState('device-failed-not-a-clock');
    await tapInPanel(page, 'Stay silent');
    await tapInPanel(page, 'Unknown protocol version');
    await tapControl(page, 'Try again');
    await page.getByText(/support this clock's firmware/).waitFor();
    await inspectState('device-failed-version');
    await tapInPanel(page, 'Unknown protocol version');
    await tapControl(page, 'Try again');
    await expectClockStatus(page, 'Connected');
    await inspectState('device-connected');
    await tapControl(page, 'Forget this clock');
    await inspectState('device-forget');
    await tapControl(page, 'Cancel');
    await tapInPanel(page, 'Power');
    await inspectState('device-reconnecting');
    await tapControl(page, 'Cancel');
    await inspectState('device-remembered');
  },

  async deviceMirroring(page, inspectState) {
    await openApp(page, { device: { ...REMEMBERED_CLOCK, name: LONG_NAME } });
    await expectClockStatus(page, 'Connected');
    await tapControl(page, 'Clock');
    await inspectState('clock-connected');
    await tapControl(page, 'Leave clock');
    await startMode(page, 'Randori');
    await inspectState('run-connected');
    await tapControl(page, 'Leave timer');
    await tapControl(page, 'Keep running');
    await tapControl(page, 'Device', 'tab');
    await inspectState('device-running-long-name');
    await tapControl(page, 'Return to timer');
    await tapInPanel(page, 'Stay silent');
    await tapControl(page, '+10 s');
    await page.getByText('Clock not responding').waitFor();
    await slowTimeDuring(page, () => inspectState('run-toast'));
    await skipTime(page, 4000);
    await tapInPanel(page, 'Power');
    await inspectState('run-reconnecting');
  },
};
