import { test } from '@playwright/test';

import { callApi, createAccount } from '../support/api';
import { openApp } from '../support/app';
import {
  buildLocalTime,
  choosePeriod,
  createDriver,
  openBookingForm,
} from '../support/bookingForm';
import { createOwnedSpace, payBooking } from '../support/bookings';

import { captureScreen } from './support/captureScreen';
import { getButton, goBack, waitForText } from './support/controls';
import { bookHours, createLongSpace } from './support/samples';
import {
  failRequests,
  holdRequests,
  overrideFields,
  refuseRequests,
  removeStubs,
} from './support/stubs';

test('choosing a period', async ({ page }) => {
  const { space } = await createOwnedSpace({ pricePerDay: 1000_00 });
  const [driver, otherDriver] = await Promise.all([createAccount(), createAccount()]);
  const vehicle = { plate: 'A482KM797', label: 'Volkswagen Transporter' };
  await callApi('POST', '/me/vehicles', { account: driver, body: vehicle });
  await payBooking(otherDriver, await bookHours(otherDriver, space, buildLocalTime(15), 4));
  await openBookingForm(page, driver, space);
  await choosePeriod(page, 10, 13);
  await waitForText(page, 'Free cancellation until');
  await captureScreen(page, 'form', { isScrollable: true });

  await getButton(page, 'List the free times').click();
  await captureScreen(page, 'free-times');
  await getButton(page, 'Close').click();

  await getButton(page, '9 h').click();
  await waitForText(page, 'Free spaces nearby');
  await captureScreen(page, 'conflict', { isScrollable: true });

  await choosePeriod(page, 20, 43);
  await waitForText(page, /^Stay until/);
  await captureScreen(page, 'full-day-offer', { isScrollable: true });

  await getButton(page, 'Change').click();
  await captureScreen(page, 'vehicle-choice');
});

test('a first request', async ({ page }) => {
  const { space } = await createLongSpace({ instantBooking: false });
  await openBookingForm(page, await createAccount(), space);
  await waitForText(page, 'Total');
  await captureScreen(page, 'request', { isScrollable: true });

  await getButton(page, 'Add your vehicle').click();
  await getButton(page, 'Save').click();
  await waitForText(page, 'Enter the plate.');
  await captureScreen(page, 'vehicle-form');

  await page.getByPlaceholder('А 123 ВС 777').fill('WW1234567MMW');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add a note for the owner').click();
  await page.getByLabel('Note for the owner').fill('I will arrive ten minutes late.');
  const refusal = { code: 'too_many_open_requests', details: { limit: 10 } };
  await refuseRequests(page, '/bookings', refusal);
  await getButton(page, 'Send request').click();
  await waitForText(page, '10 open requests');
  await captureScreen(page, 'refusal', { isScrollable: true });

  await goBack(page);
  await captureScreen(page, 'discard');
});

test('the form without the server', async ({ page, context }) => {
  const { space } = await createOwnedSpace();
  await openApp(page, await createDriver(), `/spaces/${space.id}`);
  const failHeldRequests = await holdRequests(page, `/spaces/${space.id}/availability`);
  const quotePath = `/spaces/${space.id}/quote`;
  await failRequests(page, quotePath);
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await captureScreen(page, 'loading');

  failHeldRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'load-failed');

  await removeStubs(page);
  await failRequests(page, quotePath);
  await getButton(page, 'Try again').click();
  await waitForText(page, 'Couldn’t get the price.');
  await context.setOffline(true);
  await captureScreen(page, 'offline');
});

test('a vehicle that is too tall', async ({ page }) => {
  const { space } = await createOwnedSpace();
  await overrideFields(page, `/spaces/${space.id}`, () => ({ maxHeightCm: 210 }));
  const driver = await createAccount();
  const vehicle = { plate: 'A482KM797', label: 'Ford Transit', heightCm: 260 };
  await callApi('POST', '/me/vehicles', { account: driver, body: vehicle });
  await openBookingForm(page, driver, space);
  await waitForText(page, 'Total');
  await waitForText(page, 'Your vehicle may not fit');
  await captureScreen(page, 'height-warning', { isScrollable: true });
});
