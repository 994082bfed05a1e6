import { expect, test } from '@playwright/test';

import { getControl, openApp, startMode, tapControl } from './support/app';
import { doubleTapControl } from './support/doubleTap';

test.beforeEach(({ page }) => openApp(page));

test('a double tap on Start leaves the timer running', async ({ page }) => {
  await tapControl(page, 'Randori');

  await doubleTapControl(page, 'Start');

  await expect(getControl(page, 'Pause')).toBeVisible();
});

test('a double tap on Set time does not start the timer', async ({ page }) => {
  await tapControl(page, 'Countdown');
  await tapControl(page, 'Duration');

  await doubleTapControl(page, 'Set time');

  await expect(getControl(page, 'Save as exercise')).toBeVisible();
});

test("a double tap on Finish keeps the stopwatch's result", async ({ page }) => {
  await startMode(page, 'Stopwatch');

  await doubleTapControl(page, 'Finish');

  await expect(page.getByTestId('run-phase')).toHaveText('DONE');
});

test('a double tap removes one station', async ({ page }) => {
  await tapControl(page, 'Tabata');
  await tapControl(page, 'Sets and stations');
  for (const name of ['Squats', 'Rows', 'Plank']) {
    await tapControl(page, 'Add station');
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await tapControl(page, 'Save');
  }

  await doubleTapControl(page, 'Remove Squats');

  await expect(getControl(page, /^Remove /)).toHaveCount(2);
});
