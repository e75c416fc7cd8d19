import { expect } from '@playwright/test';

import { API_URL, callApi, getLatestCode } from './api';

export const CONSOLE_URL = `${API_URL}/staff`;

/** Return a page in its own browser context, signed in to the console as a new moderator. */
export async function openConsole(browser) {
  const { phone, password } = await callApi('POST', '/dev/moderators');
  const context = await browser.newContext({ viewport: { width: 1440, height: 900 } });
  const page = await context.newPage();
  await page.goto(`${CONSOLE_URL}/`);
  await page.getByLabel('Phone number').fill(phone);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Get code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  await page.getByLabel('Code from the SMS').fill(await getLatestCode(phone));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  return page;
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
