/** Drives the Library tab of the rendered app. */
import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleLibrary } from '../dev/sampleLibrary';
import type { Library } from '../src/domain/library/libraryItem';

import { flushUpdates, getControl, launchApp, tapControl } from './app';
import { createStoreWith } from './createLibraryFixture';
import { createFakePhone, type FakePhone } from './fakePhone';

export const EMPTY_LIBRARY: Library = { workouts: [], exercises: [] };

export async function createPhoneWith(library: Library): Promise<FakePhone> {
  return { ...createFakePhone(), keyValueStore: await createStoreWith(library) };
}

/** Launches the app with `library` in storage, and opens the Library tab. */
export async function openLibrary(library = createSampleLibrary()): Promise<FakePhone> {
  const phone = await launchApp(await createPhoneWith(library));
  await tapControl('Library', 'tab');
  return phone;
}

/** Long-presses the row of `itemName` and taps `actionLabel` in its menu. */
export async function chooseItemAction(itemName: string, actionLabel: string): Promise<void> {
  fireEvent(getControl(itemName), 'longPress');
  await flushUpdates();
  await tapControl(actionLabel);
}

/** Returns the accessible name of each mounted row or favourite on the visible screen. */
export function readItemLabels(): string[] {
  return screen
    .queryAllByLabelText(/ · \d+ segments?$/)
    .map(({ props }) => props.accessibilityLabel as string);
}

export function readItemNames(): string[] {
  return readItemLabels().map((label) => label.slice(0, label.lastIndexOf(',')));
}
