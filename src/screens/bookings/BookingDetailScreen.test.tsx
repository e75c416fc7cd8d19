import { screen } from '@testing-library/react-native';

import { fakeCheckoutAdapter } from '@/testing/adapters/fakeCheckoutAdapter';
import { buildBooking } from '@/testing/builders/bookings';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime, renderRoute, setOnline } from '@/testing/render';
import { MINUTE_MS } from '@/utils/time';

const PATH = '/bookings/booking-1';
const UNPAID = { status: 'awaitingPayment' };
const PENDING = { status: 'awaitingPayment', paymentStatus: 'pending' };
const LATE = { cancellationRefund: 0, freeCancellationDeadline: null };

function serveBooking(fields) {
  fakeServer.onGet(PATH).reply(200, buildBooking(fields));
}

async function renderBooking(fields, params = {}) {
  serveBooking(fields);
  fakeServer.onPost(`${PATH}/pay`).reply(200, { checkoutUrl: 'https://pay.test/1' });
  const user = await renderRoute('BookingDetail', { bookingId: 'booking-1', ...params });
  await screen.findByText('Courtyard by the pond');
  return user;
}

/** Press Pay. Once the browser has closed, the server answers with `fields`. */
async function returnFromCheckout(fields) {
  const user = await renderBooking(UNPAID);
  serveBooking(fields);
  await user.press(screen.getByRole('button', { name: /^Pay 450/ }));
  await advanceTime(100);
}

async function openCancellation(fields) {
  const user = await renderBooking(fields);
  await user.press(screen.getByRole('button', { name: 'Cancel booking' }));
  return user;
}

function countBookingRequests() {
  return fakeServer.history.get.filter(({ url }) => url === PATH).length;
}

describe('status', () => {
  test.each([
    ['Waiting for the owner', { status: 'requested' }],
    ['Your space is on hold', UNPAID],
    ['Starts in', { status: 'paid' }],
    ['1 h 42 min', { status: 'active' }],
    ['Parking finished', { status: 'completed' }],
    ['The gate is broken', { status: 'declined', declineReason: 'The gate is broken' }],
    ['This time was taken', { status: 'declined', closedBy: 'system' }],
    ['The owner cancelled', { status: 'cancelled', closedBy: 'owner' }],
    ['Time to pay ran out', { status: 'expired' }],
    ['No answer in time', { status: 'expired', paymentDeadline: null }],
  ])('shows "%s" for %j', async (text, fields) => {
    await renderBooking(fields);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows the access instruction on the pass', async () => {
    await renderBooking({ status: 'paid' });

    expect(screen.getByText('Enter 4816 at the gate.')).toBeOnTheScreen();
  });

  test('labels the times of a space in another time zone', async () => {
    await renderBooking({ ...UNPAID, space: { ...buildBooking().space, timeZone: 'Asia/Omsk' } });

    expect(screen.getByText('Local time at the space, UTC+6')).toBeOnTheScreen();
    expect(screen.getByText('16:00')).toBeOnTheScreen();
  });

  test('counts down to the payment deadline', async () => {
    await renderBooking(UNPAID);

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('timer', { name: '11 min left' })).toBeOnTheScreen();
  });

  test('reloads at the payment deadline without a server event', async () => {
    await renderBooking({ ...UNPAID, paymentDeadline: '2027-05-12T06:00:30Z' });
    serveBooking({ status: 'expired' });

    await advanceTime(30_000);

    expect(await screen.findByText('Time to pay ran out')).toBeOnTheScreen();
  });
});

describe('replacement spaces', () => {
  test.each([
    { status: 'declined', closedBy: 'owner' },
    { status: 'cancelled', closedBy: 'owner' },
    { status: 'expired', paymentDeadline: null },
  ])('are offered for %j', async (fields) => {
    await renderBooking(fields);

    expect(screen.getByText('Free spaces nearby')).toBeOnTheScreen();
  });

  test.each([
    { status: 'cancelled', closedBy: 'driver' },
    { status: 'expired' },
    { status: 'declined', start: '2027-05-11T07:00:00Z', end: '2027-05-11T10:00:00Z' },
  ])('are not offered for %j', async (fields) => {
    await renderBooking(fields);

    expect(screen.queryByText('Free spaces nearby')).not.toBeOnTheScreen();
  });
});

