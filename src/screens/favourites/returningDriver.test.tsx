import { act, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { buildServerUrl } from '@/services/httpClient';
import { startSession } from '@/stores/sessionStore';
import { fakeExternalAppsAdapter as externalApps } from '@/testing/adapters/fakeExternalAppsAdapter';
import { buildPass, buildTimestamp } from '@/testing/builders/passes';
import { buildSpaceCard } from '@/testing/builders/search';
import { buildSpace } from '@/testing/builders/space';
import { buildErrorBody, fakeServer } from '@/testing/fakeServer';
import {
  advanceTime,
  CURRENT_USER_ID,
  renderRoute,
  renderSignedOut,
  setOnline,
} from '@/testing/render';

const SPACE_HEADING = { name: 'Courtyard by Chistye Prudy' };
const FAVOURITE_PATH = '/me/favourites/space-1';

function serveFavourites(results) {
  fakeServer.onGet('/me/favourites').reply(200, { results });
}

function serveAvailability(state) {
  fakeServer
    .onGet('/spaces/space-1/availability')
    .reply(({ params }) => [200, { intervals: [{ ...params, state }] }]);
}

async function renderSpace(favourites = []) {
  serveFavourites(favourites);
  const user = await renderRoute('Space', { spaceId: 'space-1' });
  await screen.findByRole('heading', SPACE_HEADING);
  return user;
}

function renderCompletedBooking() {
  const booking = buildPass(-14, -11, { status: 'completed' });
  fakeServer.onGet('/bookings/booking-1').reply(200, booking);
  return renderRoute('BookingDetail', { bookingId: 'booking-1' });
}

beforeEach(() => {
  fakeServer.onGet('/spaces/space-1').reply(200, buildSpace());
});

describe('favourites', () => {
  test('the heart fills before the server answers', async () => {
    fakeServer.onPut(FAVOURITE_PATH).reply(() => new Promise(() => {}));
    const user = await renderSpace();

    await user.press(screen.getByRole('button', { name: 'Add to favourites' }));

    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });

  test('the heart of a favourite removes it', async () => {
    const user = await renderSpace([buildSpaceCard({ id: 'space-1' })]);

    await user.press(await screen.findByRole('button', { name: 'Remove from favourites' }));

    expect(fakeServer.history.delete.map(({ url }) => url)).toEqual([FAVOURITE_PATH]);
  });

  test('a refusal empties the heart and names the limit', async () => {
    const refusal = buildErrorBody('favourite_limit_reached', { maxCount: 100 });
    fakeServer.onPut(FAVOURITE_PATH).reply(409, refusal);
    const user = await renderSpace();

    await user.press(screen.getByRole('button', { name: 'Add to favourites' }));

    expect(await screen.findByText(/up to 100 favourites/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  test('a row of the list opens its space', async () => {
    serveFavourites([buildSpaceCard({ id: 'space-1', title: 'Garage' })]);
    const user = await renderRoute('Favourites');

    await user.press(await screen.findByText('Garage'));

    expect(await screen.findByRole('heading', SPACE_HEADING)).toBeOnTheScreen();
  });

  test('the heart of a row removes it from the list', async () => {
    serveFavourites([buildSpaceCard({ id: 'space-1' })]);
    fakeServer.onDelete(FAVOURITE_PATH).reply(() => {
      serveFavourites([]);
      return [204];
    });
    const user = await renderRoute('Favourites');

    await user.press(await screen.findByRole('button', { name: 'Remove from favourites' }));

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });

  test('a row stays a favourite when its removal fails', async () => {
    serveFavourites([buildSpaceCard({ id: 'space-1' })]);
    fakeServer.onDelete(FAVOURITE_PATH).networkError();
    const user = await renderRoute('Favourites');

    await user.press(await screen.findByRole('button', { name: 'Remove from favourites' }));
    await screen.findByRole('button', { name: 'Retry' });

    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });

  test('an empty list refreshes when it is pulled down', async () => {
    serveFavourites([]);
    await renderRoute('Favourites');
    await screen.findByText('No favourites yet');
    serveFavourites([buildSpaceCard({ id: 'space-1' })]);

    await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });

  test('a list that failed to load offers a retry', async () => {
    fakeServer.onGet('/me/favourites').reply(404);

    await renderRoute('Favourites');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('an empty list explains the heart', async () => {
    serveFavourites([]);

    await renderRoute('Favourites');

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('Book again', () => {
  test('opens the form with the next matching period', async () => {
    serveAvailability('free');
    fakeServer.onGet('/me/vehicles').reply(200, []);
    const user = await renderCompletedBooking();

    await user.press(await screen.findByRole('button', { name: 'Book again' }));
    await screen.findByRole('heading', { name: 'Book a space' });

    const quoteRequest = fakeServer.history.get.find(({ url }) => url.endsWith('/quote'));
    expect(quoteRequest.params).toEqual({ start: buildTimestamp(10), end: buildTimestamp(13) });
  });

  test('is disabled offline', async () => {
    serveAvailability('free');
    await renderCompletedBooking();
    await screen.findByRole('button', { name: 'Book again' });

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Connect to book' })).toBeDisabled();
  });

  test('is absent for a space that is no longer listed', async () => {
    fakeServer.onGet('/spaces/space-1/availability').reply(404, buildErrorBody('not_found'));
    await renderCompletedBooking();
    await screen.findByText('Parking finished');

    await advanceTime(1000);

    expect(screen.queryByRole('button', { name: 'Book again' })).not.toBeOnTheScreen();
  });
});

test('the form offers nearby free spaces when the chosen time is taken', async () => {
  serveAvailability('taken');
  fakeServer.onGet('/me/vehicles').reply(200, []);
  const nearbySpace = buildSpaceCard({ id: 'space-2', title: 'Garage' });
  fakeServer.onGet('/spaces/search').reply(200, { results: [nearbySpace] });
  const period = { start: buildTimestamp(10), end: buildTimestamp(13) };

  await renderRoute('BookingForm', { spaceId: 'space-1', period });

  expect(await screen.findByText('Garage')).toBeOnTheScreen();
});

describe('shared link', () => {
  test('leads to the public page of the space', async () => {
    const user = await renderSpace();

    await user.press(screen.getByRole('button', { name: 'Share' }));

    expect(externalApps.shareText.mock.lastCall[0]).toContain(buildServerUrl('/s/space-1'));
  });

  test('opens after sign-in when it arrives while signed out', async () => {
    const addLinkListener = jest.spyOn(Linking, 'addEventListener');
    await renderSignedOut();
    const [, openLink] = addLinkListener.mock.lastCall;
    act(() => openLink({ url: 'dvorik://spaces/space-1' }));

    act(() => startSession({ token: 'session-token', userId: CURRENT_USER_ID }));

    expect(await screen.findByRole('heading', SPACE_HEADING)).toBeOnTheScreen();
  });
});
