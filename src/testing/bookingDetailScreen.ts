import { screen } from '@testing-library/react-native';

import { fakeServer } from './fakeServer';
import { renderRoute } from './render';

export function serveBooking(booking) {
  fakeServer.onGet(`/bookings/${booking.id}`).reply(200, booking);
}

export async function renderDetail(booking) {
  serveBooking(booking);
  const user = await renderRoute('BookingDetail', { bookingId: booking.id });
  await screen.findByText('Courtyard by the pond');
  return user;
}
