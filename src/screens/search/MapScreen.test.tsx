import { screen } from '@testing-library/react-native';

import { saveMarkers } from '@/stores/markerStore';
import { setViewport, updateFilters } from '@/stores/searchStore';
import { getMapProps, panMap } from '@/testing/adapters/fakeMapAdapter';
import { buildMapMarkers, buildPin } from '@/testing/builders/search';
import { fakeServer } from '@/testing/fakeServer';
import {
  answerNever,
  findPin,
  getRequests,
  OTHER_AREA,
  renderMap,
  USER_POSITION,
} from '@/testing/mapScreen';
import { advanceTime, renderRoute } from '@/testing/render';

test('sends one request for a pan', async () => {
  await renderMap();
  fakeServer.resetHistory();

  panMap(OTHER_AREA);
  await advanceTime(1000);

  expect(getRequests('/spaces').map(({ params }) => params)).toEqual([
    { bbox: '37.49000,55.79000,37.51000,55.81000' },
  ]);
});

test('cancels the request of a superseded pan', async () => {
  await renderMap();
  fakeServer.onGet('/spaces').reply(answerNever);
  panMap(OTHER_AREA);
  await advanceTime(100);
  const supersededRequest = getRequests('/spaces').at(-1);

  panMap(USER_POSITION);
  await advanceTime(100);

  expect(supersededRequest.signal.aborted).toBe(true);
});

test('keeps the previous pins until the response arrives', async () => {
  await renderMap();
  fakeServer.onGet('/spaces').reply(answerNever);

  panMap(OTHER_AREA);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Marker 150 ₽' })).toBeOnTheScreen();
});

test('requests the pins of the last viewport without waiting for another response', async () => {
  fakeServer.onGet().reply(answerNever);
  setViewport({ center: OTHER_AREA, zoom: 16, bounds: [37.49, 55.79, 37.51, 55.81] });

  await renderRoute('Map');
  await advanceTime(100);

  expect(getRequests('/spaces')).toHaveLength(1);
});

test('keeps the pins and offers a retry when a request fails', async () => {
  await renderMap();
  fakeServer.onGet('/spaces').networkError();

  panMap(OTHER_AREA);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(await findPin()).toBeOnTheScreen();
});

test('draws the saved pins at the last viewport before any response', async () => {
  fakeServer.onGet().reply(answerNever);
  setViewport({ center: OTHER_AREA, zoom: 16, bounds: [37.49, 55.79, 37.51, 55.81] });
  saveMarkers(buildMapMarkers({ pins: [buildPin({ pricePerHour: 22_000 })] }), 0);

  await renderRoute('Map');

  expect(await findPin(220)).toBeOnTheScreen();
  expect(getMapProps().camera).toMatchObject({ center: OTHER_AREA, zoom: 16 });
});

test('offers to zoom out of an empty area', async () => {
  const user = await renderMap(buildMapMarkers({ pins: [] }));
  const { zoom } = getMapProps().camera;

  await user.press(await screen.findByRole('button', { name: 'Search a wider area' }));

  expect(getMapProps().camera.zoom).toBeLessThan(zoom);
});

test('counts the spaces of clusters too', async () => {
  await renderMap(buildMapMarkers({ clusters: [{ ...OTHER_AREA, spaceCount: 400 }] }));

  expect(await screen.findByRole('button', { name: 'List · 401' })).toBeOnTheScreen();
});

test.each([
  ['Zoom in', 1],
  ['Zoom out', -1],
])('"%s" changes the zoom by %i', async (name, expectedChange) => {
  const user = await renderMap();
  const { zoom } = getMapProps().camera;

  await user.press(screen.getByRole('button', { name }));

  expect(getMapProps().camera.zoom).toBe(zoom + expectedChange);
});

test('moves the camera without animation when motion is reduced', async () => {
  const reanimated = jest.requireMock('react-native-reanimated');
  jest.spyOn(reanimated, 'useReducedMotion').mockReturnValue(true);

  await renderMap();

  expect(getMapProps().cameraDurationMs).toBe(0);
});

test('names the number of active filters for a screen reader', async () => {
  updateFilters({ covered: true, evCharging: true });

  await renderMap();

  expect(screen.getByRole('button', { name: 'Filters, 2 on' })).toBeOnTheScreen();
});
