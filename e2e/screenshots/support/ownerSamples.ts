import moment from 'moment-timezone';

import { API_URL, callApi, createAccount } from '../../support/api';
import { payBooking } from '../../support/bookings';

import { bookHours } from './bookingStates';
import { EXTREME_FIELDS } from './searchSamples';

/** Return an owner of three spaces, who has two open requests and two paid bookings tomorrow. */
export async function createBusyOwner() {
  const owner = await createAccount({ name: 'Олег' });
  const spaces = [];
  for (const fields of [
    { title: 'Тихий двор у парка' },
    { title: EXTREME_FIELDS.title, type: 'underground', pricePerHour: 9_999_00 },
    { title: 'Тёплый гараж', type: 'garage', pricePerHour: 220_00 },
  ]) {
    const body = { ownerId: owner.user.id, instantBooking: false, ...fields };
    spaces.push(await callApi('POST', '/dev/spaces', { body }));
  }
  const [driver, otherDriver] = await Promise.all(
    ['Константин Константинопольский', 'Катя'].map((name) => createAccount({ name }))
  );
  const { timeZone } = await callApi('GET', `/spaces/${spaces[0].id}`, { account: owner });
  const getStart = (dayCount) => moment.tz(timeZone).add(dayCount, 'days').startOf('day').hour(9);

  const note = 'Приеду на минивэне с багажником на крыше, высота 2,1 м. Пройдёт?';
  const request = await bookHours(driver, spaces[1], getStart(3), 5, { note });
  await bookHours(otherDriver, spaces[0], getStart(4), 30);
  const paidBookings = [];
  for (const [account, space] of [
    [driver, spaces[1]],
    [otherDriver, spaces[2]],
  ]) {
    const booking = await bookHours(account, space, getStart(1), 4);
    await callApi('POST', `/bookings/${booking.id}/accept`, { account: owner });
    await payBooking(account, booking);
    await callApi('GET', `/bookings/${booking.id}`, { account });
    paidBookings.push(booking);
  }
  return { owner, spaces, request, paidBookings, tomorrow: getStart(1) };
}

/** Answer the API's `path` with `handler`. The stubs of other paths stay in place. */
export function stubPath(page, path, handler) {
  return page.route((url) => url.origin === API_URL && url.pathname === path, handler);
}

export function overrideFields(page, path, getFields) {
  return stubPath(page, path, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, ...getFields(body) } });
  });
}

export function refusePath(page, path, code, details = {}) {
  const json = { code, message: code, details };
  return stubPath(page, path, (route) => route.fulfill({ status: 409, json }));
}
