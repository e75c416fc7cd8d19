import { API_URL, callApi } from '../../support/api';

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

/** Return the card of the best-reviewed demo space near the centre of the default city. */
export async function findReviewedSpace(account) {
  const { lat, lon } = (await callApi('GET', '/config')).defaultCity;
  const bbox = [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01];
  const { results } = await callApi('GET', `/spaces/search?bbox=${bbox}`, { account });
  return results.sort((first, second) => second.ratingCount - first.ratingCount)[0];
}

async function replaceRoute(page, path, handler) {
  await restoreResponses(page);
  await page.route((url) => url.origin === API_URL && url.pathname === path, handler);
}

/** Remove the stub that one of the functions below has installed. Each replaces the previous one. */
export function restoreResponses(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

export function withholdResponses(page, path) {
  return replaceRoute(page, path, () => {});
}

export function failRequests(page, path) {
  return replaceRoute(page, path, (route) => route.abort());
}

export function transformResponses(page, path, transformBody) {
  return replaceRoute(page, path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });
}
