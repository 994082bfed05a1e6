import type { Page } from '@playwright/test';

const PHONE_SIZE = { width: 390, height: 844 };

const PORTRAIT_SIZES = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  phone: PHONE_SIZE,
};

const LANDSCAPE_SIZES = {
  landscape: { width: 844, height: 390 },
  'small-landscape': { width: 568, height: 320 },
  'tablet-landscape': { width: 1180, height: 820 },
};

/** The states of Run, Scoreboard and Clock mode. On a phone, the other screens do not rotate. */
const ROTATING_STATE = /^(run|scoreboard|clock)-/;

/** Layout and the short animations have finished by then. */
const SETTLE_MS = 350;

/** Shows the current state in each window size that it supports, ending in the phone's. */
export async function forEachWindowSize(
  page: Page,
  stateName: string,
  inspectSize: (sizeName: string) => Promise<unknown>,
): Promise<void> {
  const sizes = { ...(ROTATING_STATE.test(stateName) && LANDSCAPE_SIZES), ...PORTRAIT_SIZES };
  await page.waitForTimeout(SETTLE_MS);
  for (const [sizeName, size] of Object.entries(sizes)) {
    await page.setViewportSize(size);
    await page.waitForTimeout(SETTLE_MS);
    await inspectSize(sizeName);
  }
}
