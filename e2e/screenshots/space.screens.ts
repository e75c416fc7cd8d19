import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { callApi, createAccount } from '../support/api';
import { openApp } from '../support/app';
import { arrangeBooking, createOwnedSpace, payBooking } from '../support/bookings';

import { captureScreen } from './support/captureScreen';
import { getButton } from './support/controls';
import { EXTREME_FIELDS, findReviewedSpace } from './support/samples';
import { failRequests, holdRequests, overrideFields, removeStubs } from './support/stubs';

const IRREGULAR_WEEK = [
  { weekday: 0, from: '08:30', to: '13:30' },
  { weekday: 0, from: '18:00', to: '00:00' },
  { weekday: 1, from: '20:00', to: '08:00' },
  { weekday: 4, from: '00:00', to: '00:00' },
];

async function scrollToMap(page) {
  await getButton(page, /^Map of/).scrollIntoViewIfNeeded();
  await page.getByTestId('map').last().waitFor();
}

test('a space with its photos and reviews', async ({ page, context }) => {
  const account = await createAccount();
  const space = await findReviewedSpace(account);
  await openApp(page, account, `/spaces/${space.id}`);
  await page
    .getByRole('img', { name: /^Rated/ })
    .first()
    .waitFor();
  await captureScreen(page, 'details');

  await scrollToMap(page);
  await captureScreen(page, 'location', { isScrollable: true });

  await getButton(page, /^Photo 1 of/).click();
  await captureScreen(page, 'photo-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, /^See all/).click();
  await page.getByLabel(/^5 stars: /).waitFor();
  await captureScreen(page, 'reviews');

  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await getButton(page, 'Connect to book').waitFor();
  await captureScreen(page, 'offline');
});

test('long texts and large prices', async ({ page }) => {
  const { space } = await createOwnedSpace();
  await overrideFields(page, `/spaces/${space.id}`, (body) => ({
    ...EXTREME_FIELDS,
    maxHeightCm: 215,
    lengthCm: 550,
    widthCm: 265,
    timeZone: 'Europe/Moscow',
    availability: IRREGULAR_WEEK,
    owner: { ...body.owner, name: 'Константин Александрович Преображенский' },
  }));
  await openApp(page, await createAccount(), `/spaces/${space.id}`);
  await scrollToMap(page);
  await getButton(page, /^Photo 1 of/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-texts', { isScrollable: true });
});

test('a space that does not load', async ({ page }) => {
  const spacePath = `/spaces/${randomUUID()}`;
  await failRequests(page, spacePath);
  await openApp(page, await createAccount(), spacePath);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'error');

  await removeStubs(page);
  await getButton(page, 'Try again').click();
  await getButton(page, 'Find another space').waitFor();
  await captureScreen(page, 'unlisted');

  await holdRequests(page, spacePath);
  await page.reload();
  await page.getByRole('progressbar').last().waitFor();
  await captureScreen(page, 'loading-from-link');
});

test('reviews that do not load', async ({ page }) => {
  const account = await createAccount();
  const space = await findReviewedSpace(account);
  await failRequests(page, `/spaces/${space.id}/reviews`);
  await openApp(page, account, `/spaces/${space.id}`);
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'latest-reviews-error');

  await getButton(page, /^See all/).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'reviews-error');
});

test('favourites that do not load', async ({ page }) => {
  await failRequests(page, '/me/favourites');
  await openApp(page, await createAccount());
  await getButton(page, /^Favourites/).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'favourites-error');
});

test('favourites and a searched period', async ({ page }) => {
  const account = await createAccount();
  const { space } = await createOwnedSpace({ title: 'Garage by the river' });
  const reviewedSpace = await findReviewedSpace(account);
  await openApp(page, account);
  await getButton(page, 'Any time').click();
  await getButton(page, /^Show \d+ spaces?$/).click();
  await getButton(page, 'Favourites').click();
  await page.getByText('No favourites yet').waitFor();
  await captureScreen(page, 'favourites-empty');

  for (const { id } of [space, reviewedSpace]) {
    await callApi('PUT', `/me/favourites/${id}`, { account });
  }
  // The app reloads the list only when its copy is stale.
  await page.clock.setSystemTime(Date.now() + 60_000);
  await getButton(page, 'Find parking').click();
  await getButton(page, 'Favourites').click();
  await getButton(page, space.title).waitFor();
  await captureScreen(page, 'favourites');

  await holdRequests(page, `/spaces/${reviewedSpace.id}`);
  await getButton(page, reviewedSpace.title).click();
  await captureScreen(page, 'loading');

  await removeStubs(page);
  await getButton(page, 'Back').click();
  await getButton(page, space.title).click();
  await page.getByText(/ total$/).waitFor();
  await captureScreen(page, 'searched-period');
});

test('writing a review', async ({ page }) => {
  const { driver, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  await callApi('POST', `/dev/bookings/${booking.id}/end`);
  await openApp(page, driver, `/bookings/${booking.id}`);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment (optional)').fill('The gate opened first time.');
  await captureScreen(page, 'review-form');

  await getButton(page, 'Publish review').click();
  await page.getByRole('heading', { name: 'Your review' }).waitFor();
  await captureScreen(page, 'own-review');
});
