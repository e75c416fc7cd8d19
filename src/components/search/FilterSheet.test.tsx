import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateFilters } from '@/stores/searchStore';
import { buildMapMarkers } from '@/testing/builders/search';
import { getLastParameters, renderMap } from '@/testing/mapScreen';
import { advanceTime } from '@/testing/render';
import { MINUTE_MS } from '@/utils/time';

function expectParameters(expectedParameters) {
  return waitFor(() =>
    expect(getLastParameters('/spaces')).toEqual({
      bbox: expect.any(String),
      ...expectedParameters,
    })
  );
}

async function openFilters() {
  const user = await renderMap();
  await user.press(screen.getByRole('button', { name: 'Filters' }));
  return user;
}

test.each([
  ['Covered', { covered: true }],
  ['EV', { evCharging: true }],
  ['Any time', { start: '2027-05-12T06:05:00.000Z', end: '2027-05-12T08:05:00.000Z' }],
])('the %s chip requests %j', async (name, expectedParameters) => {
  const user = await renderMap();

  await user.press(screen.getByRole('button', { name }));

  await expectParameters(expectedParameters);
});

test('requests open-air spaces', async () => {
  const user = await openFilters();

  await user.press(await screen.findByRole('tab', { name: 'Open air' }));

  await expectParameters({ covered: false });
});

test.each([
  ['Maximum price per hour', '199,99', { maxPricePerHour: 19_999 }],
  ['Vehicle height', '2,05', { minHeightCm: 205 }],
])('%s typed as %s requests %j', async (label, text, expectedParameters) => {
  const user = await openFilters();

  await user.paste(await screen.findByLabelText(label), text);

  await expectParameters(expectedParameters);
});

test("the price sheet's Reset keeps the other filters", async () => {
  updateFilters({ covered: true, maxPricePerHour: 10_000 });
  const user = await renderMap();
  await user.press(screen.getByRole('button', { name: 'Up to 100 ₽' }));

  await user.press(await screen.findByRole('button', { name: 'Reset' }));

  await expectParameters({ covered: true });
});

test('explains a height that is out of range', async () => {
  const user = await openFilters();

  await user.paste(await screen.findByLabelText('Vehicle height'), '205');

  expect(screen.getByText('Enter a value from 1.0 m to 5.0 m.')).toBeOnTheScreen();
});

test('explains an end that is too early', async () => {
  const user = await renderMap();
  await user.press(screen.getByRole('button', { name: 'Any time' }));
  await user.press(await screen.findByRole('button', { name: /^End/ }));

  fireEvent.changeText(screen.getByLabelText('Date and time picker'), '2027-05-12T06:30Z');

  expect(screen.getByText('The end must be at least 1 hour after the start.')).toBeOnTheScreen();
});

test('shows the period in the time zone of the area', async () => {
  updateFilters({
    period: { start: Date.parse('2027-05-14T05:00Z'), end: Date.parse('2027-05-14T08:00Z') },
  });

  await renderMap(buildMapMarkers({ timeZone: 'Asia/Yekaterinburg' }));

  expect(await screen.findByRole('button', { name: 'Fri 10:00–13:00 (UTC+5)' })).toBeOnTheScreen();
});

test('moves a period forward once its start has passed', async () => {
  updateFilters({
    period: { start: Date.parse('2027-05-12T06:00Z'), end: Date.parse('2027-05-12T07:00Z') },
  });
  await renderMap();

  await advanceTime(MINUTE_MS);

  await expectParameters({ start: '2027-05-12T06:05:00.000Z', end: '2027-05-12T07:05:00.000Z' });
});

test('drops a stored period that has ended', async () => {
  updateFilters({
    period: { start: Date.parse('2027-05-11T06:00Z'), end: Date.parse('2027-05-11T07:00Z') },
  });

  await renderMap();

  await expectParameters({});
});

test('offers to reset filters that match nothing', async () => {
  updateFilters({ covered: true, maxPricePerHour: 100 });
  const user = await renderMap(buildMapMarkers({ pins: [] }));

  await user.press(await screen.findByRole('button', { name: 'Reset filters' }));

  await expectParameters({});
});
