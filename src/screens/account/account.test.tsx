import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setLanguage } from '@/stores/preferencesStore';
import { buildBooking } from '@/testing/builders/bookings';
import { buildProfile } from '@/testing/builders/profile';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { renderRoute, renderSignedOut } from '@/testing/render';

const { phone: PHONE } = buildProfile();

describe('confirmation', () => {
  function renderDeletion(blockingBooking = null) {
    fakeServer.onGet('/me').reply(200, buildProfile());
    fakeServer.onGet('/me/deletion-preview').reply(200, { blockingBooking });
    fakeServer.onPost('/auth/code').reply(200, { resendAfterSeconds: 60 });
    return renderRoute('DeleteAccount');
  }

  async function typeWord(word) {
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), word);
  }

  test.each(['DELETE', ' delete ', 'Delete'])('sends a deletion code after "%s"', async (word) => {
    const user = await renderDeletion();
    await typeWord(word);

    await user.press(screen.getByRole('button', { name: 'Get code' }));

    expect(getRequestBodies('post', '/auth/code')).toEqual([
      { phone: PHONE, purpose: 'deleteAccount', language: 'en' },
    ]);
  });

  test('sends no code for another word', async () => {
    await renderDeletion();

    await typeWord('DELET');

    expect(screen.getByRole('button', { name: 'Get code' })).toBeDisabled();
  });

  test('replaces the form with the blocking reason', async () => {
    await renderDeletion(buildBooking({ timeZone: 'Europe/Moscow' }));

    expect(await screen.findByText(/until Fri 14 May, 13:00/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Type DELETE to confirm')).not.toBeOnTheScreen();
  });
});

describe('code', () => {
  async function enterCode() {
    fakeServer.onPost('/auth/verify').reply(200, { token: 'deletion-token' });
    const user = await renderRoute('DeletionCode', { phone: PHONE, resendAvailableAt: 0 });
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
    return user;
  }

  test('deletes with the deletion token and explains the sign-out', async () => {
    fakeServer.onDelete('/me').reply(204);

    await enterCode();

    expect(await screen.findByText(/Your account has been deleted/)).toBeOnTheScreen();
    expect(fakeServer.history.delete[0].headers.Authorization).toBe('Bearer deletion-token');
  });

  test('retries a failed deletion without using the code again', async () => {
    fakeServer.onDelete('/me').replyOnce(503).onDelete('/me').reply(204);
    const user = await enterCode();

    await user.press(await screen.findByText('Retry'));

    await screen.findByText(/Your account has been deleted/);
    expect(getRequestBodies('post', '/auth/verify')).toHaveLength(1);
  });

  test.each([
    [409, 'deletion_blocked', /You have a paid booking/],
    [401, 'invalid_deletion_token', /took too long/],
  ])('stays signed in after %d %s', async (status, code, expectedMessage) => {
    fakeServer.onDelete('/me').reply(status, buildErrorBody(code));

    await enterCode();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Keep my account')).toBeOnTheScreen();
  });
});

describe('public pages', () => {
  beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue(true));

  test('open from the acceptance sentence', async () => {
    const user = await renderSignedOut();

    await user.press(screen.getByRole('link', { name: 'Terms of use' }));

    expect(Linking.openURL).toHaveBeenCalledWith('/terms?lang=en');
  });

  test('open from Profile in the chosen language', async () => {
    setLanguage('ru');
    const user = await renderRoute('Profile');
    await user.press(screen.getByText('Правовая информация'));

    await user.press(screen.getByText(/^Политика/));

    expect(Linking.openURL).toHaveBeenCalledWith('/privacy?lang=ru');
  });
});
