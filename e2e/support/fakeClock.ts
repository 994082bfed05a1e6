/** Drives the fake LED clock through the dev panel. */
import { expect, type Page } from '@playwright/test';

import { FAKE_CLOCK } from '../../dev/fakeClock/fakeClockLink';
import type { Device } from '../../src/storage/deviceRecord';

import { tapControl } from './app';

/** Shows the dev panel beside a phone-sized app. */
export const WIDE_WINDOW = { width: 1280, height: 844 };

/** The stored record that makes the app connect to the fake clock at launch. */
export const REMEMBERED_CLOCK: Device = {
  ...FAKE_CLOCK,
  lastConnectedAt: '2027-01-05T18:00:00.000Z',
  firmware: '1.0.0',
  brightness: 7,
  buzzer: true,
  autoReconnect: true,
};

/** Widens the window for one tap on a control of the panel. */
export async function tapInPanel(
  page: Page,
  name: string,
  role: 'switch' | 'tab' = 'switch',
): Promise<void> {
  const previousSize = page.viewportSize() ?? WIDE_WINDOW;
  await page.setViewportSize(WIDE_WINDOW);
  await tapControl(page, name, role);
  await page.setViewportSize(previousSize);
}

export async function expectClockStatus(page: Page, status: string): Promise<void> {
  await expect(page.getByTestId('clock-status').filter({ visible: true }).last()).toHaveText(
    status,
  );
}

/** Scans from the Device tab, connects to the fake clock and returns to Home. */
export async function connectClock(page: Page): Promise<void> {
  await tapControl(page, 'Device', 'tab');
  await tapControl(page, 'Scan for clocks');
  await tapControl(page, FAKE_CLOCK.name);
  await expectClockStatus(page, 'Connected');
  await tapControl(page, 'Home', 'tab');
}

/**
 * Slows the page's time to 1 ms in 50 while `inspect` runs, for a state that would otherwise end by
 * itself. Time cannot stop, because react-native-web reports layout from a timeout.
 */
export async function slowTimeDuring(page: Page, inspect: () => Promise<void>): Promise<void> {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  let isInspecting = true;
  const inspection = inspect().finally(() => (isInspecting = false));
  async function advanceSlowly(): Promise<void> {
    while (isInspecting) {
      await page.clock.runFor(1);
      await page.waitForTimeout(50);
    }
  }
  await Promise.all([inspection, advanceSlowly()]);
  await page.clock.resume();
}
