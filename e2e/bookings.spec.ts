import { expect, test } from '@playwright/test';

import { callApi } from './support/api';
import { openApp } from './support/app';
import { arrangeBooking, chooseCheckoutOutcome, payBooking } from './support/bookings';

async function openPaidBooking(page) {
  const { driver, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  await openApp(page, driver, `/bookings/${booking.id}`);
  await expect(page.getByText('Starts in')).toBeVisible();
  return booking;
}

test('the list shows a booking as paid after the driver pays from it', async ({ page }) => {
  const { driver } = await arrangeBooking();
  await openApp(page, driver, '/bookings');

  await page.getByRole('button', { name: 'Pay 200 ₽' }).click();
  await chooseCheckoutOutcome(page, 'Complete payment');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Paid 200/ })).toBeVisible();
});

test('the list follows the owner’s acceptance without a reload', async ({ page }) => {
  const { driver, owner, booking } = await arrangeBooking({ instantBooking: false });
  await openApp(page, driver, '/bookings');
  await expect(page.getByText('Requested')).toBeVisible();

  await callApi('POST', `/bookings/${booking.id}/accept`, { account: owner });

  await expect(page.getByRole('button', { name: 'Pay 200 ₽' })).toBeVisible();
});

test('an early cancellation states the refund and returns the money', async ({ page }) => {
  await openPaidBooking(page);
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Your refund\s*200\s₽/);

  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(page.getByText('You cancelled this booking')).toBeVisible();
  await expect(page.getByText('Refunded')).toBeVisible({ timeout: 60_000 });
});

test('the pass counts down the parking time once the booking starts', async ({ page }) => {
  const booking = await openPaidBooking(page);

  await callApi('POST', `/dev/bookings/${booking.id}/start`);

  await expect(page.getByText('Time left')).toBeVisible();
});
