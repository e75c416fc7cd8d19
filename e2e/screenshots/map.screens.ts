import { test } from '@playwright/test';

import { createAccount } from '../support/api';
import { openApp } from '../support/app';
import { moveMapTo, tapPin } from '../support/map';

import { captureScreen } from './support/captureScreen';
import {
  EXTREME_FIELDS,
  failRequests,
  findReviewedSpace,
  restoreResponses,
  transformResponses,
  withholdResponses,
} from './support/searchSamples';

function getButton(page, name) {
  return page.getByRole('button', { name }).first();
}

async function openMapNearSpace(page, context) {
  const account = await createAccount();
  const space = await findReviewedSpace(account);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: space.lat + 0.0003, longitude: space.lon + 0.0002 });
  await openApp(page, account);
  await getButton(page, /^List · /).waitFor();
  return space;
}

test('first launch, filters and empty areas', async ({ page }) => {
  await openApp(page, await createAccount());
  await getButton(page, /^List · /).waitFor();
  await captureScreen(page, 'location-denied');

  await moveMapTo(page, { lat: 52.52, lon: 13.4 });
  await getButton(page, /^Go to/).waitFor();
  await captureScreen(page, 'outside-the-city');

  await getButton(page, 'List').click();
  await page.getByRole('heading', { name: 'No spaces here yet' }).waitFor();
  await captureScreen(page, 'results-empty');
  await getButton(page, /^Go to/).click();
  await getButton(page, 'Nearest').waitFor();
  await getButton(page, 'Show map').click();

  await getButton(page, 'Any time').click();
  await getButton(page, /^Show \d+ spaces?$/).waitFor();
  await captureScreen(page, 'period-filter');
  await getButton(page, /^Show \d+ spaces?$/).click();

  await getButton(page, /^Filters/).click();
  await page.getByLabel('Maximum price per hour').fill('1');
  await page.getByLabel('Vehicle height').fill('205');
  await captureScreen(page, 'filters', { isScrollable: true });

  await getButton(page, 'No spaces match').click();
  await captureScreen(page, 'no-matches');
});

test('results and the mini card', async ({ page, context }) => {
  const space = await openMapNearSpace(page, context);
  await captureScreen(page, 'pins');

  await withholdResponses(page, '/spaces/search');
  await getButton(page, /^List/).click();
  await captureScreen(page, 'results-loading');

  await transformResponses(page, '/spaces/search', ({ results: [first, second, ...others] }) => ({
    results: [first, { ...second, ...EXTREME_FIELDS, total: 5_999_970_00 }, ...others],
  }));
  await getButton(page, 'Any time').click();
  await getButton(page, /^Show \d+ spaces?$/).click();
  await getButton(page, 'Nearest').waitFor();
  await captureScreen(page, 'results');

  await getButton(page, 'Nearest').click();
  await captureScreen(page, 'sort-order');
  await page.getByRole('radio', { name: 'Cheapest' }).click();
  await getButton(page, 'Show map').click();

  await restoreResponses(page);
  await page.getByRole('button', { name: /\d\d:\d\d/ }).click();
  await getButton(page, 'Reset').click();
  await tapPin(page, space);
  await getButton(page, space.title).waitFor();
  await captureScreen(page, 'mini-card');

  await context.setOffline(true);
  await getButton(page, 'Connect to book').waitFor();
  await captureScreen(page, 'offline');
});

test('failed requests', async ({ page, context }) => {
  const space = await openMapNearSpace(page, context);
  await failRequests(page, '/spaces');
  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'pins-error');

  await failRequests(page, `/spaces/${space.id}/card`);
  await getButton(page, 'Retry').click();
  await tapPin(page, space);
  await page.getByText('Couldn’t load this space').waitFor();
  await captureScreen(page, 'mini-card-error');

  await transformResponses(page, `/spaces/${space.id}/card`, (card) => ({
    ...card,
    ...EXTREME_FIELDS,
  }));
  await getButton(page, 'Retry').click();
  await getButton(page, EXTREME_FIELDS.title).waitFor();
  await captureScreen(page, 'mini-card-long');
});

test('address search', async ({ page, context }) => {
  await openApp(page, await createAccount());
  await getButton(page, 'Where to park?').click();
  await captureScreen(page, 'address-hint');

  const field = page.getByRole('textbox', { name: 'Address' });
  await field.fill('zzzzqq');
  await page.getByText('No such address found').waitFor();
  await captureScreen(page, 'address-not-found');

  await field.fill('кенесары');
  await getButton(page, /Кенесары/).waitFor();
  await captureScreen(page, 'address-suggestions');

  await getButton(page, /Кенесары/).click();
  await field.waitFor({ state: 'hidden' });
  await getButton(page, /Кенесары/).click();
  await page.getByText('Recent searches').waitFor();
  await captureScreen(page, 'address-recent');

  await context.setOffline(true);
  await field.fill('абая');
  await page.getByText('Connect to search for an address.').waitFor();
  await captureScreen(page, 'address-offline');
});
