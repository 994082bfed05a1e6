/** Drives the Library tab in Chromium. */
import { expect, type Page } from '@playwright/test';

import type { Library } from '../../src/domain/library/libraryItem';
import { getItemKey } from '../../src/storage/libraryRecords';

import { getControl, openApp, tapControl } from './app';

/** Returns the records of `library` by storage key, as `openApp` takes them. */
export function getLibraryRecords({ workouts, exercises }: Library): Record<string, unknown> {
  return Object.fromEntries([...workouts, ...exercises].map((item) => [getItemKey(item), item]));
}

export async function openLibrary(page: Page, library: Library): Promise<void> {
  await openApp(page, getLibraryRecords(library));
  await tapControl(page, 'Library', 'tab');
}

/** Drags the row of `itemName` to the left, far enough to open it. */
export async function swipeRow(page: Page, itemName: string): Promise<void> {
  const row = getControl(page, itemName);
  await row.hover({ position: { x: 250, y: 30 } });
  const box = await row.boundingBox();
  if (!box) throw new Error(`the row of itemName "${itemName}" is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x + 60, box.y + 30, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await row.boundingBox())?.x).toBeLessThan(-200);
}

/** Picks a file that contains `text` in the import's file chooser. */
export async function pickImportFile(page: Page, text: string): Promise<void> {
  await tapControl(page, 'Library options');
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Import from a file');
  const file = { name: 'library.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
