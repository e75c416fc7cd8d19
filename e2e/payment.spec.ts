import { expect, test } from '@playwright/test';

import { callApi, createAccount } from './support/api';
import { openApp } from './support/app';
import {
  ACCESS_INFO,
  arrangeBooking,
  bookSpace,
  chooseCheckoutOutcome,
  payBooking,
} from './support/bookings';

async function openUnpaidBooking(page) {
  const arranged = await arrangeBooking();
  await openApp(page, arranged.driver, `/bookings/${arranged.booking.id}`);
  await expect(page.getByText('Your space is on hold')).toBeVisible();
  return arranged;
}

function pressPay(page) {
  return page.getByRole('button', { name: 'Pay 200 ₽' }).click();
}

test('a completed checkout returns to a paid booking with the access instruction', async ({
  page,
}) => {
  await openUnpaidBooking(page);

  await pressPay(page);
  await chooseCheckoutOutcome(page, 'Complete payment');

  await expect(page.locator('iframe[title="Checkout"]')).toBeHidden();
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await expect(page.getByText(ACCESS_INFO).first()).toBeVisible();
});

test('an unpaid booking expires and its slot is bookable again', async ({ page }) => {
  const { booking, space } = await openUnpaidBooking(page);
  const secondDriver = await createAccount();
  await expect(bookSpace(secondDriver, space, booking.start)).rejects.toThrow('time_unavailable');

  await callApi('POST', `/dev/bookings/${booking.id}/expire`);

  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  expect(await bookSpace(secondDriver, space, booking.start)).toMatchObject({
    status: 'awaitingPayment',
  });
});

test('the driver pays again after a declined card', async ({ page }) => {
  await openUnpaidBooking(page);
  await pressPay(page);
  await chooseCheckoutOutcome(page, 'Decline the card');
  await expect(page.getByText('The payment didn’t go through')).toBeVisible();

  await pressPay(page);
  await chooseCheckoutOutcome(page, 'Complete payment');

  await expect(page.getByRole('heading', { name: 'Parking pass' })).toBeVisible();
});

test('a pending payment is checked until the provider confirms it', async ({ page }) => {
  const { driver, booking } = await openUnpaidBooking(page);
  await pressPay(page);
  await chooseCheckoutOutcome(page, 'Leave the payment pending');
  await expect(page.getByText('Checking payment')).toBeVisible();

  await payBooking(driver, booking);

  await expect(page.getByRole('heading', { name: 'Parking pass' })).toBeVisible();
});

test('the return link alone, from a cold start, does not mark the booking paid', async ({
  page,
}) => {
  const { driver, booking } = await arrangeBooking();
  await payBooking(driver, booking, 'pending');

  await openApp(page, driver, `/payment-return?booking=${booking.id}`);

  await expect(page.getByText('Checking payment')).toBeVisible();
  await expect(page.getByText(ACCESS_INFO)).toBeHidden();
});
