import { screen } from '@testing-library/react-native';

import {
  getControl,
  launchApp,
  queryControl,
  tapControl,
  typeText,
} from '../../../test-support/app';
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

    await tapControl('Back');
    await tapControl('Keep editing');

    expect(readSegmentNames()).toEqual(['Uchikomi', 'Warm-up', 'Randori', 'Cool-down']);
  });

  it('saves nothing on "Discard"', async () => {
    const phone = await openSampleWorkout();
    await typeText('Name', 'Thursday Judo');

    await tapControl('Back');
    await tapControl('Discard');

    expect(getControl('Tuesday Judo')).toBeOnTheScreen();
    expect(phone.keyValueStore.writtenKeys).toEqual([]);
  });

  it('does not ask for an untouched new workout', async () => {
    await launchApp();
    await openNewWorkout();

    await tapControl('Back');

    expect(screen.getByText('No saved workouts yet')).toBeOnTheScreen();
  });

  it('does not ask after a deletion was undone', async () => {
    await openSampleWorkout();
    await chooseSegmentAction('Uchikomi', 'Delete');
    await tapControl('Undo');

    await tapControl('Back');

    expect(queryControl('Discard')).toBeNull();
  });

  it("does not ask after a segment's sheet was confirmed unchanged", async () => {
    await openSampleWorkout();
    await tapControl('Edit Uchikomi');
    await tapControl('Done');

    await tapControl('Back');

    expect(queryControl('Discard')).toBeNull();
  });
});
