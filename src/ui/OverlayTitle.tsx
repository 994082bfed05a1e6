import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, type Text as NativeText } from 'react-native';

import { motion } from '../theme/tokens';

import { Text } from './Text';

const FOCUS_DELAY_MS = 2 * motion.shortMs;

/** The heading of a sheet or a dialog. It takes the screen reader's focus once it has appeared. */
export function OverlayTitle({
  title,
  isCompact,
}: {
  title: string;
  isCompact?: boolean;
}): ReactElement {
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Text isCompact={isCompact} ref={titleRef} role="heading" variant="title">
      {title}
    </Text>
  );
}
