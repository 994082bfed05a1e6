import { useSyncExternalStore } from 'react';

const MIN_WIDE_WINDOW_WIDTH = 1200;
const PHONE_SIZE = { width: 390, height: 844 };

function isWideWindow(): boolean {
  return window.innerWidth >= MIN_WIDE_WINDOW_WIDTH;
}

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** True while the window has room for the dev panel beside the app. */
export function useIsWideWindow(): boolean {
  return useSyncExternalStore(subscribeToResize, isWideWindow);
}

/**
 * Makes `useWindowDimensions` report a phone in a wide window. react-native-web reads the size from
 * `visualViewport`, and refuses `Dimensions.set` in a browser.
 */
export function reportAppSizeAsViewport(): void {
  const viewport = window.visualViewport;
  if (!viewport) return;
  for (const side of ['width', 'height'] as const) {
    Object.defineProperty(viewport, side, {
      get() {
        const length = Reflect.get(VisualViewport.prototype, side, viewport);
        return isWideWindow() ? Math.min(length, PHONE_SIZE[side] / viewport.scale) : length;
      },
    });
  }
  // Libraries have already read the size while they were imported.
  viewport.dispatchEvent(new Event('resize'));
}
