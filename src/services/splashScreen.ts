import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export interface SplashScreen {
  hide: () => void;
}

/** Keeps the native splash visible until `hide`. Call it before the first render. */
export function holdSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
