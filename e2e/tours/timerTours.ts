import type { Page } from '@playwright/test';

import { createRounds, createCountdown, createStopwatch } from '../../test-support/segments';
import { createRunRecords } from '../../test-support/storedRun';
import {
  enterDigits,
  getControl,
  openApp,
  setFields,
  skipTime,
  startMode,
  tap,
} from '../support/app';

import type { Tour } from './tour';

const LONG_NAME = 'Wednesday advanced competition squad 40c';

/** Opens the app on a paused class, as after a relaunch. */
async function openClass(page: Page, name: string, stationNames: string[]): Promise<void> {
  const segments = [
    createRounds({
      label: 'Randori',
      prepSec: 10,
      stationNames,
      setCount: stationNames.length ? 3 : 1,
      restSec: stationNames.length ? 0 : 60,
      interSetRestSec: 60,
    }),
    createCountdown(300, { label: stationNames.length ? LONG_NAME : 'Cool-down' }),
    createStopwatch(stationNames.length ? null : 120),
  ];
  await openApp(page, createRunRecords(segments, name));
}

export const TIMER_TOURS: Record<string, Tour> = {
  async setup(page, inspectState) {
    await openApp(page);
    await inspectState('home-empty');
    await tap(page, 'Stopwatch');
    await inspectState('setup-stopwatch');
    await tap(page, 'Back');
    await tap(page, 'Randori');
    await setFields(page, { prep: '10' });
    await inspectState('setup-randori');
    await tap(page, 'Rest');
    for (const digit of '430') await page.getByTestId(`keypad-${digit}`).click();
    await inspectState('setup-keypad');
    await enterDigits(page, '');
    await tap(page, 'Work');
    await enterDigits(page, '9999');
    await inspectState('setup-keypad-error');
    await tap(page, 'Close');
    await tap(page, 'Sets and stations');
    await inspectState('setup-sets-off');
    await tap(page, 'Increase sets');
    for (const name of ['Kettlebell swings', LONG_NAME]) {
      await tap(page, 'Add station');
      await page.getByRole('textbox', { name: 'Name' }).fill(name);
      if (name === LONG_NAME) await inspectState('setup-station-name');
      await tap(page, 'Save');
    }
    await inspectState('setup-sets');
    await tap(page, 'Done');
    await inspectState('setup-with-sets');
  },

  async run(page, inspectState) {
    await openClass(page, 'Tuesday Judo', []);
    await tap(page, 'Reset');
    await inspectState('run-idle-undo');
    await skipTime(page, 10_000);
    await tap(page, 'Start');
    await inspectState('run-prep');
    await skipTime(page, 88_000);
    await inspectState('run-work');
    await tap(page, 'Pause');
    await inspectState('run-paused');
    await tap(page, 'Start');
    await skipTime(page, 225_000);
    await inspectState('run-rest');
    await tap(page, 'Leave timer');
    await inspectState('run-leave');
    await tap(page, 'Keep running');
    await inspectState('home-banner');
    await tap(page, 'Return to timer');
    await tap(page, 'Segments');
    await inspectState('run-segments');
    await tap(page, 'Jump to segment 2');
    await tap(page, 'Lock controls');
    await inspectState('run-locked');
    await skipTime(page, 420_000);
    await inspectState('run-done-stopwatch');
  },

  async runWithLongText(page, inspectState) {
    await openClass(page, LONG_NAME, [LONG_NAME, 'Kettlebell swings']);
    await tap(page, 'Start');
    await skipTime(page, 20_000);
    await inspectState('run-stations');
  },

  async done(page, inspectState) {
    await openApp(page);
    await startMode(page, 'Randori', { work: '2500' });
    await inspectState('run-long-round');
    await skipTime(page, 7_800_000);
    await inspectState('run-done');
    await tap(page, 'Close');
    await inspectState('home-alerts-offer');
  },

  async recovery(page, inspectState) {
    await openApp(page);
    // Makes Clock mode fail to render, and hides the report that Expo shows over the app.
    await page.evaluate('Intl.DateTimeFormat = undefined');
    await page.addStyleTag({ content: 'body > :not(#root) { display: none !important; }' });
    await tap(page, 'Clock');
    await getControl(page, 'Try again').waitFor();
    await inspectState('recovery');
  },

  async settings(page, inspectState) {
    await openApp(page);
    await tap(page, 'Clock');
    await inspectState('clock-24h');
    await tap(page, 'Leave clock');
    await tap(page, 'Settings', 'tab');
    await inspectState('settings');
    await tap(page, 'Warning before the end');
    await inspectState('settings-warning');
    await tap(page, '15 s');
    await tap(page, 'Try the sounds');
    await inspectState('settings-sounds');
    await tap(page, 'Close');
    await tap(page, '12 h', 'tab');
    await tap(page, 'Home', 'tab');
    await tap(page, 'Clock');
    await inspectState('clock-12h');
  },
};
