import { screen } from '@testing-library/react-native';

import { buildMapMarkers } from './builders/search';
import { fakeServer } from './fakeServer';
import { advanceTime, renderRoute } from './render';

export const DEFAULT_CITY = { name: 'Moscow', lat: 55.7558, lon: 37.6173 };
export const USER_POSITION = { lat: 55.76, lon: 37.64 };
export const OTHER_AREA = { lat: 55.8, lon: 37.5 };
export const PLACE = { label: 'Тверская улица, 7', kind: 'address', lat: 55.758, lon: 37.612 };
export const FRIDAY_PERIOD = {
  start: Date.parse('2027-05-14T07:00Z'),
  end: Date.parse('2027-05-14T10:00Z'),
};

/** Render the Map tab. `markers` is the response for every viewport. */
export async function renderMap(markers = buildMapMarkers()) {
  fakeServer.onGet('/config').reply(200, { defaultCity: DEFAULT_CITY });
  fakeServer.onGet('/spaces').reply(200, markers);
  const user = await renderRoute('Map');
  await screen.findByTestId('map');
  await advanceTime(100);
  return user;
}

export function getRequests(path) {
  return fakeServer.history.get.filter((request) => request.url === path);
}

export function getLastParameters(path) {
  return getRequests(path).at(-1).params;
}

export function findPin(price = 150) {
  return screen.findByRole('button', { name: `Marker ${price} ₽` });
}

export function answerNever() {
  return new Promise(() => undefined);
}
