import { expect, test } from '@playwright/test';

import { getControl, openApp, startMode, tapControl } from './support/app';
import {
  connectClock,
  expectClockStatus,
  REMEMBERED_CLOCK,
  WIDE_WINDOW,
} from './support/fakeClock';

test.use({ viewport: WIDE_WINDOW });

test('acceptance check 11: the clock receives a PAUSE frame within 2 s', async ({ page }) => {
  await openApp(page);
  await connectClock(page);
  await startMode(page, 'Randori');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

  await tapControl(page, 'Pause');
  await page.clock.runFor(1999);

  await expect(page.getByTestId('fake-clock-frames')).toContainText('PAUSE P 0 W 1');
});

test('acceptance check 12: the timer continues while the clock is off', async ({ page }) => {
  await openApp(page);
  await connectClock(page);
  await startMode(page, 'Randori');

  await page.getByTestId('fake-clock-power').click();
  await expectClockStatus(page, 'Reconnecting');
  await page.clock.fastForward(30_000);

  await expect(page.getByTestId('run-time')).toHaveText(/^4:[012]\d$/);
  await expectClockStatus(page, 'Reconnecting');
});

test('the fake clock shows the time of the paused phone', async ({ page }) => {
  await openApp(page, { device: REMEMBERED_CLOCK });
  await startMode(page, 'Randori');
  await page.clock.fastForward(20_000);

  await tapControl(page, 'Pause');

  const phoneTime = await page.getByTestId('run-time').innerText();
  await expect(page.getByTestId('fake-clock-display')).toHaveText(phoneTime);
});

test('dragging the slider sets the brightness of the clock', async ({ page }) => {
  await openApp(page, { device: REMEMBERED_CLOCK });
  await tapControl(page, 'Device', 'tab');
  const slider = page.getByTestId('brightness-slider');

  await slider.dragTo(slider, { targetPosition: { x: 2, y: 42 } });

  await expect(page.getByTestId('fake-clock-frames')).toContainText('SET 1 1 10 1');
});

test('the app keeps its state when the panel appears', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page);
  await tapControl(page, 'Tabata');
  await expect(page.getByTestId('fake-clock-power')).toBeHidden();

  await page.setViewportSize(WIDE_WINDOW);

  await expect(page.getByTestId('fake-clock-power')).toBeVisible();
  await expect(page.getByTestId('field-work')).toBeVisible();
});

test('"Load sample library" restarts the app with the sample workouts', async ({ page }) => {
  await openApp(page);

  await Promise.all([page.waitForEvent('load'), tapControl(page, 'Load sample library')]);
  await tapControl(page, 'Library', 'tab');

  await expect(page.getByText('Open mat')).toBeVisible();
});

test('a run resumes without an error when the browser blocks its audio', async ({ page }) => {
  await openApp(page);
  await startMode(page, 'Randori');
  await expect(getControl(page, 'Pause')).toBeVisible();
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  // Playwright's commands count as user gestures, so the autoplay policy itself never applies.
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = () =>
      Promise.reject(new DOMException('play() needs a user gesture', 'NotAllowedError'));
  });

  await page.reload();
  await tapControl(page, 'Pause');

  expect(errors).toEqual([]);
});
