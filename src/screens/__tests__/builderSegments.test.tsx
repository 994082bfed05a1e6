import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  launchApp,
  queryControl,
  readText,
  setFields,
  tapControl,
  typeText,
} from '../../../test-support/app';
import {
  addSegment,
  chooseSegmentAction,
  chooseWorkoutAction,
  openNewWorkout,
  openSampleWorkout,
  readSegmentNames,
} from '../../../test-support/builder';

describe('adding', () => {
  it('says what to add on a first visit', async () => {
    await launchApp();

    await openNewWorkout();

    expect(screen.getByText('No segments yet')).toBeOnTheScreen();
    expect(readText('total-duration')).toBe('0:00');
  });

  it("starts from the mode's remembered values with the default prep", async () => {
    await launchApp();
    await tapControl('Randori');
    await setFields({ work: '400', prep: '15' });
    await tapControl('Back');
    await openNewWorkout();

    await tapControl('Add segment');
    await tapControl('Randori');

    expect(['field-work', 'field-prep'].map(readText)).toEqual(['4:00', 'Off']);
  });

  it("leaves the mode's remembered values alone", async () => {
    await launchApp();
    await openNewWorkout();
    await addSegment('Countdown', { duration: '800' });
    await tapControl('Back');
    await tapControl('Discard');

    await tapControl('Home', 'tab');

    expect(getControl('Countdown, 1:00')).toBeOnTheScreen();
  });

  it('names a segment by its label, or by its mode without one', async () => {
    await launchApp();
    await openNewWorkout();
    await addSegment('Tabata');

    await tapControl('Add segment');
    await tapControl('Tabata');
    await typeText('Label', ' Burpees ');
    await tapControl('Add');

    expect(readSegmentNames()).toEqual(['Tabata', 'Burpees']);
  });

  it('shows "open" for an open stopwatch and "+ open" in the total', async () => {
    await openSampleWorkout();

    await addSegment('Stopwatch');

    expect(getControl('Edit Stopwatch')).toHaveTextContent(/open$/);
    expect(readText('total-duration')).toBe('53:00 + open');
  });

  it("inserts a separate copy of a saved exercise each time, under the exercise's name", async () => {
    await openSampleWorkout();

    for (let copyIndex = 0; copyIndex < 2; copyIndex += 1) {
      await tapControl('Add segment');
      await tapControl('Saved exercise');
      await tapControl('Burpee Tabata');
    }

    expect(readSegmentNames().slice(4)).toEqual(['Burpee Tabata', 'Burpee Tabata']);
  });

  it('disables "Saved exercise" while there is none', async () => {
    await launchApp();
    await openNewWorkout();

    await tapControl('Add segment');

    expect(getControl('Saved exercise')).toBeDisabled();
  });
});

describe('editing', () => {
  it('updates the total when a segment is edited', async () => {
    await openSampleWorkout();

    await tapControl('Edit Warm-up');
    await setFields({ duration: '1000' });
    await tapControl('Done');

    expect(readText('total-duration')).toBe('55:00');
  });

  it('keeps the segment as it was when the edit is discarded', async () => {
    await openSampleWorkout();
    await chooseSegmentAction('Warm-up', 'Edit');
    await setFields({ duration: '1000' });

    await tapControl('Close');
    await tapControl('Discard');

    expect(readText('total-duration')).toBe('53:00');
  });

  it('puts a duplicate after its original', async () => {
    await openSampleWorkout();

    await chooseSegmentAction('Randori', 'Duplicate');

    expect(readSegmentNames()).toEqual(['Warm-up', 'Uchikomi', 'Randori', 'Randori', 'Cool-down']);
  });
});

describe('moving', () => {
  it.each([
    ['Move up', ['Uchikomi', 'Warm-up', 'Randori', 'Cool-down']],
    ['Move down', ['Warm-up', 'Randori', 'Uchikomi', 'Cool-down']],
  ])('moves a segment with "%s" in its menu', async (action, expectedNames) => {
    await openSampleWorkout();

    await chooseSegmentAction('Uchikomi', action);

    expect(readSegmentNames()).toEqual(expectedNames);
  });

  it.each([
    ['Move up', 'Warm-up'],
    ['Move down', 'Cool-down'],
  ])('disables "%s" at the end of the list', async (action, segmentName) => {
    await openSampleWorkout();

    await tapControl(`Options for ${segmentName}`);

    expect(getControl(action)).toBeDisabled();
  });

  it('moves a segment with an accessibility action and announces its position', async () => {
    const phone = await openSampleWorkout();

    fireEvent(getControl('Edit Warm-up'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(readSegmentNames()).toEqual(['Uchikomi', 'Warm-up', 'Randori', 'Cool-down']);
    expect(phone.screenReaderTexts).toEqual(['Position 2 of 4']);
  });

  it('offers a screen reader no move past the start of the list', async () => {
    await openSampleWorkout();

    expect(getControl('Edit Warm-up')).toHaveProp('accessibilityActions', [
      { name: 'edit', label: 'Edit' },
      { name: 'duplicate', label: 'Duplicate' },
      { name: 'moveDown', label: 'Move down' },
      { name: 'delete', label: 'Delete' },
    ]);
  });
});

describe('deleting', () => {
  it('restores a deleted segment at its index on Undo', async () => {
    await openSampleWorkout();
    await chooseSegmentAction('Uchikomi', 'Delete');
    expect(readSegmentNames()).toEqual(['Warm-up', 'Randori', 'Cool-down']);

    await tapControl('Undo');

    expect(readSegmentNames()).toEqual(['Warm-up', 'Uchikomi', 'Randori', 'Cool-down']);
  });

  it('withdraws Undo after 10 s', async () => {
    const phone = await openSampleWorkout();
    await chooseSegmentAction('Uchikomi', 'Delete');

    await advanceTime(phone, 10_000);

    expect(queryControl('Undo')).toBeNull();
  });

  it('withdraws Undo when the Builder closes', async () => {
    await openSampleWorkout();
    await chooseSegmentAction('Uchikomi', 'Delete');

    await tapControl('Run');

    expect(queryControl('Undo')).toBeNull();
  });

  it("does not show the Run screen's Undo", async () => {
    await openSampleWorkout();
    await tapControl('Run');
    await tapControl('Skip segment');
    await tapControl('Leave timer');
    await tapControl('Keep running');

    await chooseWorkoutAction('Tuesday Judo', 'Edit');

    expect(queryControl('Undo')).toBeNull();
  });
});
