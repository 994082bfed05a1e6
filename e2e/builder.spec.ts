import { expect, test, type Page } from '@playwright/test';

import { createSampleLibrary, generateLibrary } from '../dev/sampleLibrary';

import { getControl, openApp, skipTime, tapControl } from './support/app';
import { addSegment, editWorkout, openAppWith, openNewWorkout, typeText } from './support/builder';

function expectSegmentNames(page: Page, names: string[]): Promise<void> {
  return expect(getControl(page, /^Edit .+,/)).toContainText(names);
}

test('builds a workout and runs it to the end', async ({ page }) => {
  await openApp(page);
  await openNewWorkout(page);
  await typeText(page, 'Name', 'Test');
  await addSegment(page, 'Stopwatch', { cap: '100' });
  await addSegment(page, 'Countdown');
  await expect(page.getByTestId('total-duration')).toHaveText('2:00');

  await tapControl(page, 'Run');
  await expect(page.getByTestId('run-segment')).toContainText('1/2');
  await skipTime(page, 60_000);
  await expect(page.getByTestId('run-segment')).toContainText('2/2');
  await skipTime(page, 60_000);

  await expect(page.getByTestId('run-phase')).toHaveText('DONE');
});

test('reorders segments with the drag handle and saves the order', async ({ page }) => {
  await openAppWith(page, createSampleLibrary());
  await editWorkout(page, 'Tuesday Judo');
  const handles = page.getByTestId('drag-handle');
  const target = await handles.nth(2).boundingBox();
  if (!target) throw new Error('the third drag handle has no bounding box');

  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
  await expectSegmentNames(page, ['Uchikomi', 'Randori', 'Warm-up', 'Cool-down']);
  await tapControl(page, 'Save');
  await page.reload();
  await editWorkout(page, 'Tuesday Judo');

  await expectSegmentNames(page, ['Uchikomi', 'Randori', 'Warm-up', 'Cool-down']);
});

test('scrolls the name and its error into view when Save is refused', async ({ page }) => {
  await openAppWith(page, generateLibrary(1, 20));
  await editWorkout(page, 'Workout 1');
  await typeText(page, 'Name', '');
  await getControl(page, 'Edit Segment 10').scrollIntoViewIfNeeded();
  await expect(page.getByRole('textbox', { name: 'Name' })).not.toBeInViewport();

  await tapControl(page, 'Save');

  await expect(page.getByText('Enter a name.')).toBeInViewport();
});

test('scrolls the label and its error into view when Add is refused', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await openNewWorkout(page);
  await tapControl(page, 'Add segment');
  await tapControl(page, 'Randori');
  await typeText(page, 'Label', 'x'.repeat(41));
  await getControl(page, 'Work').hover();
  await page.mouse.wheel(0, 400);
  await expect(page.getByRole('textbox', { name: 'Label' })).not.toBeInViewport();

  await tapControl(page, 'Add');

  await expect(page.getByText('Use 40 characters or fewer. This has 41.')).toBeInViewport();
});

test('shows the segment that Mode Setup adds to a workout longer than the screen', async ({
  page,
}) => {
  await openAppWith(page, generateLibrary(1, 30));
  await tapControl(page, 'Tabata');

  await tapControl(page, 'Add to workout');
  await tapControl(page, 'Workout 1');

  await expect(getControl(page, 'Edit Tabata')).toBeInViewport();
});
