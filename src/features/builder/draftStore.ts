import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Segment } from '../../domain/workout/segment';
import type { LibraryState, SaveErrors, WorkoutDraft } from '../../stores/libraryStore';

const NO_ERRORS: SaveErrors = { name: null, segments: null };

/** The workout that one Builder screen edits. An edit keeps the identity of every other segment. */
interface DraftState extends WorkoutDraft {
  /** The workout as the library has it. Null until a new workout is saved. */
  savedDraft: WorkoutDraft | null;
  /** From the last refused save. Editing a field clears its error. */
  errors: SaveErrors;
  setName: (name: string) => void;
  /** Replaces the segment that has `segment.id`, or appends `segment` when there is none. */
  putSegment: (segment: Segment) => void;
  insertSegment: (segment: Segment, index: number) => void;
  removeSegment: (id: string) => void;
  moveSegment: (fromIndex: number, toIndex: number) => void;
  /** Returns true when the library has the draft. An unchanged draft is not written again. */
  save: () => boolean;
}

export type DraftStore = StoreApi<DraftState>;

function isSameSegment(first: Segment, second: Segment | undefined): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

export function hasUnsavedChanges({ name, segments, savedDraft }: DraftState): boolean {
  const savedSegments = savedDraft?.segments ?? [];
  return (
    name.trim() !== (savedDraft?.name ?? '') ||
    segments.length !== savedSegments.length ||
    segments.some((segment, index) => !isSameSegment(segment, savedSegments[index]))
  );
}

export function createDraftStore(
  id: string,
  savedDraft: WorkoutDraft | null,
  saveWorkout: LibraryState['saveWorkout'],
): DraftStore {
  return createStore<DraftState>((set, get) => {
    function setSegments(segments: Segment[]): void {
      set({ segments, errors: { ...get().errors, segments: null } });
    }

    function spliceSegments(index: number, deleteCount: number, segment: Segment): void {
      const segments = [...get().segments];
      segments.splice(index, deleteCount, segment);
      setSegments(segments);
    }

    return {
      id,
      name: savedDraft?.name ?? '',
      segments: savedDraft?.segments ?? [],
      savedDraft,
      errors: NO_ERRORS,
      setName: (name) => set({ name, errors: { ...get().errors, name: null } }),
      putSegment(segment) {
        const { segments } = get();
        const index = segments.findIndex((other) => other.id === segment.id);
        spliceSegments(index === -1 ? segments.length : index, 1, segment);
      },
      insertSegment: (segment, index) => spliceSegments(index, 0, segment),
      removeSegment: (segmentId) =>
        setSegments(get().segments.filter((segment) => segment.id !== segmentId)),
      moveSegment(fromIndex, toIndex) {
        const segments = [...get().segments];
        segments.splice(toIndex, 0, ...segments.splice(fromIndex, 1));
        setSegments(segments);
      },
      save() {
        if (get().savedDraft && !hasUnsavedChanges(get())) return true;
        const draft = { id, name: get().name.trim(), segments: get().segments };
        const errors = saveWorkout(draft);
        set(errors ? { errors } : { errors: NO_ERRORS, savedDraft: draft });
        return errors === null;
      },
    };
  });
}
