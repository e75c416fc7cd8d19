import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { selectPlace, setViewport } from '@/stores/searchStore';
import { getMapProps } from '@/testing/adapters/fakeMapAdapter';
import { buildMapMarkers } from '@/testing/builders/search';
import { setLocation } from '@/testing/fakeLocation';
import { DEFAULT_CITY, OTHER_AREA, PLACE, renderMap, USER_POSITION } from '@/testing/mapScreen';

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

  await user.press(screen.getByRole('button', { name: 'Settings' }));

  expect(openSettings).toHaveBeenCalled();
});

test('stops offering the search once the user changes a filter', async () => {
  const user = await renderMap();

  await user.press(screen.getByRole('button', { name: 'Covered' }));

  expect(screen.queryByText('Search an address')).not.toBeOnTheScreen();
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

test('centres on the user who returns from the settings with the permission', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const user = await renderMap();
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  act(() => focusManager.setFocused(false));
  setLocation({ permission: 'granted', position: USER_POSITION });

  act(() => focusManager.setFocused(undefined));

  await waitFor(() => expect(getMapProps().camera.center).toEqual(USER_POSITION));
});

test('leads a user who is far from any space to the default city', async () => {
  setLocation({ permission: 'granted', position: { lat: 52.52, lon: 13.4 } });
  const user = await renderMap(buildMapMarkers({ pins: [] }));

  await user.press(await screen.findByRole('button', { name: 'Show where to park' }));

  expect(getMapProps().camera.center).toEqual(DEFAULT_CITY);
});
