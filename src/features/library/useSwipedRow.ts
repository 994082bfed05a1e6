import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { SwipeableRef } from './SwipeableRow';

interface SwipedRow {
  /** Closes the row that was swiped before `row`. */
  setSwipedRow: (row: SwipeableRef) => void;
  closeSwipedRow: () => void;
}

/** Keeps at most one row of a list open, and none once the screen loses focus. */
export function useSwipedRow(): SwipedRow {
  const swipedRowRef = useRef<SwipeableRef>(null);

  const closeSwipedRow = useCallback(() => {
    swipedRowRef.current?.current?.close();
    swipedRowRef.current = null;
  }, []);

  const setSwipedRow = useCallback(
    (row: SwipeableRef) => {
      if (row !== swipedRowRef.current) closeSwipedRow();
      swipedRowRef.current = row;
    },
    [closeSwipedRow],
  );

  useFocusEffect(useCallback(() => closeSwipedRow, [closeSwipedRow]));
  return { setSwipedRow, closeSwipedRow };
}
