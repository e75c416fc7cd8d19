import { test as baseTest, expect } from '@playwright/test';

import { callApi, createAccount } from './support/api';
import { openApp } from './support/app';
import { arrangeBooking } from './support/bookings';
import {
  createConversation,
  getMessageField,
  getSendButton,
  interceptSocket,
  sendMessage,
} from './support/chat';

// `page` is the driver's phone.
const test = baseTest.extend({
  ownerPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

test('a driver asks from the space card and the owner answers live', async ({
  page,
  ownerPage,
}) => {
  const { driver, owner, space } = await createConversation();
  await openApp(ownerPage, owner, '/chats');
  await expect(ownerPage.getByText('No chats yet')).toBeVisible();
  await openApp(page, driver, `/spaces/${space.id}`);

  await page.getByRole('button', { name: 'Chat with owner' }).click();
  await sendMessage(page, 'Is the gate open?');
  await ownerPage.getByRole('button', { name: /Is the gate open/ }).click();
  await sendMessage(ownerPage, 'Yes, come in.');

  await expect(page.getByText('Yes, come in.')).toBeVisible();
});

test('reading a thread clears the tab badge', async ({ page, ownerPage }) => {
  const { driver, owner, threadPath } = await createConversation();
  await openApp(page, driver, threadPath);
  await openApp(ownerPage, owner, '/chats');
  await sendMessage(page, 'Hello');
  await expect(ownerPage.getByRole('tab', { name: 'Chats, 1' })).toBeVisible();

  const readMark = ownerPage.waitForResponse(/\/read$/);
  await ownerPage.getByRole('button', { name: /Hello/ }).click();
  await readMark;
  await ownerPage.getByRole('button', { name: 'Back' }).click();

  await expect(ownerPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('two messages sent while the socket is down appear once each, in order', async ({
  page,
  ownerPage,
}) => {
  const { driver, owner, threadPath } = await createConversation();
  const socket = await interceptSocket(page);
  await openApp(page, driver, threadPath);
  await openApp(ownerPage, owner, threadPath);
  await sendMessage(page, 'Where do I park?');
  await getMessageField(page).fill('Still typing');

  await socket.block();
  await expect(getSendButton(page)).toBeDisabled();
  await sendMessage(ownerPage, 'Missed first');
  await sendMessage(ownerPage, 'Missed second');
  socket.unblock();

  await expect(page.getByText(/^Missed/)).toHaveText(['Missed first', 'Missed second']);
  await expect(getMessageField(page)).toHaveValue('Still typing');
  await expect(getSendButton(page)).toBeEnabled();
});

test('a photo reaches the other party and opens full screen', async ({ page, ownerPage }) => {
  const { driver, owner, threadPath } = await createConversation();
  await openApp(page, driver, threadPath);
  await openApp(ownerPage, owner, threadPath);

  await page.getByRole('button', { name: 'Attach a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'From gallery' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await sendMessage(page, 'This gate?');
  await ownerPage.getByRole('button', { name: 'Open photo' }).click();

  const photo = ownerPage.getByRole('dialog').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
});

test('markup in a name and a message shows as text', async ({ page, ownerPage }) => {
  const markup = '<img src=x onerror=alert(1)> <b>bold</b> &amp; {{count}}';
  const { driver, owner, threadPath } = await createConversation('<i>Maxim</i>');
  await openApp(page, driver, threadPath);
  await openApp(ownerPage, owner, threadPath);

  await sendMessage(ownerPage, markup);

  await expect(page.getByText(markup, { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: '<i>Maxim</i>' })).toBeVisible();
});

test('a member without the thread open gets a push that links to it', async ({ page }) => {
  const { driver, owner, threadPath } = await createConversation();
  const pushesPath = `/dev/pushes?phone=${encodeURIComponent(owner.user.phone)}`;
  await openApp(page, driver, threadPath);

  await sendMessage(page, 'Are you there?');

  await expect
    .poll(async () => (await callApi('GET', pushesPath)).results)
    .toMatchObject([{ title: 'Anna', body: 'Are you there?', link: `dvorik:/${threadPath}` }]);
});

test('a question to support is listed in Chats', async ({ page }) => {
  await openApp(page, await createAccount(), '/profile');

  await page.getByRole('button', { name: 'Support chat' }).click();
  await sendMessage(page, 'Where is my receipt?');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Chats' }).click();

  await expect(page.getByText('You: Where is my receipt?')).toBeVisible();
});

test('the strip of a booking chat leads back to the booking', async ({ page }) => {
  const { driver, booking } = await arrangeBooking();
  await openApp(page, driver, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Chat with owner' }).click();
  await page.getByRole('button', { name: /Awaiting payment/ }).click();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});
