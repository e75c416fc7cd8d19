import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

test.each([
  ['ios', 'Wrong code', [['Wrong code']]],
  ['ios', null, []],
  ['android', 'Wrong code', []],
])('on %s, the message %j makes the announcements %j', (platform, message, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);

  renderHook(() => useAnnouncement(message));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
