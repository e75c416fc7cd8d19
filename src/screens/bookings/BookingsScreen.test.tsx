import { screen } from '@testing-library/react-native';

import { fakeCheckoutAdapter } from '@/testing/adapters/fakeCheckoutAdapter';
import { buildBooking } from '@/testing/builders/bookings';
import { buildSeriesBooking } from '@/testing/builders/series';
import { buildPage, fakeServer } from '@/testing/fakeServer';
import { emitServerEvent } from '@/testing/fakeSocket';
import { advanceTime, renderRoute, setOnline } from '@/testing/render';
import { MINUTE_MS } from '@/utils/time';

function serveBookings(bookingsByGroup) {
  const { upcoming = [], active = [] } = bookingsByGroup;
  fakeServer
    .onGet('/bookings')
    .reply(({ params }) => [200, buildPage(bookingsByGroup[params.group] ?? [])]);
  fakeServer
    .onGet('/bookings/counts')
    .reply(200, { upcomingCount: upcoming.length, activeCount: active.length });
}

async function renderUnpaidBooking() {
  serveBookings({ upcoming: [buildBooking({ status: 'awaitingPayment' })] });
  const user = await renderRoute('Bookings');
  await screen.findByText('Pay within 12 min');
  return user;
}

test('offers to find parking when there are no bookings', async () => {
  serveBookings({});

  await renderRoute('Bookings');

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find parking' })).toBeOnTheScreen();
});

test('splits upcoming bookings into this week and later', async () => {
  const nextWeek = { start: '2027-05-17T07:00:00Z', end: '2027-05-17T10:00:00Z' };
  serveBookings({
    upcoming: [buildBooking(), buildBooking({ id: 'b' }), buildBooking({ id: 'c', ...nextWeek })],
  });

  await renderRoute('Bookings');

  const headings = await screen.findAllByText(/This week|Later/);
  expect(headings.map((heading) => heading.props.children)).toEqual(['This week', 'Later']);
});

test('counts the upcoming bookings in their tab', async () => {
  await renderUnpaidBooking();

  expect(screen.getByRole('tab', { name: 'Upcoming · 1' })).toBeOnTheScreen();
});

test('shows how long the owner has to answer a request', async () => {
  serveBookings({ upcoming: [buildBooking({ status: 'requested' })] });

  await renderRoute('Bookings');

  expect(await screen.findByText('Maxim has 21 h left to answer')).toBeOnTheScreen();
});

test('opens on the active booking although others are upcoming', async () => {
  serveBookings({
    active: [buildBooking({ status: 'active' })],
    upcoming: [buildBooking({ id: 'booking-2' })],
  });

  await renderRoute('Bookings');

  expect(await screen.findByText('1 h 42 min left')).toBeOnTheScreen();
});

test('lists past bookings under their month', async () => {
  serveBookings({ past: [buildBooking({ status: 'completed' })] });
  const user = await renderRoute('Bookings');

  await user.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('May 2027')).toBeOnTheScreen();
});

test('shows the bookings after the driver retries a failed load', async () => {
  fakeServer.onGet('/bookings').reply(503);
  const user = await renderRoute('Bookings');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  serveBookings({ upcoming: [buildBooking()] });

  await user.press(retryButton);

  expect(await screen.findByText('Courtyard by the pond')).toBeOnTheScreen();
});

test('opens the checkout from the list', async () => {
  fakeServer.onGet('/bookings/booking-1').reply(200, buildBooking({ status: 'awaitingPayment' }));
  fakeServer.onPost('/bookings/booking-1/pay').reply(200, { checkoutUrl: 'https://pay.test/1' });
  const user = await renderUnpaidBooking();

  await user.press(screen.getByRole('button', { name: /^Pay 450/ }));
  await screen.findByText('Your space is on hold');
  await advanceTime(0);

  expect(fakeCheckoutAdapter.openCheckout.mock.calls).toEqual([['https://pay.test/1']]);
});

test('disables payment while offline', async () => {
  await renderUnpaidBooking();

  setOnline(false);

  expect(screen.getByRole('button', { name: /^Pay 450/ })).toBeDisabled();
});

test('reloads when the server reports a changed booking', async () => {
  await renderUnpaidBooking();
  serveBookings({ upcoming: [buildBooking({ status: 'paid' })] });

  await emitServerEvent('booking:updated', { bookingId: 'booking-1' });

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

test('drops a booking at its payment deadline without a server event', async () => {
  await renderUnpaidBooking();
  serveBookings({});

  await advanceTime(12 * MINUTE_MS);

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
});

test('shows a series as one card with one Pay button for all its days', async () => {
  serveBookings({ upcoming: [buildSeriesBooking({ status: 'awaitingPayment' })] });

  await renderRoute('Bookings');

  expect(await screen.findByText('3 days · Mon, Tue, Fri · until 18 May')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Pay 1,350/ })).toBeOnTheScreen();
});
