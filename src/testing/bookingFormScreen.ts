import { screen } from '@testing-library/react-native';

import { buildVehicle } from './builders/profile';
import { buildInterval, buildPeriod } from './builders/schedule';
import { buildSpace } from './builders/space';
import { fakeServer } from './fakeServer';
import { renderRoute } from './render';
import { stubAvailability, stubQuote } from './spaceStubs';

import { serializePeriod } from '@/utils/bookingPeriods';

const FREE_DAYS = [buildInterval('free', 0, 72), buildInterval('closed', 72, 96)];
export const TAKEN_AFTERNOON = [
  buildInterval('free', 0, 15),
  buildInterval('taken', 15, 20),
  buildInterval('free', 20, 72),
];
export const KIA = buildVehicle({
  id: 'kia',
  plate: 'А482КМ797',
  label: 'Kia Rio',
  heightCm: null,
});

/** Open the form for today's 13:00–16:00 and wait for its quote. */
export async function renderForm({
  space = {},
  intervals = FREE_DAYS,
  vehicles = [KIA],
  quote = {},
} = {}) {
  fakeServer.onGet('/spaces/space-1').reply(200, buildSpace(space));
  fakeServer.onGet('/me/vehicles').reply(200, vehicles);
  stubAvailability(intervals);
  stubQuote(quote);
  const period = serializePeriod(buildPeriod(13, 16));
  const user = await renderRoute('BookingForm', { spaceId: 'space-1', period });
  await screen.findByText('Total');
  return user;
}

export function getSubmitButton() {
  return screen.getByRole('button', { name: /^(Continue to payment|Send request)/ });
}
