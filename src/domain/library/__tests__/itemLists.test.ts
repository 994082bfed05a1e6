import { createSampleLibrary, createWorkout, generateLibrary } from '../../../../dev/sampleLibrary';
import { getFavourites, searchItems, sortItems } from '../itemLists';
import { describeSegments, type LibraryItem } from '../libraryItem';
import { WORKOUT_TEMPLATES } from '../templates';

const getNames = (items: LibraryItem[]) => items.map(({ name }) => name);

describe('lists', () => {
  it('sorts newest first', () => {
    const items = [createWorkout('Old', [], 2), createWorkout('New', [], 1)];

    expect(getNames(sortItems(items))).toEqual(['New', 'Old']);
  });

  it('lists starred workouts before starred exercises', () => {
    expect(getNames(getFavourites(createSampleLibrary()))).toEqual([
      'Tuesday Judo',
      'Bag rounds',
      'Burpee Tabata',
    ]);
  });

  it('describes a workout by its total and segment count', () => {
    const { workouts } = createSampleLibrary();

    expect(workouts.map(({ segments }) => describeSegments(segments))).toEqual([
      '53:00 · 4 segments',
      '23:00 · 1 segment',
      '55:00 · 1 segment',
      '12:20 + open · 3 segments',
    ]);
  });
});

describe('search', () => {
  const items = [...generateLibrary(10, 1).workouts, createWorkout('Judô de terça', [])];

  it('ignores case and accents', () => {
    expect(getNames(searchItems(items, 'JUDO'))).toEqual(['Judô de terça']);
  });

  it('matches every word in any order', () => {
    expect(getNames(searchItems(items, '7 work'))).toEqual(['Workout 7']);
  });

  it('keeps every item for a blank query', () => {
    expect(searchItems(items, ' ')).toHaveLength(11);
  });

  it('ignores the query once the list is too short to have a search field', () => {
    expect(searchItems(items.slice(1), 'judo')).toHaveLength(10);
  });
});

describe('templates', () => {
  it('last as long as a class', () => {
    expect(WORKOUT_TEMPLATES.map(({ id, segments }) => [id, describeSegments(segments)])).toEqual([
      ['judo', '76:30 · 7 segments'],
      ['bjj', '60:00 · 5 segments'],
      ['boxing', '61:25 · 8 segments'],
      ['kids', '43:45 · 7 segments'],
      ['circuit', '31:30 · 3 segments'],
      ['conditioning', '33:15 · 7 segments'],
    ]);
  });

  it.each(WORKOUT_TEMPLATES)('gives each segment of $name its own ID', ({ segments }) => {
    expect(new Set(segments.map(({ id }) => id)).size).toBe(segments.length);
  });
});
