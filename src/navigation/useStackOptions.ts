import type { StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The options that every stack screen starts from. */
export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();

  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced
      ? Platform.select({ native: 'fade' })
      : // KeyboardAvoidingView measures its position during the transition. Before Android 14, the
        // default one moves the screen vertically, which would leave a gap above the keyboard.
        Platform.select({ android: 'slide_from_right' }),
    // The fade's own direction would turn the swipe back into a swipe down.
    gestureDirection: 'horizontal',
  };
}
