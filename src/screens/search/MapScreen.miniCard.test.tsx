import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { updateFilters } from '@/stores/searchStore';
import { getMapProps } from '@/testing/adapters/fakeMapAdapter';
import { buildMapMarkers, buildPin, buildSpaceCard } from '@/testing/builders/search';
import { buildSpace } from '@/testing/builders/space';
import { fakeServer } from '@/testing/fakeServer';
import { answerNever, DEFAULT_CITY, findPin, FRIDAY_PERIOD, renderMap } from '@/testing/mapScreen';
import { advanceTime, setOnline } from '@/testing/render';

beforeEach(() => {
  fakeServer.onGet('/spaces/space-1').reply(200, buildSpace());
  fakeServer.onGet('/spaces/space-1/card').reply(200, buildSpaceCard({ total: 45_000 }));
});

test('shows the total for the chosen period', async () => {
  updateFilters({ period: FRIDAY_PERIOD });
  const user = await renderMap();

  await user.press(await findPin());

  expect(await screen.findByText('450 ₽ for 3 h · 150 ₽/h')).toBeOnTheScreen();
});

test('opens the space from data that is already loaded', async () => {
  const user = await renderMap();
  await user.press(await findPin());
  const card = await screen.findByRole('button', { name: /Courtyard by Chistye Prudy/ });
  fakeServer.onGet('/spaces/space-1').reply(answerNever);

  await user.press(card);

  expect(screen.getByText(buildSpace().rules)).toBeOnTheScreen();
});

test('moves a pin out from under the card', async () => {
  const lat = DEFAULT_CITY.lat - 0.009;
  const user = await renderMap(buildMapMarkers({ pins: [buildPin({ lat })] }));

  await user.press(await findPin());

  expect(getMapProps().camera.center.lat).toBe(lat);
});

test('disables booking offline', async () => {
  const user = await renderMap();
  setOnline(false);

  await user.press(await findPin());

  expect(screen.getByText('150 ₽/h · saved at 09:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect to book' })).toBeDisabled();
});

test('loads the card again after a failure', async () => {
  fakeServer.onGet('/spaces/space-1/card').reply(404);
  const user = await renderMap();
  await user.press(await findPin());
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeServer.onGet('/spaces/space-1/card').reply(200, buildSpaceCard());

  await user.press(retryButton);

  expect(await screen.findByText('Courtyard by Chistye Prudy')).toBeOnTheScreen();
});

test('opens a saved space offline', async () => {
  const user = await renderMap();
  await user.press(await findPin());
  await advanceTime(100);
  setOnline(false);

  await user.press(screen.getByRole('button', { name: /Courtyard by Chistye Prudy/ }));

  expect(screen.getByText(buildSpace().rules)).toBeOnTheScreen();
});

test("closes on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const user = await renderMap();
  await user.press(await findPin());
  await screen.findByText('Courtyard by Chistye Prudy');
  const [, pressBack] = addListener.mock.lastCall;

  act(() => void pressBack());

  expect(screen.queryByText('Courtyard by Chistye Prudy')).not.toBeOnTheScreen();
});
