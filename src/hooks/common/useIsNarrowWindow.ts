import { useWindowDimensions } from 'react-native';

// Measured at the default font size. Most phones are 360 or wider, and the smallest are 320.
const MIN_REGULAR_WIDTH = 350;

/** Whether a small phone or enlarged text leaves a bar no room for its secondary parts. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
