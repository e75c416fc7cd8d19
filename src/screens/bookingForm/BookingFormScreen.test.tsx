import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { setLastVehicle } from '@/stores/lastVehicleStore';
import { fakeCheckoutAdapter } from '@/testing/adapters/fakeCheckoutAdapter';
import { buildBooking } from '@/testing/builders/bookings';
import { buildVehicle } from '@/testing/builders/profile';
import { buildInterval, buildPeriod, buildTime } from '@/testing/builders/schedule';
import { buildSeriesBooking, buildSeriesQuote } from '@/testing/builders/series';
import { buildSpace } from '@/testing/builders/space';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime, renderRoute, setOnline } from '@/testing/render';
import { stubAvailability, stubQuote } from '@/testing/spaceStubs';
import { serializePeriod } from '@/utils/bookingPeriods';

const FREE_DAYS = [buildInterval('free', 0, 72), buildInterval('closed', 72, 96)];
const TAKEN_AFTERNOON = [
  buildInterval('free', 0, 15),
  buildInterval('taken', 15, 20),
  buildInterval('free', 20, 72),
];
const KIA = buildVehicle({ id: 'kia', plate: 'А482КМ797', label: 'Kia Rio', heightCm: null });
const VAN = buildVehicle({ id: 'van', plate: 'В001ВВ77', label: 'Van', heightCm: 260 });

/** Open the form for today's 13:00–16:00 and wait for its quote. */
async function renderForm({
  space = {},
  intervals = FREE_DAYS,
  vehicles = [KIA],
  quote = {},
} = {}) {
  fakeServer.onGet('/spaces/space-1').reply(200, buildSpace(space));
  fakeServer.onGet('/me/vehicles').reply(200, vehicles);
  stubAvailability(intervals);
  stubQuote(quote);
  const period = serializePeriod(buildPeriod(13, 16));
  const user = await renderRoute('BookingForm', { spaceId: 'space-1', period });
  await screen.findByText('Total');
  return user;
}

function getSubmitButton() {
  return screen.getByRole('button', { name: /^(Continue to payment|Send request)/ });
}

function findPeriodField(name) {
  return screen.findByRole('button', { name });
}

function getIdempotencyKeys() {
  return fakeServer.history.post
    .filter(({ url }) => url === '/bookings')
    .map(({ headers }) => headers['Idempotency-Key']);
}

