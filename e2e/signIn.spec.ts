import { expect, test } from '@playwright/test';

import { callApi, createAccount, getLatestCode } from './support/api';
import { openApp } from './support/app';
import { generatePhone, getCodeInput, requestCode } from './support/signIn';

test('a new user enters a phone, the code and a name, and reaches the map', async ({ page }) => {
  const phone = generatePhone();
  await page.goto('/');

  await requestCode(page, phone);
  await getCodeInput(page).fill(await getLatestCode(phone));
  await page.getByLabel('Name', { exact: true }).fill('Anna');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('an existing user reaches the map without a name prompt', async ({ page }) => {
  const { user } = await createAccount();
  await page.goto('/');

  await requestCode(page, user.phone.replace('+7', '8 '));
  await getCodeInput(page).fill(await getLatestCode(user.phone));

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('five wrong codes lock the input and delay the resend', async ({ page }) => {
  const phone = generatePhone();
  await page.goto('/');
  await requestCode(page, phone);
  const wrongCode = (await getLatestCode(phone)) === '000000' ? '111111' : '000000';

  for (const message of [/4 attempts/, /3 attempts/, /2 attempts/, /1 attempt/, /Too many/]) {
    await getCodeInput(page).pressSequentially(wrongCode);
    await expect(page.getByRole('alert')).toHaveText(message);
  }

  await expect(getCodeInput(page)).not.toBeEditable();
  await expect(page.getByText('Send a new code in')).toBeVisible();
  await expect(callApi('POST', '/auth/code', { body: { phone } })).rejects.toThrow(
    'resend_too_soon'
  );
});

test('revoking the session signs an open app out and says so', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, '/profile');
  await page.getByRole('button', { name: 'Add a vehicle' }).waitFor();

  await callApi('POST', '/auth/sign-out', { account });

  await expect(page.getByText('You were signed out. Please sign in again.')).toBeVisible();
});
