import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { saveMarkers } from '@/stores/markerStore';
import { selectPlace, setViewport, updateFilters } from '@/stores/searchStore';
import { getMapProps, panMap } from '@/testing/adapters/fakeMapAdapter';
import { buildMapMarkers, buildPin, buildSpaceCard } from '@/testing/builders/search';
import { buildSpace } from '@/testing/builders/space';
import { setLocation } from '@/testing/fakeLocation';
import { fakeServer } from '@/testing/fakeServer';
import { DEFAULT_CITY, getLastParameters, getRequests, renderMap } from '@/testing/mapScreen';
import { advanceTime, renderRoute, setOnline } from '@/testing/render';

const USER_POSITION = { lat: 55.76, lon: 37.64 };
const OTHER_AREA = { lat: 55.8, lon: 37.5 };
const PLACE = { label: 'Тверская улица, 7', kind: 'address', lat: 55.758, lon: 37.612 };
const FRIDAY_PERIOD = {
  start: Date.parse('2027-05-14T07:00Z'),
  end: Date.parse('2027-05-14T10:00Z'),
};

function findPin(price = 150) {
  return screen.findByRole('button', { name: `Marker ${price} ₽` });
}

function answerNever() {
  return new Promise(() => undefined);
}

describe('location', () => {
  test('centres on the user once they grant the permission', async () => {
    setLocation({ permission: 'undetermined', answer: 'granted', position: USER_POSITION });

    await renderMap();

    expect(getMapProps().camera.center).toEqual(USER_POSITION);
    expect(screen.queryByText('Search an address')).not.toBeOnTheScreen();
  });

  test('centres on the default city and offers the search when denied', async () => {
    await renderMap();

    expect(getMapProps().camera.center).toEqual(DEFAULT_CITY);
    expect(screen.getByText('Search an address')).toBeOnTheScreen();
  });

  test('centres on the last searched place when denied', async () => {
    selectPlace(PLACE);

    await renderMap();

    expect(getMapProps().camera.center).toEqual(PLACE);
  });

  test('leaves the last viewport for the default city when denied', async () => {
    setViewport({ center: OTHER_AREA, zoom: 16, bounds: [37.49, 55.79, 37.51, 55.81] });

    await renderMap();

    expect(getMapProps().camera.center).toEqual(DEFAULT_CITY);
  });

  test('opens the settings when denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const user = await renderMap();

    await user.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(openSettings).toHaveBeenCalled();
  });

  test('says that the position is unavailable', async () => {
    setLocation({ permission: 'granted' });

    await renderMap();

    expect(screen.getByText(/We can’t find you/)).toBeOnTheScreen();
  });

  test('returns to the user on the locate button', async () => {
    const user = await renderMap();
    setLocation({ permission: 'granted', position: USER_POSITION });

    await user.press(screen.getByRole('button', { name: 'Show my location' }));

    await waitFor(() => expect(getMapProps().camera.center).toEqual(USER_POSITION));
  });
});

describe('address search', () => {
  test('moves the map to the chosen suggestion', async () => {
    fakeServer.onGet('/places').reply(200, { results: [PLACE] });
    const user = await renderMap();
    await user.press(screen.getByRole('button', { name: 'Enter address' }));

    await user.type(screen.getByLabelText('Address'), 'тверская 7');
    await user.press(await screen.findByRole('button', { name: PLACE.label }));
    await advanceTime(1000);

    expect(getMapProps().camera.center).toEqual(PLACE);
  });

  test('says when no address matches', async () => {
    fakeServer.onGet('/places').reply(200, { results: [] });
    const user = await renderRoute('AddressSearch');

    await user.type(screen.getByLabelText('Address'), 'zzz');

    expect(await screen.findByText('No such address found')).toBeOnTheScreen();
  });

  test('lists a place that was searched twice once', async () => {
    selectPlace(PLACE);
    selectPlace(PLACE);

    await renderRoute('AddressSearch');

    expect(screen.getAllByRole('button', { name: PLACE.label })).toHaveLength(1);
  });
});

describe('pins', () => {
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

    await user.press(await screen.findByRole('button', { name: 'Zoom out' }));

    expect(getMapProps().camera.zoom).toBeLessThan(zoom);
  });

  test('counts the spaces of clusters too', async () => {
    await renderMap(buildMapMarkers({ clusters: [{ ...OTHER_AREA, spaceCount: 400 }] }));

    expect(await screen.findByRole('button', { name: 'List · 401' })).toBeOnTheScreen();
  });
});

describe('mini card', () => {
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
});

describe('results list', () => {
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
});
