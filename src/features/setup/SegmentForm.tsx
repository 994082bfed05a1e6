import type { ReactElement } from 'react';

import { describeSetsAndStations } from '../../domain/workout/describeSegment';
import type { SegmentField } from '../../domain/workout/limits';
import { hasRounds, type Segment, type TimerMode } from '../../domain/workout/segment';
import { Card, RowGroup } from '../../ui/Card';
import { useShowOverlay } from '../../ui/overlays';
import { PressableRow } from '../../ui/Row';
import { TotalSummary } from '../timeline/TotalSummary';

import { FieldRow } from './FieldRow';
import { PresetChips } from './PresetChips';
import { SetsSheet } from './SetsSheet';

function getModeFields(mode: TimerMode): SegmentField[] {
  if (hasRounds(mode)) return ['workSec', 'restSec', 'rounds', 'prepSec'];
  return [mode === 'countdown' ? 'durationSec' : 'capSec', 'prepSec'];
}

interface SegmentFormProps {
  segment: Segment;
  onChange: (segment: Segment) => void;
}

/** The fields of a segment's mode, for Mode Setup and the segment sheet. Every value is valid. */
export function SegmentForm({ segment, onChange }: SegmentFormProps): ReactElement {
  const showOverlay = useShowOverlay();
  const setsText = describeSetsAndStations(segment);
  return (
    <>
      <PresetChips segment={segment} onChange={onChange} />
      <RowGroup>
        {getModeFields(segment.mode).map((field) => (
          <FieldRow key={field} segment={segment} field={field} onChange={onChange} />
        ))}
      </RowGroup>
      {hasRounds(segment.mode) && (
        <RowGroup>
          <PressableRow
            title="Sets and stations"
            detail={setsText}
            value={setsText ? undefined : 'Off'}
            onPress={() => showOverlay(<SetsSheet initialSegment={segment} onChange={onChange} />)}
          />
        </RowGroup>
      )}
      <Card>
        <TotalSummary segments={[segment]} />
      </Card>
    </>
  );
}
