import { expect, test } from '@playwright/test';

import { API_URL, callApi, getLatestCode } from './api';
import { createOwnedSpace } from './bookings';

export const CONSOLE_URL = `${API_URL}/staff`;

/** The fields are found by their names, which are the same in either language. */
export async function submitCredentials(page, { phone, password }) {
  await page.goto(`${CONSOLE_URL}/sign-in`);
  await page.locator('[name="phone"]').fill(phone);
  await page.locator('[name="password"]').fill(password);
  await page.locator('main [type="submit"]').click();
}

/** Return a page in its own browser context, signed in to the console as `moderator` or a new one. */
export async function openConsole(browser, moderator?) {
  const credentials = moderator ?? (await callApi('POST', '/dev/moderators'));
  const context = await browser.newContext({ viewport: { width: 1440, height: 900 } });
  const page = await context.newPage();
  await submitCredentials(page, credentials);
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  await page.getByLabel('Code from the SMS').fill(await getLatestCode(credentials.phone));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  return page;
}

export const consoleTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  moderator: async ({}, provide) => provide(await callApi('POST', '/dev/moderators')),
  consolePage: async ({ browser, moderator }, provide) => {
    const consolePage = await openConsole(browser, moderator);
    await provide(consolePage);
    await consolePage.context().close();
  },
});

export async function openPendingListing(consolePage) {
  const { space } = await createOwnedSpace({ status: 'pending' });
  await consolePage.goto(`${CONSOLE_URL}/spaces/${space.id}`);
}

export async function openOwnListing(consolePage, moderator) {
  const { space } = await createOwnedSpace({ ownerId: moderator.id, status: 'pending' });
  await consolePage.goto(`${CONSOLE_URL}/spaces/${space.id}`);
}

/** Open the refusal of an approval that exceeds the moderator's write limit. */
export async function openRateLimitPage(consolePage, moderator) {
  await openPendingListing(consolePage);
  await callApi('POST', `/dev/users/${moderator.id}/exhaust-write-limit`);
  const loadEvent = consolePage.waitForEvent('load');
  await consolePage.locator('#approve_listing [type="submit"]').click();
  await loadEvent;
}

export async function approveListing(consolePage, spaceId) {
  await consolePage.goto(`${CONSOLE_URL}/spaces/${spaceId}`);
  await consolePage.getByRole('button', { name: 'Approve' }).click();
  await expect(consolePage.getByRole('status')).toContainText('Listing approved');
}

export async function rejectListing(consolePage, spaceId, reason) {
  await consolePage.goto(`${CONSOLE_URL}/spaces/${spaceId}`);
  await consolePage.getByLabel('Your own words').fill(reason);
  await consolePage.getByRole('button', { name: 'Reject' }).click();
  await expect(consolePage.getByRole('status')).toContainText('Listing rejected');
}

/** Approve the pending change to the price, address or documents of a published space. */
export async function approveRevision(consolePage, spaceId) {
  await consolePage.goto(`${CONSOLE_URL}/spaces/${spaceId}`);
  await consolePage.getByRole('link', { name: 'Changed terms are waiting for review' }).click();
  await consolePage.getByRole('button', { name: 'Approve' }).click();
  await expect(consolePage.getByRole('status')).toContainText('New terms approved');
}
