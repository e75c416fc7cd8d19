import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildMessage, buildThread } from '@/testing/builders/chat';
import { buildPage, fakeServer } from '@/testing/fakeServer';
import { emitServerEvent } from '@/testing/fakeSocket';
import { CURRENT_USER_ID, renderRoute } from '@/testing/render';

function stubThreads(threads) {
  const unreadCount = threads.reduce((total, thread) => total + thread.unreadCount, 0);
  fakeServer.onGet('/threads').reply(200, buildPage(threads));
  fakeServer.onGet('/threads/unread-count').reply(200, { unreadCount });
}

test('shows the empty state without threads', async () => {
  stubThreads([]);

  await renderRoute('Chats');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('loads new threads when the empty state is pulled down', async () => {
  stubThreads([]);
  await renderRoute('Chats');
  await screen.findByText('No chats yet');
  stubThreads([buildThread()]);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Text 1')).toBeOnTheScreen();
});

test.each([
  [{ senderId: CURRENT_USER_ID }, 'You: Text 1'],
  [{ text: '', attachmentUrl: 'https://api.test/photo' }, 'Photo'],
  [{ text: '', hidden: true }, 'Hidden by a moderator'],
  [{ text: '' }, 'Message deleted'],
])('previews the last message %j as "%s"', async (overrides, expectedPreview) => {
  stubThreads([buildThread({ lastMessage: buildMessage(1, overrides) })]);

  await renderRoute('Chats');

  expect(await screen.findByText(expectedPreview)).toBeOnTheScreen();
});

test('names staff as Support', async () => {
  stubThreads([buildThread({ kind: 'dispute', counterpart: null })]);

  await renderRoute('Chats');

  expect(await screen.findByText('Support')).toBeOnTheScreen();
});

test('updates the row and the tab badge when a message arrives', async () => {
  stubThreads([buildThread()]);
  await renderRoute('Chats');
  await screen.findByText('Text 1');

  stubThreads([buildThread({ lastMessage: buildMessage(2), unreadCount: 1 })]);
  await emitServerEvent('message:new', buildMessage(2));

  expect(await screen.findByLabelText('1 unread message')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Chats, 1' })).toBeOnTheScreen();
});

test('shortens an unread count above 99 on the row and on the tab', async () => {
  stubThreads([buildThread({ unreadCount: 100 })]);

  await renderRoute('Chats');
  await screen.findByRole('tab', { name: 'Chats, 100' });

  await waitFor(() => expect(screen.getAllByText('99+')).toHaveLength(2));
});

test('opens the support chat from the header', async () => {
  stubThreads([]);
  const supportThread = buildThread({ kind: 'support', counterpart: null, space: null });
  fakeServer.onPost('/support/thread').reply(200, supportThread);
  const user = await renderRoute('Chats');

  await user.press(screen.getByRole('button', { name: 'Get help' }));

  expect(await screen.findByRole('heading', { name: 'Support' })).toBeOnTheScreen();
});
