import { Appearance } from 'react-native';

import { nativeAppearanceAdapter } from './nativeAppearanceAdapter';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('gives the scheme %s to the system as %s', (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeAppearanceAdapter.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
