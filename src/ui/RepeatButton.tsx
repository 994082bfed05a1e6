import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { IconButton, type IconButtonProps } from './IconButton';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 110;

interface RepeatButtonProps extends Omit<IconButtonProps, 'onPress'> {
  onStep: () => void;
}

/** Calls `onStep` once for a tap, and repeatedly while it is held. */
export function RepeatButton({ onStep, disabled, ...props }: RepeatButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A button that becomes disabled while it is held may never receive its press-out event.
  if (disabled && isHeld) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      {...props}
    />
  );
}
