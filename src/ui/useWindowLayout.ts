import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SMALL_WINDOW_MAX_SIDE = 700;
const TABLET_MIN_SIDE = 600;

interface WindowLayout {
  isLandscape: boolean;
  /** A phone such as 320 × 568, or 360 × 740 with system bars, in either orientation. */
  isSmall: boolean;
  isTablet: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return {
    isLandscape: width > height,
    isSmall: Math.max(width - left - right, height - top - bottom) < SMALL_WINDOW_MAX_SIDE,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
  };
}
