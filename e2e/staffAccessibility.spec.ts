import { expect } from '@playwright/test';

import { callApi } from './support/api';
import { arrangeConsoleUrls } from './support/consolePages';
import {
  applyLanguage,
  findAccessibilityViolations,
  measureHorizontalOverflow,
} from './support/serverPages';
import {
  openOwnListing,
  openPendingListing,
  openRateLimitPage,
  submitCredentials,
  consoleTest as test,
} from './support/staff';

const SMALL_PHONE = { width: 320, height: 568 };

test('no page has an accessibility violation', async ({ consolePage }) => {
  test.slow();

  for (const [name, url] of Object.entries(await arrangeConsoleUrls(consolePage))) {
    await consolePage.goto(url);
    expect.soft(await findAccessibilityViolations(consolePage), name).toEqual([]);
  }
});

test('neither sign-in step has an accessibility violation', async ({ page }) => {
  const credentials = await callApi('POST', '/dev/moderators');

  await submitCredentials(page, { ...credentials, password: 'wrong' });
  await page.getByRole('alert').waitFor();
  expect.soft(await findAccessibilityViolations(page), 'password').toEqual([]);

  await submitCredentials(page, credentials);
  await page.getByLabel('Code from the SMS').waitFor();
  expect.soft(await findAccessibilityViolations(page), 'code').toEqual([]);
});

test('the list of shortcuts has no accessibility violation', async ({ consolePage }) => {
  await consolePage.keyboard.press('Shift+Slash');

  await expect(consolePage.getByRole('heading', { name: 'Keyboard shortcuts' })).toBeVisible();
  expect(await findAccessibilityViolations(consolePage)).toEqual([]);
});

test('the notice on an own listing has no accessibility violation', async ({
  consolePage,
  moderator,
}) => {
  await openOwnListing(consolePage, moderator);

  await expect(consolePage.getByText('You are involved in this')).toBeVisible();
  expect(await findAccessibilityViolations(consolePage)).toEqual([]);
});

test('the rate limit page has no accessibility violation', async ({ consolePage, moderator }) => {
  await openRateLimitPage(consolePage, moderator);

  await expect(consolePage.getByText('Too many attempts')).toBeVisible();
  expect(await findAccessibilityViolations(consolePage)).toEqual([]);
});

test('no page scrolls sideways on a small phone in Russian', async ({ consolePage }) => {
  await consolePage.setViewportSize(SMALL_PHONE);
  await applyLanguage(consolePage, 'ru');

  for (const [name, url] of Object.entries(await arrangeConsoleUrls(consolePage))) {
    await consolePage.goto(url);
    expect.soft(await measureHorizontalOverflow(consolePage), name).toBe(0);
  }
});

test('the menu of a phone opens a queue', async ({ consolePage }) => {
  await consolePage.setViewportSize(SMALL_PHONE);

  await consolePage.getByRole('button', { name: 'Menu' }).click();
  await consolePage.getByRole('navigation').getByRole('link', { name: 'Payouts' }).click();

  await expect(consolePage.getByRole('heading', { level: 1 })).toHaveText('Payouts');
});

test('a phone shows the link to a PDF without its frame', async ({ consolePage }) => {
  await consolePage.setViewportSize(SMALL_PHONE);

  await openPendingListing(consolePage);

  await expect(consolePage.getByRole('link', { name: /\.pdf$/ })).toBeVisible();
  await expect(consolePage.locator('iframe')).toBeHidden();
});
