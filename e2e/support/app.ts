/** Drives the dev entry in Chromium, the way that a user does. */
import { expect, type Locator, type Page } from '@playwright/test';

import { serializeRecord } from '../../src/storage/recordFormat';

type Role = 'button' | 'tab' | 'switch';

/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 100_000;

/** Opens the app with `records` in its storage, by key, and with time under the test's control. */
export async function openApp(page: Page, records: Record<string, unknown> = {}): Promise<void> {
  const entries = Object.entries(records).map(
    ([key, data]) => [key, serializeRecord(data)] as const,
  );
  await page.addInitScript((storedEntries) => {
    if (localStorage.length > 0) return;
    for (const [key, text] of storedEntries) localStorage.setItem(key, text);
  }, entries);
  await page.clock.install({ time: new Date(2027, 0, 12, 18, 45) });
  await page.goto('/', { timeout: LOAD_TIMEOUT_MS });
  // Expo shows this badge over the app whenever a file in the repository changes.
  await page.addStyleTag({ content: '.__expo_fast_refresh { display: none !important; }' });
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: LOAD_TIMEOUT_MS });
}

/** A string matches a name that equals it, or that continues with a comma and a value. */
export function getControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  const escapeText = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const pattern = typeof name === 'string' ? new RegExp(`^${escapeText(name)}(,|$)`) : name;
  return page.getByRole(role, { name: pattern });
}

export async function tapControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await getControl(page, name, role).click();
}

export async function enterDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await page.getByTestId(`keypad-${digit}`).click();
  await page.getByTestId('keypad-confirm').click();
}

/** Enters keypad digits by field, such as `{ work: '430', rounds: '3' }`. */
export async function setFields(page: Page, digitsByField: Record<string, string>): Promise<void> {
  for (const [field, digits] of Object.entries(digitsByField)) {
    await page.getByTestId(`field-${field}`).click();
    await enterDigits(page, digits);
  }
}

/** Opens a mode from Home, enters its fields and taps Start. */
export async function startMode(page: Page, modeName: string, digitsByField = {}): Promise<void> {
  await tapControl(page, modeName);
  await setFields(page, digitsByField);
  await tapControl(page, 'Start');
}

/** Jumps ahead. Time also passes at its normal speed. */
export async function skipTime(page: Page, durationMs: number): Promise<void> {
  await page.clock.fastForward(durationMs);
}
