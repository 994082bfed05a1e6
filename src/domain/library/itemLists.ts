import { getNameKey } from './itemNames';
import type { Library, LibraryItem } from './libraryItem';

const MAX_ITEMS_WITHOUT_SEARCH = 10;

function compareDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? 1 : -1;
}

/** Sorts newest first, by fields that never change: no star, run or edit moves an item. */
export function sortItems<Item extends LibraryItem>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (first, second) =>
      compareDescending(first.createdAt, second.createdAt) ||
      compareDescending(first.id, second.id),
  );
}

/** Returns the starred workouts, then the starred exercises, each in list order. */
export function getFavourites({ workouts, exercises }: Library): LibraryItem[] {
  return [...workouts, ...exercises].filter((item) => item.favourite);
}

export function isSearchable(items: readonly LibraryItem[]): boolean {
  return items.length > MAX_ITEMS_WITHOUT_SEARCH;
}

function getSearchKey(text: string): string {
  return getNameKey(text).replace(/[\u0300-\u036f]/g, '');
}

/**
 * Keeps the items whose name contains every word of `query`, ignoring case and accents. A list that
 * is not searchable ignores `query`, because it has no search field in which to clear it.
 */
export function searchItems<Item extends LibraryItem>(items: Item[], query: string): Item[] {
  if (query.trim() === '' || !isSearchable(items)) return items;
  const words = getSearchKey(query).split(/\s+/);
  return items.filter((item) => {
    const searchKey = getSearchKey(item.name);
    return words.every((word) => searchKey.includes(word));
  });
}
