import { test } from '@playwright/test';

import { createAccount } from '../support/api';
import { openApp } from '../support/app';

import { captureScreen } from './support/captureScreen';
import { getButton, goBack, waitForText } from './support/controls';
import { createBusyOwner } from './support/samples';
import { holdRequests, overrideFields, refuseRequests, removeStubs } from './support/stubs';

const REJECT_REASON = 'Скан договора размыт. Загрузите копию, на которой читается адрес.';
const REVISION = {
  address: 'проспект Бауыржана Момышулы, 12/1',
  pricePerHour: 9_500_00,
  pricePerDay: 99_000_00,
  rejectReason: '',
};

async function selectDay(page, day) {
  const button = getButton(page, new RegExp(`^${day.format('ddd D MMM')}`));
  if ((await button.count()) === 0) {
    await getButton(page, 'Next month').click();
  }
  await button.click();
}

test('my spaces without content', async ({ page }) => {
  const failHeldRequests = await holdRequests(page, '/me/spaces');
  await openApp(page, await createAccount(), '/my-spaces');
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'spaces-loading');

  failHeldRequests();
  await waitForText(page, 'Couldn’t load your spaces');
  await captureScreen(page, 'spaces-error');

  await removeStubs(page);
  await getButton(page, 'Try again').click();
  await waitForText(page, 'Add your first space');
  await captureScreen(page, 'spaces-empty');
});

test('my spaces and an opened space', async ({ page }) => {
  const { owner, spaces } = await createBusyOwner();
  const revision = { ...REVISION, status: 'pending' };
  await overrideFields(page, '/me/spaces', ({ results: [garage, bay, yard] }) => ({
    results: [
      garage,
      { ...bay, revision },
      { ...yard, status: 'rejected', rejectReason: REJECT_REASON },
      { ...yard, id: 'paused', status: 'paused' },
    ],
  }));
  await overrideFields(page, '/owner/earnings/month', ({ dailyAmounts }) => ({
    amount: 127_260_00,
    bookingCount: 22,
    dailyAmounts: dailyAmounts.map((_, index) => (index * 7) % 5),
  }));
  await overrideFields(page, `/me/spaces/${spaces[1].id}`, () => ({ revision }));
  await openApp(page, owner, '/my-spaces');
  await waitForText(page, '2 requests waiting');
  await captureScreen(page, 'spaces', { isScrollable: true });

  await getButton(page, /Отапливаемое/).click();
  await waitForText(page, 'New terms, in review');
  await captureScreen(page, 'space', { isScrollable: true });

  await page.getByRole('switch').last().click();
  await waitForText(page, '2 bookings stay in place');
  await captureScreen(page, 'pause');

  await getButton(page, 'Close').click();
  await getButton(page, 'Remove space').click();
  await waitForText(page, 'It can’t be removed yet');
  await captureScreen(page, 'removal-blocked');

  await getButton(page, 'Close').click();
  await goBack(page);
  await getButton(page, /^Rejected/).click();
  await waitForText(page, 'Price and address');
  await getButton(page, 'Remove space').click();
  await captureScreen(page, 'removal');
});

test('requests and the calendar', async ({ page, context }) => {
  const { owner, request, tomorrow } = await createBusyOwner();
  await openApp(page, owner, '/my-spaces');
  await getButton(page, /requests waiting/).click();
  await getButton(page, 'Accept').waitFor();
  await captureScreen(page, 'requests');

  await selectDay(page, tomorrow);
  await captureScreen(page, 'calendar', { isScrollable: true });

  await refuseRequests(page, `/bookings/${request.id}/accept`, {
    code: 'time_unavailable',
    details: request,
  });
  await getButton(page, 'Accept').click();
  await waitForText(page, /^Time unavailable/);
  await context.setOffline(true);
  await captureScreen(page, 'requests-refused-offline');

  await context.setOffline(false);
  await getButton(page, 'Decline').click();
  await getButton(page, 'Decline request').click();
  await waitForText(page, 'Tell the driver why.');
  await captureScreen(page, 'decline');
});

test('closed dates', async ({ page }) => {
  const { owner, spaces, tomorrow } = await createBusyOwner();
  await openApp(page, owner, `/my-spaces/${spaces[2].id}`);
  await getButton(page, 'Closed dates').click();
  await getButton(page, 'Close 1 day').waitFor();
  await selectDay(page, tomorrow);
  await selectDay(page, tomorrow.clone().add(4, 'days'));
  await waitForText(page, '1 booking stays in place');
  await captureScreen(page, 'closed-dates', { isScrollable: true });

  await getButton(page, 'Close 5 days').click();
  await waitForText(page, 'Dates closed');
  await getButton(page, 'Requests and calendar').click();
  await waitForText(page, 'No requests waiting');
  await selectDay(page, tomorrow.clone().add(1, 'day'));
  await page.getByText('Dates closed').waitFor({ state: 'hidden' });
  await captureScreen(page, 'calendar-closed');
});

test('requests that fail to load', async ({ page }) => {
  const { owner } = await createBusyOwner();
  const failHeldRequests = await holdRequests(page, /\/owner\/(requests|bookings)(\?|$)/);
  await openApp(page, owner, '/my-spaces');
  await getButton(page, /requests waiting/).click();
  await captureScreen(page, 'requests-loading');

  failHeldRequests();
  await waitForText(page, 'Couldn’t load your requests');
  await captureScreen(page, 'requests-error');
});

test('a booking of the owner’s space', async ({ page }) => {
  const { owner, request, paidBookings } = await createBusyOwner();
  await openApp(page, owner, `/bookings/${request.id}`);
  await waitForText(page, 'Waiting for your answer');
  await captureScreen(page, 'booking-requested', { isScrollable: true });

  await page.goto(`/bookings/${paidBookings[0].id}`);
  await waitForText(page, 'The driver is coming');
  await captureScreen(page, 'booking-paid');

  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'The entrance is blocked').click();
  await captureScreen(page, 'booking-cancellation');

  await getButton(page, 'Yes, cancel').click();
  await page.getByText('You cancelled this booking').scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-cancelled');
});
