import { callApi, createAccount } from './api';

const HOUR_MS = 60 * 60 * 1000;

export const ACCESS_INFO = 'Enter 4816 at the gate.';

/** Return a new owner's always open space, at 100 rubles an hour, with that owner. */
export async function createOwnedSpace(fields = {}) {
  const owner = await createAccount();
  const body = { ownerId: owner.user.id, accessInfo: ACCESS_INFO, ...fields };
  return { owner, space: await callApi('POST', '/dev/spaces', { body }) };
}

/** Book two hours for 200 rubles. The default period starts in two days. */
export function bookSpace(driver, space, start = new Date(Date.now() + 48 * HOUR_MS)) {
  const end = new Date(new Date(start).getTime() + 2 * HOUR_MS);
  const body = { spaceId: space.id, start, end, plate: 'А482КМ797', expectedTotal: 200_00 };
  return callApi('POST', '/bookings', { account: driver, body });
}

/** Return a new driver's booking at a new space that has `spaceFields`. */
export async function arrangeBooking(spaceFields = {}) {
  const [driver, { owner, space }] = await Promise.all([
    createAccount(),
    createOwnedSpace(spaceFields),
  ]);
  return { driver, owner, space, booking: await bookSpace(driver, space) };
}

/** Submit the fake provider's checkout page without a browser. */
export async function payBooking(driver, booking, outcome = 'succeeded') {
  const { checkoutUrl } = await callApi('POST', `/bookings/${booking.id}/pay`, { account: driver });
  await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome }),
    redirect: 'manual',
  });
}

/** Press a button of the checkout page that the app has opened. */
export async function chooseCheckoutOutcome(page, name) {
  const button = page.frameLocator('iframe[title="Checkout"]').getByRole('button', { name });
  await button.hover();
  // A click into a cross-site frame that has just loaded is sometimes lost; a key press is not.
  await button.press('Enter');
}
