/**
 * Sheets and dialogs are views above the navigator, not native modals: iOS cannot present one modal
 * while it dismisses another, and a toast must be able to appear above them.
 */
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { commonStyles } from './commonStyles';
import { TouchGuard } from './TouchGuard';

type ShowOverlay = (content: ReactElement) => void;

interface Overlay {
  id: number;
  content: ReactElement;
  close: () => void;
}

const ShowOverlayContext = createContext<ShowOverlay | null>(null);
const CloseOverlayContext = createContext<(() => void) | null>(null);

/** Stacks overlays above `children`. Screen readers reach only the top layer. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextId = useRef(0);

  const showOverlay = useCallback<ShowOverlay>((content) => {
    const id = nextId.current++;
    const close = () => setOverlays((current) => current.filter((overlay) => overlay.id !== id));
    Keyboard.dismiss();
    setOverlays((current) => [...current, { id, content, close }]);
  }, []);

  return (
    <ShowOverlayContext value={showOverlay}>
      <View collapsable={false} aria-hidden={overlays.length > 0} style={commonStyles.fill}>
        {children}
      </View>
      {overlays.map(({ id, content, close }, overlayIndex) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={overlayIndex < overlays.length - 1}
          style={StyleSheet.absoluteFill}
        >
          <CloseOverlayContext value={close}>{content}</CloseOverlayContext>
        </View>
      ))}
      <TouchGuard key={`guard-${overlays.at(-1)?.id}`} />
    </ShowOverlayContext>
  );
}

/** The overlay keeps the props that it was shown with, so it holds its own state or reads a store. */
export function useShowOverlay(): ShowOverlay {
  const showOverlay = use(ShowOverlayContext);
  if (!showOverlay) throw new Error('useShowOverlay was called outside OverlayProvider');
  return showOverlay;
}

/** Returns the function that removes the overlay in which the caller renders. */
export function useCloseOverlay(): () => void {
  const closeOverlay = use(CloseOverlayContext);
  if (!closeOverlay) throw new Error('useCloseOverlay was called outside an overlay');
  return closeOverlay;
}

/** Gives Android's back button to the caller. The most recently mounted caller receives it. */
export function useAndroidBackButton(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
