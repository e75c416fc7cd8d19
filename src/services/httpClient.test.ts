import { httpClient } from './httpClient';

import { startSession, useSessionStore } from '@/stores/sessionStore';
import { buildErrorBody, fakeServer } from '@/testing/fakeServer';
import { getNow } from '@/utils/clock';

beforeEach(() => startSession({ token: 'first-token', userId: 'first-user' }));

test('sends the session token', async () => {
  fakeServer.onGet('/me').reply(200);

  await httpClient.get('/me');

  expect(fakeServer.history.get[0].headers.Authorization).toBe('Bearer first-token');
});

test('ends the session with the reason that the server gives', async () => {
  fakeServer.onGet('/me').reply(401, buildErrorBody('account_deleted'));

  await expect(httpClient.get('/me')).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({
    session: null,
    signOutReason: { code: 'account_deleted' },
  });
});

test('keeps the session after a network error', async () => {
  fakeServer.onGet('/me').networkError();

  await expect(httpClient.get('/me')).rejects.toMatchObject({ code: 'network_error' });

  expect(useSessionStore.getState().session).not.toBeNull();
});

test('keeps a new session when a request of the previous one is refused', async () => {
  fakeServer.onGet('/me').reply(() => {
    startSession({ token: 'second-token', userId: 'second-user' });
    return [401, buildErrorBody('invalid_token')];
  });

  await expect(httpClient.get('/me')).rejects.toThrow();

  expect(useSessionStore.getState().session.userId).toBe('second-user');
});

test('follows the server clock when the phone clock is wrong', async () => {
  fakeServer.onGet('/me').reply(200, {}, { date: 'Wed, 12 May 2027 09:00:00 GMT' });

  await httpClient.get('/me');

  expect(new Date(getNow()).toISOString()).toBe('2027-05-12T09:00:00.000Z');
});
