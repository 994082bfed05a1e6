import type { Page } from '@playwright/test';

import type { Library } from '../../src/domain/library/libraryItem';

import { openApp, setFields, tapControl } from './app';
import { getLibraryRecords } from './library';

export async function openAppWith(page: Page, library: Library): Promise<void> {
  await openApp(page, getLibraryRecords(library));
}

export async function openNewWorkout(page: Page): Promise<void> {
  await tapControl(page, 'Library', 'tab');
  await tapControl(page, /^(Create|New workout)$/);
}

export async function editWorkout(page: Page, name: string): Promise<void> {
  await tapControl(page, 'Library', 'tab');
  await page.getByText(name).filter({ visible: true }).last().click({ delay: 700 });
  await tapControl(page, 'Edit');
}

export async function typeText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
}

export async function addSegment(page: Page, modeName: string, digitsByField = {}): Promise<void> {
  await tapControl(page, 'Add segment');
  await tapControl(page, modeName);
  await setFields(page, digitsByField);
  await tapControl(page, 'Add');
}
