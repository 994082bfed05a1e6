import { useWindowDimensions } from 'react-native';

const SMALL_WINDOW_MAX_SIDE = 700;
const TABLET_MIN_SIDE = 600;

interface WindowLayout {
  isLandscape: boolean;
  /** A phone such as 320 × 568, in either orientation. */
  isSmall: boolean;
  isTablet: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isSmall: Math.max(width, height) < SMALL_WINDOW_MAX_SIDE,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
  };
}
