import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMessage, buildThread } from '@/testing/builders/chat';
import { buildErrorBody, buildPage, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { acceptSocket, disconnectSocket, emitServerEvent, fakeSocket } from '@/testing/fakeSocket';
import { CURRENT_USER_ID, renderRoute } from '@/testing/render';

const MESSAGES_PATH = '/threads/thread-1/messages';

const emit = jest.fn();
const emitWithAck = jest.fn();
Object.assign(fakeSocket, { emit, timeout: () => ({ emitWithAck }) });

beforeEach(() => {
  emitWithAck.mockImplementation(async (_event, { clientId, text }) => ({
    ok: true,
    message: buildMessage(2, { clientId, text, senderId: CURRENT_USER_ID }),
  }));
});

afterEach(() => focusManager.setFocused(undefined));

function stubHistory(messages) {
  fakeServer.onGet(MESSAGES_PATH).reply(200, buildPage([...messages].reverse()));
}

async function renderThread({ thread = buildThread(), messages = [buildMessage(1)] } = {}) {
  fakeServer.onGet('/threads/thread-1').reply(200, thread);
  fakeServer.onPost('/threads/thread-1/read').reply(204);
  stubHistory(messages);
  const user = await renderRoute('Thread', { threadId: 'thread-1' });
  await acceptSocket();
  await screen.findByText('Text 1');
  return user;
}

function typeDraft(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

async function sendText(user, text) {
  typeDraft(text);
  await user.press(getSendButton());
}

function getEmittedEvents() {
  return emit.mock.calls.map(([event]) => event);
}

test('separates days', async () => {
  const messages = [buildMessage(1, { createdAt: '2027-05-11T20:59:00Z' }), buildMessage(2)];

  await renderThread({ messages });

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('shows a sent message once although it is both acknowledged and delivered', async () => {
  const user = await renderThread();

  await sendText(user, 'On my way');
  await emitServerEvent('message:new', (await emitWithAck.mock.results[0].value).message);

  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('retries a failed send with the same client ID', async () => {
  const user = await renderThread();
  emitWithAck.mockRejectedValueOnce(new Error('operation has timed out'));
  await sendText(user, 'On my way');

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(emitWithAck.mock.calls[1]).toEqual(emitWithAck.mock.calls[0]);
  expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
});

test('drops the failed copy of a message that did reach the server', async () => {
  const user = await renderThread();
  emitWithAck.mockRejectedValueOnce(new Error('socket has been disconnected'));
  await sendText(user, 'On my way');
  const { clientId, text } = emitWithAck.mock.calls[0][1];

  await emitServerEvent('message:new', buildMessage(2, { clientId, text }));

  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

test('says how long to wait after the rate limit', async () => {
  const user = await renderThread();
  const error = buildErrorBody('rate_limited', { retryAfterSeconds: 42 });
  emitWithAck.mockResolvedValueOnce({ ok: false, error });

  await sendText(user, 'On my way');

  expect(await screen.findByText(/Try again in 42 s/)).toBeOnTheScreen();
});

test('disables sending of an overlong text and says by how much', async () => {
  await renderThread();

  typeDraft('a'.repeat(2003));

  expect(screen.getByText('The message is 3 characters too long.')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('keeps the text and disables sending while disconnected', async () => {
  await renderThread();
  typeDraft('On my way');

  await disconnectSocket();

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
});

test('rejoins after a reconnect', async () => {
  await renderThread();

  await disconnectSocket();
  await acceptSocket();

  expect(getEmittedEvents()).toEqual(['join', 'leave', 'join']);
});

test('leaves the thread in the background, so that pushes arrive', async () => {
  await renderThread();

  act(() => focusManager.setFocused(false));

  expect(getEmittedEvents()).toEqual(['join', 'leave']);
});

test('fetches the messages that a live message skipped', async () => {
  await renderThread();
  stubHistory([1, 2, 3].map((sequence) => buildMessage(sequence)));

  await emitServerEvent('message:new', buildMessage(3));

  expect(await screen.findByText('Text 2')).toBeOnTheScreen();
  expect(screen.getAllByText('Text 3')).toHaveLength(1);
});

test('fetches the messages that arrived before joining', async () => {
  await renderThread();
  stubHistory([buildMessage(1), buildMessage(2)]);
  const [, , acknowledgeJoin] = emit.mock.calls[0];

  act(() => acknowledgeJoin({ ok: true, lastSequence: 2 }));

  expect(await screen.findByText('Text 2')).toBeOnTheScreen();
});

test('marks an incoming message as read', async () => {
  await renderThread();

  await emitServerEvent('message:new', buildMessage(2));

  await waitFor(() =>
    expect(getRequestBodies('post', '/threads/thread-1/read')).toContainEqual({ sequence: 2 })
  );
});

test('replaces a message that staff hide', async () => {
  await renderThread();

  await emitServerEvent('message:hidden', { threadId: 'thread-1', messageId: 'message-1' });

  expect(screen.getByText('Hidden by a moderator')).toBeOnTheScreen();
  expect(screen.queryByText('Text 1')).not.toBeOnTheScreen();
});

test('replaces the composer with the reason when the thread becomes read-only', async () => {
  await renderThread();
  const blockedThread = buildThread({ readOnlyReason: 'blockedByOther' });
  fakeServer.onGet('/threads/thread-1').reply(200, blockedThread);

  await emitServerEvent('threads:changed');

  expect(await screen.findByText(/has blocked you/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('offers the support chat in the thread of a closed dispute', async () => {
  const thread = buildThread({ kind: 'dispute', counterpart: null, readOnlyReason: 'closed' });

  await renderThread({ thread });

  expect(screen.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
});

test('tells a screen reader which messages are the user’s own', async () => {
  await renderThread({ messages: [buildMessage(1, { senderId: CURRENT_USER_ID })] });

  expect(screen.getByText('Text 1')).toHaveAccessibleName('You: Text 1');
});

test('sends a photo after its failed upload is retried', async () => {
  fakeServer.onPost('/media').networkErrorOnce().onPost('/media').reply(201, { id: 'upload-1' });
  const user = await renderThread();
  await user.press(screen.getByRole('button', { name: 'Attach a photo' }));
  await user.press(await screen.findByRole('button', { name: 'From gallery' }));

  await user.press(await screen.findByRole('button', { name: 'Retry IMG_2041.jpg' }));
  await screen.findByText('Uploaded');
  await user.press(getSendButton());

  expect(emitWithAck.mock.calls[0][1]).toMatchObject({ text: '', attachmentId: 'upload-1' });
});
