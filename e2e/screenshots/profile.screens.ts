import { test } from '@playwright/test';

import { callApi, createAccount } from '../support/api';
import { openApp } from '../support/app';
import { arrangeBooking, payBooking } from '../support/bookings';
import { getCodeInput } from '../support/signIn';

import { captureScreen } from './support/captureScreen';
import { getButton } from './support/controls';
import { LONG_NAME } from './support/samples';
import { failRequests } from './support/stubs';

async function captureSheet(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
}

test('the profile and its sheets', async ({ page }) => {
  const account = await createAccount({ name: 'Anna' });
  await callApi('POST', '/me/vehicles', {
    account,
    body: { plate: 'А482КМ797', label: 'Kia Rio' },
  });
  await openApp(page, account, '/profile');
  await page.getByText('Kia Rio').waitFor();
  await captureScreen(page, 'profile', { isScrollable: true });

  await captureSheet(page, 'Language', 'language');
  await captureSheet(page, 'Appearance', 'appearance');
  await captureSheet(page, 'Terms and privacy', 'terms');
  await captureSheet(page, 'Sign out', 'sign-out');
});

test('editing the profile', async ({ page }) => {
  await openApp(page, await createAccount({ name: LONG_NAME }), '/profile');
  await page.getByText(LONG_NAME).waitFor();
  await captureScreen(page, 'long-name');

  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'edit', { isScrollable: true });

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await captureScreen(page, 'edit-with-photo');

  await page.getByLabel('Name', { exact: true }).fill('Sasha');
  await captureSheet(page, 'Back', 'discard');
});

test('blocked users', async ({ page }) => {
  const account = await createAccount();
  for (const name of [LONG_NAME, 'Denis']) {
    const { user } = await createAccount({ name });
    await callApi('POST', '/me/blocks', { account, body: { userId: user.id } });
  }
  await openApp(page, account, '/profile');
  await getButton(page, 'Blocked users').click();
  await page.getByText('Denis').waitFor();
  await captureScreen(page, 'blocked-users');

  await getButton(page, 'Unblock Denis').click();
  await page.getByText('Denis').waitFor({ state: 'hidden' });
  await getButton(page, 'Unblock').click();
  await page.getByText('No blocked users').waitFor();
  await captureScreen(page, 'blocked-users-empty');
});

test('deleting the account', async ({ page }) => {
  await openApp(page, await createAccount(), '/profile');
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').waitFor();
  await captureScreen(page, 'deletion', { isScrollable: true });

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Get code').click();
  await getCodeInput(page).waitFor();
  await captureScreen(page, 'deletion-code');
});

test('a deletion that a paid booking blocks', async ({ page }) => {
  const { driver, owner, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  await openApp(page, owner, '/profile');
  await getButton(page, 'Delete account').click();
  await page.getByRole('button', { name: 'View booking' }).waitFor();
  await captureScreen(page, 'deletion-blocked', { isScrollable: true });
});

test('the profile without the server', async ({ page, context }) => {
  await failRequests(page, '/me');
  await failRequests(page, '/me/vehicles');
  await openApp(page, await createAccount(), '/profile');
  await page.getByText('Couldn’t load your profile.').waitFor();
  await captureScreen(page, 'load-error');

  await context.setOffline(true);
  await page.getByText('You’re offline.').waitFor();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'offline');
});
