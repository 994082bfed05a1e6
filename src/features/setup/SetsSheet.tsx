import { useState, type ReactElement } from 'react';

import type { Segment } from '../../domain/workout/segment';
import { colors } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { useCloseOverlay } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

import { FieldRow } from './FieldRow';
import { StationList } from './StationList';

interface SetsSheetProps {
  initialSegment: Segment;
  /** Receives every edit at once, so closing the sheet loses nothing. */
  onChange: (segment: Segment) => void;
}

export function SetsSheet({ initialSegment, onChange }: SetsSheetProps): ReactElement {
  const close = useCloseOverlay();
  const [segment, setSegment] = useState(initialSegment);

  function updateSegment(nextSegment: Segment): void {
    setSegment(nextSegment);
    onChange(nextSegment);
  }

  return (
    <Sheet title="Sets and stations" footer={<Button label="Done" onPress={close} />}>
      <RowGroup>
        <FieldRow segment={segment} field="setCount" onChange={updateSegment} />
        <FieldRow segment={segment} field="interSetRestSec" onChange={updateSegment} />
      </RowGroup>
      <Text variant="detail" color={colors.secondaryText}>
        Each set repeats all the rounds. Set rest is the break between two sets.
      </Text>
      <StationList segment={segment} onChange={updateSegment} />
    </Sheet>
  );
}