describe('payment', () => {
  test('opens the checkout once when the route starts the payment', async () => {
    await renderBooking(UNPAID, { startsPayment: true });

    await advanceTime(1000);

    expect(fakeCheckoutAdapter.openCheckout.mock.calls).toEqual([['https://pay.test/1']]);
  });

  test('shows the pass when the server confirms the payment, however the browser closed', async () => {
    await returnFromCheckout({ status: 'paid' });

    expect(await screen.findByText('Parking pass')).toBeOnTheScreen();
  });

  test('polls a pending payment every five seconds', async () => {
    await returnFromCheckout(PENDING);
    await screen.findByText('Checking payment');
    fakeServer.resetHistory();

    await advanceTime(15_000);

    expect(countBookingRequests()).toBe(3);
  });

  test('stops polling after two minutes', async () => {
    await returnFromCheckout(PENDING);
    await advanceTime(2 * MINUTE_MS);
    await screen.findByText(/hasn’t confirmed a payment yet/);
    fakeServer.resetHistory();

    await advanceTime(15_000);

    expect(countBookingRequests()).toBe(0);
  });

  test('offers another attempt after a failed payment', async () => {
    await returnFromCheckout({ ...UNPAID, paymentStatus: 'failed' });

    expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Pay 450/ })).toBeEnabled();
  });

  test('checks the payment after a cold start from the return link', async () => {
    serveBooking(PENDING);

    await renderRoute('PaymentReturn', { booking: 'booking-1' });

    expect(await screen.findByText('Checking payment')).toBeOnTheScreen();
  });

  test('offers a retry when the provider is unavailable', async () => {
    const user = await renderBooking(UNPAID);
    fakeServer.onPost(`${PATH}/pay`).reply(503, buildErrorBody('payment_provider_unavailable'));

    await user.press(screen.getByRole('button', { name: /^Pay 450/ }));

    expect(await screen.findByText('The payment service isn’t answering.')).toBeOnTheScreen();
  });

  test('is disabled with the reason while offline', async () => {
    await renderBooking(UNPAID);

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Connect to pay' })).toBeDisabled();
  });
});

describe('cancellation', () => {
  test('warns that a late cancellation is not refunded', async () => {
    await openCancellation(LATE);

    expect(await screen.findByText(/your 450\s₽ won’t be refunded/)).toBeOnTheScreen();
  });

  test('sends the refund that the driver confirmed', async () => {
    fakeServer
      .onPost(`${PATH}/cancel`)
      .reply(200, buildBooking({ status: 'cancelled', closedBy: 'driver' }));
    const user = await openCancellation({ status: 'paid' });

    await user.press(await screen.findByRole('button', { name: 'Yes, cancel' }));

    expect(await screen.findByText('You cancelled this booking')).toBeOnTheScreen();
    expect(getRequestBodies('post', `${PATH}/cancel`)).toEqual([{ expectedRefund: 450_00 }]);
  });

  test('shows the new terms when the refund has changed', async () => {
    fakeServer.onPost(`${PATH}/cancel`).reply(409, buildErrorBody('refund_changed'));
    const user = await openCancellation({ status: 'paid' });
    serveBooking(LATE);

    await user.press(await screen.findByRole('button', { name: 'Yes, cancel' }));

    expect(await screen.findByText(/The refund has changed/)).toBeOnTheScreen();
    expect(await screen.findByText(/won’t be refunded/)).toBeOnTheScreen();
  });

  test('shows a refund that is on its way', async () => {
    const refunds = [{ id: 'r', amount: 450_00, reason: 'cancellation', status: 'pending' }];

    await renderBooking({ status: 'cancelled', paymentId: 'payment-1', refunds });

    expect(screen.getByText('Refund on its way')).toBeOnTheScreen();
  });
});
