import { expect, test } from '@playwright/test';

import { callApi, createAccount, getLatestCode } from './support/api';
import { openApp } from './support/app';
import { arrangeBooking, payBooking } from './support/bookings';
import { verifyPhoneOnWeb } from './support/publicPages';
import { getCodeInput, requestCode } from './support/signIn';

const DELETED_NOTICE = 'Your account has been deleted';

test('after deletion in the app, the phone gets an empty account', async ({ page }) => {
  const account = await createAccount({ name: 'Anna' });
  const { phone } = account.user;
  await callApi('POST', '/me/vehicles', { account, body: { plate: 'A482KM797', label: 'Kia' } });
  await openApp(page, account, '/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('delete ');
  await page.getByRole('button', { name: 'Get code' }).click();
  await getCodeInput(page).waitFor();
  await getCodeInput(page).fill(await getLatestCode(phone));
  await expect(page.getByText(DELETED_NOTICE)).toBeVisible();

  await requestCode(page, phone);
  await getCodeInput(page).fill(await getLatestCode(phone));
  await page.getByRole('textbox', { name: /name/i }).fill('Vera');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Vera')).toBeVisible();
  await expect(page.getByText('Add a vehicle')).toBeVisible();
  await expect(page.getByText('Kia')).toBeHidden();
});

test('deletion on the web signs the app out', async ({ page, browser }) => {
  const account = await createAccount({ name: 'Anna' });
  await openApp(page, account, '/profile');
  await expect(page.getByText('Anna')).toBeVisible();
  const webPage = await browser.newPage();

  await verifyPhoneOnWeb(webPage, account.user.phone);
  await webPage.getByRole('button', { name: 'Delete account' }).click();

  await expect(webPage.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(page.getByText(DELETED_NOTICE)).toBeVisible();
  await webPage.close();
});

test('a paid booking blocks deletion in the app and is one tap away', async ({ page }) => {
  const { driver, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  await openApp(page, driver, '/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'View booking' }).click();

  await expect(page.getByRole('heading', { name: 'Parking pass' })).toBeVisible();
});

test.describe('in Russian', () => {
  test.use({ locale: 'ru-RU' });

  test('the confirmation word is Russian', async ({ page }) => {
    await openApp(page, await createAccount(), '/profile');
    await page.getByRole('button', { name: 'Удалить аккаунт' }).click();

    await page.getByLabel('Для подтверждения введите УДАЛИТЬ').fill('Удалить');

    await expect(page.getByRole('button', { name: 'Получить код' })).toBeEnabled();
  });
});
