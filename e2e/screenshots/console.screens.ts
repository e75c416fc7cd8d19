import { callApi, createAccount } from '../support/api';
import { createOwnedSpace } from '../support/bookings';
import { arrangeConsoleUrls } from '../support/consolePages';
import {
  CONSOLE_URL,
  openOwnListing,
  openPendingListing,
  openRateLimitPage,
  submitCredentials,
  consoleTest as test,
} from '../support/staff';

import { captureServerPage } from './support/captureServerPage';
import { DESKTOP, PHONE, SMALL_PHONE } from './support/variants';

const PAGE_SIZE = 25;

function captureConsolePage(page, name, openPage, options = {}) {
  const viewports = [DESKTOP, PHONE, SMALL_PHONE];
  return captureServerPage(page, name, openPage, { viewports, ...options });
}

/** Submit the form of `action`, whose ID is the same in either language. */
async function submitAction(page, action) {
  const loadEvent = page.waitForEvent('load');
  await page.locator(`#${action} [type="submit"]`).click();
  await loadEvent;
}

test('signing in', async ({ page }) => {
  const credentials = await callApi('POST', '/dev/moderators');

  await captureConsolePage(page, 'sign-in', () => page.goto(`${CONSOLE_URL}/sign-in`));
  await captureConsolePage(page, 'sign-in-wrong-password', async () => {
    await submitCredentials(page, { ...credentials, password: 'wrong' });
    await page.getByRole('alert').waitFor();
  });
  await captureConsolePage(page, 'sign-in-code', async () => {
    await submitCredentials(page, credentials);
    await page.waitForURL('**/code');
  });
  await captureConsolePage(page, 'stale-form', async () => {
    await page.goto(`${CONSOLE_URL}/sign-in`);
    await page.context().clearCookies({ name: 'csrftoken' });
    await page.locator('[name="language"]').first().click();
    await page.waitForURL('**/language');
  });
});

test('pages', async ({ consolePage: page }) => {
  test.slow();
  for (const [name, url] of Object.entries(await arrangeConsoleUrls(page))) {
    await captureConsolePage(page, name, () => page.goto(url));
  }
});

test('a long queue', async ({ consolePage: page }) => {
  for (let index = 0; index < PAGE_SIZE; index++) {
    await createOwnedSpace({ status: 'pending' });
  }

  await captureConsolePage(page, 'queue-second-page', () =>
    page.goto(`${CONSOLE_URL}/queues/listings?page=2`)
  );
});

test('decisions', async ({ consolePage: page }) => {
  await captureConsolePage(page, 'listing-reason-missing', async () => {
    await openPendingListing(page);
    await submitAction(page, 'reject_listing');
  });
  await captureConsolePage(page, 'listing-after-decision', async () => {
    await openPendingListing(page);
    await submitAction(page, 'approve_listing');
  });
  await captureConsolePage(page, 'listing-rejected', async () => {
    await openPendingListing(page);
    const url = page.url();
    await page.locator('[name="templates"]').first().check();
    await submitAction(page, 'reject_listing');
    await page.goto(url);
  });
  await captureConsolePage(page, 'user-suspended', async () => {
    await page.goto(`${CONSOLE_URL}/users/${(await createAccount()).user.id}`);
    await page.locator('summary').click();
    await submitAction(page, 'suspend_user');
  });
});

test('refusals', async ({ consolePage: page, moderator }) => {
  await captureConsolePage(page, 'listing-own', () => openOwnListing(page, moderator));
  await captureConsolePage(page, 'rate-limited', () => openRateLimitPage(page, moderator));
});

test('forms and overlays', async ({ consolePage: page }) => {
  const urls = await arrangeConsoleUrls(page);

  await captureConsolePage(page, 'booking-cancellation', async () => {
    await page.goto(urls.booking);
    await page.locator('summary').click();
  });
  await captureConsolePage(page, 'dispute-invalid-amount', async () => {
    await page.goto(urls.dispute);
    await page.locator('[value="partial"]').check();
    await page.locator('#resolve_dispute_amount').fill('5000');
    await page.locator('#resolve_dispute_resolution').fill('Возвращаем часть суммы.');
    await submitAction(page, 'resolve_dispute');
  });
  await page.locator('[value="full"]').check();
  await submitAction(page, 'resolve_dispute');
  await captureConsolePage(page, 'dispute-resolved', () => page.goto(urls.dispute));
  await captureConsolePage(page, 'support-chat-offline', async () => {
    await page.route('**/new-messages?*', (route) => route.abort());
    await page.goto(urls['support-chat']);
    await page.getByRole('alert').waitFor();
  });

  const openPopover = (id) => async () => {
    await page.goto(urls.dashboard);
    await page.locator(`#${id}`).evaluate((element) => element.showPopover());
  };
  await captureConsolePage(page, 'shortcuts', openPopover('shortcuts'), {
    viewports: [DESKTOP],
    fullPage: false,
  });
  await captureConsolePage(page, 'menu', openPopover('sidebar'), {
    viewports: [PHONE, SMALL_PHONE],
    fullPage: false,
  });
});
