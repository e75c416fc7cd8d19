import { AccessibilityInfo, Platform } from 'react-native';

import { StatusCard } from './StatusCard';

import { buildBooking } from '@/testing/builders/bookings';
import { renderWithProviders } from '@/testing/render';

test('VoiceOver reads the status without moving its focus', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const booking = buildBooking({ status: 'expired' });

  await renderWithProviders(<StatusCard booking={booking} title="Time ran out" message="" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Time ran out');
});
