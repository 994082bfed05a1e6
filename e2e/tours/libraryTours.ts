import { expect, type Page } from '@playwright/test';

import {
  createExercise,
  createSampleLibrary,
  createWorkout,
  generateLibrary,
} from '../../dev/sampleLibrary';
import type { Library } from '../../src/domain/library/libraryItem';
import { serializeLibraryFile } from '../../src/storage/libraryFile';
import { createCountdown, createRounds, createStopwatch } from '../../test-support/segments';
import { getControl, openApp, tapControl } from '../support/app';
import { getLibraryRecords, openLibrary, pickImportFile, swipeRow } from '../support/library';

import type { Tour } from './tour';

const LONG_NAME = 'Wednesday advanced competition squad 40c';
const WIDE_NAME = 'W'.repeat(40);
const LONG_PRESS_MS = 800;

async function openRowMenu(page: Page, itemName: string): Promise<void> {
  await getControl(page, itemName).click({ delay: LONG_PRESS_MS });
}

async function waitForSheet(page: Page, footerLabel: string): Promise<void> {
  await expect(getControl(page, footerLabel)).toBeInViewport({ ratio: 1 });
}

async function pickLibraryFile(page: Page, library: Library): Promise<void> {
  await pickImportFile(page, serializeLibraryFile(library).value ?? '');
}

export const LIBRARY_TOURS: Record<string, Tour> = {
  async libraryTemplates(page, inspectState) {
    await openLibrary(page, { workouts: [], exercises: [] });
    await inspectState('library-empty');
    await tapControl(page, 'Exercises', 'tab');
    await inspectState('library-empty-exercises');
    await tapControl(page, 'Library options');
    await inspectState('library-options');
    await tapControl(page, 'Browse templates');
    await inspectState('templates-list');
    await tapControl(page, "Kids' class");
    await inspectState('templates-preview');
    await tapControl(page, 'Add to my workouts');
    await inspectState('library-template-added');
  },

  async libraryRows(page, inspectState) {
    await openApp(page, getLibraryRecords(createSampleLibrary()));
    await inspectState('home-favourites');
    await tapControl(page, 'Tuesday Judo');
    await tapControl(page, 'Start');
    await tapControl(page, 'Leave timer');
    await tapControl(page, 'Keep running');
    await tapControl(page, 'Library', 'tab');
    await inspectState('library-workouts');
    await swipeRow(page, 'Bag rounds');
    await inspectState('library-swiped');
    await tapControl(page, 'Delete');
    await inspectState('library-delete');
    await tapControl(page, 'Cancel');
    await tapControl(page, 'Exercises', 'tab');
    await inspectState('library-exercises');
    await tapControl(page, 'New exercise');
    await inspectState('library-exercise-modes');
    await tapControl(page, 'Countdown');
    await waitForSheet(page, 'Save');
    await tapControl(page, 'Save');
    await inspectState('library-exercise-error');
    await tapControl(page, 'Close');
    await openRowMenu(page, 'Burpee Tabata');
    await tapControl(page, 'Edit');
    await inspectState('library-exercise-edit');
  },

  async libraryWithLongText(page, inspectState) {
    const segments = [createRounds({ rounds: 99 }), createStopwatch(null)];
    const records = getLibraryRecords({
      workouts: [
        { ...createWorkout(LONG_NAME, segments, -2), favourite: true },
        { ...createWorkout(WIDE_NAME, [createRounds()], -1), favourite: true },
        ...generateLibrary(12, 2).workouts,
      ],
      exercises: [],
    });
    await openApp(page, { ...records, 'workout/unreadable': {} });
    await inspectState('home-favourites-long');
    await tapControl(page, 'Library', 'tab');
    await inspectState('library-load-warning');
    await tapControl(page, 'Dismiss warning');
    await inspectState('library-long');
    await openRowMenu(page, LONG_NAME);
    await inspectState('library-row-menu');
    await tapControl(page, 'Close');
    await page.getByRole('searchbox').fill('karate');
    await inspectState('library-no-matches');
  },

  async libraryImport(page, inspectState) {
    const savedExercises = [createExercise('Wall sit', createCountdown(90))];
    const saved = {
      workouts: [createWorkout(LONG_NAME, [createRounds()])],
      exercises: savedExercises,
    };
    await openLibrary(page, saved);
    await pickImportFile(page, 'name,rounds');
    await inspectState('library-import-error');
    await tapControl(page, 'OK');
    await pickLibraryFile(page, saved);
    await inspectState('library-import-nothing-new');
    await tapControl(page, 'OK');
    await pickLibraryFile(page, generateLibrary(1000, 2));
    await waitForSheet(page, 'Import');
    await inspectState('library-import-large');
    await tapControl(page, 'Close');
    await pickLibraryFile(page, {
      workouts: [
        createWorkout(LONG_NAME, [createCountdown(600)]),
        createWorkout('Open mat', [createRounds()]),
      ],
      exercises: savedExercises,
    });
    await inspectState('library-import-preview');
    await tapControl(page, 'Import');
    await inspectState('library-imported');
  },
};
