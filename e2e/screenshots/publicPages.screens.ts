import { test } from '@playwright/test';

import { callApi, createAccount } from '../support/api';
import { arrangeBooking, createOwnedSpace, payBooking } from '../support/bookings';
import {
  arrangeCheckoutUrl,
  arrangePublicUrls,
  requestDeletionCode,
  submitWrongDeletionCodes,
  verifyPhoneOnWeb,
} from '../support/publicPages';
import { generatePhone } from '../support/signIn';

import { captureServerPage } from './support/captureServerPage';

async function submitWrongCodes(page, attemptCount) {
  const phone = generatePhone();
  await requestDeletionCode(page, phone);
  await submitWrongDeletionCodes(page, phone, attemptCount);
}

async function openConfirmation(page) {
  await verifyPhoneOnWeb(page, (await createAccount()).user.phone);
}

async function confirmDeletion(page) {
  await page.locator('#confirmation-step button').click();
  await page.locator('main[aria-busy="false"]').waitFor();
}

const DELETION_STATES = {
  'deletion-invalid-phone': (page) => requestDeletionCode(page, '123'),
  'deletion-code': (page) => requestDeletionCode(page, generatePhone()),
  'deletion-wrong-code': (page) => submitWrongCodes(page, 1),
  'deletion-locked-code': (page) => submitWrongCodes(page, 5),
  'deletion-no-account': (page) => verifyPhoneOnWeb(page, generatePhone()),
  'deletion-blocked': async (page) => {
    const { driver, booking } = await arrangeBooking();
    await payBooking(driver, booking);
    await verifyPhoneOnWeb(page, driver.user.phone);
  },
  'deletion-confirmation': openConfirmation,
  'deletion-unpaid-earnings': async (page) => {
    const { owner, space } = await createOwnedSpace({ pricePerHour: 9_999_25, pricePerDay: null });
    await callApi('POST', `/dev/spaces/${space.id}/due-bookings`);
    await verifyPhoneOnWeb(page, owner.user.phone);
  },
  'deletion-offline': async (page) => {
    await openConfirmation(page);
    await page.route('**/me', (route) => route.abort(), { times: 1 });
    await confirmDeletion(page);
  },
  'deletion-result': async (page) => {
    await openConfirmation(page);
    await confirmDeletion(page);
  },
};

async function arrangeCheckoutIn(language) {
  const driver = await createAccount();
  await callApi('PATCH', '/me', { account: driver, body: { language } });
  return arrangeCheckoutUrl(driver);
}

test('pages', async ({ page }) => {
  for (const [name, url] of Object.entries(await arrangePublicUrls())) {
    await captureServerPage(page, name, () => page.goto(url));
  }
});

test('deleting an account', async ({ page }) => {
  for (const [name, openState] of Object.entries(DELETION_STATES)) {
    await captureServerPage(page, name, () => openState(page));
  }
});

test('the development checkout', async ({ page }) => {
  await captureServerPage(page, 'checkout', async (language) => {
    await page.goto(await arrangeCheckoutIn(language));
  });

  await captureServerPage(page, 'checkout-closed', async (language) => {
    const checkoutUrl = await arrangeCheckoutIn(language);
    await page.request.post(checkoutUrl, { form: { outcome: 'failed' }, maxRedirects: 0 });
    await page.goto(checkoutUrl);
  });
});
