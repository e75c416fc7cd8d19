import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps content above the home indicator or the navigation bar. */
export function useBottomPadding(minimum = 16): number {
  return Math.max(useSafeAreaInsets().bottom, minimum);
}
