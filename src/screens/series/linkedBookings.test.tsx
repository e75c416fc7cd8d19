import { screen } from '@testing-library/react-native';

import { buildBooking } from '@/testing/builders/bookings';
import { buildVehicle } from '@/testing/builders/profile';
import { buildExtension, buildSeriesBooking } from '@/testing/builders/series';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { renderRoute } from '@/testing/render';

const RENEWAL = {
  start: '2027-05-14T07:00:00Z',
  end: '2027-05-14T10:00:00Z',
  repeatDates: null,
  total: 450_00,
};

function serveBooking(booking) {
  fakeServer.onGet(`/bookings/${booking.id}`).reply(200, booking);
}

async function renderDetail(booking) {
  serveBooking(booking);
  const user = await renderRoute('BookingDetail', { bookingId: booking.id });
  await screen.findByText('Courtyard by the pond');
  return user;
}

describe('extension', () => {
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
});

describe('series', () => {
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
});

describe('plate', () => {
  async function chooseOtherVehicle() {
    fakeServer
      .onGet('/me/vehicles')
      .reply(200, [buildVehicle({ plate: 'В001ВВ77', label: 'Van' })]);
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
});

describe('request again', () => {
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
});
