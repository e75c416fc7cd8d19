import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { fakeCheckoutAdapter } from '@/testing/adapters/fakeCheckoutAdapter';
import { getSubmitButton, KIA, renderForm, TAKEN_AFTERNOON } from '@/testing/bookingFormScreen';
import { buildBooking } from '@/testing/builders/bookings';
import { buildPeriod } from '@/testing/builders/schedule';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime, setOnline } from '@/testing/render';
import { stubAvailability, stubQuote } from '@/testing/spaceStubs';
import { serializePeriod } from '@/utils/bookingPeriods';

function getIdempotencyKeys() {
  return fakeServer.history.post
    .filter(({ url }) => url === '/bookings')
    .map(({ headers }) => headers['Idempotency-Key']);
}

async function writeNote(user) {
  await user.press(screen.getByText('Add a note for the owner'));
  await user.paste(screen.getByLabelText('Note for the owner'), ' Blue car ');
}

test('an instant booking without a checkout URL requests one', async () => {
  fakeServer.onPost('/bookings').reply(201, buildBooking({ status: 'awaitingPayment' }));
  fakeServer.onPost('/bookings/booking-1/pay').reply(200, { checkoutUrl: 'https://pay.test/1' });
  const user = await renderForm({ space: { instantBooking: true } });
  fakeServer.onGet().reply(() => new Promise(() => undefined));

  await user.press(getSubmitButton());

  await waitFor(() => expect(fakeCheckoutAdapter.openCheckout).toHaveBeenCalled());
  expect(fakeServer.history.post.map(({ url }) => url)).toEqual([
    '/bookings',
    '/bookings/booking-1/pay',
  ]);
});

test('a request is sent with the quoted total and opens the booking', async () => {
  fakeServer.onPost('/bookings').reply(201, buildBooking({ status: 'requested' }));
  const user = await renderForm({ space: { instantBooking: false } });
  await writeNote(user);

  await user.press(getSubmitButton());

  expect(await screen.findByText('Waiting for the owner')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/bookings')).toEqual([
    {
      spaceId: 'space-1',
      ...serializePeriod(buildPeriod(13, 16)),
      plate: KIA.plate,
      note: 'Blue car',
      expectedTotal: 450_00,
      startsCheckout: true,
    },
  ]);
});

test('leaving with a note asks first', async () => {
  const user = await renderForm();
  await writeNote(user);

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Leave without booking?')).toBeOnTheScreen();
});

test('after a lost response the same key is sent, although the time now looks taken', async () => {
  fakeServer.onPost('/bookings').networkError();
  const user = await renderForm();
  await user.press(getSubmitButton());
  await screen.findByText('The server isn’t answering.');
  stubAvailability(TAKEN_AFTERNOON);
  await act(() => queryClient.invalidateQueries());
  await advanceTime(0);

  await user.press(getSubmitButton());

  const [firstKey] = getIdempotencyKeys();
  expect(getIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
});

test('a changed draft gets a new key', async () => {
  fakeServer.onPost('/bookings').networkError();
  const user = await renderForm();
  await user.press(getSubmitButton());
  await screen.findByText('The server isn’t answering.');
  await writeNote(user);

  await user.press(getSubmitButton());

  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});

test('price_changed shows the new total', async () => {
  fakeServer.onPost('/bookings').reply(409, buildErrorBody('price_changed'));
  const user = await renderForm();
  stubQuote({ pricePerHour: 200_00 });

  await user.press(getSubmitButton());

  expect(await screen.findByText(/^The price has changed/)).toBeOnTheScreen();
  expect(screen.getByText('Continue to payment · 600 ₽')).toBeOnTheScreen();
});

test.each([
  ['too_many_unpaid_bookings', 3, /3 unpaid bookings/],
  ['too_many_open_requests', 10, /10 open requests/],
])('%s names the limit', async (code, limit, expectedMessage) => {
  fakeServer.onPost('/bookings').reply(409, buildErrorBody(code, { limit }));
  const user = await renderForm();

  await user.press(getSubmitButton());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the button says why it is disabled while offline', async () => {
  await renderForm();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Connect to book' })).toBeDisabled();
});
