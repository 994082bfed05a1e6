import { screen } from '@testing-library/react-native';

import { getControl, launchApp, queryControl, tap, typeText } from '../../../test-support/app';
import {
  chooseSegmentAction,
  openNewWorkout,
  openSampleWorkout,
  readSegmentNames,
} from '../../../test-support/builder';

describe('leaving', () => {
  it('keeps the draft on "Keep editing"', async () => {
    await openSampleWorkout();
    await chooseSegmentAction('Warm-up', 'Move down');

    await tap('Back');
    await tap('Keep editing');

    expect(readSegmentNames()).toEqual(['Uchikomi', 'Warm-up', 'Randori', 'Cool-down']);
  });

  it('saves nothing on "Discard"', async () => {
    const phone = await openSampleWorkout();
    await typeText('Name', 'Thursday Judo');

    await tap('Back');
    await tap('Discard');

    expect(getControl('Tuesday Judo')).toBeOnTheScreen();
    expect(phone.keyValueStore.writtenKeys).toEqual([]);
  });

  it('does not ask for an untouched new workout', async () => {
    await launchApp();
    await openNewWorkout();

    await tap('Back');

    expect(screen.getByText('No saved workouts yet')).toBeOnTheScreen();
  });

  it('does not ask after a deletion was undone', async () => {
    await openSampleWorkout();
    await chooseSegmentAction('Uchikomi', 'Delete');
    await tap('Undo');

    await tap('Back');

    expect(queryControl('Discard')).toBeNull();
  });

  it("does not ask after a segment's sheet was confirmed unchanged", async () => {
    await openSampleWorkout();
    await tap('Edit Uchikomi');
    await tap('Done');

    await tap('Back');

    expect(queryControl('Discard')).toBeNull();
  });
});
