import type { ReactElement } from 'react';

import { getLabelError } from '../../domain/name';
import { MODE_NAMES, type Segment } from '../../domain/workout/segment';
import { SegmentSheet } from '../setup/SegmentSheet';

interface SegmentEditorProps {
  segment: Segment;
  submitLabel: string;
  onSubmit: (segment: Segment) => void;
}

/** The segment sheet with the optional label of a workout's segment. */
export function SegmentEditor({
  segment,
  submitLabel,
  onSubmit,
}: SegmentEditorProps): ReactElement {
  return (
    <SegmentSheet
      title={MODE_NAMES[segment.mode]}
      initialSegment={segment}
      textField={{ label: 'Label', initialText: segment.label, placeholder: 'Optional' }}
      submitLabel={submitLabel}
      onSubmit={(editedSegment, label) => {
        const error = getLabelError(label);
        if (!error) onSubmit({ ...editedSegment, label });
        return error;
      }}
    />
  );
}
