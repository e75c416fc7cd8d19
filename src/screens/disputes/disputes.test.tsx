import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { savePasses } from '@/stores/passStore';
import { buildPickedFile, fakeFilesAdapter } from '@/testing/adapters/fakeFilesAdapter';
import { buildBooking } from '@/testing/builders/bookings';
import { buildThread } from '@/testing/builders/chat';
import { buildDispute } from '@/testing/builders/disputes';
import { buildExtendedPasses } from '@/testing/builders/passes';
import { buildTime } from '@/testing/builders/schedule';
import { buildSpaceCard } from '@/testing/builders/search';
import { buildErrorBody, buildPage, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { renderRoute, setOnline } from '@/testing/render';

const DISPUTES_PATH = '/bookings/booking-1/disputes';

function stubBooking({ disputes = [], canOpen = disputes.length === 0, ...booking } = {}) {
  fakeServer
    .onGet('/bookings/booking-1')
    .reply(200, buildBooking({ status: 'active', ...booking }));
  fakeServer.onGet(DISPUTES_PATH).reply(200, { disputes, canOpen });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('booking detail', () => {
  function renderBooking(options) {
    stubBooking(options);
    return renderRoute('BookingDetail', { bookingId: 'booking-1' });
  }

  test('leads to the dispute form when the server permits a dispute', async () => {
    const user = await renderBooking();

    await user.press(await screen.findByRole('button', { name: 'Open dispute' }));

    expect(screen.getByText('New dispute')).toBeOnTheScreen();
  });

  test('offers no second dispute while one is open', async () => {
    await renderBooking({ disputes: [buildDispute()] });

    await screen.findByText('Dispute open');

    expect(screen.queryByText('Open dispute')).not.toBeOnTheScreen();
  });

  test('shows the resolution and the refund', async () => {
    const dispute = buildDispute({ status: 'resolved', resolution: 'Half.', refundAmount: 225_00 });

    await renderBooking({ disputes: [dispute] });

    expect(await screen.findByText('Half.')).toBeOnTheScreen();
    expect(screen.getByText(/Refund to the driver: 225\s₽/)).toBeOnTheScreen();
  });

  test('shows the date of a dispute in the time zone of the space', async () => {
    const dispute = buildDispute({ createdAt: '2027-05-02T15:00:00Z' });
    const space = { ...buildBooking().space, timeZone: 'Asia/Vladivostok' };

    await renderBooking({ space, disputes: [dispute] });

    expect(await screen.findByText('3 May')).toBeOnTheScreen();
  });

  test('does not offer "I can’t park" days before the start', async () => {
    await renderBooking({ status: 'paid' });

    await screen.findByText('Open dispute');

    expect(screen.queryByText('I can’t park')).not.toBeOnTheScreen();
  });
});

describe('dispute form', () => {
  async function renderFilledForm() {
    const user = await renderRoute('Dispute', { bookingId: 'booking-1', viewerRole: 'driver' });
    await user.press(screen.getByRole('radio', { name: 'Damage' }));
    fireEvent.changeText(screen.getByLabelText('What happened?'), ' The gate hit the car. ');
    return user;
  }

  test('sends the reason, the text and the photos', async () => {
    fakeServer.onPost('/media').reply(201, { id: 'upload-1' });
    fakeServer.onPost(DISPUTES_PATH).reply(201, buildDispute());
    const user = await renderFilledForm();
    await user.press(getButton('From gallery'));
    await screen.findByText('Uploaded');

    await user.press(getButton('Send to Support'));

    expect(getRequestBodies('post', DISPUTES_PATH)).toEqual([
      { reason: 'damage', text: 'The gate hit the car.', photoIds: ['upload-1'] },
    ]);
  });

  test('continues to the thread with staff', async () => {
    fakeServer.onPost(DISPUTES_PATH).reply(201, buildDispute());
    fakeServer
      .onGet('/threads/thread-1')
      .reply(200, buildThread({ kind: 'dispute', counterpart: null }));
    fakeServer.onGet('/threads/thread-1/messages').reply(200, buildPage([]));
    const user = await renderFilledForm();

    await user.press(getButton('Send to Support'));

    expect(await screen.findByText(/Add details or photos/)).toBeOnTheScreen();
  });

  test('names the missing fields', async () => {
    const user = await renderRoute('Dispute', { bookingId: 'booking-1', viewerRole: 'driver' });

    await user.press(getButton('Send to Support'));

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
    expect(screen.getByText('Describe what happened.')).toBeOnTheScreen();
  });

  test('offers an owner the reasons of an owner', async () => {
    await renderRoute('Dispute', { bookingId: 'booking-1', viewerRole: 'owner' });

    expect(screen.getByText('The car stayed too long')).toBeOnTheScreen();
    expect(screen.queryByText('Couldn’t park')).not.toBeOnTheScreen();
  });

  test('takes at most five photos', async () => {
    fakeServer.onPost('/media').reply(201, { id: 'upload-1' });
    fakeFilesAdapter.pickFiles.mockResolvedValueOnce(Array(6).fill(buildPickedFile()));
    const user = await renderFilledForm();

    await user.press(getButton('From gallery'));

    await waitFor(() => expect(screen.getAllByText('Uploaded')).toHaveLength(5));
    expect(screen.queryByText('From gallery')).not.toBeOnTheScreen();
  });

  test('keeps the text after a refusal', async () => {
    fakeServer.onPost(DISPUTES_PATH).reply(409, buildErrorBody('dispute_window_closed'));
    const user = await renderFilledForm();

    await user.press(getButton('Send to Support'));

    expect(await screen.findByText(/48 hours after/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(/The gate hit the car/);
  });

  test('asks before discarding the text', async () => {
    const user = await renderFilledForm();

    await user.press(getButton('Back'));

    expect(screen.getByText('Leave without sending?')).toBeOnTheScreen();
  });

  test('cannot be sent offline', async () => {
    await renderFilledForm();

    setOnline(false);

    expect(getButton('Connect to send')).toBeDisabled();
  });
});

describe('I can’t park', () => {
  async function renderCannotPark(spaces = []) {
    stubBooking();
    fakeServer.onGet('/spaces/search').reply(200, { results: spaces });
    fakeServer.onPost(DISPUTES_PATH).reply(201, buildDispute({ isUrgent: true }));
    const user = await renderRoute('CannotPark', { bookingId: 'booking-1' });
    await screen.findByText('Get urgent help');
    return user;
  }

  test('opens an urgent dispute with one tap', async () => {
    const user = await renderCannotPark();

    await user.press(getButton('Get urgent help'));

    expect(await screen.findByText(/Marked urgent/)).toBeOnTheScreen();
  });

  test('offers the chat with the owner', async () => {
    const user = await renderCannotPark();

    await user.press(getButton(/Chat with owner/));

    expect(getRequestBodies('post', '/bookings/booking-1/thread')).toHaveLength(1);
  });

  test('opens the dispute although the upload failed', async () => {
    fakeServer.onPost('/media').networkError();
    const user = await renderCannotPark();
    await user.press(getButton('Take a photo'));
    await screen.findByRole('button', { name: /^Retry/ });

    await user.press(getButton('Send without the photo'));

    expect(getRequestBodies('post', DISPUTES_PATH)).toEqual([
      { reason: 'cannotPark', text: '', photoIds: [] },
    ]);
  });

  test('lists nearby spaces other than the booked one', async () => {
    await renderCannotPark([
      buildSpaceCard({ id: 'space-1', title: 'The booked bay' }),
      buildSpaceCard({ id: 'space-2', title: 'The next garage' }),
    ]);

    expect(await screen.findByText('The next garage')).toBeOnTheScreen();
    expect(screen.queryByText('The booked bay')).not.toBeOnTheScreen();
  });

  test('says so when no space nearby is free', async () => {
    await renderCannotPark();

    expect(await screen.findByText(/No space nearby is free/)).toBeOnTheScreen();
  });
});

describe('I can’t park, on an extended booking', () => {
  async function openCannotPark(passes, bookingId) {
    fakeServer.onGet('/passes').reply(200, { results: passes });
    fakeServer.onGet('/spaces/search').reply(200, { results: [] });
    fakeServer.onGet(/disputes$/).reply(200, { disputes: [], canOpen: true });
    fakeServer.onPost(/disputes$/).reply(201, buildDispute({ isUrgent: true }));
    passes.forEach((pass) => fakeServer.onGet(`/bookings/${pass.id}`).reply(200, pass));
    savePasses(passes);
    const user = await renderRoute('BookingDetail', { bookingId });
    await user.press(await screen.findByRole('button', { name: /I can’t park/ }));
    await screen.findByText(/No space nearby is free/);
    return user;
  }

  test.each([
    { openedId: 'booking-1', extensionHour: 8, expectedId: 'extension-1' },
    { openedId: 'extension-1', extensionHour: 12, expectedId: 'booking-1' },
  ])(
    'disputes the running $expectedId from the pass of $openedId',
    async ({ openedId, extensionHour, expectedId }) => {
      const user = await openCannotPark(buildExtendedPasses(7, extensionHour, 14), openedId);

      await user.press(getButton('Get urgent help'));

      expect(getRequestBodies('post', `/bookings/${expectedId}/disputes`)).toHaveLength(1);
    }
  );

  test('searches for spaces that are free until the combined end', async () => {
    await openCannotPark(buildExtendedPasses(7, 12, 14), 'booking-1');

    const search = fakeServer.history.get.findLast(({ url }) => url === '/spaces/search');

    expect(Date.parse(search.params.end)).toBe(buildTime(14));
  });
});
