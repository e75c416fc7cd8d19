import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildMessage, buildThread } from '@/testing/builders/chat';
import { buildPublicUser, buildSpace } from '@/testing/builders/space';
import { buildErrorBody, buildPage, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { CURRENT_USER_ID, renderRoute } from '@/testing/render';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function getButton(name) {
  return screen.getByRole('button', { name });
}

function stubThread(overrides) {
  fakeServer.onGet('/threads/thread-1').reply(200, buildThread(overrides));
}

async function renderThread(overrides, message = buildMessage(1)) {
  stubThread(overrides);
  fakeServer.onGet('/threads/thread-1/messages').reply(200, buildPage([message]));
  const user = await renderRoute('Thread', { threadId: 'thread-1' });
  await screen.findByText('Text 1');
  return user;
}

async function renderSpace(overrides) {
  fakeServer.onGet('/spaces/space-1').reply(200, buildSpace(overrides));
  const user = await renderRoute('Space', { spaceId: 'space-1' });
  await screen.findByText(buildSpace().title);
  return user;
}

async function sendSpamReport(user) {
  await user.press(screen.getByRole('radio', { name: 'Spam' }));
  await user.press(getButton('Send report'));
}

describe('reports', () => {
  beforeEach(() => fakeServer.onPost('/reports').reply(201));

  test('a space is reported with a reason and a comment', async () => {
    const user = await renderSpace();
    await user.press(getButton('Report space'));
    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'An advert');

    await sendSpamReport(user);

    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/reports')).toEqual([
      { targetType: 'space', targetId: 'space-1', reason: 'spam', comment: 'An advert' },
    ]);
  });

  test('an owner cannot report their own space', async () => {
    await renderSpace({ ownerId: CURRENT_USER_ID });

    expect(screen.queryByLabelText('Report space')).not.toBeOnTheScreen();
  });

  test('a second report shows the refusal', async () => {
    fakeServer.onPost('/reports').reply(409, buildErrorBody('already_reported'));
    const user = await renderThread();
    await user.press(getButton('Report chat'));

    await sendSpamReport(user);

    expect(await screen.findByText('You’ve already reported this.')).toBeOnTheScreen();
  });

  test('closing the sheet keeps the comment', async () => {
    const user = await renderThread();
    await user.press(getButton('Report chat'));
    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Threats');

    await user.press(getButton('Close'));
    await user.press(getButton('Report chat'));

    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Threats');
  });

  test('a message is reported after a long press', async () => {
    const user = await renderThread();
    await user.longPress(screen.getByText('Text 1'));
    await user.press(getButton('Report message'));

    await sendSpamReport(user);

    expect(getRequestBodies('post', '/reports')).toMatchObject([
      { targetType: 'message', targetId: 'message-1' },
    ]);
  });
});

describe('message menu', () => {
  test('opens with an accessibility action', async () => {
    await renderThread();

    fireEvent(screen.getByText('Text 1'), 'accessibilityAction');

    expect(getButton('Report message')).toBeOnTheScreen();
  });

  test('copies the text', async () => {
    const user = await renderThread();
    await user.longPress(screen.getByText('Text 1'));

    await user.press(getButton('Copy text'));

    expect(setStringAsync).toHaveBeenCalledWith('Text 1');
  });

  test('does not open for an own message', async () => {
    const user = await renderThread({}, buildMessage(1, { senderId: CURRENT_USER_ID }));

    await user.longPress(screen.getByText('Text 1'));

    expect(screen.queryByText('Report message')).not.toBeOnTheScreen();
  });
});

describe('blocks', () => {
  test('a confirmed block makes the thread read-only', async () => {
    fakeServer.onPost('/me/blocks', { userId: 'owner-1' }).reply(201);
    const user = await renderThread();
    await user.press(getButton('Chat options'));
    await user.press(getButton('Block user'));
    stubThread({ readOnlyReason: 'blockedByMe' });

    await user.press(getButton('Block'));

    expect(await screen.findByText(/You blocked this user/)).toBeOnTheScreen();
  });

  test('unblocking in the thread restores the message field', async () => {
    fakeServer.onDelete('/me/blocks/owner-1').reply(204);
    const user = await renderThread({ readOnlyReason: 'blockedByMe' });
    stubThread();

    await user.press(getButton('Unblock Maxim'));

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('the blocked user has no Unblock button', async () => {
    await renderThread({ readOnlyReason: 'blockedByOther' });

    expect(screen.queryByText('Unblock')).not.toBeOnTheScreen();
  });

  test('unblocking removes the user from the list', async () => {
    const block = { id: 'block-1', user: buildPublicUser(), createdAt: '2027-05-01T09:00:00Z' };
    fakeServer.onGet('/me/blocks').reply(200, buildPage([block]));
    fakeServer.onDelete('/me/blocks/owner-1').reply(204);
    const user = await renderRoute('BlockedUsers');
    await screen.findByText('Maxim');
    fakeServer.onGet('/me/blocks').reply(200, buildPage([]));

    await user.press(getButton('Unblock Maxim'));

    expect(await screen.findByText('No blocked users')).toBeOnTheScreen();
  });
});
