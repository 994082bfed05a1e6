import { Dialog } from './Dialog';
import { useShowOverlay } from './overlays';

/** Returns a function that asks before it calls `onDiscard`, which discards unsaved input. */
export function useConfirmDiscard(): (onDiscard: () => void) => void {
  const showOverlay = useShowOverlay();
  return (onDiscard) =>
    showOverlay(
      <Dialog
        title="Discard your changes?"
        message="They haven't been saved."
        actions={[{ label: 'Discard', variant: 'destructive', onPress: onDiscard }]}
        dismissLabel="Keep editing"
      />,
    );
}
