import { screen } from '@testing-library/react-native';

import { renderDetail, serveBooking } from '@/testing/bookingDetailScreen';
import { buildBooking } from '@/testing/builders/bookings';
import { buildExtension } from '@/testing/builders/series';

test('the pass shows the combined period', async () => {
  await renderDetail(buildBooking({ combinedEnd: '2027-05-14T11:00:00Z' }));

  expect(screen.getByText('Until 14:00')).toBeOnTheScreen();
});

test('a completed booking keeps its pass while its extension runs', async () => {
  const period = { start: '2027-05-12T03:00:00Z', end: '2027-05-12T05:00:00Z' };

  await renderDetail(
    buildBooking({ status: 'completed', ...period, combinedEnd: '2027-05-12T06:30:00Z' })
  );

  expect(screen.getByText('30 min')).toBeOnTheScreen();
});

test('Extend opens the extension that awaits an answer', async () => {
  const extension = buildExtension({ status: 'requested' });
  serveBooking(buildBooking({ ...extension, originalBookingId: 'booking-1' }));
  const user = await renderDetail(
    buildBooking({ allowedActions: ['extend'], extensions: [extension] })
  );

  await user.press(screen.getByRole('button', { name: 'Extend' }));

  expect(await screen.findByText('Waiting for the owner')).toBeOnTheScreen();
});

test('the cancellation states the refund with the extensions', async () => {
  const user = await renderDetail(
    buildBooking({ extensions: [buildExtension()], cancellationRefund: 600_00 })
  );

  await user.press(screen.getByRole('button', { name: 'Cancel booking' }));

  expect(await screen.findByText(/extensions that follow are cancelled too/)).toBeOnTheScreen();
  expect(screen.getByText('600 ₽')).toBeOnTheScreen();
});
