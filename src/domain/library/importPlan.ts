import { appendCopyNumber, createNameAllocator, getNameKey } from './itemNames';
import {
  getItemSegments,
  type Exercise,
  type Library,
  type LibraryItem,
  type Workout,
} from './libraryItem';

export interface ImportEntry<Item extends LibraryItem = LibraryItem> {
  /** The item as the file has it. */
  item: Item;
  action: 'add' | 'rename' | 'skip';
  /** Differs from `item.name` only when `action` is `rename`. */
  name: string;
}

export interface ImportPlan {
  workouts: ImportEntry<Workout>[];
  exercises: ImportEntry<Exercise>[];
  /** The number of entries that are not skipped. */
  additionCount: number;
}

/** One copy number of each digit count, since the digit count decides how a name is shortened. */
const COPY_NUMBER_SAMPLES = [2, 10, 100, 1000, 10_000, 100_000];

/** Equal for items that run the same, whatever their segment IDs and property order. */
function getContentKey(item: LibraryItem): string {
  const segments = getItemSegments(item);
  const fields = Object.keys(segments[0] ?? {}).filter((field) => field !== 'id');
  return JSON.stringify(segments, fields.sort());
}

/** Equal for "Judo (2)" and "Judo (7)". */
function getCopyKey(name: string): string {
  return getNameKey(name).replace(/\d(?=\d*\)$)/g, '0');
}

function planList<Item extends LibraryItem>(saved: Item[], incoming: Item[]): ImportEntry<Item>[] {
  const names = createNameAllocator(saved);
  const knownKeys = new Set<string>();
  const savedCopyKeys = new Set<string>();
  for (const item of saved) {
    const contentKey = getContentKey(item);
    knownKeys.add(contentKey + getNameKey(item.name));
    savedCopyKeys.add(contentKey + getCopyKey(item.name));
  }

  function chooseAction(item: Item): ImportEntry['action'] {
    const contentKey = getContentKey(item);
    const itemKey = contentKey + getNameKey(item.name);
    if (knownKeys.has(itemKey)) return 'skip';
    knownKeys.add(itemKey);
    if (!names.isTaken(item.name)) {
      names.allocateName(item.name);
      return 'add';
    }
    const isSavedAsCopy = COPY_NUMBER_SAMPLES.some((copyNumber) =>
      savedCopyKeys.has(contentKey + getCopyKey(appendCopyNumber(item.name, copyNumber))),
    );
    return isSavedAsCopy ? 'skip' : 'rename';
  }

  // Renaming is a second pass, so that a copy number never takes the name of a later item.
  return incoming
    .map((item) => ({ item, action: chooseAction(item) }))
    .map(({ item, action }) => ({
      item,
      action,
      name: action === 'rename' ? names.allocateName(item.name) : item.name,
    }));
}

/**
 * Skips an item whose segments are already saved under its name, or under a numbered copy of its
 * name as an earlier import leaves it. Any other item is added, and renamed if its name is taken.
 */
export function planImport(saved: Library, incoming: Library): ImportPlan {
  const workouts = planList(saved.workouts, incoming.workouts);
  const exercises = planList(saved.exercises, incoming.exercises);
  return { workouts, exercises, additionCount: countAdditions([...workouts, ...exercises]) };
}

export function countAdditions(entries: ImportEntry[]): number {
  return entries.filter(({ action }) => action !== 'skip').length;
}

/** Creates the items that `entries` add. Each gets a new ID, so none can replace a stored record. */
export function createImportedItems<Item extends LibraryItem>(
  entries: ImportEntry<Item>[],
  createId: () => string,
): Item[] {
  return entries
    .filter(({ action }) => action !== 'skip')
    .map(({ item, name }) => ({ ...item, id: createId(), name }));
}
