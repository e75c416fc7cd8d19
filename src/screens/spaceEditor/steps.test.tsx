import { fireEvent, screen } from '@testing-library/react-native';

import { useSpaceDraftStore } from '@/stores/spaceDraftStore';
import { panMap } from '@/testing/adapters/fakeMapAdapter';
import { fakeServer } from '@/testing/fakeServer';
import { advanceTime, renderRoute } from '@/testing/render';
import { getDraftValues, openDraft, pressButton } from '@/testing/spaceEditor';

const PLACE = { label: 'Тверская улица, 7', lat: 55.758, lon: 37.612, kind: 'address' };

beforeEach(() => {
  const defaultCity = { name: 'Moscow', lat: 55.75, lon: 37.6 };
  fakeServer.onGet('/config').reply(200, { defaultCity });
  fakeServer.onGet('/places').reply(200, { results: [PLACE] });
  fakeServer.onGet('/places/nearest').reply(200, { place: PLACE });
});

describe('address', () => {
  test('a suggestion sets the address and the pin', async () => {
    const user = await renderRoute('SpaceEditor', {});

    await user.paste(screen.getByPlaceholderText('Street and building'), 'тверская 7');
    await pressButton(user, PLACE.label);

    expect(getDraftValues()).toMatchObject({
      address: PLACE.label,
      position: { lat: PLACE.lat, lon: PLACE.lon },
    });
  });

  test('moving the pin fills in the nearest address', async () => {
    await renderRoute('SpaceEditor', {});
    await screen.findByTestId('map');

    panMap({ lat: 55.7581, lon: 37.6121 });

    expect(await screen.findByDisplayValue(PLACE.label)).toBeOnTheScreen();
  });

  test('moving the pin keeps an address that the owner worded', async () => {
    await openDraft('address', { address: 'Yard behind the bakery' });

    panMap({ lat: 55.7581, lon: 37.6121 });

    await screen.findByRole('button', { name: `Use ${PLACE.label}` });
    expect(screen.getByDisplayValue('Yard behind the bakery')).toBeOnTheScreen();
  });

  test('erasing the only input leaves no draft', async () => {
    const user = await openDraft('address', { position: null });

    await user.clear(screen.getByDisplayValue(PLACE.label));

    expect(useSpaceDraftStore.getState().draft).toBeNull();
  });

  test('an address without a pin is not enough', async () => {
    const user = await openDraft('address', { position: null });

    await pressButton(user, 'Next: details');

    expect(await screen.findByText(/move the map to set the pin/)).toBeOnTheScreen();
  });
});

describe('typical prices', () => {
  function serveHourlyRange(pricePerHour) {
    fakeServer.onGet('/spaces/typical-prices').reply(200, { pricePerHour, pricePerDay: null });
  }

  test('the price step shows the range of comparable spaces', async () => {
    serveHourlyRange({ low: 100_00, high: 150_00, spaceCount: 8 });

    await openDraft('prices');

    expect(await screen.findByText('100–150 ₽/h')).toBeOnTheScreen();
  });

  test('the price step shows no range when the server has none', async () => {
    serveHourlyRange(null);

    await openDraft('prices');
    await advanceTime(100);

    expect(screen.queryByText(/similar spaces/)).not.toBeOnTheScreen();
  });
});

describe('availability', () => {
  test('an end before the start is marked as overnight', async () => {
    const availability = [{ weekday: 0, from: '08:00', to: '19:00' }];
    const user = await openDraft('availability', { availability });

    await pressButton(user, 'Mon, until, 19:00');
    fireEvent.changeText(screen.getByLabelText('Date and time picker'), '2000-01-01T02:00:00Z');

    expect(await screen.findByText('ends the next day')).toBeOnTheScreen();
  });

  test('a day takes a second interval', async () => {
    const availability = [{ weekday: 0, from: '08:00', to: '12:00' }];
    const user = await openDraft('availability', { availability });

    await pressButton(user, 'Mon: hours');
    await pressButton(user, 'Add more hours');

    expect(getDraftValues().availability).toEqual([
      ...availability,
      { weekday: 0, from: '13:00', to: '15:00' },
    ]);
  });
});
