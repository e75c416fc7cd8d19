import { expect } from '@playwright/test';

import { callApi } from './support/api';
import {
  CONSOLE_URL,
  openPendingListing,
  submitCredentials,
  consoleTest as test,
} from './support/staff';

/** Press `keys` in turn, and wait for the page that the last one opens. */
async function navigateByKeys(consolePage, ...keys) {
  const loadEvent = consolePage.waitForEvent('load');
  for (const key of keys) {
    await consolePage.keyboard.press(key);
  }
  await loadEvent;
}

test('the code field has the focus after the password step', async ({ page }) => {
  await submitCredentials(page, await callApi('POST', '/dev/moderators'));

  await expect(page.getByLabel('Code from the SMS')).toBeFocused();
});

test('the keyboard steps through a queue and returns to the row', async ({ consolePage }) => {
  await consolePage.goto(`${CONSOLE_URL}/queues/listings`);

  await navigateByKeys(consolePage, 'KeyJ', 'KeyJ', 'Enter');
  await navigateByKeys(consolePage, 'KeyJ');
  await navigateByKeys(consolePage, 'KeyU');

  await expect(consolePage.getByRole('table').getByRole('link').nth(2)).toBeFocused();
});

test('a listing is approved with the keyboard', async ({ consolePage }) => {
  await openPendingListing(consolePage);

  await navigateByKeys(consolePage, 'KeyA', 'Enter');

  await expect(consolePage.getByRole('status')).toContainText('Listing approved');
});

test('a listing is rejected with the keyboard', async ({ consolePage }) => {
  await openPendingListing(consolePage);

  await navigateByKeys(consolePage, 'KeyR', 'Space', 'Enter');

  await expect(consolePage.getByRole('status')).toContainText('Listing rejected');
});

test('a refused form gives the focus to its invalid field', async ({ consolePage }) => {
  await openPendingListing(consolePage);

  await consolePage.getByRole('button', { name: 'Reject' }).click();

  await expect(consolePage.getByLabel('Your own words')).toBeFocused();
});

test('the second click of a double click submits no form', async ({ consolePage }) => {
  await openPendingListing(consolePage);
  const button = consolePage.getByRole('button', { name: 'Approve' });

  const isDefaultActionRun = await button.evaluate((element) =>
    element.dispatchEvent(new MouseEvent('click', { bubbles: true, cancelable: true, detail: 2 }))
  );

  expect(isDefaultActionRun).toBe(false);
});

test('shortcuts stay off after a reload', async ({ consolePage }) => {
  await consolePage.getByRole('button', { name: 'Keyboard shortcuts' }).click();
  await consolePage.getByLabel('Use single-key shortcuts').uncheck();

  await consolePage.reload();
  await consolePage.keyboard.press('Slash');

  await expect(consolePage.getByRole('searchbox')).not.toBeFocused();
});
