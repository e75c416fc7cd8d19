import { Linking, Platform, Share } from 'react-native';

import { nativeExternalAppsAdapter } from './nativeExternalAppsAdapter';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'https://maps.apple.com/?daddr=55.75,37.61&dirflg=d'],
  ['android', 'geo:55.75,37.61?q=55.75,37.61'],
])('directions on %s open %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeExternalAppsAdapter.openDirections({ lat: 55.75, lon: 37.61 });

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('shares the text as `message`, the only field that Android sends', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await nativeExternalAppsAdapter.shareText('Lesnaya 5');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Lesnaya 5' });
});
