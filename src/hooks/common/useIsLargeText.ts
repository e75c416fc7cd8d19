import { useWindowDimensions } from 'react-native';

// The narrowest window, measured at the default font size, in which texts fit side by side.
const MIN_ROW_WIDTH = 280;

/** Whether the system font is so large for this window that rows have to stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
