import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import type { Segment } from '../../domain/workout/segment';
import { Button } from '../../ui/Button';
import { useCloseOverlay } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useConfirmDiscard } from '../../ui/useConfirmDiscard';

import { SegmentForm } from './SegmentForm';

interface SegmentSheetProps {
  title: string;
  initialSegment: Segment;
  /** The text above the form: a segment's label or an exercise's name. */
  textField: { label: string; initialText: string; placeholder?: string };
  submitLabel: string;
  /** Receives the trimmed text. Returns the error to show, or null to close the sheet. */
  onSubmit: (segment: Segment, text: string) => string | null;
}

export function SegmentSheet({
  title,
  initialSegment,
  textField: { initialText, ...textFieldProps },
  submitLabel,
  onSubmit,
}: SegmentSheetProps): ReactElement {
  const close = useCloseOverlay();
  const confirmDiscard = useConfirmDiscard();
  const [segment, setSegment] = useState(initialSegment);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const inputRef = useRef<TextInput>(null);
  const hasChanges = segment !== initialSegment || text !== initialText;

  function submitSegment(): void {
    const submitError = onSubmit(segment, text.trim());
    if (!submitError) return close();
    setError(submitError);
    // Focus scrolls the field and its error into view.
    inputRef.current?.focus();
  }

  return (
    <Sheet
      title={title}
      footer={<Button label={submitLabel} onPress={submitSegment} />}
      onDismissAttempt={hasChanges ? () => confirmDiscard(close) : undefined}
    >
      <TextField
        ref={inputRef}
        isInSheet
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        {...textFieldProps}
      />
      <SegmentForm segment={segment} onChange={setSegment} />
    </Sheet>
  );
}
