import { expect, test } from '@playwright/test';

import { callApi } from './support/api';
import { openApp } from './support/app';
import { arrangeBooking, payBooking } from './support/bookings';

test("a driver's review of a completed booking appears on the space", async ({ page }) => {
  const { driver, space, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  await callApi('POST', `/dev/bookings/${booking.id}/end`);
  await openApp(page, driver, `/bookings/${booking.id}`);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment (optional)').fill('The gate opened first time.');
  await page.getByRole('button', { name: 'Publish review' }).click();

  await expect(page.getByRole('heading', { name: 'Your review' })).toBeVisible();
  await page.goto(`/spaces/${space.id}`);
  await expect(page.getByText('The gate opened first time.')).toBeVisible();
  await expect(page.getByLabel('Rated 4.0 out of 5').first()).toBeVisible();
});
