import { test } from '@playwright/test';

import { callApi } from '../support/api';
import { openApp } from '../support/app';
import { buildLocalTime, createDriver } from '../support/bookingForm';
import {
  arrangeBooking,
  chooseCheckoutOutcome,
  createOwnedSpace,
  payBooking,
} from '../support/bookings';

import { captureScreen } from './support/captureScreen';
import { getButton, goBack, waitForText } from './support/controls';
import { bookHours, createLongSpace } from './support/samples';
import { holdRequests } from './support/stubs';

test('the list without bookings', async ({ page }) => {
  const failHeldRequests = await holdRequests(page, /^\/bookings\?group=past/);
  await openApp(page, await createDriver(), '/bookings');
  await waitForText(page, 'No bookings yet');
  await captureScreen(page, 'list-empty');

  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'list-loading');

  failHeldRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'list-failed');
});

test('the list and the statuses', async ({ page }) => {
  const driver = await createDriver();
  const instant = await createOwnedSpace({ title: 'Courtyard by Chistye Prudy' });
  const manual = await createLongSpace({ instantBooking: false });
  const unpaid = await bookHours(driver, instant.space, buildLocalTime(10), 3);
  const request = await bookHours(driver, manual.space, buildLocalTime(33), 26, {
    note: 'I will arrive late.',
  });
  const paid = await bookHours(driver, instant.space, buildLocalTime(130), 2);
  await payBooking(driver, paid);
  await openApp(page, driver, '/bookings');
  await waitForText(page, 'Pay within');
  await captureScreen(page, 'list', { isScrollable: true });

  await getButton(page, /^Requested/).click();
  await waitForText(page, 'Waiting for the owner');
  await captureScreen(page, 'requested', { isScrollable: true });

  const body = { reason: 'The car park is closed for repairs that day.' };
  await callApi('POST', `/bookings/${request.id}/decline`, { account: manual.owner, body });
  await waitForText(page, 'Free spaces nearby');
  await captureScreen(page, 'declined', { isScrollable: true });

  await goBack(page);
  await getButton(page, /^Awaiting payment/).click();
  await waitForText(page, 'Your space is on hold');
  await callApi('POST', `/dev/bookings/${unpaid.id}/expire`);
  await waitForText(page, 'Time to pay ran out');
  await captureScreen(page, 'expired');

  await goBack(page);
  await getButton(page, /^Paid/).click();
  await getButton(page, 'Cancel booking').click();
  await captureScreen(page, 'cancellation');

  await getButton(page, 'Yes, cancel').click();
  await waitForText(page, 'You cancelled this booking');
  await captureScreen(page, 'cancelled', { isScrollable: true });

  await goBack(page);
  await page.getByRole('tab', { name: 'Past' }).click();
  await waitForText(page, 'Declined');
  await captureScreen(page, 'list-past');
});

test('payment', async ({ page }) => {
  const { driver, booking } = await arrangeBooking();
  await openApp(page, driver, `/bookings/${booking.id}`);
  await waitForText(page, 'Your space is on hold');
  await captureScreen(page, 'awaiting-payment', { isScrollable: true });

  await getButton(page, 'Pay 200').click();
  await chooseCheckoutOutcome(page, 'Decline the card');
  await waitForText(page, 'The payment didn’t go through');
  await captureScreen(page, 'payment-failed');

  await getButton(page, 'Pay 200').click();
  await chooseCheckoutOutcome(page, 'Leave the payment pending');
  await waitForText(page, 'Checking payment');
  await captureScreen(page, 'checking-payment');

  await payBooking(driver, booking);
  await callApi('POST', `/dev/bookings/${booking.id}/end`);
  await getButton(page, 'Book again').waitFor();
  await captureScreen(page, 'completed', { isScrollable: true });
});

test('a payment that the bank does not confirm', async ({ page }) => {
  const { driver, booking } = await arrangeBooking();
  await payBooking(driver, booking, 'pending');
  await page.clock.install();
  await openApp(page, driver, `/payment-return?booking=${booking.id}`);
  await waitForText(page, 'Checking payment');
  await page.clock.fastForward('02:01');
  await waitForText(page, 'hasn’t confirmed a payment yet');
  await captureScreen(page, 'payment-unconfirmed');
});
