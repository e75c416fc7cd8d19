import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { callApi, getLatestCode } from './support/api';
import { openApp } from './support/app';
import { createOwnedSpace } from './support/bookings';
import { getCodeInput } from './support/signIn';
import { CONSOLE_URL, openConsole } from './support/staff';

async function addPayoutAccount(page, owner) {
  await page.getByRole('button', { name: 'Add a payout account' }).click();
  await page.getByLabel('Recipient’s full name').fill('Петрова Анна');
  await page.getByLabel('Bank’s BIC').fill('044 525 974');
  await page.getByLabel('Account number').fill('40817 810 0 0000 0012345');
  await page.getByRole('button', { name: 'Confirm by SMS' }).click();
  await getCodeInput(page).waitFor();
  await getCodeInput(page).fill(await getLatestCode(owner.user.phone));
  await expect(page.getByText('•••• 2345 · Петрова Анна')).toBeVisible();
}

async function recordPayout(browser, owner) {
  const consolePage = await openConsole(browser);
  await consolePage.goto(`${CONSOLE_URL}/queues/payouts`);
  await consolePage.locator(`a[href$="${owner.user.id}"]`).click();
  await consolePage.getByLabel('Amount transferred, ₽').fill('200');
  await consolePage.getByLabel('Payment order number').fill('1042');
  await consolePage.getByRole('button', { name: 'Record payout' }).click();
  await expect(consolePage.getByRole('status')).toContainText('Payout recorded');
}

test('an owner adds a payout account, is paid out and exports the earnings', async ({
  page,
  browser,
}) => {
  const { owner, space } = await createOwnedSpace({ title: 'Двор у парка' });
  await callApi('POST', `/dev/spaces/${space.id}/due-bookings`);
  await openApp(page, owner, '/my-spaces');

  await page.getByRole('button', { name: /Earned in/ }).click();
  await addPayoutAccount(page, owner);
  await recordPayout(browser, owner);
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export for Excel (CSV)' }).click();
  const download = await downloadEvent;
  await page.getByRole('button', { name: /Paid out/ }).click();

  await expect(page.getByText('Bank transfer 1042')).toBeVisible();
  expect(await readFile(await download.path(), 'utf16le')).toMatch(/Двор у парка.*"200"\t"0"/);
});
