import {
  createExercise,
  createSampleLibrary,
  createWorkout,
  generateLibrary,
} from '../../dev/sampleLibrary';
import { createRounds, createStopwatch } from '../../test-support/segments';
import { openApp, startMode, tapControl } from '../support/app';
import { editWorkout, openAppWith, openNewWorkout, typeText } from '../support/builder';

import type { Tour } from './tour';

const LONG_NAME = 'Wednesday advanced competition squad 40c';

export const BUILDER_TOURS: Record<string, Tour> = {
  async builderNew(page, inspectState) {
    await openApp(page);
    await openNewWorkout(page);
    await inspectState('builder-empty');
    await tapControl(page, 'Save');
    await inspectState('builder-errors');
    await tapControl(page, 'Add segment');
    await inspectState('builder-add-without-exercises');
    await tapControl(page, 'Randori');
    await inspectState('builder-segment');
    await typeText(page, 'Label', `${LONG_NAME}!`);
    await tapControl(page, 'Add');
    await inspectState('builder-segment-error');
  },

  async builderEdit(page, inspectState) {
    await openAppWith(page, createSampleLibrary());
    await startMode(page, 'Countdown', { duration: '3000' });
    await tapControl(page, 'Leave timer');
    await tapControl(page, 'Keep running');
    await editWorkout(page, 'Tuesday Judo');
    await inspectState('builder-edit');
    await tapControl(page, 'Options for Warm-up');
    await inspectState('builder-menu');
    await tapControl(page, 'Delete');
    await inspectState('builder-undo');
    await tapControl(page, 'Add segment');
    await inspectState('builder-add');
    await tapControl(page, 'Saved exercise');
    await inspectState('builder-exercises');
    await tapControl(page, 'Plank hold');
    await tapControl(page, 'Back');
    await inspectState('builder-discard');
    await tapControl(page, 'Keep editing');
    await tapControl(page, 'Run');
    await inspectState('builder-replace-timer');
  },

  async builderWithLongText(page, inspectState) {
    const segments = [
      createRounds({ label: LONG_NAME, setCount: 12, rounds: 99, workSec: 5999, restSec: 5999 }),
      createStopwatch(null, { label: 'W'.repeat(40), prepSec: 10 }),
    ];
    await openAppWith(page, {
      workouts: [createWorkout(LONG_NAME, segments), createWorkout('Open mat', segments, 1)],
      exercises: [createExercise(LONG_NAME, createRounds())],
    });
    await editWorkout(page, LONG_NAME);
    await inspectState('builder-long-text');
    await tapControl(page, `Options for ${LONG_NAME}`);
    await tapControl(page, 'Delete');
    await typeText(page, 'Name', 'Open mat');
    await tapControl(page, 'Save');
    await inspectState('builder-long-text-duplicate');
  },

  async saveFromSetup(page, inspectState) {
    const { workouts } = generateLibrary(12, 3);
    await openAppWith(page, {
      ...createSampleLibrary(),
      workouts: [createWorkout(LONG_NAME, [createStopwatch(null)], -1), ...workouts],
    });
    await tapControl(page, 'Randori');
    await inspectState('setup-save-buttons');
    await tapControl(page, 'Save as exercise');
    await typeText(page, 'Name', 'Skipping');
    await tapControl(page, 'Save');
    await inspectState('setup-exercise-error');
    await typeText(page, 'Name', LONG_NAME);
    await tapControl(page, 'Save');
    await inspectState('setup-exercise-saved');
    await tapControl(page, 'Add to workout');
    await inspectState('setup-workouts');
    await page.getByRole('searchbox').fill('judo');
    await inspectState('setup-workouts-no-match');
    await page.getByRole('searchbox').fill('');
    await tapControl(page, 'Workout 1');
    await inspectState('builder-added-segment');
  },
};
