import { expect, test } from '@playwright/test';

import { callApi, createAccount } from './support/api';
import { openApp } from './support/app';
import {
  expectMapCenter,
  findPin,
  isSelectedPinAt,
  moveMapTo,
  openSpaceFromMap,
  tapPin,
  waitForPin,
} from './support/map';

async function createSpace(fields = {}) {
  const owner = await createAccount();
  return callApi('POST', '/dev/spaces', { body: { ownerId: owner.user.id, ...fields } });
}

test('without location, the map opens on the default city and an address recentres it', async ({
  page,
}) => {
  const account = await createAccount();
  const { defaultCity } = await callApi('GET', '/config');
  const { results } = await callApi('GET', '/places?q=kenesary 40', { account });
  await openApp(page, account);
  await expect(page.getByText('Search an address')).toBeVisible();
  await expectMapCenter(page, defaultCity);

  await page.getByRole('button', { name: 'Enter address' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('kenesary 40');
  await page.getByRole('button', { name: results[0].label }).first().click();

  await expectMapCenter(page, results[0]);
  await expect(page.getByText('Search an address')).toBeHidden();
});

test('with location, the map opens on the user', async ({ page, context }) => {
  const position = { lat: 51.16, lon: 71.44 };
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: position.lat, longitude: position.lon });

  await openApp(page, await createAccount());

  await expectMapCenter(page, position);
});

test('a pin shows a mini card with the total for the period', async ({ page }) => {
  const space = await createSpace({ title: 'Bay with a mini card' });
  await openApp(page, await createAccount());
  await page.getByRole('button', { name: 'Any time' }).click();
  await page.getByRole('button', { name: '3 h', exact: true }).click();
  await page.getByRole('button', { name: /^Show \d+ spaces?$/ }).click();

  await tapPin(page, space);

  await expect(page.getByRole('button', { name: space.title })).toContainText('300 ₽ for 3 h');
});

test('the selected pin stands above its space', async ({ page }) => {
  const space = await createSpace({ title: 'Bay under a pin' });
  await openApp(page, await createAccount());

  await tapPin(page, space);

  await expect.poll(() => isSelectedPinAt(page, space, -45)).toBe(true);
});

test('the mini card opens the space', async ({ page }) => {
  const space = await createSpace({ title: 'Bay to open' });
  await openApp(page, await createAccount());

  await openSpaceFromMap(page, space);

  await expect(page.getByRole('heading', { name: space.title })).toBeVisible();
});

test('a filter removes the pins that do not match', async ({ page }) => {
  const garage = await createSpace({ type: 'garage' });
  const openBay = await createSpace({ type: 'open', lat: garage.lat + 0.0003, lon: garage.lon });
  await openApp(page, await createAccount());
  await moveMapTo(page, garage);
  await waitForPin(page, openBay);

  await page.getByRole('button', { name: 'Covered' }).click();

  await expect.poll(() => findPin(page, openBay)).toBeNull();
  await waitForPin(page, garage);
});

test('the filter sheet keeps its main button in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, await createAccount());

  await page.getByRole('button', { name: 'Filters' }).click();

  await expect(page.getByRole('button', { name: /^Show \d+ spaces?$/ })).toBeInViewport({
    ratio: 1,
  });
});

test('the list shows the spaces in view', async ({ page }) => {
  const space = await createSpace({ title: 'Bay in the list' });
  await openApp(page, await createAccount());
  await moveMapTo(page, space);

  await page.getByRole('button', { name: /^List/ }).click();

  await expect(page.getByRole('button', { name: space.title })).toBeVisible();
});

test('the zoom buttons change the area that the list covers', async ({ page }) => {
  const space = await createSpace();
  const distantSpace = await createSpace({
    title: 'Bay out of view',
    lat: space.lat + 0.001,
    lon: space.lon,
  });
  await openApp(page, await createAccount());
  await moveMapTo(page, space);

  await page.getByRole('button', { name: 'Zoom out' }).click();
  await page.getByRole('button', { name: /^List/ }).click();

  await expect(page.getByRole('button', { name: distantSpace.title })).toBeVisible();
});

test('the arrow of the photo viewer shows the next photo', async ({ page }) => {
  const space = await createSpace();
  await openApp(page, await createAccount(), `/spaces/${space.id}`);
  await page.getByRole('button', { name: /^Photo 1 of/ }).click();

  await page.getByRole('button', { name: 'Next photo' }).click();

  await expect(page.getByRole('img', { name: /^Photo 2 of/ })).toBeInViewport({ ratio: 0.9 });
});

test('offline, the pins turn grey and booking is disabled', async ({ page, context }) => {
  const space = await createSpace();
  await openApp(page, await createAccount());
  await tapPin(page, space);

  await context.setOffline(true);

  await expect(page.getByRole('button', { name: 'Connect to book' })).toBeDisabled();
  await expect.poll(() => findPin(page, space)).toMatchObject({ image: 'pin-offline' });
});
