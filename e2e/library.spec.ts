import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createSampleLibrary, generateLibrary } from '../dev/sampleLibrary';
import { serializeLibraryFile } from '../src/storage/libraryFile';

import { getControl, tapControl } from './support/app';
import { openLibrary, pickImportFile, swipeRow } from './support/library';

test('a swipe reveals the actions that delete a workout', async ({ page }) => {
  await openLibrary(page, createSampleLibrary());

  await swipeRow(page, 'Open mat');
  await tapControl(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getControl(page, 'Conditioning')).toBeVisible();
  await expect(getControl(page, 'Open mat')).toHaveCount(0);
});

test('a swipe on a second row closes the first', async ({ page }) => {
  await openLibrary(page, createSampleLibrary());
  await swipeRow(page, 'Open mat');

  await swipeRow(page, 'Conditioning');

  await expect(getControl(page, 'Duplicate')).toHaveCount(1);
  expect((await getControl(page, 'Open mat').boundingBox())?.x).toBe(17);
});

test('a tap on an open row closes it without opening Run', async ({ page }) => {
  await openLibrary(page, createSampleLibrary());
  await swipeRow(page, 'Tuesday Judo');

  await page.mouse.click(30, 150);

  await expect(getControl(page, 'Duplicate')).toHaveCount(0);
  await expect(getControl(page, 'New workout')).toBeVisible();
});

test('the star of the last row scrolls clear of the floating button', async ({ page }) => {
  await openLibrary(page, generateLibrary(10, 1));
  const star = getControl(page, 'Star Workout 10');

  await getControl(page, 'Workout 1').hover();
  await page.mouse.wheel(0, 5000);
  await star.click();

  await expect(star).toHaveAttribute('aria-selected', 'true');
});

test('a file of 1,000 workouts imports from its preview', async ({ page }) => {
  await openLibrary(page, { workouts: [], exercises: [] });

  await pickImportFile(page, serializeLibraryFile(generateLibrary(1000, 1)).value ?? '');
  await tapControl(page, 'Import');

  await expect(page.getByText('Imported 1000 workouts')).toBeVisible();
});

test('an exported library imports into a fresh install', async ({ page, browser }) => {
  await openLibrary(page, createSampleLibrary());
  await tapControl(page, 'Library options');
  const download = page.waitForEvent('download');
  await tapControl(page, 'Export library');
  const exportedText = await readFile(await (await download).path(), 'utf8');

  const freshPage = await browser.newPage();
  await openLibrary(freshPage, { workouts: [], exercises: [] });
  await pickImportFile(freshPage, exportedText);
  await tapControl(freshPage, 'Import');

  await expect(freshPage.getByText('Imported 4 workouts and 3 exercises')).toBeVisible();
  await expect(getControl(freshPage, 'Tuesday Judo, 53:00 · 4 segments')).toBeVisible();
  await freshPage.close();
});
