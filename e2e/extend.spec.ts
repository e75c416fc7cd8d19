import { expect, test } from '@playwright/test';

import { callApi, createAccount } from './support/api';
import { openApp } from './support/app';
import { buildLocalTime, createDriver } from './support/bookingForm';
import {
  arrangeBooking,
  bookSpace,
  chooseCheckoutOutcome,
  createOwnedSpace,
  payBooking,
} from './support/bookings';

/** Open the pass of a paid 10:00–12:00 booking. Another driver has the space from 15:00. */
async function openPaidBooking(page) {
  const [driver, { owner, space }] = await Promise.all([createDriver(), createOwnedSpace()]);
  const booking = await bookSpace(driver, space, buildLocalTime(10).toDate());
  await payBooking(driver, booking);
  await bookSpace(await createAccount(), space, buildLocalTime(15).toDate());
  await openApp(page, driver, `/bookings/${booking.id}`);
  return { owner, booking };
}

test('a paid extension gives the pass the combined period', async ({ page }) => {
  await openPaidBooking(page);
  await page.getByRole('button', { name: 'Extend' }).click();
  await expect(page.getByText('The space stays free for 3 h')).toBeVisible();

  await page.getByRole('button', { name: '2 h' }).click();
  await page.getByRole('button', { name: 'Continue to payment · 200 ₽' }).click();
  await chooseCheckoutOutcome(page, 'Complete payment');

  await expect(page.getByRole('button', { name: 'Original booking' })).toBeVisible();
  await expect(page.getByText('Until 14:00').last()).toBeVisible();
  await expect(page.getByText('From 10:00').last()).toBeVisible();
});

test('a new plate reaches the owner', async ({ page }) => {
  const { owner, booking } = await openPaidBooking(page);
  await page.getByRole('button', { name: 'Change vehicle' }).click();
  await page.getByRole('button', { name: 'Add a vehicle' }).click();

  await page.getByRole('dialog').getByRole('textbox').first().fill('b111op77');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Vehicle changed.')).toBeVisible();
  expect(await callApi('GET', `/bookings/${booking.id}`, { account: owner })).toMatchObject({
    plate: 'В111ОР77',
  });
});

test('an expired request is sent again in one tap', async ({ page }) => {
  const { driver, booking } = await arrangeBooking({ instantBooking: false });
  await callApi('POST', `/dev/bookings/${booking.id}/expire`);
  await openApp(page, driver, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Request again · 200 ₽' }).click();

  await expect(page.getByText('Waiting for the owner')).toBeVisible();
});
