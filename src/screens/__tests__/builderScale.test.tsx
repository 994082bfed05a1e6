import { screen } from '@testing-library/react-native';

import { generateLibrary } from '../../../dev/sampleLibrary';
import { setFields, tapControl, typeText } from '../../../test-support/app';
import {
  chooseWorkoutAction,
  launchAppWith,
  readSegmentNames,
} from '../../../test-support/builder';
import * as segmentRow from '../../features/timeline/SegmentRow';

const renderRow = jest.spyOn(segmentRow, 'SegmentRow');

function getRenderedLabels(): string[] {
  return renderRow.mock.calls.map(([{ segment }]) => segment.label);
}

async function openLongWorkout() {
  const phone = await launchAppWith(generateLibrary(2, 1000));
  await chooseWorkoutAction('Workout 1', 'Edit');
  renderRow.mockClear();
  return phone;
}

describe('a workout of 1,000 segments', () => {
  it('renders only the first rows', async () => {
    await openLongWorkout();

    expect(screen.getByText('1000 segments')).toBeOnTheScreen();
    expect(readSegmentNames()).toHaveLength(10);
  });

  it('draws a timeline of at most 60 views', async () => {
    await openLongWorkout();

    const timelines = screen.getAllByTestId('timeline', { includeHiddenElements: true });

    expect(timelines.at(-1)?.children.length).toBeLessThanOrEqual(60);
  });

  it('re-renders no row when the name is typed', async () => {
    await openLongWorkout();

    await typeText('Name', 'Camp');

    expect(getRenderedLabels()).toEqual([]);
  });

  it('re-renders one row when one segment is edited', async () => {
    await openLongWorkout();

    await tapControl('Edit Segment 3');
    await setFields({ rounds: '2' });
    await tapControl('Done');

    expect(getRenderedLabels()).toEqual(['Segment 3']);
  });

  it('writes one key on Save', async () => {
    const phone = await openLongWorkout();
    await typeText('Name', 'Camp');

    await tapControl('Save');

    expect(phone.keyValueStore.writtenKeys).toEqual(['workout/workout-1']);
  });
});
