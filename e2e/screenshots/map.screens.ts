import { test } from '@playwright/test';

import { createAccount } from '../support/api';
import { openApp } from '../support/app';
import { moveMapTo, tapPin } from '../support/map';

import { captureScreen } from './support/captureScreen';
import { EXTREME_FIELDS, findReviewedSpace } from './support/samples';
import { failRequests, holdRequests, overrideFields, removeStubs } from './support/stubs';

const RETRY_LABEL = /Retry|Try again|Повторить|Попробовать/;

function getFirstButton(page, name) {
  return page.getByRole('button', { name }).first();
}

async function openMapNearSpace(page, context) {
  const account = await createAccount();
  const space = await findReviewedSpace(account);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: space.lat + 0.0003, longitude: space.lon + 0.0002 });
  await openApp(page, account);
  await getFirstButton(page, /^List · /).waitFor();
  return space;
}

test('first launch, filters and empty areas', async ({ page }) => {
  await openApp(page, await createAccount());
  await getFirstButton(page, /^List · /).waitFor();
  await captureScreen(page, 'location-denied');

  await moveMapTo(page, { lat: 52.52, lon: 13.4 });
  await getFirstButton(page, 'Show where to park').waitFor();
  await captureScreen(page, 'outside-the-city');

  await getFirstButton(page, 'List').click();
  await page.getByRole('heading', { name: 'No spaces here yet' }).waitFor();
  await captureScreen(page, 'results-empty');
  await getFirstButton(page, 'Show where to park').click();
  await getFirstButton(page, 'Nearest').waitFor();
  await getFirstButton(page, 'Show map').click();

  await getFirstButton(page, 'Any time').click();
  await getFirstButton(page, /^Show \d+ spaces?$/).waitFor();
  await captureScreen(page, 'period-filter');
  await getFirstButton(page, /^Show \d+ spaces?$/).click();

  await getFirstButton(page, 'Price').click();
  await getFirstButton(page, /^150/).click();
  await captureScreen(page, 'price-filter');
  await getFirstButton(page, /^Show \d+ spaces?$/).click();

  await getFirstButton(page, /^Filters/).click();
  await page.getByLabel('Maximum price per hour').fill('1');
  await page.getByLabel('Vehicle height').fill('205');
  await captureScreen(page, 'filters', { isScrollable: true });

  await getFirstButton(page, 'No spaces match').click();
  await captureScreen(page, 'no-matches');
});

test('results and the mini card', async ({ page, context }) => {
  const space = await openMapNearSpace(page, context);
  await captureScreen(page, 'pins');

  await holdRequests(page, '/spaces/search');
  await getFirstButton(page, /^List/).click();
  await captureScreen(page, 'results-loading');

  await overrideFields(page, '/spaces/search', ({ results: [first, second, ...others] }) => ({
    results: [first, { ...second, ...EXTREME_FIELDS, total: 5_999_970_00 }, ...others],
  }));
  await getFirstButton(page, 'Any time').click();
  await getFirstButton(page, /^Show \d+ spaces?$/).click();
  await getFirstButton(page, 'Nearest').waitFor();
  await captureScreen(page, 'results');

  await getFirstButton(page, 'Nearest').click();
  await captureScreen(page, 'sort-order');
  await page.getByRole('radio', { name: 'Cheapest' }).click();
  await getFirstButton(page, 'Show map').click();

  await removeStubs(page);
  await page.getByRole('button', { name: /\d\d:\d\d/ }).click();
  await getFirstButton(page, 'Reset').click();
  await tapPin(page, space);
  await getFirstButton(page, space.title).waitFor();
  await captureScreen(page, 'mini-card');

  await context.setOffline(true);
  await getFirstButton(page, 'Connect to book').waitFor();
  await captureScreen(page, 'offline');
});

test('failed requests', async ({ page, context }) => {
  const space = await openMapNearSpace(page, context);
  await failRequests(page, '/spaces');
  await getFirstButton(page, 'Zoom in').click();
  await captureScreen(page, 'pins-error', { readyLocator: getFirstButton(page, RETRY_LABEL) });

  await removeStubs(page);
  await failRequests(page, '/spaces/search');
  await getFirstButton(page, /^List/).click();
  await captureScreen(page, 'results-error', { readyLocator: getFirstButton(page, RETRY_LABEL) });
  await getFirstButton(page, 'Show map').click();

  await removeStubs(page);
  await failRequests(page, `/spaces/${space.id}/card`);
  await tapPin(page, space);
  await page.getByText('Couldn’t load this space').waitFor();
  await captureScreen(page, 'mini-card-error');

  await overrideFields(page, `/spaces/${space.id}/card`, () => EXTREME_FIELDS);
  await getFirstButton(page, 'Retry').click();
  await getFirstButton(page, EXTREME_FIELDS.title).waitFor();
  await captureScreen(page, 'mini-card-long');
});

test('address search', async ({ page, context }) => {
  await openApp(page, await createAccount());
  await getFirstButton(page, 'Where to park?').click();
  await captureScreen(page, 'address-hint');

  const field = page.getByRole('textbox', { name: 'Address' });
  await field.fill('zzzzqq');
  await page.getByText('No such address found').waitFor();
  await captureScreen(page, 'address-not-found');

  await field.fill('кенесары');
  await getFirstButton(page, /Кенесары/).waitFor();
  await captureScreen(page, 'address-suggestions');

  await getFirstButton(page, /Кенесары/).click();
  await field.waitFor({ state: 'hidden' });
  await getFirstButton(page, /Кенесары/).click();
  await page.getByText('Recent searches').waitFor();
  await captureScreen(page, 'address-recent');

  await context.setOffline(true);
  await field.fill('абая');
  await page.getByText('Connect to search for an address.').waitFor();
  await captureScreen(page, 'address-offline');
});
