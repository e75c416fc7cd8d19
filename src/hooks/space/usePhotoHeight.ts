import { useWindowDimensions } from 'react-native';

const HEIGHT_TO_WIDTH_RATIO = 0.72;
const MAX_HEIGHT = 320;

/** The height of the photo at the top of the Space screen. */
export function usePhotoHeight(): number {
  return Math.min(Math.round(useWindowDimensions().width * HEIGHT_TO_WIDTH_RATIO), MAX_HEIGHT);
}
