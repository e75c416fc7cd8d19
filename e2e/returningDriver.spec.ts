import { expect, test } from '@playwright/test';

import { callApi } from './support/api';
import { openApp } from './support/app';
import { createDriver } from './support/bookingForm';
import { bookSpace, createOwnedSpace, payBooking } from './support/bookings';
import { openSpaceFromMap } from './support/map';

const MAX_TAP_COUNT = 4;

/** Return a driver with a saved vehicle and a completed booking at `space`. */
async function arrangeReturningDriver() {
  const [driver, { space }] = await Promise.all([createDriver(), createOwnedSpace()]);
  const booking = await bookSpace(driver, space);
  await payBooking(driver, booking);
  await callApi('POST', `/dev/bookings/${booking.id}/end`);
  return { driver, space, booking };
}

async function openMapAndCountTaps(page, driver) {
  await page.addInitScript(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  await openApp(page, driver);
}

async function continueToCheckout(page) {
  await page.getByRole('button', { name: /^Continue to payment/ }).click();
  const checkoutPage = page.frameLocator('iframe[title="Checkout"]');
  await expect(checkoutPage.getByRole('button', { name: 'Complete payment' })).toBeVisible();
}

test('a pin leads to the checkout page in at most 4 taps', async ({ page }) => {
  const { driver, space } = await arrangeReturningDriver();
  await openMapAndCountTaps(page, driver);

  await openSpaceFromMap(page, space);
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await continueToCheckout(page);

  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a favourite leads to the checkout page in at most 4 taps', async ({ page }) => {
  const { driver, space } = await arrangeReturningDriver();
  await callApi('PUT', `/me/favourites/${space.id}`, { account: driver });
  await openMapAndCountTaps(page, driver);

  await page.getByRole('button', { name: 'Favourites' }).click();
  await page.getByRole('button', { name: space.title }).click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await continueToCheckout(page);

  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('Book again reaches the checkout page with nothing to fill in', async ({ page }) => {
  const { driver, booking } = await arrangeReturningDriver();
  await openApp(page, driver, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Book again' }).click();
  await continueToCheckout(page);

  const { results } = await callApi('GET', '/bookings?group=upcoming', { account: driver });
  expect(results).toMatchObject([{ spaceId: booking.spaceId, total: booking.total }]);
});
