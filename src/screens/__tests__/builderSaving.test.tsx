import { act, fireEvent } from '@testing-library/react-native';

import { createSampleLibrary } from '../../../dev/sampleLibrary';
import {
  advanceTime,
  flushUpdates,
  getControl,
  launchApp,
  readRun,
  setFields,
  startMode,
  tapControl,
  typeText,
} from '../../../test-support/app';
import {
  addSegment,
  chooseSegmentAction,
  chooseWorkoutAction,
  launchAppWith,
  openNewWorkout,
  openSampleWorkout,
  readStoredItems,
  readStoredNames,
} from '../../../test-support/builder';

/** Both taps arrive before React renders the result of the first. */
async function doubleTap(name: string): Promise<void> {
  const control = getControl(name);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await flushUpdates();
}

async function buildWorkout(name: string): Promise<void> {
  await openNewWorkout();
  await typeText('Name', name);
  await addSegment('Tabata');
}

async function leaveRunningTimer(): Promise<void> {
  await tapControl('Leave timer');
  await tapControl('Keep running');
}

describe('Save', () => {
  it('returns to the Library, which shows the change', async () => {
    await openSampleWorkout();
    await chooseSegmentAction('Cool-down', 'Delete');

    await tapControl('Save');

    expect(getControl('Tuesday Judo')).toHaveTextContent(/48:00 · 3 segments/);
  });

  it('writes one record for a double tap and leaves the others intact', async () => {
    const phone = await launchAppWith(createSampleLibrary());
    await buildWorkout('Friday');

    await doubleTap('Save');

    expect(phone.keyValueStore.writtenKeys).toHaveLength(1);
    expect(readStoredItems(phone, 'workout')).toEqual([
      ...createSampleLibrary().workouts,
      expect.objectContaining({ name: 'Friday' }),
    ]);
  });

  it('writes nothing when nothing changed', async () => {
    const phone = await openSampleWorkout();

    await tapControl('Save');

    expect(phone.keyValueStore.writtenKeys).toEqual([]);
  });
});

describe('Run', () => {
  it('saves the workout and starts it at once', async () => {
    const phone = await launchApp();
    await buildWorkout('Friday');

    await tapControl('Run');
    await advanceTime(phone, 5000);

    expect(readRun()).toBe('WORK 1/8 0:15');
    expect(readStoredNames(phone, 'workout')).toEqual(['Friday']);
  });

  it('does not ask to replace its own timer after a double tap', async () => {
    await launchApp();
    await buildWorkout('Friday');

    await doubleTap('Run');

    expect(readRun()).toBe('WORK 1/8 0:20');
  });

  it('keeps its own copy when the workout is edited', async () => {
    await openSampleWorkout();
    await tapControl('Run');
    await leaveRunningTimer();

    await chooseWorkoutAction('Tuesday Judo', 'Edit');
    await tapControl('Edit Warm-up');
    await setFields({ duration: '5' });
    await tapControl('Done');
    await tapControl('Save');
    await tapControl('Return to timer');

    expect(readRun()).toBe('WORK 1/1 8:00');
  });

  it('keeps its own copy when the workout is deleted', async () => {
    const phone = await openSampleWorkout();
    await tapControl('Run');
    await leaveRunningTimer();

    await chooseWorkoutAction('Tuesday Judo', 'Delete');
    await tapControl('Delete');
    await tapControl('Return to timer');
    await advanceTime(phone, 500_000);

    expect(readRun()).toBe('WORK 1/3 3:00');
  });
});

describe('Run while another timer is running', () => {
  async function askToReplaceTimer() {
    const phone = await launchApp();
    await startMode('Countdown');
    await leaveRunningTimer();
    await buildWorkout('Friday');
    await tapControl('Run');
    return phone;
  }

  it('replaces the timer without asking about unsaved changes', async () => {
    await askToReplaceTimer();

    await tapControl('Replace timer');

    expect(readRun()).toBe('WORK 1/8 0:20');
  });

  it('leaves the workout saved and the timer running on Cancel', async () => {
    await askToReplaceTimer();

    await tapControl('Cancel');
    await tapControl('Back');

    expect(getControl('Friday')).toBeOnTheScreen();
    await tapControl('Return to timer');
    expect(readRun()).toBe('WORK 1/1 1:00');
  });

  it('updates the same record when the workout is saved again after Cancel', async () => {
    const phone = await askToReplaceTimer();
    await tapControl('Cancel');

    await typeText('Name', 'Saturday');
    await tapControl('Save');

    expect(readStoredNames(phone, 'workout')).toEqual(['Saturday']);
  });
});
