import { test } from '@playwright/test';

import { API_URL, callApi } from '../support/api';
import { openApp } from '../support/app';
import { buildLocalTime, createDriver } from '../support/bookingForm';
import { arrangeBooking, chooseCheckoutOutcome, payBooking } from '../support/bookings';
import { buildPhotoFile, chooseFiles } from '../support/listing';

import { captureScreen } from './support/captureScreen';
import { getButton, goBack, waitForText } from './support/controls';
import { bookHours, createLongSpace } from './support/samples';
import { refuseRequests, stubResponses } from './support/stubs';

test('the pass and its extension', async ({ page }) => {
  const [driver, { space }] = await Promise.all([createDriver(), createLongSpace()]);
  const booking = await bookHours(driver, space, buildLocalTime(9), 3, { plate: 'WW1234567MMW' });
  await payBooking(driver, booking);
  await openApp(page, driver, `/bookings/${booking.id}`);
  await getButton(page, 'Open dispute').waitFor();
  await captureScreen(page, 'pass', { isScrollable: true });

  await getButton(page, 'Extend').click();
  await waitForText(page, 'Free cancellation until');
  await getButton(page, /^Continue to payment ·/).waitFor();
  await captureScreen(page, 'extension', { isScrollable: true });

  await getButton(page, 'Continue to payment').click();
  await chooseCheckoutOutcome(page, 'Complete payment');
  await getButton(page, 'Original booking').click();
  await getButton(page, /^Extension/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pass-extended');

  const { combinedEnd } = await callApi('GET', `/bookings/${booking.id}`, { account: driver });
  await bookHours(await createDriver(), space, new Date(combinedEnd), 1);
  await getButton(page, /Extend$/).click();
  await waitForText(page, 'No time to add');
  await captureScreen(page, 'extension-unavailable');
});

test('a driver who cannot park', async ({ page, context }) => {
  const { driver, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  await callApi('POST', `/dev/bookings/${booking.id}/start`);
  await openApp(page, driver, `/bookings/${booking.id}`);
  await getButton(page, 'Open dispute').waitFor();
  await captureScreen(page, 'pass-active');

  await getButton(page, 'Open dispute').click();
  await getButton(page, 'Send to Support').click();
  await waitForText(page, 'Choose a reason.');
  await captureScreen(page, 'dispute-form', { isScrollable: true });

  await goBack(page);
  await getButton(page, 'I can’t park').click();
  await captureScreen(page, 'cannot-park', { isScrollable: true });

  await chooseFiles(page, 'From gallery', [await buildPhotoFile('bay.jpg')]);
  await waitForText(page, 'Uploaded');
  await getButton(page, 'Get urgent help').click();
  await waitForText(page, 'Marked urgent');
  await captureScreen(page, 'dispute-open');

  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.goto(`/bookings/${booking.id}`);
  await waitForText(page, 'pass saved on your phone');
  await context.setOffline(true);
  await captureScreen(page, 'pass-offline', { isScrollable: true });
});

test('a resolved dispute', async ({ page }) => {
  const { driver, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  const disputesPath = `/bookings/${booking.id}/disputes`;
  const body = {
    reason: 'notAsDescribed',
    text: 'The bay is too narrow for a saloon.',
    photoIds: [],
  };
  const dispute = await callApi('POST', disputesPath, { account: driver, body });
  const decision = {
    status: 'resolved',
    resolution: 'The listing was wrong.',
    refundAmount: 200_00,
  };
  await stubResponses(page, disputesPath, {
    disputes: [{ ...dispute, ...decision }],
    canOpen: false,
  });
  await openApp(page, driver, `/bookings/${booking.id}`);
  await getButton(page, 'Read the chat').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dispute-resolved');
});

test('a parked driver without notifications, then suspended', async ({ page }) => {
  const { driver, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  await callApi('POST', `/dev/bookings/${booking.id}/start`);
  await page.addInitScript(() => localStorage.setItem('preview.notificationPermission', 'blocked'));
  await openApp(page, driver, `/bookings/${booking.id}`);
  await waitForText(page, 'Notifications are off');
  await getButton(page, 'Open dispute').waitFor();
  await captureScreen(page, 'notifications-blocked', { isScrollable: true });

  const details = { contact: 'support@dvorik.example' };
  await refuseRequests(page, '/me', { status: 401, code: 'account_suspended', details });
  await page.goto('/profile');
  await getButton(page, 'Parking pass for').waitFor();
  await captureScreen(page, 'suspended', { isScrollable: true });

  await getButton(page, 'Parking pass for').click();
  await waitForText(page, 'How to get in');
  await captureScreen(page, 'pass-suspended');
});
