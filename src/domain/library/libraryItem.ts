import { formatCount } from '../formatCount';
import type { Segment } from '../workout/segment';
import { formatTotalDuration, getTotalDuration } from '../workout/totals';

interface SavedItem {
  id: string;
  name: string;
  favourite: boolean;
  /** An ISO 8601 UTC timestamp, as are `updatedAt` and `lastRunAt`. */
  createdAt: string;
  /** Changes with the name or the segments, not with `favourite` or `lastRunAt`. */
  updatedAt: string;
}

export interface Workout extends SavedItem {
  /** Not empty. A segment's `id` is unique within its workout only. */
  segments: Segment[];
  lastRunAt: string | null;
}

export interface Exercise extends SavedItem {
  segment: Segment;
}

export type LibraryItem = Workout | Exercise;

export interface Library {
  workouts: Workout[];
  exercises: Exercise[];
}

export type ListName = keyof Library;

export function isWorkout(item: LibraryItem): item is Workout {
  return 'segments' in item;
}

export function getItemSegments(item: LibraryItem): Segment[] {
  return isWorkout(item) ? item.segments : [item.segment];
}

/** Summarizes `segments` in one line, such as "53:00 · 4 segments". */
export function describeSegments(segments: readonly Segment[]): string {
  const total = formatTotalDuration(getTotalDuration(segments));
  return `${total} · ${formatCount(segments.length, 'segment')}`;
}
