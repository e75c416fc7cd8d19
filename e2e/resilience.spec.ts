import { expect, test } from '@playwright/test';

import { callApi } from './support/api';
import { openApp } from './support/app';
import { createDriver, openBookingForm } from './support/bookingForm';
import {
  arrangeBooking,
  chooseCheckoutOutcome,
  createOwnedSpace,
  payBooking,
} from './support/bookings';

const DAY_MS = 24 * 60 * 60 * 1000;

function getButton(page, name) {
  return page.getByRole('button', { name });
}

function getCheckout(page) {
  return page.locator('iframe[title="Checkout"]');
}

async function openNewBookingForm(page) {
  const [{ space }, driver] = await Promise.all([createOwnedSpace(), createDriver()]);
  await openBookingForm(page, driver, space);
  await expect(getButton(page, 'Continue to payment')).toBeEnabled();
  return driver;
}

async function openUnpaidBooking(page) {
  const { driver, booking } = await arrangeBooking();
  await openApp(page, driver, `/bookings/${booking.id}`);
  await getButton(page, 'Pay 200 ₽').waitFor();
  return { driver, booking };
}

async function listBookings(driver) {
  return (await callApi('GET', '/bookings', { account: driver })).results;
}

/** Let the server handle the next request to `url`, and drop its response. */
function dropNextResponse(page, url) {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
}

/** Click twice in one task, so that the app cannot render between the clicks. */
function clickTwice(button) {
  return button.evaluate((element) => [element.click(), element.click()]);
}

test('a request that the server never answers times out and can be repeated', async ({ page }) => {
  await openNewBookingForm(page);
  await page.route('**/bookings', () => {}, { times: 1 });
  await getButton(page, 'Continue to payment').click();

  await getButton(page, 'Retry').click({ timeout: 40_000 });

  await expect(getCheckout(page)).toBeVisible();
});

test('a dead server keeps the driver signed in with the typed note', async ({ page }) => {
  await openNewBookingForm(page);
  await getButton(page, 'Note for the owner').click();
  await page.getByLabel(/Note/).fill('A long van');
  await page.route('**/bookings', (route) => route.abort('connectionrefused'));

  await getButton(page, 'Continue to payment').click();

  await expect(page.getByText('The server isn’t answering.')).toBeVisible();
  await expect(page.getByLabel(/Note/)).toHaveValue('A long van');
});

test('a double tap creates one booking and opens one checkout', async ({ page }) => {
  const driver = await openNewBookingForm(page);

  await clickTwice(getButton(page, 'Continue to payment'));

  await expect(getCheckout(page)).toHaveCount(1);
  expect(await listBookings(driver)).toHaveLength(1);
});

test('a lost response to the pay request leads to the same checkout', async ({ page }) => {
  const { driver, booking } = await openUnpaidBooking(page);
  await dropNextResponse(page, '**/pay');
  await getButton(page, 'Pay 200 ₽').click();
  await getButton(page, 'Retry').waitFor();
  const { checkoutUrl } = await callApi('POST', `/bookings/${booking.id}/pay`, { account: driver });

  await getButton(page, 'Pay 200 ₽').click();

  await expect(getCheckout(page)).toHaveAttribute('src', checkoutUrl);
});

test('a lost response to a cancellation still shows the cancelled booking', async ({ page }) => {
  await openUnpaidBooking(page);
  await dropNextResponse(page, '**/cancel');
  await getButton(page, 'Cancel booking').click();

  await getButton(page, 'Yes, cancel').click();

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('an app killed during payment shows the pass on its next start', async ({ page }) => {
  const { driver, booking } = await openUnpaidBooking(page);
  await getButton(page, 'Pay 200 ₽').click();
  await getCheckout(page).waitFor();
  await page.goto('about:blank');
  await payBooking(driver, booking);

  await page.goto('/bookings');

  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
});

for (const offsetDays of [-2, 2]) {
  test(`a phone whose clock is off by ${offsetDays} days books and pays`, async ({ page }) => {
    await page.clock.setSystemTime(Date.now() + offsetDays * DAY_MS);
    await openNewBookingForm(page);
    const creation = page.waitForResponse('**/bookings');

    await getButton(page, 'Continue to payment').click();
    await chooseCheckoutOutcome(page, 'Complete payment');

    await expect(page.getByRole('heading', { name: 'Parking pass' })).toBeVisible();
    const booking = await (await creation).json();
    expect(Math.abs(Date.parse(booking.start) - Date.now())).toBeLessThan(DAY_MS);
  });
}

test('a token revoked while the socket is down signs out at the next write', async ({ page }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  const { driver } = await openUnpaidBooking(page);
  await callApi('POST', '/auth/sign-out', { account: driver });

  await getButton(page, 'Pay 200 ₽').click();

  await expect(page.getByText('You were signed out. Please sign in again.')).toBeVisible();
});

test('a sign-out that misses the server revokes the token on the next start', async ({ page }) => {
  const driver = await createDriver();
  await openApp(page, driver, '/profile');
  await page.route('**/auth/sign-out', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Phone number').waitFor();

  await page.reload();

  await expect(() =>
    expect(callApi('GET', '/me', { account: driver })).rejects.toThrow('invalid_token')
  ).toPass();
});
