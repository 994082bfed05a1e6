import { test } from '@playwright/test';

import { forEachWindowSize } from './support/windowSizes';
import { TOURS } from './tours/tours';

test.setTimeout(600_000);

for (const [tourName, followTour] of Object.entries(TOURS)) {
  test(tourName, ({ page }) =>
    followTour(page, (stateName) =>
      forEachWindowSize(page, stateName, (sizeName) =>
        page.screenshot({ path: `screenshots/${stateName}.${sizeName}.png` }),
      ),
    ),
  );
}
