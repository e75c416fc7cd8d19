import { expect, test } from '@playwright/test';

import { callApi, createAccount } from './support/api';
import { openApp } from './support/app';
import { buildLocalTime, choosePeriod, createDriver, openBookingForm } from './support/bookingForm';
import { bookSpace, createOwnedSpace, payBooking } from './support/bookings';
import { openSpaceFromMap } from './support/map';

function getContinueButton(page) {
  return page.getByRole('button', { name: 'Continue to payment' });
}

function getCheckoutButton(page) {
  return page
    .frameLocator('iframe[title="Checkout"]')
    .getByRole('button', { name: 'Complete payment' });
}

async function payForTenToTwelve(space) {
  const otherDriver = await createAccount();
  await payBooking(otherDriver, await bookSpace(otherDriver, space, buildLocalTime(10)));
}

test('26 hours at 100 ₽/h and 1,000 ₽/day cost 1,200 ₽', async ({ page }) => {
  const { space } = await createOwnedSpace({ pricePerHour: 100_00, pricePerDay: 1000_00 });
  await openBookingForm(page, await createDriver(), space);

  await choosePeriod(page, 10, 36);

  await expect(getContinueButton(page)).toContainText('1,200 ₽');
});

test('23 hours become a cheaper full day in one tap', async ({ page }) => {
  const { space } = await createOwnedSpace({ pricePerHour: 100_00, pricePerDay: 1000_00 });
  await openBookingForm(page, await createDriver(), space);
  await choosePeriod(page, 10, 33);

  await page.getByRole('button', { name: 'Extend' }).click();

  await expect(getContinueButton(page)).toContainText('1,000 ₽');
});

test('a period that overlaps a paid booking is unavailable', async ({ page }) => {
  const { space } = await createOwnedSpace();
  await payForTenToTwelve(space);
  await openBookingForm(page, await createDriver(), space);

  await choosePeriod(page, 11, 13);

  await expect(page.getByText('Time unavailable. The space is taken until 12:00.')).toBeVisible();
  await expect(getContinueButton(page)).toBeDisabled();
});

test('the server refuses a period that was paid for while the form was open', async ({ page }) => {
  const { space } = await createOwnedSpace();
  await openBookingForm(page, await createDriver(), space);
  await choosePeriod(page, 11, 13);
  await expect(page.getByText('Free cancellation until')).toBeVisible();
  await expect(getContinueButton(page)).toBeEnabled();
  await payForTenToTwelve(space);

  await getContinueButton(page).click();

  await expect(page.getByText('Time unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Switch to .*12:00–14:00/ })).toBeVisible();
});

test('dragging the end handle lengthens the period', async ({ page }) => {
  const { space } = await createOwnedSpace();
  await openBookingForm(page, await createDriver(), space);
  await choosePeriod(page, 10, 12);
  const startHandle = await page.getByRole('slider', { name: 'Start' }).boundingBox();
  const endHandle = await page.getByRole('slider', { name: 'End' }).boundingBox();

  await page.getByRole('slider', { name: 'End' }).hover();
  await page.mouse.down();
  await page.mouse.move(2 * endHandle.x - startHandle.x + endHandle.width, endHandle.y, {
    steps: 10,
  });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^End, .* 14:/ })).toBeVisible();
});

test('a returning driver reaches the checkout in four taps from the map', async ({ page }) => {
  const { space } = await createOwnedSpace({ title: 'Bay four taps away' });
  await openApp(page, await createDriver());

  await openSpaceFromMap(page, space);
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await getContinueButton(page).click();

  await expect(getCheckoutButton(page)).toBeVisible();
});

test('a new driver adds a vehicle and sends a request', async ({ page }) => {
  const { space } = await createOwnedSpace({ instantBooking: false });
  await openBookingForm(page, await createAccount(), space);
  await page.getByRole('button', { name: 'Add your vehicle' }).click();
  await page.getByPlaceholder('А 123 ВС 777').fill('a 482 km 797');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('Waiting for the owner')).toBeVisible();
});

test('retrying after a lost response creates one booking', async ({ page }) => {
  const { space } = await createOwnedSpace();
  const driver = await createDriver();
  await openBookingForm(page, driver, space);
  await page.route(
    '**/bookings',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await getContinueButton(page).click();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getCheckoutButton(page)).toBeVisible();
  expect((await callApi('GET', '/bookings', { account: driver })).results).toHaveLength(1);
});
