import { ANIMATION_SOURCE, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useAnimatedReaction } from 'react-native-reanimated';

/**
 * Move the enclosing sheet to position 0 once it fills its container, as it may above a keyboard.
 * The library skips that move after a resize.
 *
 * This runs on the UI thread. `expand()` reads its target a frame early, and the library closes a
 * sheet whose target is no longer a snap point.
 */
export function useFullHeightSnap(): void {
  const { animatedDetentsState, animateToPosition } = useBottomSheetInternal();

  useAnimatedReaction(
    () => animatedDetentsState.get().highestDetentPosition,
    (position, previousPosition) => {
      if (position === 0 && previousPosition) {
        animateToPosition(0, ANIMATION_SOURCE.CONTAINER_RESIZE);
      }
    },
    [animatedDetentsState, animateToPosition]
  );
}
