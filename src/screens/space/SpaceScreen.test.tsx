import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { fakeExternalAppsAdapter } from '@/testing/adapters/fakeExternalAppsAdapter';
import { buildReview } from '@/testing/builders/reviews';
import { buildSpace } from '@/testing/builders/space';
import { buildErrorBody, buildPage, fakeServer } from '@/testing/fakeServer';
import { CURRENT_USER_ID, renderRoute, setOnline } from '@/testing/render';
import { stubQuote } from '@/testing/spaceStubs';

const SEARCHED_PERIOD = { start: '2027-05-14T07:00:00.000Z', end: '2027-05-14T10:00:00.000Z' };

async function renderSpace(overrides = {}, params = {}) {
  fakeServer.onGet('/spaces/space-1').reply(200, buildSpace(overrides));
  const user = await renderRoute('Space', { spaceId: 'space-1', ...params });
  await screen.findByRole('heading', { name: 'Courtyard by Chistye Prudy' });
  return user;
}

test.each([
  '150 ₽/h',
  '1,200 ₽/day',
  'Instant',
  'Charging',
  'Up to 2.4 m',
  'Up to 5.5 m',
  'Maxim, owner',
])('shows %s', async (text) => {
  await renderSpace({ evCharging: true, maxHeightCm: 240, lengthCm: 550 });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows the distance when it is known', async () => {
  await renderSpace({}, { distanceMeters: 348 });

  expect(screen.getByText('Chaplygina St, 15 · 350 m away')).toBeOnTheScreen();
});

test.each([
  [[], 'Mon: Closed'],
  [[['00:00', '00:00']], 'Mon: 24 h'],
  [[['20:00', '08:00']], 'Mon: 20–8*'],
  [
    [
      ['00:00', '09:30'],
      ['18:00', '00:00'],
    ],
    'Mon: 0–9:30, 18–24',
  ],
])('shows the rules %j as "%s"', async (hours, expectedLabel) => {
  await renderSpace({ availability: hours.map(([from, to]) => ({ weekday: 0, from, to })) });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("labels a time zone that differs from the phone's", async () => {
  await renderSpace({ timeZone: 'Asia/Yekaterinburg' });

  expect(screen.getByText('Local time, UTC+5')).toBeOnTheScreen();
});

test('opens a photo in the viewer', async () => {
  const user = await renderSpace();

  await user.press(screen.getByRole('button', { name: 'Photo 1 of 2' }));

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('the viewer has no previous photo on the first one', async () => {
  const user = await renderSpace();

  await user.press(screen.getByRole('button', { name: 'Photo 1 of 2' }));

  expect(screen.getByRole('button', { name: 'Previous photo' })).toBeDisabled();
});

test('the address opens directions', async () => {
  const user = await renderSpace();

  await user.press(screen.getByRole('link', { name: 'Chaplygina St, 15' }));

  expect(fakeExternalAppsAdapter.openDirections).toHaveBeenCalledWith({
    lat: 55.7625,
    lon: 37.6475,
  });
});

describe('the location map', () => {
  function queryMap() {
    return screen.queryByTestId('map', { includeHiddenElements: true });
  }

  test('is not created before a scroll', async () => {
    await renderSpace();

    expect(queryMap()).toBeNull();
  });

  test('is centred on the space after a scroll', async () => {
    await renderSpace();

    fireEvent.scroll(screen.getByText('Location'), { nativeEvent: { contentOffset: { y: 10 } } });

    expect(queryMap().props.camera.center).toMatchObject({ lat: 55.7625, lon: 37.6475 });
  });

  test('opens directions', async () => {
    const user = await renderSpace();

    await user.press(screen.getByRole('button', { name: 'Map of Chaplygina St, 15' }));

    expect(fakeExternalAppsAdapter.openDirections).toHaveBeenCalledWith({
      lat: 55.7625,
      lon: 37.6475,
    });
  });
});

test('shows the total for the searched period', async () => {
  stubQuote();

  await renderSpace({}, { period: SEARCHED_PERIOD });

  expect(await screen.findByText('450 ₽ total')).toBeOnTheScreen();
});

test('says when the searched period is not free', async () => {
  stubQuote({ isAvailable: false });

  await renderSpace({}, { period: SEARCHED_PERIOD });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test('loads the reviews again after a failure', async () => {
  const user = await renderSpace();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeServer.onGet('/spaces/space-1/reviews').reply(200, buildPage([buildReview()]));

  await user.press(retryButton);

  expect(await screen.findByText(buildReview().text)).toBeOnTheScreen();
});

test("previews the user's own space without Book", async () => {
  await renderSpace({ ownerId: CURRENT_USER_ID });

  expect(screen.getByText('How drivers see it')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen();
});

test('says why booking is disabled while offline', async () => {
  await renderSpace();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Connect to book' })).toBeDisabled();
});

test('replaces a saved space that is no longer listed', async () => {
  await renderSpace();
  fakeServer.onGet('/spaces/space-1').reply(404, buildErrorBody('not_found'));

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('This space isn’t available')).toBeOnTheScreen();
});

test('names the author of a review by a deleted account', async () => {
  const review = buildReview({ author: { name: '', avatarUrl: null } });
  fakeServer.onGet('/spaces/space-1/reviews').reply(200, buildPage([review]));

  await renderSpace();

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});

test('the stars of the average name its fraction', async () => {
  const ratings = [
    { rating: 5, reviewCount: 1 },
    { rating: 4, reviewCount: 1 },
  ];
  fakeServer.onGet('/spaces/space-1/reviews').reply(200, buildPage([buildReview()]));
  fakeServer.onGet('/spaces/space-1/rating-distribution').reply(200, { ratings });

  await renderRoute('SpaceReviews', { spaceId: 'space-1' });

  expect(await screen.findByRole('img', { name: 'Rated 4.5 out of 5' })).toBeOnTheScreen();
});

test('the list of reviews offers a retry after a failure', async () => {
  fakeServer.onGet('/spaces/space-1/reviews').reply(404);

  await renderRoute('SpaceReviews', { spaceId: 'space-1' });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('"See all" opens the reviews with their distribution', async () => {
  const ratings = [
    { rating: 5, reviewCount: 47 },
    { rating: 4, reviewCount: 1 },
  ];
  fakeServer.onGet('/spaces/space-1/reviews').reply(200, buildPage([buildReview()]));
  fakeServer.onGet('/spaces/space-1/rating-distribution').reply(200, { ratings });
  const user = await renderSpace();

  await user.press(screen.getByRole('button', { name: 'See all 48' }));

  expect(await screen.findByLabelText('5 stars: 47 reviews')).toBeOnTheScreen();
});
