import type { ReactElement } from 'react';

import type { ExerciseDraft } from '../../stores/libraryStore';
import { useStores } from '../app/appContext';
import { SegmentSheet } from '../setup/SegmentSheet';

interface ExerciseSheetProps {
  title: string;
  draft: ExerciseDraft;
}

/** Creates or updates the exercise with `draft.id`. */
export function ExerciseSheet({ title, draft }: ExerciseSheetProps): ReactElement {
  const { saveExercise } = useStores().libraryStore.getState();
  return (
    <SegmentSheet
      title={title}
      initialSegment={draft.segment}
      textField={{ label: 'Name', initialText: draft.name }}
      submitLabel="Save"
      onSubmit={(segment, name) => {
        const errors = saveExercise({ id: draft.id, name, segment });
        return errors && (errors.name ?? errors.segments);
      }}
    />
  );
}
