/** Drives the whole rendered app on a fake phone, the way that a user does. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';

import { App } from '../App';
import { flushPromises } from '../dev/fakes/fakeSystemTime';

import { createFakePhone, killProcess, startProcess, type FakePhone } from './fakePhone';

export function setWindowSize(width: number, height: number): void {
  const size = { width, height, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

beforeEach(() => {
  jest.useFakeTimers();
  setWindowSize(390, 844);
});

/** Lets promises, and the timers of React Native and its UI libraries, run. App time stands still. */
export async function flushUpdates(): Promise<void> {
  await act(async () => {
    await flushPromises();
    await jest.runOnlyPendingTimersAsync();
  });
}

/** Calls `onCommit` for each React commit. */
export async function launchApp(
  phone = createFakePhone(),
  onCommit = () => {},
): Promise<FakePhone> {
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={startProcess(phone)} />
    </Profiler>,
  );
  await flushUpdates();
  await flushUpdates();
  return phone;
}

export async function killApp(phone: FakePhone): Promise<void> {
  await flushUpdates();
  screen.unmount();
  killProcess(phone);
}

export async function relaunchApp(phone: FakePhone): Promise<void> {
  await killApp(phone);
  await launchApp(phone);
}

export async function advanceTime(phone: FakePhone, durationMs: number): Promise<void> {
  await act(() => phone.time.advance(durationMs));
}

/** Stops JS timers too, as Android does. */
export async function moveToBackground(phone: FakePhone): Promise<void> {
  act(() => phone.appLifecycle.setActive(false));
  await flushUpdates();
  phone.time.areJsTimersStopped = true;
}

export async function moveToForeground(phone: FakePhone): Promise<void> {
  Object.assign(phone.time, { isAsleep: false, areJsTimersStopped: false });
  act(() => phone.appLifecycle.setActive(true));
  await flushUpdates();
}

type Role = 'button' | 'tab' | 'switch';

/** A string matches a name that equals it, or that continues with a comma and a value. */
function toNamePattern(name: string | RegExp): RegExp {
  if (typeof name !== 'string') return name;
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

export function getControl(name: string | RegExp, role: Role = 'button') {
  return screen.getByRole(role, { name: toNamePattern(name) });
}

export function queryControl(name: string | RegExp, role: Role = 'button') {
  return screen.queryByRole(role, { name: toNamePattern(name) });
}

export async function tapControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(getControl(name, role));
  await flushUpdates();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Taps `digits` on the open keypad and confirms. */
export async function enterDigits(digits: string): Promise<void> {
  for (const digit of digits) fireEvent.press(screen.getByTestId(`keypad-${digit}`));
  fireEvent.press(screen.getByTestId('keypad-confirm'));
  await flushUpdates();
}

/** Enters keypad digits by field, such as `{ work: '430', rounds: '3' }`. */
export async function setFields(digitsByField: Record<string, string>): Promise<void> {
  for (const [field, digits] of Object.entries(digitsByField)) {
    fireEvent.press(screen.getByTestId(`field-${field}`));
    await enterDigits(digits);
  }
}

/** Opens a mode from Home, enters its fields and taps Start. */
export async function startMode(modeName: string, digitsByField = {}): Promise<void> {
  await tapControl(modeName);
  await setFields(digitsByField);
  await tapControl('Start');
}

/** Returns the text of the visible element with `testID`. */
export function readText(testID: string): string {
  const collectText = (node: { children: unknown[] } | string): string =>
    typeof node === 'string'
      ? node
      : node.children.map((child) => collectText(child as typeof node)).join('');
  return collectText(screen.getByTestId(testID));
}

/** Returns Run's phase, round and time, such as "WORK 2/5 3:42". */
export function readRun(): string {
  return ['run-phase', 'run-round', 'run-time'].map(readText).join(' ');
}
