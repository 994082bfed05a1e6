import { expect, test, type Page } from '@playwright/test';

import { getControl, openApp, skipTime, tapControl } from './support/app';
import { doubleTapControl, freezeAtControl } from './support/doubleTap';

async function startJudoMatch(page: Page): Promise<void> {
  await openApp(page);
  await tapControl(page, 'Scoreboard');
  await tapControl(page, 'Judo', 'tab');
  await tapControl(page, 'Start');
}

test('a judo match that is level at time is won in golden score', async ({ page }) => {
  await startJudoMatch(page);
  await tapControl(page, 'Yuko for White');
  await tapControl(page, 'Yuko for Blue');
  await tapControl(page, 'Shido for White');

  await skipTime(page, 240_000);
  await expect(page.getByTestId('match-timer-status')).toHaveText('Level at time');
  await tapControl(page, 'Start golden score');
  await expect(page.getByTestId('match-timer-status')).toHaveText('Golden score');
  await tapControl(page, 'Waza-ari for White');

  await expect(page.getByTestId('score-left')).toHaveText('011');
  await expect(page.getByTestId('match-result')).toHaveText('White winsWaza-ari in golden score');
});

test('a double tap on Hold starts a hold', async ({ page }) => {
  await startJudoMatch(page);

  await doubleTapControl(page, 'Hold for White');

  await expect(getControl(page, 'Undo hold for White')).toBeVisible();
});

for (const [name, expectedUndoName] of [
  ['End hold for White', 'Undo end of hold'],
  ['Move hold to Blue', 'Undo hold move'],
] as const) {
  test(`a double tap on ${name} counts once`, async ({ page }) => {
    await startJudoMatch(page);
    await tapControl(page, 'Hold for White');

    await doubleTapControl(page, name);

    await expect(getControl(page, expectedUndoName)).toBeVisible();
  });
}

test('a tap on Pause just after 0:00 does not start golden score', async ({ page }) => {
  await startJudoMatch(page);
  const point = await freezeAtControl(page, 'Pause');
  await skipTime(page, 240_000);
  await expect(getControl(page, 'Start golden score')).toBeVisible();

  await page.clock.runFor(500);
  await page.mouse.click(point.x, point.y);

  await expect(page.getByTestId('match-timer-status')).toHaveText('Level at time');
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
  [568, 320],
] as const) {
  test(`a hold and a result move no control at ${width} × ${height}`, async ({ page }) => {
    await startJudoMatch(page);
    await page.setViewportSize({ width, height });
    const controlNames = ['Ippon for White', 'Shido for Blue', /^(Start|Pause)$/, 'More controls'];
    const listBoxes = () =>
      Promise.all(controlNames.map((name) => getControl(page, name).boundingBox()));
    await tapControl(page, 'Yuko for Blue');
    const initialBoxes = await listBoxes();

    await tapControl(page, 'Hold for White');
    expect(await listBoxes()).toEqual(initialBoxes);
    await skipTime(page, 20_000);
    await expect(page.getByTestId('match-result')).toBeVisible();

    expect(await listBoxes()).toEqual(initialBoxes);
  });
}
