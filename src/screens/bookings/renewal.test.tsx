import { screen } from '@testing-library/react-native';

import { renderDetail } from '@/testing/bookingDetailScreen';
import { buildBooking } from '@/testing/builders/bookings';
import { buildSeriesBooking } from '@/testing/builders/series';
import { getRequestBodies } from '@/testing/fakeServer';

const RENEWAL = {
  start: '2027-05-14T07:00:00Z',
  end: '2027-05-14T10:00:00Z',
  repeatDates: null,
  total: 450_00,
};

test('one tap books the same period', async () => {
  const user = await renderDetail(buildBooking({ status: 'expired', renewal: RENEWAL }));

  await user.press(screen.getByRole('button', { name: /^Request again/ }));

  expect(getRequestBodies('post', '/bookings')).toMatchObject([
    { start: RENEWAL.start, end: RENEWAL.end, plate: 'А482КМ797', expectedTotal: 450_00 },
  ]);
});

test('a changed price is stated first', async () => {
  await renderDetail(buildBooking({ status: 'expired', renewal: { ...RENEWAL, total: 600_00 } }));

  expect(screen.getByText('The price has changed from 450 ₽ to 600 ₽.')).toBeOnTheScreen();
});

test('a series states how many days are still free', async () => {
  const renewal = { ...RENEWAL, repeatDates: ['2027-05-14', '2027-05-18'], total: 900_00 };

  await renderDetail(buildSeriesBooking({ status: 'expired', renewal }));

  expect(screen.getByText(/^Days still free: 2 of 3/)).toBeOnTheScreen();
});

test('is not offered when the period cannot be booked', async () => {
  await renderDetail(buildBooking({ status: 'expired' }));

  expect(screen.queryByRole('button', { name: /^Request again/ })).toBeNull();
});
