import { expect, test } from '@playwright/test';

import { createAccount, getLatestCode } from './support/api';
import { arrangeBooking, payBooking } from './support/bookings';
import {
  requestDeletionCode,
  submitDeletionField,
  submitWrongDeletionCodes,
  verifyPhoneOnWeb,
} from './support/publicPages';
import { findAccessibilityViolations } from './support/serverPages';
import { generatePhone } from './support/signIn';

async function openBlockedStep(page) {
  const { driver, owner, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  await verifyPhoneOnWeb(page, owner.user.phone);
}

test('a paid booking blocks deletion until its end', async ({ page }) => {
  await openBlockedStep(page);

  await expect(page.getByText(/paid or active booking.* until \w+ \d+, \d{4}/)).toBeVisible();
});

test('the code that was sent before a reload is accepted after it', async ({ page }) => {
  const { phone } = (await createAccount()).user;
  await requestDeletionCode(page, phone);
  const code = await getLatestCode(phone);

  await requestDeletionCode(page, phone);
  await submitDeletionField(page, 'code', code);

  await expect(page.getByRole('button', { name: 'Delete account' })).toBeVisible();
});

test('a new code is offered after 60 seconds', async ({ page }) => {
  await page.clock.install();
  await requestDeletionCode(page, generatePhone());
  await expect(page.getByRole('button', { name: /^New code in \d+ s$/ })).toBeDisabled();

  await page.clock.fastForward(60_000);

  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('the fifth wrong code asks for a new one', async ({ page }) => {
  const phone = generatePhone();
  await requestDeletionCode(page, phone);

  await submitWrongDeletionCodes(page, phone, 5);

  await expect(page.getByRole('alert')).toHaveText('Too many wrong codes. Send a new one.');
});

test('a phone without an account is offered for correction', async ({ page }) => {
  const phone = generatePhone();

  await verifyPhoneOnWeb(page, phone);

  await expect(page.getByRole('alert')).toContainText('There is no Dvorik account');
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toHaveValue(phone);
});

test('no step has an accessibility violation', async ({ page }) => {
  const { phone } = (await createAccount()).user;
  const steps = {
    blocked: () => openBlockedStep(page),
    code: () => requestDeletionCode(page, phone),
    wrongCode: () => submitWrongDeletionCodes(page, phone, 1),
    confirmation: async () => submitDeletionField(page, 'code', await getLatestCode(phone)),
    result: async () => {
      await page.getByRole('button', { name: 'Delete account' }).click();
      await page.getByRole('heading', { name: 'Your account is deleted' }).waitFor();
    },
  };

  for (const [name, openStep] of Object.entries(steps)) {
    await openStep();
    expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
  }
});
