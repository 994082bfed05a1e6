import { expect, test, type Page } from '@playwright/test';

import { getControl, openApp, startMode } from './support/app';
import { forEachWindowSize } from './support/windowSizes';
import { TOURS } from './tours/tours';

const MIN_TARGET_SIZE = 44;

/** The height of Barlow Condensed's digits as a fraction of the font size. */
const DIGIT_HEIGHT = 0.7;

/** Describes each reachable control that is too small or has no name. */
function listControlFaults(page: Page): Promise<string[]> {
  const controls = ['button', 'tab', 'switch', 'slider', 'textbox', 'searchbox'] as const;
  const locator = controls.map((role) => page.getByRole(role)).reduce((all, next) => all.or(next));
  return locator.evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        const name = element.getAttribute('aria-label') ?? element.textContent;
        const isTooSmall = Math.round(Math.min(width, height)) < minSize;
        return isTooSmall || !name ? [`"${name}" is ${width} × ${height}`] : [];
      }),
    MIN_TARGET_SIZE,
  );
}

for (const [tourName, followTour] of Object.entries(TOURS)) {
  test(`every control on the ${tourName} tour has a name and a 44-point target`, async ({
    page,
  }) => {
    test.setTimeout(600_000);
    await followTour(page, (stateName) =>
      forEachWindowSize(page, stateName, async (sizeName) => {
        await expect.poll(() => listControlFaults(page), `${stateName}.${sizeName}`).toEqual([]);
      }),
    );
  });
}

test("Run's digits take 15% of the height in portrait and 55% in landscape", async ({ page }) => {
  await openApp(page);
  await startMode(page, 'Randori');

  await forEachWindowSize(page, 'run-work', async (sizeName) => {
    const getHeightShare = () =>
      page
        .getByTestId('run-time')
        .evaluate((element) => parseFloat(getComputedStyle(element).fontSize) / innerHeight)
        .then((fontShare) => fontShare * DIGIT_HEIGHT);
    await expect
      .poll(getHeightShare, sizeName)
      .toBeGreaterThanOrEqual(sizeName.endsWith('landscape') ? 0.55 : 0.15);
  });
});

test('Pause is at least 80 points in every window size', async ({ page }) => {
  await openApp(page);
  await startMode(page, 'Randori');

  await forEachWindowSize(page, 'run-work', async (sizeName) => {
    const box = await getControl(page, 'Pause').boundingBox();
    expect(Math.min(box?.width ?? 0, box?.height ?? 0), sizeName).toBeGreaterThanOrEqual(80);
  });
});
