import fc from 'fast-check';

import { createSampleLibrary, createWorkout } from '../../../../dev/sampleLibrary';
import { PROPERTY_OPTIONS } from '../../../../test-support/arbitraries';
import { createCountdown } from '../../../../test-support/segments';
import { describeAdditions } from '../describeImport';
import { createImportedItems, planImport } from '../importPlan';
import { getNameKey } from '../itemNames';
import type { Library, Workout } from '../libraryItem';

/** A workout's name and the duration that stands for its content. */
type Row = [name: string, durationSec: number];

function createLibrary(rows: Row[]): Library {
  const workouts = rows.map(([name, sec]) => createWorkout(name, [createCountdown(sec)]));
  return { workouts, exercises: [] };
}

function listPlan(saved: Row[], incoming: Row[]): string[] {
  const plan = planImport(createLibrary(saved), createLibrary(incoming));
  return plan.workouts.map(({ action, name }) => `${action} ${name}`);
}

function applyImport(saved: Library, incoming: Library): Library {
  const added: Workout[] = createImportedItems(planImport(saved, incoming).workouts, () => 'new');
  return { workouts: [...saved.workouts, ...added], exercises: [] };
}

const judoA: Row = ['Judo', 60];
const judoB: Row = ['Judo', 90];

describe('import plan', () => {
  it('adds the same segments under a free name', () => {
    expect(listPlan([judoA], [['BJJ', 60]])).toEqual(['add BJJ']);
  });

  it('renames other segments under a taken name', () => {
    expect(listPlan([judoA], [['JUDO', 90]])).toEqual(['rename JUDO (2)']);
  });

  it('skips an identical item', () => {
    expect(listPlan([judoA], [judoA])).toEqual(['skip Judo']);
  });

  it('ignores stars, dates and segment IDs when it compares items', () => {
    const workout = createWorkout('Judo', [createCountdown(60, { id: 'other' })], 5);
    const incoming = { workouts: [{ ...workout, favourite: true }], exercises: [] };

    expect(planImport(createLibrary([judoA]), incoming).additionCount).toBe(0);
  });

  it('skips an item that an earlier import renamed', () => {
    expect(listPlan([judoA, ['Judo (3)', 90]], [judoB])).toEqual(['skip Judo']);
  });

  it('renames the second of two different items with one name in the file', () => {
    expect(listPlan([], [judoA, judoB])).toEqual(['add Judo', 'rename Judo (2)']);
  });

  it('skips the second of two identical items in the file', () => {
    expect(listPlan([], [judoA, judoA])).toEqual(['add Judo', 'skip Judo']);
  });

  it('adds an item and its unedited duplicate', () => {
    expect(listPlan([], [['Judo (2)', 60], judoA])).toEqual(['add Judo (2)', 'add Judo']);
  });

  it('does not give a renamed item the name of a later one', () => {
    expect(listPlan([judoA], [judoB, ['Judo (2)', 30]])).toEqual([
      'rename Judo (3)',
      'add Judo (2)',
    ]);
  });

  it('describes what it adds', () => {
    const plan = planImport(createLibrary([]), createSampleLibrary());

    expect(describeAdditions(plan)).toBe('4 workouts and 3 exercises');
  });
});

describe('1,000 items with one name', () => {
  const incoming = createLibrary(
    Array.from({ length: 1000 }, (_, index) => ['a'.repeat(40), index + 1]),
  );

  it('are planned with a bounded number of name comparisons each', () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');
    planImport(createLibrary([]), incoming);
    const callCount = normalize.mock.calls.length;
    normalize.mockRestore();

    expect(callCount).toBeLessThan(20_000);
  });

  it('are all skipped by a second import', () => {
    expect(planImport(applyImport(createLibrary([]), incoming), incoming).additionCount).toBe(0);
  });
});

describe('any import', () => {
  const longName = 'a'.repeat(39);
  const name = fc.constantFrom('Judo', 'JUDO', 'Judo (2)', 'Judo (3)', longName, `${longName}b`);
  const library = fc.array(fc.tuple(name, fc.integer({ min: 1, max: 4 }))).map(createLibrary);
  const savedLibrary = library.map((items) => applyImport(createLibrary([]), items));

  it('adds nothing the second time', () => {
    const property = fc.property(savedLibrary, library, (saved, incoming) => {
      expect(planImport(applyImport(saved, incoming), incoming).additionCount).toBe(0);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves the names unique', () => {
    const property = fc.property(savedLibrary, library, (saved, incoming) => {
      const nameKeys = applyImport(saved, incoming).workouts.map((item) => getNameKey(item.name));
      expect(new Set(nameKeys).size).toBe(nameKeys.length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
