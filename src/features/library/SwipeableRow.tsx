import {
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import type { MenuItem } from '../../ui/MenuSheet';

const ACTIONS_WIDTH = 240;
/** The library's default, half of the actions' width, is too long for a flick of the thumb. */
const OPEN_THRESHOLD = 48;

export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface SwipeableRowProps {
  actions: MenuItem[];
  onSwipeStart: (row: SwipeableRef) => void;
  /** `isSwiped` is true from the start of a swipe until the row has closed again. */
  children: (isSwiped: boolean) => ReactNode;
}

/** Reveals `actions` on a swipe to the left. A closed row mounts none, so none can take focus. */
export function SwipeableRow({ actions, onSwipeStart, children }: SwipeableRowProps): ReactElement {
  const rowRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  // The library rebuilds its gestures whenever one of these callbacks changes.
  const endSwipe = useCallback(() => setIsSwiped(false), []);
  const startSwipe = useCallback(() => {
    setIsSwiped(true);
    onSwipeStart(rowRef);
  }, [onSwipeStart]);

  function renderAction({ label, icon, isDestructive, onPress }: MenuItem): ReactElement {
    return (
      <Button
        key={label}
        label={label}
        icon={icon}
        size="tile"
        variant={isDestructive ? 'destructive' : 'secondary'}
        style={commonStyles.fill}
        onPress={() => {
          rowRef.current?.close();
          onPress();
        }}
      />
    );
  }

  return (
    <ReanimatedSwipeable
      ref={rowRef}
      rightThreshold={OPEN_THRESHOLD}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={endSwipe}
      renderRightActions={() => (
        <View style={styles.actions}>{isSwiped && actions.map(renderAction)}</View>
      )}
    >
      {children(isSwiped)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  content: { marginHorizontal: spacing.lg },
  // The negative margin takes back part of the content's margin, to leave one gap between them.
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    width: ACTIONS_WIDTH,
    marginLeft: -spacing.sm,
    paddingRight: spacing.lg,
  },
});
