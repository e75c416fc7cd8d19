import { expect, test } from '@playwright/test';

import { API_URL, createAccount, getLatestCode } from './support/api';
import { openApp } from './support/app';
import { createOwnedSpace } from './support/bookings';
import { getCodeInput, requestCode } from './support/signIn';

test('a space with a heart is in the favourites after a restart', async ({ page }) => {
  const { space } = await createOwnedSpace();
  await openApp(page, await createAccount(), `/spaces/${space.id}`);
  const savedResponse = page.waitForResponse(`${API_URL}/me/favourites/${space.id}`);

  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await savedResponse;
  await page.goto('/');
  await page.getByRole('button', { name: 'Favourites' }).click();

  await expect(page.getByRole('button', { name: space.title })).toBeVisible();
});

test('a shared link opens a public page that leads to the app', async ({ page }) => {
  const { space } = await createOwnedSpace();
  await openApp(page, await createAccount(), `/spaces/${space.id}`);
  const sharedText = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });

  await page.getByRole('button', { name: 'Share' }).click();
  await page.goto((await sharedText).split('\n').at(-1));

  await expect(page.getByRole('heading', { name: space.title })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in Dvorik' })).toHaveAttribute(
    'href',
    `dvorik://spaces/${space.id}`
  );
});

test('a link opened while signed out resumes after sign-in', async ({ page }) => {
  const [{ user }, { space }] = await Promise.all([createAccount(), createOwnedSpace()]);
  await page.goto(`/spaces/${space.id}`);

  await requestCode(page, user.phone);
  await getCodeInput(page).fill(await getLatestCode(user.phone));

  await expect(page.getByRole('heading', { name: space.title })).toBeVisible();
});
