import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { motion } from '../theme/tokens';

/**
 * Covers its parent for `durationMs` after it mounts, so that the second tap of a double tap does
 * not land on a control that has just appeared. A new `key` starts it again.
 */
export function TouchGuard({
  durationMs = motion.doubleTapMs,
}: {
  durationMs?: number;
}): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
