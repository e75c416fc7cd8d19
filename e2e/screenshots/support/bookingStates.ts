import { callApi, createAccount } from '../../support/api';
import { createOwnedSpace } from '../../support/bookings';

const HOUR_MS = 60 * 60 * 1000;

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

/** The last button with `name`, which is that of the topmost screen or sheet. */
export function getButton(page, name) {
  return page.getByRole('button', { name }).last();
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

export function goBack(page) {
  return page.getByRole('button', { name: 'Back', exact: true }).last().click();
}

/** Leave the requests for `url` unanswered until the returned function fails them. */
export async function holdRequests(page, url) {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(url, async (route) => {
    await failure;
    await route.abort();
  });
  return failRequests;
}
