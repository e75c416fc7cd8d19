import { expect, test } from '@playwright/test';

import { callApi } from './support/api';
import { openApp } from './support/app';
import { bookSpace } from './support/bookings';
import { createConversation, getMessageField } from './support/chat';
import { createReviewedSpace } from './support/reviews';

async function blockFromMenu(page, menuName) {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('button', { name: 'Block user' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('User blocked')).toBeVisible();
}

test('a user blocked in chat can neither write nor book', async ({ page, browser }) => {
  const { driver, owner, space, threadPath } = await createConversation();
  const ownerPage = await browser.newPage();
  await Promise.all([openApp(page, driver, threadPath), openApp(ownerPage, owner, threadPath)]);
  await expect(getMessageField(page)).toBeVisible();

  await blockFromMenu(ownerPage, 'Chat options');
  await ownerPage.close();

  await expect(page.getByText('This user has blocked you')).toBeVisible();
  await expect(getMessageField(page)).toBeHidden();
  await expect(bookSpace(driver, space)).rejects.toThrow('user_blocked');
});

test('unblocking in the thread allows writing again', async ({ page }) => {
  const { driver, owner, threadPath } = await createConversation();
  await callApi('POST', '/me/blocks', { account: driver, body: { userId: owner.user.id } });
  await openApp(page, driver, threadPath);

  await page.getByRole('button', { name: 'Unblock Maxim' }).click();

  await expect(getMessageField(page)).toBeVisible();
});

test("a review's author is blocked from the review and unblocked in Profile", async ({ page }) => {
  const { owner, space } = await createReviewedSpace({ authorName: 'Marina' });
  await openApp(page, owner, `/spaces/${space.id}`);
  await blockFromMenu(page, 'Review options');

  await page.goto('/profile');
  await page.getByRole('button', { name: 'Blocked users' }).click();
  await page.getByRole('button', { name: 'Unblock Marina' }).click();

  await expect(page.getByRole('heading', { name: 'No blocked users' })).toBeVisible();
});
