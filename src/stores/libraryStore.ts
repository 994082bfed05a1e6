import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatCount } from '../domain/formatCount';
import { createImportedItems, planImport, type ImportPlan } from '../domain/library/importPlan';
import { sortItems } from '../domain/library/itemLists';
import { createNameAllocator, getItemNameError } from '../domain/library/itemNames';
import {
  isWorkout,
  type Exercise,
  type Library,
  type LibraryItem,
  type Workout,
} from '../domain/library/libraryItem';
import type { WorkoutTemplate } from '../domain/library/templates';
import type { TimeSource } from '../services/timeSource';
import { getItemKey, getRecordError, readLibrary } from '../storage/libraryRecords';
import type { RecordStorage } from '../storage/recordStorage';

export type WorkoutDraft = Pick<Workout, 'id' | 'name' | 'segments'>;
export type ExerciseDraft = Pick<Exercise, 'id' | 'name' | 'segment'>;

/** Messages for the user, by field. At least one is not null. */
export interface SaveErrors {
  name: string | null;
  segments: string | null;
}

/** An action that takes an `id` does nothing when no workout or exercise has it. */
export interface LibraryState extends Library {
  /** Tells the user what could not be opened at launch. */
  loadWarning: string | null;
  /** Creates or updates the workout with `draft.id`. Returns null when it was saved. */
  saveWorkout: (draft: WorkoutDraft) => SaveErrors | null;
  saveExercise: (draft: ExerciseDraft) => SaveErrors | null;
  toggleFavourite: (id: string) => void;
  duplicateItem: (id: string) => LibraryItem | null;
  deleteItem: (id: string) => void;
  markWorkoutRun: (id: string) => void;
  /** Adds a copy of `template` as the workout `id`, unless that workout exists. Returns it. */
  addTemplateCopy: (template: WorkoutTemplate, id: string) => Workout;
  /** Plans against the current library, so a repeated call adds nothing. Returns that plan. */
  importItems: (incoming: Library) => ImportPlan;
}

export type LibraryStore = StoreApi<LibraryState>;

interface LibraryStoreDependencies {
  storage: RecordStorage;
  timeSource: TimeSource;
  createId: () => string;
}

function getLoadWarning(unreadableCount: number | null): string | null {
  if (unreadableCount === 0) return null;
  const subject =
    unreadableCount === null ? 'Your library' : formatCount(unreadableCount, 'saved item');
  return `${subject} couldn't be opened. Nothing was deleted. Restart or update the app to try again.`;
}

function findItem<Item extends LibraryItem>(items: Item[], id: string): Item | undefined {
  return items.find((item) => item.id === id);
}

function upsertItem<Item extends LibraryItem>(items: Item[], item: Item): Item[] {
  if (!findItem(items, item.id)) return sortItems([item, ...items]);
  return items.map((other) => (other.id === item.id ? item : other));
}

export async function loadLibraryStore({
  storage,
  timeSource,
  createId,
}: LibraryStoreDependencies): Promise<LibraryStore> {
  const { workouts, exercises, unreadableCount } = await readLibrary(storage);
  const getTimestamp = () => new Date(timeSource.getWallTimeMs()).toISOString();

  function createItemDefaults() {
    const timestamp = getTimestamp();
    return { favourite: false, createdAt: timestamp, updatedAt: timestamp };
  }

  return createStore<LibraryState>((set, get) => {
    const getItem = (id: string) => findItem(get().workouts, id) ?? findItem(get().exercises, id);

    function putItem<Item extends LibraryItem>(item: Item): Item {
      storage.write(getItemKey(item), item);
      if (isWorkout(item)) set({ workouts: upsertItem(get().workouts, item) });
      else set({ exercises: upsertItem(get().exercises, item) });
      return item;
    }

    function saveItem(draftItem: LibraryItem): SaveErrors | null {
      const item = { ...draftItem, name: draftItem.name.trim(), updatedAt: getTimestamp() };
      const name = getItemNameError(item, get());
      if (isWorkout(item) && item.segments.length === 0) {
        return { name, segments: 'Add at least one segment.' };
      }
      const segments = name === null ? getRecordError(item) : null;
      if (name !== null || segments !== null) return { name, segments };
      putItem(item);
      return null;
    }

    return {
      workouts,
      exercises,
      loadWarning: getLoadWarning(unreadableCount),
      saveWorkout({ id, name, segments }) {
        const base = findItem(get().workouts, id) ?? { ...createItemDefaults(), lastRunAt: null };
        return saveItem({ ...base, id, name, segments });
      },
      saveExercise({ id, name, segment }) {
        const base = findItem(get().exercises, id) ?? createItemDefaults();
        return saveItem({ ...base, id, name, segment });
      },
      toggleFavourite(id) {
        const item = getItem(id);
        if (item) putItem({ ...item, favourite: !item.favourite });
      },
      duplicateItem(id) {
        const item = getItem(id);
        if (!item) return null;
        const names = createNameAllocator(isWorkout(item) ? get().workouts : get().exercises);
        const name = names.allocateName(item.name);
        const copy = { ...item, ...createItemDefaults(), id: createId(), name };
        return putItem(isWorkout(copy) ? { ...copy, lastRunAt: null } : copy);
      },
      deleteItem(id) {
        const item = getItem(id);
        if (!item) return;
        storage.remove(getItemKey(item));
        if (isWorkout(item)) set({ workouts: get().workouts.filter((other) => other !== item) });
        else set({ exercises: get().exercises.filter((other) => other !== item) });
      },
      markWorkoutRun(id) {
        const workout = findItem(get().workouts, id);
        if (workout) putItem({ ...workout, lastRunAt: getTimestamp() });
      },
      addTemplateCopy(template, id) {
        const existingCopy = findItem(get().workouts, id);
        if (existingCopy) return existingCopy;
        const name = createNameAllocator(get().workouts).allocateName(template.name);
        const { segments } = template;
        return putItem({ ...createItemDefaults(), lastRunAt: null, id, name, segments });
      },
      importItems(incoming) {
        const plan = planImport(get(), incoming);
        const newWorkouts = createImportedItems(plan.workouts, createId);
        const newExercises = createImportedItems(plan.exercises, createId);
        for (const item of [...newWorkouts, ...newExercises]) storage.write(getItemKey(item), item);
        set({
          workouts: sortItems([...get().workouts, ...newWorkouts]),
          exercises: sortItems([...get().exercises, ...newExercises]),
        });
        return plan;
      },
    };
  });
}
