import moment from 'moment-timezone';

import { callApi, createAccount } from '../../support/api';
import { createOwnedSpace, payBooking } from '../../support/bookings';

const HOUR_MS = 60 * 60 * 1000;

export const LONG_NAME = 'Александра Константиновна Преображенская';

/** The longest texts and the largest numbers that a space can have. */
export const EXTREME_FIELDS = {
  title: 'Отапливаемое машино-место в подземном паркинге ЖК «Триумф Астаны», секция 12',
  address: 'проспект Бауыржана Момышулы, 12/1, корпус 3, въезд со стороны набережной',
  type: 'underground',
  evCharging: true,
  instantBooking: false,
  pricePerHour: 9_999_99,
  pricePerDay: 199_999_00,
  ratingAvg: 4.7,
  ratingCount: 1_221,
};

const LONG_SPACE_FIELDS = {
  title: 'Подземный паркинг бизнес-центра на Константиновской набережной',
  pricePerHour: 12_500_00,
  pricePerDay: 125_000_00,
  accessInfo: 'Въезд со стороны набережной. Наберите #4816 на шлагбауме, место 214 на уровне −2.',
};

/** Return a space with a long title and a high price, and its owner, who has a long name. */
export async function createLongSpace(fields = {}) {
  const owner = await createAccount({ name: 'Константин Константинопольский' });
  const { space } = await createOwnedSpace({
    ...LONG_SPACE_FIELDS,
    ...fields,
    ownerId: owner.user.id,
  });
  return { owner, space };
}

/** Book `hourCount` hours from `start` at the quoted price. */
export async function bookHours(driver, space, start, hourCount, fields = {}) {
  const period = {
    start: start.toISOString(),
    end: new Date(start.valueOf() + hourCount * HOUR_MS).toISOString(),
  };
  const quotePath = `/spaces/${space.id}/quote?${new URLSearchParams(period)}`;
  const { total } = await callApi('GET', quotePath, { account: driver });
  const body = { spaceId: space.id, ...period, plate: 'А482КМ797', expectedTotal: total };
  return callApi('POST', '/bookings', { account: driver, body: { ...body, ...fields } });
}

/** Return the card of the best-reviewed demo space near the centre of the default city. */
export async function findReviewedSpace(account) {
  const { lat, lon } = (await callApi('GET', '/config')).defaultCity;
  const bbox = [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01];
  const { results } = await callApi('GET', `/spaces/search?bbox=${bbox}`, { account });
  return results.sort((first, second) => second.ratingCount - first.ratingCount)[0];
}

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
