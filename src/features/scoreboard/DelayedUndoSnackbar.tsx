import { useEffect, useState, type ReactElement } from 'react';

import { motion } from '../../theme/tokens';
import { useMessageStore } from '../app/appContext';
import { UndoSnackbar } from '../app/UndoSnackbar';

/** Its Undo appears where New match was, so it waits until a double tap can no longer land on it. */
export function DelayedUndoSnackbar(): ReactElement | null {
  const offer = useMessageStore(({ undoOffer }) => undoOffer);
  const [shownOffer, setShownOffer] = useState(offer);

  useEffect(() => {
    if (!offer) return;
    const timeoutId = setTimeout(() => setShownOffer(offer), motion.doubleTapMs);
    return () => clearTimeout(timeoutId);
  }, [offer]);

  return offer === shownOffer ? <UndoSnackbar /> : null;
}
