import type { Page } from '@playwright/test';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** The insets are those of an iPhone SE, an Android phone with three buttons, an iPhone 14 and an iPad Air. */
const PORTRAIT_SIZES = {
  small: { width: 320, height: 568, insets: { top: 20 } },
  android: { width: 360, height: 740, insets: { top: 24, bottom: 48 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
};

const LANDSCAPE_SIZES = {
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  'small-landscape': { width: 568, height: 320, insets: {} },
  'tablet-landscape': { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

/** The states of Run, Scoreboard and Clock mode. On a phone, the other screens do not rotate. */
const ROTATING_STATE = /^(run|scoreboard|clock)-/;

const LAYOUT_DELAY_MS = 300;

/** Waits for the new layout, and for an open sheet to finish sliding in. */
async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  if ((await closeButton.count()) > 0) await closeButton.click({ trial: true });
}

/** Shows the current state in each window size that it supports, ending in the phone's. */
export async function forEachWindowSize(
  page: Page,
  stateName: string,
  inspectSize: (sizeName: string) => Promise<unknown>,
): Promise<void> {
  const sizes = { ...(ROTATING_STATE.test(stateName) && LANDSCAPE_SIZES), ...PORTRAIT_SIZES };
  const devTools = await page.context().newCDPSession(page);
  await waitForLayout(page);
  for (const [sizeName, { insets, ...size }] of Object.entries(sizes)) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { ...NO_INSETS, ...insets },
    });
    await page.setViewportSize(size);
    await waitForLayout(page);
    await inspectSize(sizeName);
  }
}
