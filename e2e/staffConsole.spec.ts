import { expect } from '@playwright/test';
import { io } from 'socket.io-client';

import { API_URL, callApi, createAccount } from './support/api';
import { arrangeBooking, createOwnedSpace, payBooking } from './support/bookings';
import { CONSOLE_URL, consoleTest } from './support/staff';

const test = consoleTest.extend({
  // A new user whose Socket.IO client has joined the support thread that the console shows.
  chat: async ({ consolePage }, provide) => {
    const account = await createAccount();
    const { id: threadId } = await callApi('POST', '/support/thread', { account });
    const socket = io(API_URL, { transports: ['websocket'], auth: { token: account.token } });
    await socket.emitWithAck('join', threadId);
    await openSupportChat(consolePage, account);
    await provide({ threadId, socket });
    socket.close();
  },
});

async function openSupportChat(consolePage, account) {
  await consolePage.getByRole('searchbox').fill(account.user.phone.replace('+7', '8 '));
  await consolePage.keyboard.press('Enter');
  await consolePage.getByRole('button', { name: 'Open support chat' }).click();
  await expect(consolePage.getByRole('log')).toBeVisible();
}

/** Open the page of a new dispute about a paid booking of 200 rubles. */
async function openDispute(consolePage) {
  const { driver, booking } = await arrangeBooking();
  await payBooking(driver, booking);
  const body = { reason: 'notAsDescribed', text: 'The bay is too narrow.' };
  await callApi('POST', `/bookings/${booking.id}/disputes`, { account: driver, body });
  await consolePage.goto(`${CONSOLE_URL}/bookings/${booking.id}`);
  await consolePage.getByRole('link', { name: 'Not as described' }).click();
  return { driver, booking };
}

test('a message from the user appears without a reload', async ({ consolePage, chat }) => {
  const message = { threadId: chat.threadId, clientId: 'first', text: '<b>My</b> receipt?' };
  await chat.socket.emitWithAck('message:send', message);

  await expect(consolePage.getByRole('log')).toContainText('<b>My</b> receipt?');
});

test("a reply arrives on the user's open socket", async ({ consolePage, chat }) => {
  const delivery = new Promise((resolve) => chat.socket.once('message:new', resolve));

  await consolePage.getByRole('textbox', { name: /^Reply/ }).fill('It is on the booking.');
  await consolePage.keyboard.press('Control+Enter');

  expect(await delivery).toMatchObject({ text: 'It is on the booking.' });
});

test('a reply stays in its field when the session has ended', async ({ consolePage }) => {
  await openSupportChat(consolePage, await createAccount());
  const replyField = consolePage.getByRole('textbox', { name: /^Reply/ });
  await replyField.fill('A long answer');

  await consolePage.context().clearCookies({ name: 'sessionid' });
  await consolePage.getByRole('button', { name: 'Send' }).click();

  await expect(consolePage.getByRole('alert')).toContainText('your session has ended');
  await expect(replyField).toHaveValue('A long answer');
});

test('a reply in a dispute keeps the typed explanation', async ({ consolePage }) => {
  await openDispute(consolePage);
  const explanationField = consolePage.getByRole('textbox', { name: 'Explanation' });
  await explanationField.fill('Half is returned.');

  await consolePage
    .getByRole('textbox', { name: /^Reply/ })
    .first()
    .fill('Please send a photo.');
  await consolePage.keyboard.press('Control+Enter');

  await expect(consolePage.getByRole('log').first()).toContainText('Please send a photo.');
  await expect(explanationField).toHaveValue('Half is returned.');
});

test('a dispute is resolved with a partial refund', async ({ consolePage }) => {
  const { booking } = await openDispute(consolePage);

  await consolePage.getByLabel('Partial refund').check();
  await consolePage.getByLabel('Amount, ₽').fill('99,5');
  await consolePage.getByRole('textbox', { name: 'Explanation' }).fill('Half is returned.');
  await consolePage.getByRole('button', { name: 'Resolve the dispute' }).click();

  await expect(consolePage.getByRole('status')).toContainText('Dispute resolved');
  await consolePage.goto(`${CONSOLE_URL}/bookings/${booking.id}`);
  await expect(consolePage.getByText('−99.50 ₽')).toBeVisible();
});

test('a listing shows its map without a request to another host', async ({ consolePage }) => {
  const { space } = await createOwnedSpace({ lat: 51.1605, lon: 71.43 });
  const urls = [];
  consolePage.on('request', (request) => urls.push(request.url()));

  await consolePage.goto(`${CONSOLE_URL}/spaces/${space.id}`);
  await consolePage.getByRole('button', { name: 'Zoom out' }).click();

  await expect(consolePage.locator('.zoom-15 .map-building').first()).toBeVisible();
  // In production, the listing's photos come from the storage's host.
  const otherUrls = urls.filter((url) => url.startsWith('http') && !url.includes('/spacePhoto/'));
  expect(otherUrls.filter((url) => !url.startsWith(API_URL))).toEqual([]);
});
