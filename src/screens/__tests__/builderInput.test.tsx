import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createWorkout } from '../../../dev/sampleLibrary';
import {
  getControl,
  launchApp,
  readText,
  setFields,
  tapControl,
  typeText,
} from '../../../test-support/app';
import {
  addSegment,
  chooseWorkoutAction,
  launchAppWith,
  openNewWorkout,
  openSampleWorkout,
  readSegmentNames,
} from '../../../test-support/builder';
import { createRounds } from '../../../test-support/segments';

const TOO_LONG_MESSAGE = 'Use 40 characters or fewer. This has 41.';

describe.each(['Save', 'Run'])('%s', (buttonLabel) => {
  it.each([
    ['an empty', '  ', 'Enter a name.'],
    ['a 41-character', 'x'.repeat(41), TOO_LONG_MESSAGE],
    ['a duplicate', 'open MAT', 'You already have a workout with this name.'],
  ])('refuses %s name and keeps the draft', async (_kind, name, expectedMessage) => {
    const phone = await openSampleWorkout();
    await typeText('Name', name);

    await tapControl(buttonLabel);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name, { normalizer: (text) => text });
    expect(readSegmentNames()).toHaveLength(4);
    expect(phone.keyValueStore.writtenKeys).toEqual([]);
  });

  it('refuses a workout without segments and keeps its name', async () => {
    const phone = await launchApp();
    await openNewWorkout();
    await typeText('Name', 'Test');

    await tapControl(buttonLabel);

    expect(screen.getByText('Add at least one segment.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test');
    expect(phone.keyValueStore.writtenKeys).toEqual([]);
  });
});

it("clears only the name's error when the name is edited", async () => {
  await launchApp();
  await openNewWorkout();
  await tapControl('Save');

  await typeText('Name', 'T');

  expect(screen.queryByText('Enter a name.')).toBeNull();
  expect(screen.getByText('Add at least one segment.')).toBeOnTheScreen();
});

it("clears only the segments' error when a segment is added", async () => {
  await launchApp();
  await openNewWorkout();
  await tapControl('Save');

  await addSegment('Countdown');

  expect(screen.queryByText('Add at least one segment.')).toBeNull();
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it("names the range for a time outside it and keeps the segment's value", async () => {
  await openSampleWorkout();
  await tapControl('Edit Warm-up');

  await setFields({ duration: '9999' });

  expect(screen.getByText('Enter a time from 0:01 to 99:59.')).toBeOnTheScreen();
  await tapControl('Close');
  expect(readText('field-duration')).toBe('8:00');
});

it("refuses a 41-character label and keeps the sheet's values", async () => {
  await openSampleWorkout();
  await tapControl('Edit Warm-up');
  await setFields({ duration: '900' });
  await typeText('Label', 'x'.repeat(41));

  await tapControl('Done');

  expect(screen.getByText(TOO_LONG_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('x'.repeat(41));
  expect(readText('field-duration')).toBe('9:00');
});

it('refuses a workout that is too large to read back, and keeps the draft', async () => {
  const stationNames = Array.from({ length: 99 }, () => 'x'.repeat(40));
  const segments = Array.from({ length: 450 }, (_, index) =>
    createRounds({ id: `segment-${index}`, stationNames }),
  );
  const phone = await launchAppWith({ workouts: [createWorkout('Camp', segments)], exercises: [] });
  await chooseWorkoutAction('Camp', 'Edit');
  await addSegment('Countdown');

  await tapControl('Save');

  expect(screen.getByText('This workout is too large to save. Split it in two.')).toBeOnTheScreen();
  expect(screen.getByText('451 segments')).toBeOnTheScreen();
  expect(phone.keyValueStore.writtenKeys).toEqual([]);
});

it('hides the total and keeps Save while the keyboard is open', async () => {
  await openSampleWorkout();
  const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };

  act(() => DeviceEventEmitter.emit('keyboardDidShow', event));
  expect(screen.queryByTestId('total-duration')).toBeNull();
  expect(getControl('Save')).toBeOnTheScreen();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', event));

  expect(readText('total-duration')).toBe('53:00');
});
