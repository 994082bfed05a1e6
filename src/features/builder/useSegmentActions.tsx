import { useCallback } from 'react';

import type { Segment } from '../../domain/workout/segment';
import type { MenuItem } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useServices, useStores } from '../app/appContext';

import type { DraftStore } from './draftStore';
import { SegmentEditor } from './SegmentEditor';

/** The menu of a segment, which is also its list of accessibility actions. */
export const SEGMENT_ACTIONS = [
  { name: 'edit', label: 'Edit', icon: 'pencil' },
  { name: 'duplicate', label: 'Duplicate', icon: 'copy' },
  { name: 'moveUp', label: 'Move up', icon: 'arrow-up' },
  { name: 'moveDown', label: 'Move down', icon: 'arrow-down' },
  { name: 'delete', label: 'Delete', icon: 'trash' },
] as const satisfies (Partial<MenuItem> & { name: string })[];

type SegmentActionName = (typeof SEGMENT_ACTIONS)[number]['name'];

export type PerformSegmentAction = (actionName: SegmentActionName, segment: Segment) => void;

/** The returned function keeps its identity, so it does not re-render the rows that receive it. */
export function useSegmentActions(draftStore: DraftStore): PerformSegmentAction {
  const showOverlay = useShowOverlay();
  const { createId, screenReader } = useServices();
  const { messageStore } = useStores();

  return useCallback(
    (actionName, segment) => {
      const draft = draftStore.getState();
      const index = draft.segments.indexOf(segment);
      if (index === -1) return;

      switch (actionName) {
        case 'edit':
          return showOverlay(
            <SegmentEditor segment={segment} submitLabel="Done" onSubmit={draft.putSegment} />,
          );
        case 'duplicate':
          draft.insertSegment({ ...segment, id: createId() }, index + 1);
          return screenReader.announce(`Copied to position ${index + 2}`);
        case 'moveUp':
        case 'moveDown': {
          const toIndex = actionName === 'moveUp' ? index - 1 : index + 1;
          draft.moveSegment(index, toIndex);
          return screenReader.announce(`Position ${toIndex + 1} of ${draft.segments.length}`);
        }
        case 'delete':
          draft.removeSegment(segment.id);
          return messageStore
            .getState()
            .offerUndo(`Segment ${index + 1} deleted`, () => draft.insertSegment(segment, index));
      }
    },
    [createId, draftStore, messageStore, screenReader, showOverlay],
  );
}
