import { screen } from '@testing-library/react-native';

import { renderDetail } from '@/testing/bookingDetailScreen';
import { buildBooking } from '@/testing/builders/bookings';
import { buildVehicle } from '@/testing/builders/profile';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';

async function chooseOtherVehicle() {
  fakeServer.onGet('/me/vehicles').reply(200, [buildVehicle({ plate: 'В001ВВ77', label: 'Van' })]);
  const user = await renderDetail(buildBooking({ allowedActions: ['changePlate'] }));
  await user.press(screen.getByRole('button', { name: /Change vehicle/ }));
  await user.press(await screen.findByRole('radio', { name: /Van/ }));
}

test('choosing another vehicle changes the plate', async () => {
  fakeServer.onPut('/bookings/booking-1/plate').reply(200, buildBooking({ plate: 'В001ВВ77' }));

  await chooseOtherVehicle();

  expect(await screen.findByText(/^Vehicle changed/)).toBeOnTheScreen();
  expect(getRequestBodies('put', '/bookings/booking-1/plate')).toEqual([{ plate: 'В001ВВ77' }]);
});

test('a refused change shows its reason', async () => {
  fakeServer.onPut('/bookings/booking-1/plate').reply(409, buildErrorBody('invalid_transition'));

  await chooseOtherVehicle();

  expect(await screen.findByText(/no longer possible/)).toBeOnTheScreen();
});
