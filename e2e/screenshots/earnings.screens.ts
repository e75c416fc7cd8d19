import { test } from '@playwright/test';
import moment from 'moment';

import { openApp } from '../support/app';
import { createOwnedSpace } from '../support/bookings';
import { getCodeInput } from '../support/signIn';

import { captureScreen } from './support/captureScreen';
import { getButton, goBack, waitForText } from './support/controls';
import { EXTREME_FIELDS } from './support/samples';
import { holdRequests, overrideFields, removeStubs } from './support/stubs';

function buildMonthTotal(monthsAgo) {
  const month = moment().subtract(monthsAgo, 'months').format('YYYY-MM');
  return { month, amount: 1_274_260_50 / 5 ** monthsAgo, bookingCount: 21 + 2 * monthsAgo };
}

async function serveLargeEarnings(page) {
  await overrideFields(page, '/owner/earnings', () => ({
    balance: { due: 248_500_50, upcoming: 31_200_00, disputed: 4_400_00, paidOut: 1_950_000_00 },
    months: [0, 1, 2].map(buildMonthTotal),
  }));
  await overrideFields(page, '/owner/earnings/month', ({ dailyAmounts }) => ({
    ...buildMonthTotal(0),
    dailyAmounts: dailyAmounts.map((_, index) => ((index * 7) % 5) * 21_000_00),
    spaces: [
      { spaceId: '1', title: EXTREME_FIELDS.title, amount: 1_100_000_50, bookingCount: 16 },
      { spaceId: '2', title: 'Тёплый гараж', amount: 174_260_00, bookingCount: 5 },
    ],
  }));
  await overrideFields(page, '/owner/payouts', () => ({
    results: [1_200_000_00, 750_000_00].map((amount, index) => ({
      id: String(index),
      amount,
      createdAt: moment().subtract(index, 'months').toISOString(),
      transferReference: `2027-00104${index}`,
    })),
  }));
}

test('earnings without content', async ({ page }) => {
  const failHeldRequests = await holdRequests(page, '/owner/earnings');
  await openApp(page, (await createOwnedSpace()).owner, '/earnings');
  await page.getByRole('progressbar').last().waitFor();
  await captureScreen(page, 'loading');

  failHeldRequests();
  await waitForText(page, 'Couldn’t load your earnings');
  await captureScreen(page, 'error');

  await removeStubs(page);
  await getButton(page, 'Try again').click();
  await waitForText(page, 'Due to you');
  await captureScreen(page, 'empty');

  await getButton(page, /^Paid out/).click();
  await waitForText(page, 'No payouts yet');
  await captureScreen(page, 'payouts-empty');
});

test('large earnings and the payout account', async ({ page }) => {
  await serveLargeEarnings(page);
  await openApp(page, (await createOwnedSpace()).owner, '/earnings');
  await waitForText(page, 'Тёплый гараж');
  await captureScreen(page, 'earnings', { isScrollable: true });

  await getButton(page, /^Paid out/).click();
  await waitForText(page, /Bank transfer/);
  await captureScreen(page, 'payouts');

  await goBack(page);
  await getButton(page, 'Add a payout account').click();
  await page.getByLabel('Recipient’s full name').fill('Петрова Анна');
  await page.getByLabel('Bank’s BIC').fill('044525974');
  await page.getByLabel('Account number').fill('2200 1234 5678 9010');
  await getButton(page, 'Confirm by SMS').click();
  await waitForText(page, 'This looks like a card number');
  await captureScreen(page, 'account-invalid');

  await page.getByLabel('Account number').fill('40817 810 0 0000 0012345');
  await getButton(page, 'Confirm by SMS').click();
  await getCodeInput(page).waitFor();
  await captureScreen(page, 'account-code');
});
