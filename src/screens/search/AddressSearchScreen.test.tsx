import { screen } from '@testing-library/react-native';

import { selectPlace } from '@/stores/searchStore';
import { getMapProps } from '@/testing/adapters/fakeMapAdapter';
import { fakeServer } from '@/testing/fakeServer';
import { PLACE, renderMap } from '@/testing/mapScreen';
import { advanceTime, renderRoute } from '@/testing/render';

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
