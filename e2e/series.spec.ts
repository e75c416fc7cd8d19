import { expect, test } from '@playwright/test';

import { callApi } from './support/api';
import { openApp } from './support/app';
import { buildLocalTime, choosePeriod, createDriver, openBookingForm } from './support/bookingForm';
import { chooseCheckoutOutcome, createOwnedSpace } from './support/bookings';

const FRIDAY = 5;

/** Fill in the form for 10:00–12:00 on the 20 workdays of four weeks. */
async function chooseWorkdays(page, spaceFields = {}) {
  const [driver, { owner, space }] = await Promise.all([
    createDriver(),
    createOwnedSpace(spaceFields),
  ]);
  const weekendShift = buildLocalTime(10).isoWeekday() > FRIDAY ? 48 : 0;
  await openBookingForm(page, driver, space);
  await choosePeriod(page, 10 + weekendShift, 12 + weekendShift);
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await expect(page.getByText('Total for 20 days')).toBeVisible();
  return { driver, owner };
}

async function fetchSeriesDays(driver, group) {
  const fetchBooking = ({ id }) => callApi('GET', `/bookings/${id}`, { account: driver });
  const { results } = await callApi('GET', `/bookings?group=${group}`, { account: driver });
  const { seriesDays } = await fetchBooking(results[0]);
  return Promise.all(seriesDays.map(fetchBooking));
}

test('a 20-day series is paid in one checkout and refunds exactly a cancelled day', async ({
  page,
}) => {
  const { driver } = await chooseWorkdays(page);
  await page.getByRole('button', { name: /^Continue to payment · 4,000/ }).click();
  await chooseCheckoutOutcome(page, 'Complete payment');
  await expect(page.getByRole('heading', { name: 'Parking pass' })).toBeVisible();

  // The first day is on the screen, so the second button is the third day.
  await page
    .getByRole('button', { name: /, Paid$/ })
    .nth(1)
    .click();
  await expect(page.getByRole('heading', { name: 'Parking pass' })).toHaveCount(1);
  await page.getByRole('button', { name: 'Cancel this day' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await expect(page.getByText('You cancelled this booking')).toBeVisible();

  const outcomes = (await fetchSeriesDays(driver, 'upcoming')).map(({ status, refunds }) => [
    status,
    refunds.map(({ amount }) => amount),
  ]);
  expect(outcomes).toEqual(
    Array(20)
      .fill(['paid', []])
      .with(2, ['cancelled', [200_00]])
  );
});

test('cancelling the remaining days refunds each day that was not left out', async ({ page }) => {
  const { driver } = await chooseWorkdays(page);
  await page
    .getByRole('button', { name: /, Free$/ })
    .nth(1)
    .click();
  await page.getByRole('button', { name: /^Continue to payment · 3,800/ }).click();
  await chooseCheckoutOutcome(page, 'Complete payment');
  await page.getByRole('button', { name: 'Cancel the remaining days' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Your refund\s*3,800\s₽/);

  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(page.getByText('You cancelled this booking')).toBeVisible();
  const refunds = (await fetchSeriesDays(driver, 'past')).flatMap((day) => day.refunds);
  expect(refunds.map(({ amount }) => amount)).toEqual(Array(19).fill(200_00));
});

test('the owner accepts a series with one answer', async ({ page, browser }) => {
  const { owner } = await chooseWorkdays(page, { instantBooking: false });
  await page.getByRole('button', { name: /^Send request · 4,000/ }).click();
  await expect(page.getByText('Waiting for the owner')).toBeVisible();
  const ownerPage = await browser.newPage();
  await openApp(ownerPage, owner, '/my-spaces');
  await ownerPage.getByRole('button', { name: /1 request/ }).click();
  await expect(ownerPage.getByText('20 days · Mon–Fri')).toBeVisible();

  await ownerPage.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('button', { name: /^Pay 4,000/ })).toBeVisible();
});
