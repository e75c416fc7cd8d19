import { screen } from '@testing-library/react-native';

import { buildMapMarkers } from './builders/search';
import { fakeServer } from './fakeServer';
import { advanceTime, renderRoute } from './render';

export const DEFAULT_CITY = { name: 'Moscow', lat: 55.7558, lon: 37.6173 };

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
