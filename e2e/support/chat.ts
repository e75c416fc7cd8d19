import { expect } from '@playwright/test';

import { callApi, createAccount } from './api';

/** Return a new driver, a new owner with a space, and their empty thread. */
export async function createConversation(ownerName = 'Maxim') {
  const driver = await createAccount({ name: 'Anna' });
  const owner = await createAccount({ name: ownerName });
  const space = await callApi('POST', '/dev/spaces', { body: { ownerId: owner.user.id } });
  const thread = await callApi('POST', `/spaces/${space.id}/thread`, { account: driver });
  return { driver, owner, space, threadPath: `/chats/${thread.id}` };
}

export function getMessageField(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getSendButton(page) {
  return page.getByRole('button', { name: 'Send', exact: true });
}

/** Send `text` from the open thread and wait for the server's acknowledgement. */
export async function sendMessage(page, text) {
  await getMessageField(page).fill(text);
  await getSendButton(page).click();
  await expect(getMessageField(page)).toHaveValue('');
  await expect(page.getByText('Sending…')).toHaveCount(0);
}

/** Proxy the page's Socket.IO connections, so that a test can cut them while HTTP still works. */
export async function interceptSocket(page) {
  const connections = [];
  let isBlocked = false;
  await page.routeWebSocket(/socket\.io/, async (connection) => {
    if (isBlocked) {
      await connection.close();
      return;
    }
    connection.connectToServer();
    connections.push(connection);
  });

  return {
    async block() {
      isBlocked = true;
      await Promise.all(connections.map((connection) => connection.close()));
    },
    unblock() {
      isBlocked = false;
    },
  };
}
