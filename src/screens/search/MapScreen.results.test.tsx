import { screen, waitFor } from '@testing-library/react-native';

import { updateFilters } from '@/stores/searchStore';
import { getMapProps } from '@/testing/adapters/fakeMapAdapter';
import { buildMapMarkers, buildSpaceCard } from '@/testing/builders/search';
import { setLocation } from '@/testing/fakeLocation';
import { fakeServer } from '@/testing/fakeServer';
import {
  answerNever,
  FRIDAY_PERIOD,
  getLastParameters,
  getRequests,
  OTHER_AREA,
  renderMap,
  USER_POSITION,
} from '@/testing/mapScreen';

beforeEach(() => {
  fakeServer.onGet('/spaces/search').reply(200, { results: [buildSpaceCard({ total: 45_000 })] });
});

test('shows the totals for the chosen period', async () => {
  updateFilters({ period: FRIDAY_PERIOD });
  const user = await renderMap();

  await user.press(await screen.findByRole('button', { name: 'List · 1' }));

  expect(await screen.findByText('450 ₽')).toBeOnTheScreen();
  expect(screen.getByText('Totals for Fri 14 May, 10:00–13:00')).toBeOnTheScreen();
});

test("shows a result's title on the Space screen before the space loads", async () => {
  fakeServer.onGet('/spaces/space-1').reply(answerNever);
  const user = await renderMap();
  await user.press(await screen.findByRole('button', { name: 'List · 1' }));

  await user.press(await screen.findByRole('button', { name: /Courtyard by Chistye Prudy/ }));

  expect(screen.getByRole('heading', { name: 'Courtyard by Chistye Prudy' })).toBeOnTheScreen();
});

test('loads the results again after a failure', async () => {
  fakeServer.onGet('/spaces/search').reply(404);
  const user = await renderMap();
  await user.press(await screen.findByRole('button', { name: 'List · 1' }));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fakeServer.onGet('/spaces/search').reply(200, { results: [buildSpaceCard()] });

  await user.press(retryButton);

  expect(await screen.findByText('Courtyard by Chistye Prudy')).toBeOnTheScreen();
});

test('requests the chosen order', async () => {
  const user = await renderMap();
  await user.press(await screen.findByRole('button', { name: 'List · 1' }));
  await user.press(await screen.findByRole('button', { name: 'Nearest' }));

  await user.press(await screen.findByRole('radio', { name: 'Cheapest' }));

  await waitFor(() => expect(getLastParameters('/spaces/search').sort).toBe('total'));
});

test('measures distances from the user when they are in view', async () => {
  setLocation({ permission: 'granted', position: USER_POSITION });
  const user = await renderMap();

  await user.press(await screen.findByRole('button', { name: 'List · 1' }));

  await waitFor(() => expect(getLastParameters('/spaces/search')).toMatchObject(USER_POSITION));
});

test('books a result before the space loads', async () => {
  fakeServer.onGet('/spaces/space-1').reply(answerNever);
  const user = await renderMap();
  await user.press(await screen.findByRole('button', { name: 'List · 1' }));
  await user.press(await screen.findByRole('button', { name: /Courtyard by Chistye Prudy/ }));

  await user.press(screen.getByRole('button', { name: 'Book' }));

  await waitFor(() => expect(getRequests('/spaces/space-1/availability')).not.toEqual([]));
});

test('widens the area from the end of the list', async () => {
  const user = await renderMap();
  const { zoom } = getMapProps().camera;
  await user.press(await screen.findByRole('button', { name: 'List · 1' }));

  await user.press(await screen.findByRole('button', { name: 'Search a wider area' }));

  expect(getMapProps().camera.zoom).toBeLessThan(zoom);
});

test('narrows the area when the list holds only the nearest spaces', async () => {
  const results = Array.from({ length: 100 }, (_value, index) =>
    buildSpaceCard({ id: `space-${index}` })
  );
  fakeServer.onGet('/spaces/search').reply(200, { results });
  const user = await renderMap(buildMapMarkers({ clusters: [{ ...OTHER_AREA, spaceCount: 400 }] }));
  const { zoom } = getMapProps().camera;
  await user.press(await screen.findByRole('button', { name: 'List · 401' }));

  await user.press(await screen.findByText('Search a smaller area'));

  expect(getMapProps().camera.zoom).toBeGreaterThan(zoom);
});
