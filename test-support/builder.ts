/** Drives the Builder of the rendered app. */
import { screen } from '@testing-library/react-native';

import { createSampleLibrary } from '../dev/sampleLibrary';
import type { Library, LibraryItem } from '../src/domain/library/libraryItem';

import { launchApp, setFields, tapControl } from './app';
import type { FakePhone } from './fakePhone';
import { chooseItemAction, createPhoneWith } from './library';

export async function launchAppWith(library: Library): Promise<FakePhone> {
  return launchApp(await createPhoneWith(library));
}

export async function openNewWorkout(): Promise<void> {
  await tapControl('Library', 'tab');
  await tapControl(/^(Create|New workout)$/);
}

export async function chooseWorkoutAction(workoutName: string, action: string): Promise<void> {
  await tapControl('Library', 'tab');
  await chooseItemAction(workoutName, action);
}

/** Opens "Tuesday Judo": Warm-up, Uchikomi, Randori and Cool-down, 53:00 in total. */
export async function openSampleWorkout(): Promise<FakePhone> {
  const phone = await launchAppWith(createSampleLibrary());
  await chooseWorkoutAction('Tuesday Judo', 'Edit');
  return phone;
}

export async function addSegment(modeName: string, digitsByField = {}): Promise<void> {
  await tapControl('Add segment');
  await tapControl(modeName);
  await setFields(digitsByField);
  await tapControl('Add');
}

export async function chooseSegmentAction(segmentName: string, action: string): Promise<void> {
  await tapControl(`Options for ${segmentName}`);
  await tapControl(action);
}

export function readSegmentNames(): string[] {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map(({ props }) => String(props.accessibilityLabel).replace('Options for ', ''));
}

export function readStoredItems(phone: FakePhone, kind: 'workout' | 'exercise'): LibraryItem[] {
  return [...phone.keyValueStore.values]
    .filter(([key]) => key.startsWith(`${kind}/`))
    .map(([, text]) => (JSON.parse(text) as { data: LibraryItem }).data);
}

export function readStoredNames(phone: FakePhone, kind: 'workout' | 'exercise'): string[] {
  return readStoredItems(phone, kind).map(({ name }) => name);
}
