import { expect, test } from '@playwright/test';

import { callApi } from './support/api';
import { openApp } from './support/app';
import { arrangeBooking, createOwnedSpace, payBooking } from './support/bookings';
import { buildPhotoFile, chooseFiles } from './support/listing';
import { CONSOLE_URL, openConsole } from './support/staff';

async function arrangePaidBooking(spaceFields) {
  const arrangement = await arrangeBooking(spaceFields);
  await payBooking(arrangement.driver, arrangement.booking);
  return arrangement;
}

async function fillDispute(page, reason, text) {
  await page.getByRole('button', { name: 'Open dispute' }).click();
  await page.getByRole('radio', { name: reason }).click();
  await page.getByLabel('What happened?').fill(text);
}

async function sendDispute(page) {
  await page.getByRole('button', { name: 'Send to Support' }).click();
  await expect(page.getByText('Add details or photos of the dispute')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).last().click();
}

test("a driver's dispute is resolved in the console with a refund", async ({ page, browser }) => {
  const { driver, booking } = await arrangePaidBooking();
  await openApp(page, driver, `/bookings/${booking.id}`);
  await fillDispute(page, 'The space isn’t as described', 'The bay is <b>too</b> narrow.');
  await chooseFiles(page, 'From gallery', [await buildPhotoFile('bay.jpg')]);
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  await sendDispute(page);
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();

  const consolePage = await openConsole(browser);
  await consolePage.goto(`${CONSOLE_URL}/bookings/${booking.id}`);
  await consolePage.getByRole('link', { name: 'Not as described' }).click();
  await expect(consolePage.getByText('The bay is <b>too</b> narrow.')).toBeVisible();
  await consolePage.getByLabel('Full refund').check();
  await consolePage.getByRole('textbox', { name: 'Explanation' }).fill('The listing was wrong.');
  await consolePage.getByRole('button', { name: 'Resolve the dispute' }).click();

  await expect(page.getByText('Dispute resolved')).toBeVisible();
  await expect(page.getByText('The listing was wrong.')).toBeVisible();
  await expect(page.getByText('Refund to the driver: 200 ₽')).toBeVisible();
  await consolePage.close();
});

test('an owner opens a dispute after the booking has ended', async ({ page }) => {
  const { owner, booking } = await arrangePaidBooking();
  await callApi('POST', `/dev/bookings/${booking.id}/end`);
  await openApp(page, owner, `/bookings/${booking.id}`);

  await fillDispute(page, 'The car stayed too long', 'It is still here.');
  await sendDispute(page);

  await expect(page.getByText('Dispute open', { exact: true })).toBeVisible();
});

test('a driver who cannot park gets an urgent dispute and another space', async ({ page }) => {
  const location = { lat: 51.2201, lon: 71.3101 };
  const { driver, booking } = await arrangePaidBooking(location);
  await createOwnedSpace({ ...location, title: 'The garage next door' });
  await callApi('POST', `/dev/bookings/${booking.id}/start`);
  await openApp(page, driver, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'I can’t park' }).click();
  await page.getByRole('button', { name: 'Get urgent help' }).click();
  await expect(page.getByText('Marked urgent').last()).toBeVisible();
  await page.getByRole('button', { name: 'The garage next door' }).first().click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();

  await expect(page.getByRole('button', { name: /Continue to payment.*200/ })).toBeVisible();
});
