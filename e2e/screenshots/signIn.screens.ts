import { expect, test } from '@playwright/test';

import { createAccount, getLatestCode } from '../support/api';
import { openApp } from '../support/app';
import { generatePhone, getCodeInput, requestCode } from '../support/signIn';

import { captureScreen } from './support/captureScreen';
import { refuseRequests } from './support/stubs';

const ATTEMPT_COUNT = 5;

async function enterWrongCode(page, correctCode) {
  await getCodeInput(page).fill('');
  await getCodeInput(page).fill(correctCode === '481907' ? '481908' : '481907');
  await page.getByRole('alert').waitFor();
}

test('signing in', async ({ page }) => {
  const phone = generatePhone();
  await page.goto('/');
  await page.getByRole('button', { name: 'Get code' }).waitFor();
  await captureScreen(page, 'phone', { isScrollable: true });

  await page.getByLabel('Phone number', { exact: true }).fill('900 55');
  await page.getByRole('button', { name: 'Get code' }).click();
  await captureScreen(page, 'phone-invalid');

  await requestCode(page, phone);
  await captureScreen(page, 'code');

  await getCodeInput(page).fill(await getLatestCode(phone));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Enter your name.').waitFor();
  await captureScreen(page, 'name-missing');
});

test('entering wrong codes', async ({ page }) => {
  const phone = generatePhone();
  await page.goto('/');
  await requestCode(page, phone);
  const correctCode = await getLatestCode(phone);

  await enterWrongCode(page, correctCode);
  await captureScreen(page, 'code-wrong');

  for (let attempt = 2; attempt <= ATTEMPT_COUNT; attempt += 1) {
    await enterWrongCode(page, correctCode);
  }
  await expect(page.getByRole('alert')).toContainText('Too many wrong attempts');
  await captureScreen(page, 'code-locked');
});

test('being signed out', async ({ page, context }) => {
  const details = { contact: 'support@dvorik.example' };
  await refuseRequests(page, '/me', { status: 401, code: 'account_suspended', details });
  await openApp(page, await createAccount(), '/profile');
  await page.getByText('Your account is suspended').waitFor();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Connect to continue' }).waitFor();
  await captureScreen(page, 'suspended-and-offline', { isScrollable: true });
});
