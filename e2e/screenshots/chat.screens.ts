import { test } from '@playwright/test';

import { callApi, createAccount } from '../support/api';
import { openApp } from '../support/app';
import { bookSpace } from '../support/bookings';
import { createConversation, getMessageField, interceptSocket, sendMessage } from '../support/chat';

import { captureScreen } from './support/captureScreen';
import { LONG_NAME } from './support/samples';
import { holdRequests, removeStubs, stubResponses } from './support/stubs';

const HOUR_MS = 60 * 60 * 1000;

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function fetchThread({ driver, threadPath }) {
  return callApi('GET', threadPath.replace('chats', 'threads'), { account: driver });
}

function buildMessage(senderId, text, overrides = {}) {
  const createdAt = new Date(Date.now() - HOUR_MS).toISOString();
  return { senderId, text, createdAt, attachmentUrl: null, hidden: false, ...overrides };
}

/** Answer the history requests with `messages`, which are oldest first. */
function stubHistory(page, messages) {
  const results = messages
    .map((message, index) => ({ ...message, id: `message-${index}`, sequence: index + 1 }))
    .reverse();
  return stubResponses(page, /^\/threads\/.+\/messages$/, { results, nextCursor: null });
}

test('the list of chats', async ({ page }) => {
  const conversation = await createConversation();
  const thread = await fetchThread(conversation);
  const { counterpart } = thread;
  const results = [
    { lastMessage: buildMessage(counterpart.id, 'Yours is the green bay.'), unreadCount: 2 },
    {
      counterpart: { ...counterpart, name: LONG_NAME },
      lastMessage: buildMessage(counterpart.id, 'Шлагбаум откроется по звонку, подождите минуту.'),
      unreadCount: 120,
    },
    { kind: 'support', counterpart: null, space: null, lastMessage: buildMessage(null, 'Done!') },
    { kind: 'dispute', counterpart: null, lastMessage: null },
    { counterpart: { ...counterpart, name: '' }, lastMessage: buildMessage(counterpart.id, '') },
  ].map((overrides, index) => ({
    ...thread,
    ...overrides,
    id: `thread-${index}`,
    lastMessageAt: new Date(Date.now() - index * 24 * HOUR_MS).toISOString(),
  }));
  await stubResponses(page, '/threads', { results, nextCursor: null });
  await stubResponses(page, '/threads/unread-count', { unreadCount: 122 });

  await openApp(page, conversation.driver, '/chats');
  await page.getByText('Yours is the green bay.').waitFor();
  await captureScreen(page, 'list');
});

test('the list without chats', async ({ page }) => {
  const failHeldRequests = await holdRequests(page, '/threads');
  await openApp(page, await createAccount(), '/chats');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'list-loading');

  failHeldRequests();
  await page.getByText('Couldn’t load your chats').waitFor();
  await captureScreen(page, 'list-error');

  await removeStubs(page);
  await pressButton(page, 'Try again');
  await page.getByText('No chats yet').waitFor();
  await captureScreen(page, 'list-empty');

  await pressButton(page, 'Get help');
  await page.getByText('No messages yet').waitFor();
  await captureScreen(page, 'support-empty');
});

test('a thread and its sheets', async ({ page }) => {
  const conversation = await createConversation();
  const { driver, owner, space, threadPath } = conversation;
  await bookSpace(driver, space);
  const { spacePhotoUrl } = await fetchThread(conversation);
  const photo = { attachmentUrl: spacePhotoUrl, attachmentThumbnailUrl: spacePhotoUrl };
  await stubHistory(page, [
    buildMessage(driver.user.id, 'Good morning! Is the entrance from Chaplygina Street?'),
    buildMessage(owner.user.id, '', { hidden: true }),
    buildMessage(owner.user.id, 'Yours is the green bay.', photo),
    buildMessage(driver.user.id, 'Thanks, I’ll be there at ten.'),
    buildMessage(owner.user.id, 'Great, it’s already free.'),
  ]);
  await openApp(page, driver, threadPath);
  await page.getByText('Great, it’s already free.').waitFor();
  await captureScreen(page, 'thread');

  await pressButton(page, 'Attach a photo');
  await captureScreen(page, 'attach');
  await pressButton(page, 'Close');

  await page.getByText('Great, it’s already free.').click({ delay: 800 });
  await page.getByRole('button', { name: 'Copy text' }).waitFor();
  await captureScreen(page, 'message-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'Chat options');
  await captureScreen(page, 'menu');
  await pressButton(page, 'Report chat');
  await page.getByRole('radio', { name: 'Fraud' }).click();
  await captureScreen(page, 'report', { isScrollable: true });
});

test('blocking a user with a long name', async ({ page }) => {
  const { driver, threadPath } = await createConversation(LONG_NAME);
  await openApp(page, driver, threadPath);
  await sendMessage(page, 'Пожалуйста, больше не пишите мне.');

  await pressButton(page, 'Chat options');
  await pressButton(page, 'Block user');
  await captureScreen(page, 'block', { isScrollable: true });

  await pressButton(page, 'Block');
  await page.getByText('You blocked this user.').waitFor();
  await page.getByText('User blocked').waitFor({ state: 'hidden' });
  await captureScreen(page, 'blocked-by-me');
});

test('being blocked', async ({ page }) => {
  const { driver, owner, threadPath } = await createConversation();
  await callApi('POST', '/me/blocks', { account: owner, body: { userId: driver.user.id } });
  await openApp(page, driver, threadPath);
  await page.getByText('This user has blocked you').waitFor();
  await captureScreen(page, 'blocked-by-other');
});

test('an unsent message while the socket is down', async ({ page }) => {
  const conversation = await createConversation();
  const { id: threadId } = await fetchThread(conversation);
  const message = { clientId: 'unsent', threadId, text: 'I’m at the gate.', createdAt: Date.now() };
  const outbox = { state: { draftsByThreadId: {}, messages: [message] }, version: 1 };
  await page.addInitScript(
    (storedOutbox) => localStorage.setItem('dvorik.outbox', storedOutbox),
    JSON.stringify(outbox)
  );
  const socket = await interceptSocket(page);
  await socket.block();

  await openApp(page, conversation.driver, conversation.threadPath);
  await page.getByText('Not sent').waitFor();
  await getMessageField(page).fill('The barrier does not open. Could you call the guard?');
  await captureScreen(page, 'unsent');
});
