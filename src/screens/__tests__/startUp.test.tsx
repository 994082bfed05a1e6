import { render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import {
  advanceTime,
  flushUpdates,
  getControl,
  launchApp,
  readRun,
  startMode,
  tapControl,
} from '../../../test-support/app';
import { createFakePhone, startProcess } from '../../../test-support/fakePhone';
import * as runLabels from '../../domain/run/runLabels';

/** React logs each error that a boundary catches. */
function allowLoggedErrors(): void {
  jest.spyOn(console, 'error').mockImplementation();
}

it('keeps the splash, and renders no screen, until stored data is loaded', async () => {
  const phone = createFakePhone();
  let finishListing = (_keys: string[]) => {};
  phone.keyValueStore.getAllKeys = () => new Promise((resolve) => (finishListing = resolve));
  render(<App services={startProcess(phone)} />);
  await flushUpdates();
  expect([phone.isSplashVisible, screen.queryAllByRole('button')]).toEqual([true, []]);

  finishListing([]);
  await flushUpdates();

  expect(phone.isSplashVisible).toBe(false);
  expect(getControl('Randori')).toBeOnTheScreen();
});

it('starts again from the recovery screen after a failed start', async () => {
  allowLoggedErrors();
  const phone = createFakePhone();
  jest.spyOn(phone.notifications, 'getPermission').mockRejectedValueOnce(new Error('start failed'));
  await launchApp(phone);
  expect(phone.isSplashVisible).toBe(false);

  await tapControl('Try again');
  await flushUpdates();

  expect(getControl('Randori')).toBeOnTheScreen();
});

it('keeps the timer running through a rendering error', async () => {
  allowLoggedErrors();
  const phone = await launchApp();
  await startMode('Randori');
  const formatRound = jest.spyOn(runLabels, 'formatRound').mockImplementation(() => {
    throw new Error('render failed');
  });
  await advanceTime(phone, 305_000);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  formatRound.mockRestore();

  await tapControl('Try again');

  expect(readRun()).toBe('REST 1/5 0:55');
  expect(phone.audioOutput.playedCues).toContain('restStart');
});
