import type { Exercise, Library, Workout } from '../src/domain/library/libraryItem';
import { createSegment, type Segment, type TimerMode } from '../src/domain/workout/segment';
import type { KeyValueStore } from '../src/services/keyValueStore';
import { getItemKey } from '../src/storage/libraryRecords';
import { serializeRecord } from '../src/storage/recordFormat';

const NEWEST_CREATED_AT_MS = Date.UTC(2026, 8, 1, 18);

function createLabelledSegment(mode: TimerMode, label: string, values: Partial<Segment>): Segment {
  return createSegment({ id: label, mode, label, ...values });
}

/** The ID is `name` in kebab case. A larger `listIndex` is older, so it is listed further down. */
function createItemFields(name: string, listIndex: number) {
  const createdAt = new Date(NEWEST_CREATED_AT_MS - listIndex * 60_000).toISOString();
  const id = name.toLowerCase().replaceAll(' ', '-');
  return { id, name, favourite: false, createdAt, updatedAt: createdAt };
}

export function createWorkout(name: string, segments: Segment[], listIndex = 0): Workout {
  return { ...createItemFields(name, listIndex), lastRunAt: null, segments };
}

export function createExercise(name: string, segment: Segment, listIndex = 0): Exercise {
  return { ...createItemFields(name, listIndex), segment };
}

export function createSampleLibrary(): Library {
  const judo = [
    createLabelledSegment('countdown', 'Warm-up', { durationSec: 480 }),
    createLabelledSegment('interval', 'Uchikomi', {
      prepSec: 20,
      rounds: 3,
      workSec: 180,
      restSec: 45,
    }),
    createLabelledSegment('randori', 'Randori', { prepSec: 10 }),
    createLabelledSegment('countdown', 'Cool-down', { durationSec: 300 }),
  ];
  const bag = createLabelledSegment('randori', 'Heavy bag', { rounds: 6, workSec: 180 });
  const sprints = createLabelledSegment('interval', 'Sprints', { prepSec: 10, rounds: 8 });
  const burpees = createLabelledSegment('tabata', 'Burpees', {});
  const plank = createLabelledSegment('stopwatch', 'Plank hold', {});
  const rolling = createLabelledSegment('randori', 'Rolling', { rounds: 8, workSec: 360 });
  const skipping = createLabelledSegment('countdown', 'Skipping', { durationSec: 270 });
  return {
    workouts: [
      { ...createWorkout('Tuesday Judo', judo, 0), favourite: true },
      { ...createWorkout('Bag rounds', [bag], 1), favourite: true },
      createWorkout('Open mat', [rolling], 2),
      createWorkout('Conditioning', [sprints, skipping, plank], 3),
    ],
    exercises: [
      { ...createExercise('Burpee Tabata', burpees, 0), favourite: true },
      createExercise('Skipping', skipping, 1),
      createExercise('Plank hold', plank, 2),
    ],
  };
}

/** Creates "Workout 1" to "Workout `workoutCount`", listed in that order. */
export function generateLibrary(workoutCount: number, segmentCount: number): Library {
  const segments = Array.from({ length: segmentCount }, (_, index) =>
    createLabelledSegment('interval', `Segment ${index + 1}`, {}),
  );
  const workouts = Array.from({ length: workoutCount }, (_, index) =>
    createWorkout(`Workout ${index + 1}`, segments, index),
  );
  return { workouts, exercises: [] };
}

/** Stores `library` as the app does. Call it before the app loads. */
export async function writeLibrary(store: KeyValueStore, library: Library): Promise<void> {
  const items = [...library.workouts, ...library.exercises];
  await Promise.all(items.map((item) => store.setItem(getItemKey(item), serializeRecord(item))));
}
