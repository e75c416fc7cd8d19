import { screen } from '@testing-library/react-native';

import { renderDetail, serveBooking } from '@/testing/bookingDetailScreen';
import { buildInterval } from '@/testing/builders/schedule';
import { buildSeriesBooking, buildSeriesQuote } from '@/testing/builders/series';
import { buildSpace } from '@/testing/builders/space';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { setOnline } from '@/testing/render';
import { stubAvailability } from '@/testing/spaceStubs';

test('one button pays for every day', async () => {
  await renderDetail(buildSeriesBooking({ status: 'awaitingPayment' }));

  expect(screen.getByRole('button', { name: /^Pay 1,350/ })).toBeOnTheScreen();
});

test.each([
  ['requested', 'Cancel all days'],
  ['paid', 'Cancel this day'],
])('a %s series offers "%s"', async (status, name) => {
  await renderDetail(buildSeriesBooking({ status }));

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a paid day opens its own pass', async () => {
  const period = { start: '2027-05-17T07:00:00Z', end: '2027-05-17T10:00:00Z' };
  serveBooking(buildSeriesBooking({ id: 'booking-2', ...period }));
  const user = await renderDetail(buildSeriesBooking());

  await user.press(screen.getByRole('button', { name: 'Mon 17 May, Paid' }));

  expect(await screen.findByText('Mon 17 May')).toBeOnTheScreen();
});

test('the next four weeks open with the same weekdays and time', async () => {
  fakeServer.onGet('/spaces/space-1').reply(200, buildSpace());
  fakeServer.onGet('/me/vehicles').reply(200, []);
  fakeServer
    .onGet('/spaces/space-1/series-quote')
    .reply(200, buildSeriesQuote(['free', 'free', 'free']));
  stubAvailability([buildInterval('free', 0, 1000)]);
  const user = await renderDetail(buildSeriesBooking());

  await user.press(screen.getByRole('button', { name: /Book the next 4 weeks/ }));
  await screen.findByText('Total for 3 days');

  const request = fakeServer.history.get.findLast(({ url }) => url.endsWith('/series-quote'));
  expect(request.params).toMatchObject({ start: '2027-05-21T07:00:00.000Z', weekdays: [0, 1, 4] });
});

describe('cancelling the remaining days', () => {
  const PATH = '/bookings/booking-1/cancel-series';

  function buildCancellableSeries(refund) {
    return buildSeriesBooking({ seriesCancellation: { dayCount: 3, refundedDayCount: 2, refund } });
  }

  async function openConfirmation() {
    const user = await renderDetail(buildCancellableSeries(900_00));
    await user.press(screen.getByRole('button', { name: 'Cancel the remaining days' }));
    await screen.findByText('Your refund');
    return user;
  }

  function confirmCancellation(user) {
    return user.press(screen.getByRole('button', { name: 'Yes, cancel' }));
  }

  test('states the number of days and the refund first', async () => {
    await openConfirmation();

    expect(screen.getByText('Cancel 3 remaining days?')).toBeOnTheScreen();
    expect(screen.getByText('900 ₽')).toBeOnTheScreen();
  });

  test('warns that the next day is not refunded', async () => {
    await openConfirmation();

    expect(screen.getByText(/next one starts within 24 hours/)).toBeOnTheScreen();
  });

  test('sends the refund that the driver confirmed', async () => {
    const user = await openConfirmation();

    await confirmCancellation(user);

    expect(getRequestBodies('post', PATH)).toEqual([{ expectedRefund: 900_00 }]);
  });

  test('repeats the refund once the days are cancelled', async () => {
    fakeServer.onPost(PATH).reply(200, buildSeriesBooking({ status: 'cancelled' }));
    const user = await openConfirmation();

    await confirmCancellation(user);

    expect(
      await screen.findByText('Remaining days cancelled. Your refund: 900 ₽.')
    ).toBeOnTheScreen();
  });

  test('shows the new refund when it has changed', async () => {
    fakeServer.onPost(PATH).reply(409, buildErrorBody('refund_changed'));
    const user = await openConfirmation();
    serveBooking(buildCancellableSeries(700_00));

    await confirmCancellation(user);

    expect(await screen.findByText('700 ₽')).toBeOnTheScreen();
    expect(screen.getByText(/The refund has changed/)).toBeOnTheScreen();
  });

  test('says so when no day remains', async () => {
    fakeServer.onPost(PATH).reply(409, buildErrorBody('no_remaining_days'));
    const user = await openConfirmation();
    serveBooking(buildSeriesBooking());

    await confirmCancellation(user);

    expect(await screen.findByRole('alert', { name: /no days left to cancel/ })).toBeOnTheScreen();
  });

  test('is not offered when the server does not permit it', async () => {
    await renderDetail(buildSeriesBooking());

    expect(screen.queryByText('Cancel the remaining days')).not.toBeOnTheScreen();
  });

  test('is not offered offline', async () => {
    await renderDetail(buildCancellableSeries(900_00));

    setOnline(false);

    expect(screen.queryByText('Cancel the remaining days')).not.toBeOnTheScreen();
  });
});
