import { API_URL, callApi, getLatestCode } from './api';
import { bookSpace, createOwnedSpace } from './bookings';

const DELETION_URL = `${API_URL}/delete-account`;

/** Return the URL of every page that needs no sign-in, by name. */
export async function arrangePublicUrls() {
  const { space } = await createOwnedSpace({ title: 'Тихий двор у парка' });
  const { space: longSpace } = await createOwnedSpace({
    title: 'Тёплое место в подземном паркинге жилого комплекса «Северное сияние», у лифта',
    type: 'underground',
    evCharging: true,
    pricePerHour: 9_999_50,
    pricePerDay: 100_000_00,
  });
  const { space: pausedSpace } = await createOwnedSpace({ status: 'paused' });
  return {
    terms: `${API_URL}/terms`,
    privacy: `${API_URL}/privacy`,
    'deletion-phone': DELETION_URL,
    'shared-space': `${API_URL}/s/${space.id}`,
    'shared-space-long-texts': `${API_URL}/s/${longSpace.id}`,
    'unlisted-space': `${API_URL}/s/${pausedSpace.id}`,
    'not-found': `${API_URL}/dev/errors/404`,
    'server-error': `${API_URL}/dev/errors/500`,
  };
}

/** Return the fake provider's page for a new booking. It is in the language of `driver`. */
export async function arrangeCheckoutUrl(driver) {
  const { space } = await createOwnedSpace();
  const booking = await bookSpace(driver, space);
  const { checkoutUrl } = await callApi('POST', `/bookings/${booking.id}/pay`, { account: driver });
  return checkoutUrl;
}

/** The field is found by its ID, which is the same in either language. */
export async function submitDeletionField(page, fieldId, value) {
  await page.locator(`#${fieldId}`).fill(value);
  await page.keyboard.press('Enter');
  await page.locator('main[aria-busy="false"]').waitFor();
}

export async function requestDeletionCode(page, phone) {
  await page.goto(DELETION_URL);
  await submitDeletionField(page, 'phone', phone);
}

export async function verifyPhoneOnWeb(page, phone) {
  await requestDeletionCode(page, phone);
  await submitDeletionField(page, 'code', await getLatestCode(phone));
}

export async function submitWrongDeletionCodes(page, phone, attemptCount) {
  const wrongCode = (await getLatestCode(phone)) === '000000' ? '111111' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await submitDeletionField(page, 'code', wrongCode);
  }
}
