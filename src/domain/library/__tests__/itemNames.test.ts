import { createExercise, createWorkout } from '../../../../dev/sampleLibrary';
import { createRounds } from '../../../../test-support/segments';
import { getExportFileName } from '../exportFileName';
import { createNameAllocator, getItemNameError } from '../itemNames';

const createWorkouts = (names: string[]) => names.map((name) => createWorkout(name, []));

function getNewNameError(name: string, ...savedNames: string[]): string | null {
  const library = { workouts: createWorkouts(savedNames), exercises: [] };
  return getItemNameError({ ...createWorkout(name, []), id: 'new' }, library);
}

function allocateName(name: string, ...savedNames: string[]): string {
  return createNameAllocator(createWorkouts(savedNames)).allocateName(name);
}

describe('name validation', () => {
  it.each([
    ['case', 'JUDO', 'judo'],
    ['surrounding spaces', ' Judo ', 'Judo'],
    ['normalization form', 'Caf\u00e9', 'Cafe\u0301'],
    ['the case of a final sigma', 'ΑΓΏΝΑΣ', 'αγώνας'],
    ['the case of a sharp s', 'FUSS', 'Fuß'],
  ])('rejects a name that differs only in %s', (_, name, savedName) => {
    expect(getNewNameError(name, savedName)).toBe('You already have a workout with this name.');
  });

  it('accepts a name that differs in an accent', () => {
    expect(getNewNameError('Café', 'Cafe')).toBeNull();
  });

  it('excludes the item that is being edited', () => {
    const workout = createWorkout('Judo', []);

    expect(getItemNameError(workout, { workouts: [workout], exercises: [] })).toBeNull();
  });

  it('lets an exercise have the name of a workout', () => {
    const exercise = { ...createExercise('Judo', createRounds()), id: 'new' };
    const library = { workouts: createWorkouts(['Judo']), exercises: [] };

    expect(getItemNameError(exercise, library)).toBeNull();
  });

  it('rejects a name of only spaces', () => {
    expect(getNewNameError('   ')).toBe('Enter a name.');
  });

  it('accepts 40 emoji', () => {
    expect(getNewNameError('🥋'.repeat(40))).toBeNull();
  });

  it('rejects 41 characters', () => {
    expect(getNewNameError('a'.repeat(41))).toBe('Use 40 characters or fewer. This has 41.');
  });
});

describe('copy names', () => {
  it('keeps a free name', () => {
    expect(allocateName('Judo', 'BJJ')).toBe('Judo');
  });

  it('appends the first free number', () => {
    expect(allocateName('Judo', 'Judo', 'JUDO (2)', 'Judo (4)')).toBe('Judo (3)');
  });

  it('shortens the base by code points to fit 40', () => {
    expect(allocateName('🥋'.repeat(40), '🥋'.repeat(40))).toBe(`${'🥋'.repeat(36)} (2)`);
  });

  it('shortens the base further for a two-digit number', () => {
    const names = createNameAllocator([]);

    const allocatedNames = Array.from({ length: 10 }, () => names.allocateName('a'.repeat(40)));

    expect(allocatedNames[9]).toBe(`${'a'.repeat(35)} (10)`);
  });
});

describe('export file names', () => {
  it.each([
    ['Tuesday Judo', 'Roundhouse-Tuesday-Judo.json'],
    ['Mon/Wed: 5 "hard" rounds?', 'Roundhouse-Mon-Wed-5-hard-rounds.json'],
    ['柔道 🥋', 'Roundhouse-柔道-🥋.json'],
    ['...', 'Roundhouse.json'],
  ])('turns %s into %s', (title, expectedName) => {
    expect(getExportFileName(title)).toBe(expectedName);
  });
});
