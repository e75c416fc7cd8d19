import { renderHook } from '@testing-library/react-native';

import { useStackOptions } from './useStackOptions';

test('screens fade in under Reduce Motion', () => {
  jest.spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion').mockReturnValue(true);

  const { result } = renderHook(useStackOptions);

  expect(result.current.animation).toBe('fade');
});
