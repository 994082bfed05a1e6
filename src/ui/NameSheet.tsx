import { useState, type ReactElement } from 'react';

import { Button } from './Button';
import { useCloseOverlay } from './overlays';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useWindowLayout } from './useWindowLayout';

interface NameSheetProps {
  title: string;
  initialName?: string;
  placeholder?: string;
  /** Receives the trimmed name. Returns the error to show, or null to close the sheet. */
  onSubmit: (name: string) => string | null;
}

export function NameSheet({
  title,
  initialName = '',
  placeholder,
  onSubmit,
}: NameSheetProps): ReactElement {
  const close = useCloseOverlay();
  const confirmDiscard = useConfirmDiscard();
  const { isLandscape } = useWindowLayout();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function submitName(): void {
    const submitError = onSubmit(name.trim());
    if (submitError) setError(submitError);
    else close();
  }

  // In landscape the keyboard leaves no height for a footer.
  const saveButton = <Button label="Save" onPress={submitName} />;

  return (
    <Sheet
      title={title}
      footer={!isLandscape && saveButton}
      onDismissAttempt={name === initialName ? undefined : () => confirmDiscard(close)}
    >
      <TextField
        isInSheet
        trailing={isLandscape && saveButton}
        autoFocus
        selectTextOnFocus
        label="Name"
        value={name}
        placeholder={placeholder}
        error={error}
        submitBehavior="submit"
        onSubmitEditing={submitName}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
      />
    </Sheet>
  );
}
