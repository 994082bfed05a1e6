import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  flushUpdates,
  getControl,
  launchApp,
  readRun,
  readText,
  startMode,
  tapControl,
  typeText,
} from '../../../test-support/app';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

let backListeners: BackListener[] = [];

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners = [listener, ...backListeners];
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

/** Calls the listeners as Android does: the latest first, until one handles the press. */
async function pressBack(): Promise<void> {
  act(
    () =>
      void backListeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );
  await flushUpdates();
}

it('closes only the top sheet', async () => {
  await launchApp();
  await tapControl('Tabata');
  await tapControl('Sets and stations');
  await tapControl('Sets');

  await pressBack();

  expect(readText('field-sets')).toBe('1');
});

it('asks before a sheet discards typed text', async () => {
  await launchApp();
  await tapControl('Tabata');
  await tapControl('Sets and stations');
  await tapControl('Add station');
  await typeText('Name', 'Burpees');

  await pressBack();
  await tapControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Burpees');
});

it('asks before leaving a running timer', async () => {
  await launchApp();
  await startMode('Randori');

  await pressBack();

  expect(getControl('Keep running')).toBeOnTheScreen();
});

it('cancels a dialog', async () => {
  await launchApp();
  await startMode('Randori');
  await tapControl('Leave timer');

  await pressBack();

  expect(readRun()).toBe('WORK 1/5 5:00');
});

it('does nothing while the controls are locked', async () => {
  await launchApp();
  await startMode('Randori');
  await tapControl('Lock controls');

  await pressBack();

  expect(getControl('Unlock controls')).toBeOnTheScreen();
});
