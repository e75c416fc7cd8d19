import { screen } from '@testing-library/react-native';

import { fakeCheckoutAdapter } from '@/testing/adapters/fakeCheckoutAdapter';
import { buildBooking } from '@/testing/builders/bookings';
import { buildInterval } from '@/testing/builders/schedule';
import { buildExtension } from '@/testing/builders/series';
import { buildSpace } from '@/testing/builders/space';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime, renderRoute } from '@/testing/render';
import { stubAvailability, stubQuote } from '@/testing/spaceStubs';

// Friday 13:00, in hours from the midnight that starts the tests' day.
const END_HOUR = 61;

function renderExtension({ freeHours = 3, ...fields } = {}) {
  fakeServer.onGet('/bookings/booking-1').reply(200, buildBooking(fields));
  fakeServer.onGet('/spaces/space-1').reply(200, buildSpace());
  stubAvailability([
    buildInterval('taken', 0, END_HOUR),
    buildInterval('free', END_HOUR, END_HOUR + freeHours),
    buildInterval('taken', END_HOUR + freeHours, 96),
  ]);
  stubQuote();
  return renderRoute('ExtendBooking', { bookingId: 'booking-1' });
}

function findSubmitButton() {
  return screen.findByRole('button', { name: /^Continue to payment · / });
}

test('says how long the space stays free', async () => {
  await renderExtension();

  expect(await screen.findByText(/free for 3 h .* until Fri 14 May, 16:00/)).toBeOnTheScreen();
});

test('disables a duration that runs into the next booking', async () => {
  await renderExtension();

  expect(await screen.findByRole('button', { name: '4 h' })).toBeDisabled();
  expect(screen.getByRole('button', { name: '3 h' })).toBeEnabled();
});

test('explains that less than an hour cannot be added', async () => {
  await renderExtension({ freeHours: 0.5 });

  expect(await screen.findByText('No time to add')).toBeOnTheScreen();
});

test("leads to the driver's own unpaid extension when it takes the time", async () => {
  const extension = buildExtension({ status: 'awaitingPayment' });
  fakeServer.onGet('/bookings/extension-1').reply(200, buildBooking(extension));
  const user = await renderExtension({ freeHours: 0.5, extensions: [extension] });

  await user.press(await screen.findByRole('button', { name: 'Open the extension' }));

  expect(await screen.findByText('Your space is on hold')).toBeOnTheScreen();
});

test('extends the original booking from the combined end', async () => {
  const user = await renderExtension({
    originalBookingId: 'original-1',
    combinedEnd: '2027-05-14T11:00:00Z',
  });

  await user.press(await findSubmitButton());

  expect(getRequestBodies('post', '/bookings')).toMatchObject([
    { originalBookingId: 'original-1', start: '2027-05-14T11:00:00.000Z', expectedTotal: 150_00 },
  ]);
});

test('opens the checkout of a new extension', async () => {
  const extension = buildBooking({ id: 'extension-1', status: 'awaitingPayment' });
  fakeServer.onPost('/bookings').reply(201, extension);
  fakeServer.onGet('/bookings/extension-1').reply(200, extension);
  fakeServer.onPost('/bookings/extension-1/pay').reply(200, { checkoutUrl: 'https://pay.test/2' });
  const user = await renderExtension();

  await user.press(await findSubmitButton());
  await advanceTime(100);

  expect(fakeCheckoutAdapter.openCheckout).toHaveBeenCalledWith('https://pay.test/2');
});

test('shows the reason of a refusal', async () => {
  fakeServer.onPost('/bookings').reply(409, buildErrorBody('extension_pending'));
  const user = await renderExtension();

  await user.press(await findSubmitButton());

  expect(await screen.findByText(/already has an unpaid extension/)).toBeOnTheScreen();
});
