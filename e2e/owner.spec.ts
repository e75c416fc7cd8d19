import { expect, test } from '@playwright/test';
import moment from 'moment-timezone';

import { callApi, createAccount } from './support/api';
import { openApp } from './support/app';
import {
  arrangeBooking,
  bookSpace,
  chooseCheckoutOutcome,
  createOwnedSpace,
  payBooking,
} from './support/bookings';
import { findPin, moveMapTo, waitForPin } from './support/map';

async function openRequests(page, owner) {
  await openApp(page, owner, '/my-spaces');
  await page.getByRole('button', { name: /requests? waiting/ }).click();
}

/** Press `day`, which is in the calendar's month or the next. */
async function selectDay(page, day) {
  const heading = page.getByRole('heading', { name: /^\w+ \d{4}$/ });
  if ((await heading.textContent()) !== day.format('MMMM YYYY')) {
    await page.getByRole('button', { name: 'Next month' }).click();
  }
  await page.getByRole('button', { name: new RegExp(`^${day.format('ddd D MMM')}`) }).click();
}

async function openDriverBooking(browser, { driver, booking }) {
  const driverPage = await browser.newPage();
  await openApp(driverPage, driver, `/bookings/${booking.id}`);
  return driverPage;
}

test('an accepted request is paid and shows in the owner’s calendar', async ({ page, browser }) => {
  const arranged = await arrangeBooking({ instantBooking: false });
  const driverPage = await openDriverBooking(browser, arranged);
  await openRequests(page, arranged.owner);

  await page.getByRole('button', { name: 'Accept' }).click();
  await driverPage.getByRole('button', { name: 'Pay 200 ₽' }).click();
  await chooseCheckoutOutcome(driverPage, 'Complete payment');

  await expect(driverPage.getByText('Paid', { exact: true })).toBeVisible();
  await selectDay(page, moment.tz(arranged.booking.start, arranged.booking.space.timeZone));
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await driverPage.close();
});

test('the driver reads the reason of a declined request', async ({ page, browser }) => {
  const arranged = await arrangeBooking({ instantBooking: false });
  await openRequests(page, arranged.owner);

  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The yard is being resurfaced.');
  await page.getByRole('button', { name: 'Decline request' }).click();

  await expect(page.getByText('No requests waiting')).toBeVisible();
  const driverPage = await openDriverBooking(browser, arranged);
  await expect(driverPage.getByText('The yard is being resurfaced.')).toBeVisible();
  await driverPage.close();
});

test('the second of two overlapping requests cannot be accepted', async ({ page }) => {
  const { owner, space, booking } = await arrangeBooking({ instantBooking: false });
  await bookSpace(await createAccount({ name: 'Katya' }), space, booking.start);
  await openRequests(page, owner);
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('Katya', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText(/^Time unavailable/)).toBeVisible();
});

test('the owner’s cancellation refunds the driver in full', async ({ page }) => {
  const { driver, owner, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  await openApp(page, owner, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'The entrance is blocked' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(page.getByText('You cancelled this booking')).toBeVisible();
  await expect(page.locator('body')).toContainText(/For the cancellation\s*200\s₽/);
});

test('a day with 1,000 bookings renders only the rows near the viewport', async ({ page }) => {
  const { owner, booking } = await arrangeBooking({ instantBooking: false });
  const results = Array.from({ length: 1000 }, (_, index) => ({
    ...booking,
    id: `booking-${index}`,
    status: 'paid',
  }));
  await page.route('**/owner/bookings?*', (route) =>
    route.fulfill({ json: { results, nextCursor: null } })
  );
  await openRequests(page, owner);

  await selectDay(page, moment.tz(booking.start, booking.space.timeZone));

  const rows = page.getByText('Paid', { exact: true });
  await expect(rows.first()).toBeAttached();
  expect(await rows.count()).toBeLessThan(30);
});

test('closed dates remove the pin from a search for those dates', async ({ page }) => {
  const { owner, space } = await createOwnedSpace();
  const { timeZone } = await callApi('GET', `/spaces/${space.id}`, { account: owner });
  await openApp(page, owner);
  await page.getByRole('button', { name: 'Any time' }).click();
  await page.getByRole('button', { name: /^Show \d+ spaces?$/ }).click();
  await moveMapTo(page, space);
  await waitForPin(page, space);

  await page.getByRole('tab', { name: 'My spaces' }).click();
  await page.getByRole('button', { name: 'Requests and calendar' }).click();
  await page.getByRole('button', { name: 'Closed dates' }).click();
  await page.getByRole('button', { name: 'Close 1 day' }).waitFor();
  await selectDay(page, moment.tz(timeZone));
  await selectDay(page, moment.tz(timeZone).add(1, 'day'));
  await page.getByRole('button', { name: 'Close 2 days' }).click();
  await expect(page.getByText('Dates closed')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect.poll(() => findPin(page, space)).toBeNull();
});
