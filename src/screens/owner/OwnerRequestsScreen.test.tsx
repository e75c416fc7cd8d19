import { screen } from '@testing-library/react-native';

import { setLanguage } from '@/stores/preferencesStore';
import { buildOwnedSpace } from '@/testing/builders/ownedSpaces';
import { buildDriver, buildOwnerBooking, buildRequest } from '@/testing/builders/owner';
import { buildSeriesBooking } from '@/testing/builders/series';
import { buildErrorBody, buildPage, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { emitServerEvent } from '@/testing/fakeSocket';
import { getLastParameters } from '@/testing/mapScreen';
import { advanceTime, renderRoute, setOnline } from '@/testing/render';
import { MINUTE_MS } from '@/utils/time';

function serveRequests(requests) {
  fakeServer.onGet('/owner/requests').reply(200, buildPage(requests));
}

async function renderRequests({ requests = [], bookings = [] } = {}) {
  serveRequests(requests);
  fakeServer.onGet('/owner/bookings').reply(200, buildPage(bookings));
  const user = await renderRoute('OwnerRequests', {});
  await advanceTime(100);
  return user;
}

function answerWith(action, status) {
  fakeServer.onPost(`/bookings/booking-1/${action}`).reply(() => {
    serveRequests([]);
    return [200, buildOwnerBooking({ status })];
  });
}

async function press(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

describe('a request', () => {
  test('shows the driver’s completed bookings and the time left to answer', async () => {
    await renderRequests({ requests: [buildRequest({ driverCompletedBookingCount: 12 })] });

    expect(screen.getByText('12 completed bookings')).toBeOnTheScreen();
    expect(screen.getByText(/^2\d h to answer$/)).toBeOnTheScreen();
  });

  test('does not truncate the driver’s note', async () => {
    await renderRequests({ requests: [buildRequest({ note: 'A van.' })] });

    expect(screen.getByText('A van.')).not.toHaveProp('numberOfLines');
  });

  test('that is less urgent expands when pressed', async () => {
    const second = buildRequest({ id: 'booking-2', driver: buildDriver('Katya'), note: 'A van.' });
    const user = await renderRequests({ requests: [buildRequest(), second] });

    await press(user, /Katya/);

    expect(screen.getByText('A van.')).toBeOnTheScreen();
  });

  test('leaves the list when accepted', async () => {
    answerWith('accept', 'awaitingPayment');
    const user = await renderRequests({ requests: [buildRequest()] });

    await press(user, 'Accept');

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  });

  test('leaves the list when its deadline passes', async () => {
    await renderRequests({ requests: [buildRequest({ answerDeadline: '2027-05-12T06:01:00Z' })] });
    serveRequests([]);

    await advanceTime(MINUTE_MS);

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  });

  test('says "Time unavailable" when another booking holds the time', async () => {
    fakeServer.onPost('/bookings/booking-1/accept').reply(409, buildErrorBody('time_unavailable'));
    const user = await renderRequests({ requests: [buildRequest()] });

    await press(user, 'Accept');

    expect(await screen.findByText(/^Time unavailable\./)).toBeOnTheScreen();
  });

  test('for a series names the day that is unavailable', async () => {
    const day = { start: '2027-05-17T07:00:00Z', end: '2027-05-17T10:00:00Z' };
    fakeServer
      .onPost('/bookings/booking-1/accept')
      .reply(409, buildErrorBody('time_unavailable', day));
    const { series } = buildSeriesBooking();
    const user = await renderRequests({ requests: [buildRequest({ series })] });

    await press(user, 'Accept');

    expect(await screen.findByText(/^Mon 17 May is unavailable\./)).toBeOnTheScreen();
  });

  test('stays expanded when a more urgent one arrives', async () => {
    const request = buildRequest({ note: 'A van.' });
    await renderRequests({ requests: [request] });
    serveRequests([buildRequest({ id: 'booking-2', driver: buildDriver('Katya') }), request]);

    await emitServerEvent('booking:updated', { bookingId: 'booking-2' });

    await screen.findByText('Katya');
    expect(screen.getByText('A van.')).toBeOnTheScreen();
  });

  test('that the driver has withdrawn explains why it disappears', async () => {
    fakeServer
      .onPost('/bookings/booking-1/accept')
      .reply(409, buildErrorBody('invalid_transition'));
    const user = await renderRequests({ requests: [buildRequest()] });
    serveRequests([]);

    await press(user, 'Accept');

    await screen.findByText('No requests waiting');
    expect(screen.getByText(/The booking has changed/)).toBeOnTheScreen();
  });

  test('is declined with a quick reason', async () => {
    answerWith('decline', 'declined');
    const user = await renderRequests({ requests: [buildRequest()] });
    await press(user, 'Decline');

    await press(user, 'The car won’t fit');
    await press(user, 'Decline request');

    await screen.findByText('Request declined');
    expect(getRequestBodies('post', '/bookings/booking-1/decline')).toEqual([
      { reason: 'The car won’t fit' },
    ]);
  });

  test('is not declined with a blank reason', async () => {
    const user = await renderRequests({ requests: [buildRequest()] });
    await press(user, 'Decline');

    await user.type(await screen.findByLabelText('Reason'), '  ');
    await press(user, 'Decline request');

    expect(await screen.findByText('Tell the driver why.')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/bookings/booking-1/decline')).toEqual([]);
  });

  test('keeps the typed reason when the sheet is closed', async () => {
    const user = await renderRequests({ requests: [buildRequest()] });
    await press(user, 'Decline');
    await user.type(await screen.findByLabelText('Reason'), 'Snow');

    await press(user, 'Cancel');
    await press(user, 'Decline');

    expect(await screen.findByDisplayValue('Snow')).toBeOnTheScreen();
  });

  test('cannot be answered offline', async () => {
    await renderRequests({ requests: [buildRequest()] });

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByText('Connect to answer')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  test('lists the bookings of the pressed day', async () => {
    const user = await renderRequests({ bookings: [buildOwnerBooking()] });

    await press(user, 'Fri 14 May, 1 booking');

    expect(screen.getByText('Denis · 450 ₽')).toBeOnTheScreen();
  });

  test('loads every page of a month', async () => {
    fakeServer.onGet('/owner/bookings').reply(({ params }) => {
      const booking = buildOwnerBooking({ id: params.cursor ?? 'first' });
      return [200, buildPage([booking], params.cursor ? null : 'second')];
    });

    await renderRoute('OwnerRequests', {});

    expect(await screen.findByRole('button', { name: 'Fri 14 May, 2 bookings' })).toBeOnTheScreen();
  });

  test('loads the next month', async () => {
    const user = await renderRequests();

    await press(user, 'Next month');

    expect(screen.getByRole('button', { name: 'Wed 30 Jun' })).toBeOnTheScreen();
    expect(getLastParameters('/owner/bookings').start).toBe('2027-05-31T00:00:00.000Z');
  });

  test('names the month in Russian', async () => {
    setLanguage('ru');

    await renderRequests();

    expect(screen.getByRole('heading', { name: 'Май 2027' })).toBeOnTheScreen();
  });

  test('reports a failed load instead of an empty day', async () => {
    fakeServer.onGet('/owner/bookings').reply(503);

    await renderRoute('OwnerRequests', {});

    expect(await screen.findByText('Couldn’t load the calendar')).toBeOnTheScreen();
  });

  test('and the requests can be limited to one space', async () => {
    const spaces = [buildOwnedSpace(), buildOwnedSpace({ id: 'space-2', title: 'Garage' })];
    fakeServer.onGet('/me/spaces').reply(200, buildPage(spaces));
    const user = await renderRequests();

    await press(user, 'Garage');

    expect(getLastParameters('/owner/bookings').spaceId).toBe('space-2');
    expect(getLastParameters('/owner/requests').spaceId).toBe('space-2');
  });
});

describe('the owner’s booking detail', () => {
  function renderBooking(fields) {
    fakeServer.onGet('/bookings/booking-1').reply(200, buildOwnerBooking(fields));
    return renderRoute('BookingDetail', { bookingId: 'booking-1' });
  }

  test('shows the driver, the plate and the note', async () => {
    await renderBooking({ note: 'I may be late.' });

    expect(await screen.findByText('Denis')).toBeOnTheScreen();
    expect(screen.getByLabelText('Plate А482КМ797')).toBeOnTheScreen();
    expect(screen.getByText('I may be late.')).toBeOnTheScreen();
  });

  test('waits for payment after an acceptance', async () => {
    answerWith('accept', 'awaitingPayment');
    const user = await renderBooking({ status: 'requested' });

    await press(user, 'Accept');

    expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();
  });

  test('states the refund before a cancellation', async () => {
    const user = await renderBooking();

    await press(user, 'Cancel booking');

    expect(await screen.findByText(/^Denis gets 450 ₽ back/)).toBeOnTheScreen();
  });

  test('sends the reason of a cancellation', async () => {
    answerWith('cancel', 'cancelled');
    const user = await renderBooking();
    await press(user, 'Cancel booking');

    await user.type(await screen.findByLabelText('Reason'), 'Flooded ');
    await press(user, 'Yes, cancel');

    await screen.findByText('Cancelled');
    expect(getRequestBodies('post', '/bookings/booking-1/cancel')).toEqual([{ reason: 'Flooded' }]);
  });

  test('reminds that the driver of a cancelled paid booking saw the instruction', async () => {
    await renderBooking({ status: 'cancelled', closedBy: 'driver', paymentId: 'payment-1' });

    expect(await screen.findByText(/has seen your access instruction/)).toBeOnTheScreen();
  });
});
