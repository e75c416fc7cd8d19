import { expect, test } from '@playwright/test';

import { callApi, createAccount } from './support/api';
import { openApp } from './support/app';

let account;

test.beforeEach(async ({ page }) => {
  account = await createAccount({ name: 'Anna' });
  await callApi('POST', '/me/vehicles', { account, body: { plate: 'М317ТО799', label: 'Lada' } });
  await openApp(page, account, '/profile');
});

function fetchProfile() {
  return callApi('GET', '/me', { account });
}

test('a changed name appears in the profile', async ({ page }) => {
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByLabel('Name', { exact: true }).fill('Maria');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Maria')).toBeVisible();
});

test('a photo from the gallery becomes the avatar', async ({ page }) => {
  await page.getByRole('button', { name: 'Edit profile' }).click();
  const fileChooser = page.waitForEvent('filechooser');

  await page.getByRole('button', { name: 'Gallery' }).click();
  await (await fileChooser).setFiles('assets/icon.png');

  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  expect((await fetchProfile()).avatarUrl).toContain('/avatar/');
});

test('a plate typed in Latin letters is saved as a Russian plate', async ({ page }) => {
  await page.getByRole('button', { name: 'Add a vehicle' }).click();

  await page.getByLabel('Licence plate').fill('a 482 km 797');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('img', { name: 'Plate А482КМ797' })).toBeVisible();
});

test('a removed vehicle leaves the list', async ({ page }) => {
  await page.getByRole('button', { name: 'Lada' }).click();

  await page.getByRole('button', { name: 'Remove vehicle' }).click();
  await page.getByLabel('Remove М317ТО799?').getByRole('button', { name: 'Yes, remove' }).click();

  await expect(page.getByText('Lada')).toBeHidden();
});

test('the chosen language survives a restart and reaches the server', async ({ page }) => {
  await page.getByRole('button', { name: 'Language' }).click();

  await page.getByRole('radio', { name: 'Русский' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Профиль' })).toBeVisible();
  await expect.poll(async () => (await fetchProfile()).language).toBe('ru');
});

test('signing out revokes the token', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Get code' })).toBeVisible();
  await expect(fetchProfile()).rejects.toThrow('invalid_token');
});
