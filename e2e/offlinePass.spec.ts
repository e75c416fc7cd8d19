import { expect, test } from '@playwright/test';

import { API_URL, callApi } from './support/api';
import { openApp } from './support/app';
import { ACCESS_INFO, arrangeBooking, payBooking } from './support/bookings';

function readStorage(page, key) {
  return page.evaluate((name) => localStorage.getItem(name), key);
}

function countStoredPhotos(page) {
  return page.evaluate(async () => (await (await caches.open('dvorik.photos')).keys()).length);
}

/** Open the Map as a driver who paid elsewhere and has never opened the booking on this phone. */
async function openMapAfterPayment(page, { hasStarted }) {
  const arranged = await arrangeBooking();
  await payBooking(arranged.driver, arranged.booking);
  if (hasStarted) {
    await callApi('POST', `/dev/bookings/${arranged.booking.id}/start`);
  }
  await openApp(page, arranged.driver);
  await expect.poll(() => countStoredPhotos(page)).toBeGreaterThan(0);
  await expect.poll(() => readStorage(page, 'dvorik.queries')).toContain('defaultCity');
  return arranged;
}

/** The page's own files stay reachable, as an installed app's do. Routing disables the HTTP cache. */
async function restartWithoutNetwork(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
}

test('the pass is one tap from the Map after a cold start without the network', async ({
  page,
}) => {
  await openMapAfterPayment(page, { hasStarted: true });
  await restartWithoutNetwork(page);

  await page.getByRole('button', { name: /Your pass/ }).click();

  await expect(page.getByText(ACCESS_INFO)).toBeVisible();
  await expect(page.getByRole('img', { name: 'А482КМ797' })).toBeVisible();
  await expect(page.getByRole('timer')).toContainText('Time left');
  const photo = page.getByRole('button', { name: /^Photo 1 of/ }).locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a cancellation by the owner erases the pass, its photos and its reminders', async ({
  page,
}) => {
  const { owner, booking } = await openMapAfterPayment(page, { hasStarted: false });
  expect(await readStorage(page, 'preview.reminders')).toContain(booking.id);

  await callApi('POST', `/bookings/${booking.id}/cancel`, {
    account: owner,
    body: { reason: 'The gate is broken' },
  });

  await expect.poll(() => readStorage(page, 'dvorik.passes')).not.toContain(ACCESS_INFO);
  await expect.poll(() => countStoredPhotos(page)).toBe(0);
  await expect.poll(() => readStorage(page, 'preview.reminders')).toBe('[]');
});
