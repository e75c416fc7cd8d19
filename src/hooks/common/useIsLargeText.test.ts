import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

test.each([
  [320, 1, false],
  [390, 1.3, false],
  [320, 1.3, true],
  [390, 2, true],
])('at width=%d and fontScale=%d, the result is %s', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  const { result } = renderHook(useIsLargeText);

  expect(result.current).toBe(expected);
});
