import { test } from '@playwright/test';

import { createAccount } from '../support/api';
import {
  buildLocalTime,
  choosePeriod,
  createDriver,
  openBookingForm,
} from '../support/bookingForm';
import { chooseCheckoutOutcome, createOwnedSpace, payBooking } from '../support/bookings';

import { captureScreen } from './support/captureScreen';
import { getButton, goBack, waitForText } from './support/controls';
import { bookHours } from './support/samples';

test('parking every weekday', async ({ page }) => {
  const [driver, otherDriver, { space }] = await Promise.all([
    createDriver(),
    createAccount(),
    createOwnedSpace({ title: 'Courtyard by Chistye Prudy' }),
  ]);
  const mondayHour = (8 - buildLocalTime(0).isoWeekday()) * 24;
  await payBooking(
    otherDriver,
    await bookHours(otherDriver, space, buildLocalTime(mondayHour + 60), 2)
  );
  await openBookingForm(page, driver, space);
  await choosePeriod(page, mondayHour + 9, mondayHour + 18);
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await getButton(page, /, Free$/).click();
  await waitForText(page, 'Total for 18 days');
  await captureScreen(page, 'repeat', { isScrollable: true });

  await bookHours(otherDriver, space, buildLocalTime(mondayHour + 84), 2);
  await getButton(page, 'Continue to payment').click();
  await waitForText(page, 'is no longer free');
  await captureScreen(page, 'day-taken');

  await getButton(page, 'Continue to payment').click();
  await chooseCheckoutOutcome(page, 'Decline the card');
  await waitForText(page, 'The payment didn’t go through');
  await captureScreen(page, 'unpaid', { isScrollable: true });

  await getButton(page, 'Pay 15,300').click();
  await chooseCheckoutOutcome(page, 'Complete payment');
  await getButton(page, 'Cancel the remaining days').scrollIntoViewIfNeeded();
  await captureScreen(page, 'paid', { isScrollable: true });

  await getButton(page, 'Cancel the remaining days').click();
  await captureScreen(page, 'cancel-remaining-days');

  await getButton(page, 'Keep booking').click();
  await goBack(page);
  await goBack(page);
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await waitForText(page, '17 days');
  await captureScreen(page, 'list');
});