describe('period', () => {
  test('a duration chip updates the total', async () => {
    const user = await renderForm();

    await user.press(screen.getByRole('button', { name: '4 h' }));

    expect(await screen.findByText('Continue to payment · 600 ₽')).toBeOnTheScreen();
  });

  test('choosing a day keeps the time', async () => {
    const user = await renderForm();

    await user.press(screen.getByRole('radio', { name: 'Fri 14 May' }));

    expect(await findPeriodField('Start, Fri 14 May, 13:00')).toBeOnTheScreen();
  });

  test('a closed day cannot be chosen', async () => {
    await renderForm();

    expect(screen.getByRole('radio', { name: 'Sat 15 May, closed' })).toBeDisabled();
  });

  test("picking a start keeps the duration, in the space's time zone", async () => {
    const user = await renderForm({ space: { timeZone: 'Asia/Yekaterinburg' } });

    await user.press(await findPeriodField(/^Start,/));
    fireEvent.changeText(screen.getByLabelText('Date and time picker'), '2027-05-13T10:00+05:00');

    expect(await findPeriodField('End, Thu 13 May, 13:00')).toBeOnTheScreen();
  });

  test('a screen reader adjusts a handle by 15 minutes', async () => {
    await renderForm();

    fireEvent(screen.getByRole('adjustable', { name: 'End' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await findPeriodField('End, Wed 12 May, 16:15')).toBeOnTheScreen();
  });

  test('a conflict is explained and disables the button', async () => {
    await renderForm({ intervals: TAKEN_AFTERNOON });

    expect(
      screen.getByText(/^Time unavailable. The space is taken from 15:00 to 20:00. End by 15:00/)
    ).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('one tap switches to the nearest free period', async () => {
    const user = await renderForm({ intervals: TAKEN_AFTERNOON });

    await user.press(screen.getByRole('button', { name: 'Switch to Wed 12 May, 12:00–15:00' }));

    await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  });

  test('a shorter period is offered when none of the same length is free', async () => {
    await renderForm({
      intervals: [buildInterval('free', 13, 15), buildInterval('closed', 15, 72)],
    });

    expect(screen.getByText('Switch to Wed 12 May, 13:00–15:00')).toBeOnTheScreen();
  });

  test('a quote for time that was taken meanwhile reloads the timeline', async () => {
    const user = await renderForm();
    stubAvailability(TAKEN_AFTERNOON);
    stubQuote({ isAvailable: false });

    await user.press(screen.getByRole('button', { name: '4 h' }));

    expect(await screen.findByText(/^Time unavailable/)).toBeOnTheScreen();
  });

  test('one tap accepts the cheaper full day', async () => {
    const fullDayOffer = { end: new Date(buildTime(37)).toISOString(), total: 400_00 };
    const user = await renderForm({ quote: { fullDayOffer } });

    await user.press(screen.getByRole('button', { name: 'Extend' }));

    expect(await findPeriodField('End, Thu 13 May, 13:00')).toBeOnTheScreen();
  });
});

describe('vehicle', () => {
  test('the last used one is preselected', async () => {
    setLastVehicle('van');

    await renderForm({ vehicles: [KIA, VAN] });

    expect(screen.getByText('Van')).toBeOnTheScreen();
  });

  test('choosing one that is taller than the space shows a warning', async () => {
    const user = await renderForm({ vehicles: [KIA, VAN], space: { maxHeightCm: 210 } });

    await user.press(screen.getByText('Change'));
    await user.press(await screen.findByText('Van'));

    expect(
      await screen.findByText(/it’s 2.6 m tall and the limit here is 2.1 m/)
    ).toBeOnTheScreen();
  });

  test('continuing without one asks to add it', async () => {
    const user = await renderForm({ vehicles: [] });

    await user.press(getSubmitButton());

    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('submission', () => {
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
});

describe('repeat', () => {
  const SERIES_QUOTE_PATH = '/spaces/space-1/series-quote';

  async function enableRepeat(states, options = {}) {
    fakeServer.onGet(SERIES_QUOTE_PATH).reply(200, buildSeriesQuote(states));
    const user = await renderForm(options);
    await user.press(screen.getByRole('switch', { name: 'Repeat' }));
    await screen.findByText(/^Free: /);
    return user;
  }

  test('shows a taken day as skipped', async () => {
    await enableRepeat(['free', 'taken', 'free']);

    expect(screen.getByLabelText('Mon 17 May, Taken')).toBeOnTheScreen();
    expect(screen.getByText('Total for 2 days')).toBeOnTheScreen();
  });

  test('books only the free days', async () => {
    fakeServer.onPost('/bookings').reply(201, buildSeriesBooking({ status: 'requested' }));
    const user = await enableRepeat(['free', 'closed', 'free']);

    await user.press(getSubmitButton());

    expect(getRequestBodies('post', '/bookings')).toMatchObject([
      { repeatDates: ['2027-05-14', '2027-05-18'], expectedTotal: 900_00 },
    ]);
  });

  test('quotes four weeks of the chosen weekdays', async () => {
    const user = await enableRepeat(['free', 'free', 'free']);

    await user.press(screen.getByRole('button', { name: 'Tue' }));

    const request = fakeServer.history.get.findLast(({ url }) => url === SERIES_QUOTE_PATH);
    expect(request.params).toMatchObject({ weekdays: [0, 2, 3, 4], lastDate: '2027-06-08' });
  });

  test('a taken first day does not prevent the series', async () => {
    await enableRepeat(['taken', 'free', 'free'], {
      intervals: TAKEN_AFTERNOON,
      quote: { isAvailable: false },
    });

    expect(getSubmitButton()).toBeEnabled();
  });

  test('needs two free days', async () => {
    await enableRepeat(['free', 'taken', 'taken']);

    expect(screen.getByText(/needs at least 2 free days/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });
});
