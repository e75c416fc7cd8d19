import { screen } from '@testing-library/react-native';

import { endSession } from '@/stores/sessionStore';
import { buildProfile } from '@/testing/builders/profile';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime, renderSignedOut, setOnline } from '@/testing/render';

const PHONE = '+79005550142';
const SESSION_RESPONSE = { token: 'session-token', user: buildProfile() };

function getCodeInput() {
  return screen.getByLabelText('6-digit code');
}

function refuseNextCode(code, details) {
  fakeServer.onPost('/auth/verify').replyOnce(400, buildErrorBody(code, details));
}

async function submitPhone(text = '8 900 555 01 42') {
  const user = await renderSignedOut();
  await user.paste(screen.getByLabelText('Phone number'), text);
  await user.press(screen.getByRole('button', { name: 'Get code' }));
  return user;
}

async function openCodeScreen() {
  fakeServer.onPost('/auth/code').reply(200, { resendAfterSeconds: 60 });
  const user = await submitPhone();
  await screen.findByRole('heading', { name: 'Enter the code' });
  return user;
}

async function openNameScreen() {
  refuseNextCode('name_required');
  const user = await openCodeScreen();
  await user.paste(getCodeInput(), '481907');
  await screen.findByRole('heading', { name: 'What’s your name?' });
  return user;
}

async function submitRefusedCode(code, details) {
  refuseNextCode(code, details);
  const user = await openCodeScreen();
  await user.paste(getCodeInput(), '111111');
  await screen.findByRole('alert');
  return user;
}

describe('phone screen', () => {
  test('requests a code for the number in E.164 form', async () => {
    await openCodeScreen();

    expect(getRequestBodies('post', '/auth/code')).toEqual([
      { phone: PHONE, purpose: 'signIn', language: 'en' },
    ]);
  });

  test('explains an incomplete number without calling the server', async () => {
    await submitPhone('900 555');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check the number/);
    expect(fakeServer.history.post).toEqual([]);
  });

  test('says that a code needs a connection while offline', async () => {
    await renderSignedOut();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Connect to continue' })).toBeDisabled();
  });

  test('offers a retry when the server is unreachable', async () => {
    fakeServer.onPost('/auth/code').networkError();

    await submitPhone();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shows the daily limit beside the field', async () => {
    fakeServer.onPost('/auth/code').reply(429, buildErrorBody('rate_limited'));

    await submitPhone();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Too many attempts/);
  });

  test('continues with the previous code when a resend is too soon', async () => {
    const error = buildErrorBody('resend_too_soon', { retryAfterSeconds: 42 });
    fakeServer.onPost('/auth/code').reply(429, error);

    await submitPhone();

    expect(await screen.findByText('0:42')).toBeOnTheScreen();
  });

  test.each([
    ['account_deleted', /Your account has been deleted/],
    ['account_suspended', /suspended.*help@example\.com/],
    ['invalid_token', /You were signed out/],
  ])('explains a sign-out caused by %s', async (code, expectedText) => {
    endSession({ code, details: { contact: 'help@example.com' } });

    await renderSignedOut();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('code screen', () => {
  test('signs an existing user in once the code is complete', async () => {
    fakeServer.onPost('/auth/verify').reply(200, SESSION_RESPONSE);
    const user = await openCodeScreen();

    await user.type(getCodeInput(), '481907', { skipBlur: true });

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  test('repeats the idempotency key when retrying after a lost response', async () => {
    fakeServer.onPost('/auth/verify').networkError();
    const user = await openCodeScreen();
    await user.paste(getCodeInput(), '481907');

    await user.press(await screen.findByRole('button', { name: 'Retry' }));
    await advanceTime(0);

    const keys = fakeServer.history.post
      .filter(({ url }) => url === '/auth/verify')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('takes the code from a pasted SMS', async () => {
    const user = await openCodeScreen();

    await user.paste(getCodeInput(), '481 907 is your Dvorik code.');
    await advanceTime(0);

    expect(getRequestBodies('post', '/auth/verify')).toMatchObject([{ code: '481907' }]);
  });

  test('shows the attempts left after a wrong code', async () => {
    await submitRefusedCode('invalid_code', { remainingAttempts: 3, retryAfterSeconds: 50 });

    expect(screen.getByText('Wrong code. 3 attempts left')).toBeOnTheScreen();
  });

  test('starts a new code when the user types after a wrong one', async () => {
    const details = { remainingAttempts: 3, retryAfterSeconds: 50 };
    const user = await submitRefusedCode('invalid_code', details);

    await user.type(getCodeInput(), '48');

    expect(getCodeInput()).toHaveDisplayValue('48');
  });

  test('locks the input after the last wrong code', async () => {
    await submitRefusedCode('invalid_code', { remainingAttempts: 0, retryAfterSeconds: 60 });

    expect(getCodeInput()).toHaveProp('readOnly', true);
  });

  test('restarts the resend timer after the last wrong code', async () => {
    refuseNextCode('invalid_code', { remainingAttempts: 0, retryAfterSeconds: 60 });
    const user = await openCodeScreen();
    await advanceTime(60_000);

    await user.paste(getCodeInput(), '111111');

    expect(await screen.findByText('1:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
  });

  test('unlocks and clears the input after a resend', async () => {
    const user = await submitRefusedCode('code_expired');
    await advanceTime(60_000);

    await user.press(screen.getByRole('button', { name: 'Send a new code' }));
    await screen.findByText('1:00');

    expect(getCodeInput()).toHaveProp('readOnly', false);
    expect(getCodeInput()).toHaveDisplayValue('');
  });
});

describe('name screen', () => {
  test('registers with the same code and the name', async () => {
    const user = await openNameScreen();
    fakeServer.onPost('/auth/verify').reply(200, SESSION_RESPONSE);

    await user.paste(screen.getByLabelText('Name'), ' Anna ');
    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
    expect(getRequestBodies('post', '/auth/verify')[1]).toMatchObject({
      code: '481907',
      name: 'Anna',
    });
  });

  test('asks again when the name is blank', async () => {
    const user = await openNameScreen();

    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  test('offers to start again when the code has expired', async () => {
    const user = await openNameScreen();
    refuseNextCode('code_expired');

    await user.paste(screen.getByLabelText('Name'), 'Anna');
    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByRole('button', { name: 'Start again' })).toBeOnTheScreen();
  });
});

test("requests the map's default city before sign-in", async () => {
  await renderSignedOut();
  await advanceTime(0);

  expect(fakeServer.history.get.map(({ url }) => url)).toEqual(['/config']);
});
