import { test } from '@playwright/test';

import { createAccount } from '../support/api';
import { openApp } from '../support/app';

import { captureScreen } from './support/captureScreen';
import { failRequests, stubResponses } from './support/stubs';

test('a crash', async ({ page }) => {
  // A null thread makes the list throw.
  await stubResponses(page, '/threads', { results: [null], nextCursor: null });
  await openApp(page, await createAccount(), '/chats');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});

test('the offline banner', async ({ page, context }) => {
  await openApp(page, await createAccount({ name: 'Anna' }), '/profile');
  await page.getByRole('button', { name: 'Add a vehicle' }).waitFor();

  await context.setOffline(true);
  await page.getByText('You’re offline.').waitFor();
  await captureScreen(page, 'offline-banner');
});

test.describe('in Russian', () => {
  // A toast keeps the language in which it appeared.
  test.use({ locale: 'ru-RU' });

  test('a failed write', async ({ page }) => {
    await failRequests(page, '/support/thread');
    await openApp(page, await createAccount(), '/chats');

    await page.getByRole('button', { name: 'Помощь' }).click();
    await page.getByRole('button', { name: 'Повторить' }).waitFor();
    await captureScreen(page, 'retry-toast');
  });
});
