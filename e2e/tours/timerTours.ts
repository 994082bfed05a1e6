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
  tapControl,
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
    await tapControl(page, 'Stopwatch');
    await inspectState('setup-stopwatch');
    await tapControl(page, 'Back');
    await tapControl(page, 'Randori');
    await setFields(page, { prep: '10' });
    await inspectState('setup-randori');
    await tapControl(page, 'Rest');
    for (const digit of '430') await page.getByTestId(`keypad-${digit}`).click();
    await inspectState('setup-keypad');
    await enterDigits(page, '');
    await tapControl(page, 'Work');
    await enterDigits(page, '9999');
    await inspectState('setup-keypad-error');
    await tapControl(page, 'Close');
    await tapControl(page, 'Sets and stations');
    await inspectState('setup-sets-off');
    await tapControl(page, 'Increase sets');
    for (const name of ['Kettlebell swings', LONG_NAME]) {
      await tapControl(page, 'Add station');
      await page.getByRole('textbox', { name: 'Name' }).fill(name);
      if (name === LONG_NAME) await inspectState('setup-station-name');
      await tapControl(page, 'Save');
    }
    await inspectState('setup-sets');
    await tapControl(page, 'Done');
    await inspectState('setup-with-sets');
  },

  async run(page, inspectState) {
    await openClass(page, 'Tuesday Judo', []);
    await tapControl(page, 'Reset');
    await inspectState('run-idle-undo');
    await skipTime(page, 10_000);
    await tapControl(page, 'Start');
    await inspectState('run-prep');
    await skipTime(page, 88_000);
    await inspectState('run-work');
    await tapControl(page, 'Pause');
    await inspectState('run-paused');
    await tapControl(page, 'Start');
    await skipTime(page, 225_000);
    await inspectState('run-rest');
    await tapControl(page, 'Leave timer');
    await inspectState('run-leave');
    await tapControl(page, 'Keep running');
    await inspectState('home-banner');
    await tapControl(page, 'Return to timer');
    await tapControl(page, 'Segments');
    await inspectState('run-segments');
    await tapControl(page, 'Jump to segment 2');
    await tapControl(page, 'Lock controls');
    await inspectState('run-locked');
    await skipTime(page, 420_000);
    await inspectState('run-done-stopwatch');
  },

  async runWithLongText(page, inspectState) {
    await openClass(page, LONG_NAME, [LONG_NAME, 'Kettlebell swings']);
    await tapControl(page, 'Start');
    await skipTime(page, 20_000);
    await inspectState('run-stations');
  },

  async done(page, inspectState) {
    await openApp(page);
    await startMode(page, 'Randori', { work: '2500' });
    await inspectState('run-long-round');
    await skipTime(page, 7_800_000);
    await inspectState('run-done');
    await tapControl(page, 'Close');
    await inspectState('home-alerts-offer');
  },

  async recovery(page, inspectState) {
    await openApp(page);
    // Makes Clock mode fail to render, and hides the report that Expo shows over the app.
    await page.evaluate('Intl.DateTimeFormat = undefined');
    await page.addStyleTag({ content: 'body > :not(#root) { display: none !important; }' });
    await tapControl(page, 'Clock');
    await getControl(page, 'Try again').waitFor();
    await inspectState('recovery');
  },

  async settings(page, inspectState) {
    await openApp(page);
    await tapControl(page, 'Clock');
    await inspectState('clock-24h');
    await tapControl(page, 'Leave clock');
    await tapControl(page, 'Settings', 'tab');
    await inspectState('settings');
    await tapControl(page, 'Warning before the end');
    await inspectState('settings-warning');
    await tapControl(page, '15 s');
    await tapControl(page, 'Try the sounds');
    await inspectState('settings-sounds');
    await tapControl(page, 'Close');
    await tapControl(page, '12 h', 'tab');
    await tapControl(page, 'Home', 'tab');
    await tapControl(page, 'Clock');
    await inspectState('clock-12h');
  },
};
