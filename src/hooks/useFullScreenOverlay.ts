import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { create } from 'zustand';

const useOverlayStore = create(() => ({ overlayCount: 0 }));

function addToOverlayCount(increment: number): void {
  useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount + increment }));
}

/** True while an offer or a call covers the screens. A `Modal` draws above both, so it has to hide. */
export function useHasFullScreenOverlay(): boolean {
  return useOverlayStore((state) => state.overlayCount > 0);
}

/**
 * For a view that covers the screens while mounted. It dismisses the keyboard, hides open sheets,
 * and sends Android's back button to `onBackPress` instead of the covered screen.
 */
export function useFullScreenOverlay(onBackPress?: () => void): void {
  useEffect(() => {
    Keyboard.dismiss();
    addToOverlayCount(1);
    return () => addToOverlayCount(-1);
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress?.();
      return true;
    });
    return () => subscription.remove();
  }, [onBackPress]);
}
