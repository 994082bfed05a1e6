import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleLibrary } from '../../../dev/sampleLibrary';
import {
  flushUpdates,
  getControl,
  launchApp,
  queryControl,
  relaunchApp,
  tapControl,
} from '../../../test-support/app';
import {
  chooseItemAction,
  createPhoneWith,
  EMPTY_LIBRARY,
  openLibrary,
  readItemLabels,
  readItemNames,
} from '../../../test-support/library';

it('acceptance check 1: a fresh install shows "No saved workouts yet" and Create', async () => {
  await launchApp();

  await tapControl('Library', 'tab');

  expect(screen.getByText('No saved workouts yet')).toBeVisible();
  expect(getControl('Create')).toBeVisible();
});

it('lists each workout with its total and segment count, newest first', async () => {
  await openLibrary();

  expect(readItemLabels()).toEqual([
    'Tuesday Judo, 53:00 · 4 segments',
    'Bag rounds, 23:00 · 1 segment',
    'Open mat, 55:00 · 1 segment',
    'Conditioning, 12:20 + open · 3 segments',
  ]);
});

it('keeps the selected list across a visit to another tab', async () => {
  await openLibrary();
  await tapControl('Exercises', 'tab');

  await tapControl('Home', 'tab');
  await tapControl('Library', 'tab');

  expect(getControl('Exercises', 'tab')).toBeSelected();
});

describe('the Builder', () => {
  it('opens empty from Create', async () => {
    await openLibrary(EMPTY_LIBRARY);

    await tapControl('Create');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('opens empty from the floating button', async () => {
    await openLibrary();

    await tapControl('New workout');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('opens on the workout from Edit', async () => {
    await openLibrary();

    await chooseItemAction('Open mat', 'Edit');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Open mat');
  });
});

describe('row actions', () => {
  it('keeps a star across a relaunch', async () => {
    const phone = await openLibrary();
    expect(getControl('Star Open mat')).not.toBeSelected();

    await tapControl('Star Open mat');
    await relaunchApp(phone);
    await tapControl('Library', 'tab');

    expect(getControl('Star Open mat')).toBeSelected();
  });

  it('puts a numbered copy without a star at the top', async () => {
    await openLibrary();

    await chooseItemAction('Bag rounds', 'Duplicate');

    expect(readItemNames()[0]).toBe('Bag rounds (2)');
    expect(getControl('Star Bag rounds (2)')).not.toBeSelected();
    expect(screen.getByText('Added Bag rounds (2)')).toBeOnTheScreen();
  });

  it('deletes a workout after confirmation', async () => {
    await openLibrary();

    await chooseItemAction('Open mat', 'Delete');
    expect(screen.getByText('Delete Open mat?')).toBeOnTheScreen();
    await tapControl('Delete');

    expect(readItemNames()).toEqual(['Tuesday Judo', 'Bag rounds', 'Conditioning']);
  });

  it('keeps a workout whose deletion is cancelled', async () => {
    await openLibrary();

    await chooseItemAction('Open mat', 'Delete');
    await tapControl('Cancel');

    expect(getControl('Open mat')).toBeVisible();
  });

  it('offers every menu action to screen readers', async () => {
    await openLibrary();

    expect(getControl('Open mat').props.accessibilityActions).toMatchObject([
      { label: 'Edit' },
      { label: 'Duplicate' },
      { label: 'Share' },
      { label: 'Delete' },
    ]);
  });

  it('runs the action that a screen reader picks', async () => {
    await openLibrary();

    const event = { nativeEvent: { actionName: 'Duplicate' } };
    fireEvent(getControl('Open mat'), 'accessibilityAction', event);
    await flushUpdates();

    expect(readItemNames()[0]).toBe('Open mat (2)');
  });

  it('exposes no swipe action of a closed row', async () => {
    await openLibrary();

    expect(queryControl('Delete')).toBeNull();
  });
});

describe('storage faults', () => {
  const LOAD_WARNING = /^1 saved item couldn't be opened\. Nothing was deleted\./;

  async function openDamagedLibrary(): Promise<void> {
    const phone = await createPhoneWith(createSampleLibrary());
    phone.keyValueStore.values.set('workout/open-mat', '{"formatVersion":1,"da');
    await launchApp(phone);
    await tapControl('Library', 'tab');
  }

  it('says how many records could not be opened, and lists the others', async () => {
    await openDamagedLibrary();

    expect(screen.getByText(LOAD_WARNING)).toBeVisible();
    expect(readItemNames()).toEqual(['Tuesday Judo', 'Bag rounds', 'Conditioning']);
  });

  it('hides the load warning once it is dismissed', async () => {
    await openDamagedLibrary();

    await tapControl('Dismiss warning');

    expect(screen.queryByText(LOAD_WARNING)).toBeNull();
  });

  it('shows a toast for a failed write, and keeps the change', async () => {
    const phone = await openLibrary();
    phone.keyValueStore.isRejectingWrites = true;

    await tapControl('Star Open mat');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(getControl('Star Open mat')).toBeSelected();
  });
});
