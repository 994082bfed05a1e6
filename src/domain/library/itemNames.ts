import { getNameError, MAX_NAME_LENGTH } from '../name';

import { isWorkout, type Library, type LibraryItem } from './libraryItem';

/**
 * Two names are equal when their keys are. Converting the case twice folds the letters that have
 * more than one lowercase or uppercase form, such as σ and ς.
 */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFD').toLowerCase().toUpperCase();
}

/** Returns the message for a name that is invalid or that another item of its list has, or null. */
export function getItemNameError(item: LibraryItem, library: Library): string | null {
  const nameKey = getNameKey(item.name);
  const siblings: LibraryItem[] = isWorkout(item) ? library.workouts : library.exercises;
  if (siblings.some(({ id, name }) => id !== item.id && getNameKey(name) === nameKey)) {
    return `You already have ${isWorkout(item) ? 'a workout' : 'an exercise'} with this name.`;
  }
  return getNameError(item.name);
}

/** Appends " (`copyNumber`)", shortening `name` so that the result fits `MAX_NAME_LENGTH`. */
export function appendCopyNumber(name: string, copyNumber: number): string {
  const suffix = ` (${copyNumber})`;
  const codePoints = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}

export interface NameAllocator {
  isTaken: (name: string) => boolean;
  /** Takes and returns `name` if it is free, and its first free numbered copy otherwise. */
  allocateName: (name: string) => string;
}

export function createNameAllocator(items: readonly LibraryItem[]): NameAllocator {
  const takenKeys = new Set(items.map(({ name }) => getNameKey(name)));
  /** By the key of a name's first copy. Resuming there keeps many equal names linear in time. */
  const nextCopyNumbers = new Map<string, number>();
  const isTaken = (name: string) => takenKeys.has(getNameKey(name));

  function findCopyName(name: string): string {
    const firstCopyKey = getNameKey(appendCopyNumber(name, 2));
    let copyNumber = nextCopyNumbers.get(firstCopyKey) ?? 2;
    while (isTaken(appendCopyNumber(name, copyNumber))) copyNumber += 1;
    nextCopyNumbers.set(firstCopyKey, copyNumber + 1);
    return appendCopyNumber(name, copyNumber);
  }

  return {
    isTaken,
    allocateName(name) {
      const freeName = isTaken(name) ? findCopyName(name) : name;
      takenKeys.add(getNameKey(freeName));
      return freeName;
    },
  };
}
