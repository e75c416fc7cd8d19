import { expect, test } from '@playwright/test';

import { createAccount } from './support/api';
import { openApp } from './support/app';
import { createConversation, sendMessage } from './support/chat';
import { createReviewedSpace } from './support/reviews';

async function sendReport(page) {
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}

async function reportReview(page) {
  await page.getByRole('button', { name: 'Review options' }).click();
  await page.getByRole('button', { name: 'Report review' }).click();
  await sendReport(page);
}

test('a review is reported once, and a second report is refused', async ({ page }) => {
  const { space } = await createReviewedSpace();
  await openApp(page, await createAccount(), `/spaces/${space.id}`);

  await reportReview(page);
  await expect(page.getByText('Report sent')).toBeVisible();
  await reportReview(page);

  await expect(page.getByText('You’ve already reported this.')).toBeVisible();
});

test('a long press reports a message', async ({ page, browser }) => {
  const { driver, owner, threadPath } = await createConversation();
  const ownerPage = await browser.newPage();
  await openApp(ownerPage, owner, threadPath);
  await sendMessage(ownerPage, 'Pay me in cash.');
  await ownerPage.close();
  await openApp(page, driver, threadPath);

  await page.getByText('Pay me in cash.').hover();
  await page.mouse.down();
  await page.getByRole('dialog', { name: 'Message options' }).waitFor();
  await page.mouse.up();
  await page.getByRole('button', { name: 'Report message' }).click();
  await sendReport(page);

  await expect(page.getByText('Report sent')).toBeVisible();
});

test('the comment and its button stay in view when a keyboard shortens the sheet', async ({
  page,
}) => {
  const { driver, threadPath } = await createConversation();
  await openApp(page, driver, threadPath);
  await page.getByRole('button', { name: 'Report chat' }).click();
  await page.getByLabel('Comment (optional)').click();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(page.getByRole('button', { name: 'Send report' })).toBeInViewport({ ratio: 1 });
});

test('markup in a name and in a review is shown as text', async ({ page }) => {
  const authorName = '<b>Eve</b> & co';
  const text = '<img src=x onerror=alert(1)> {{name}} $t(common.back)';
  const { owner, space } = await createReviewedSpace({ authorName, text });

  await openApp(page, owner, `/spaces/${space.id}`);
  await expect(page.getByText(text)).toBeVisible();
  await page.getByRole('button', { name: 'Review options' }).click();
  await page.getByRole('button', { name: 'Block user' }).click();

  await expect(page.getByRole('heading', { name: `Block ${authorName}?` })).toBeVisible();
});
