import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { queryClient } from '@/services/queryClient';
import { fakeAppearanceAdapter } from '@/testing/adapters/fakeAppearanceAdapter';
import { buildProfile, buildVehicle } from '@/testing/builders/profile';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime, renderRoute, setOnline } from '@/testing/render';
import { MINUTE_MS } from '@/utils/time';

async function renderProfile({ profile = buildProfile(), vehicles = [] } = {}) {
  fakeServer.onGet('/me').reply(({ headers }) => (headers.Authorization ? [200, profile] : [401]));
  fakeServer.onGet('/me/vehicles').reply(200, vehicles);
  const user = await renderRoute('Profile');
  await screen.findByRole('button', { name: 'Add a vehicle' });
  return user;
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime(10);
}

async function submitNewVehicle(user, { plate = 'a482km797', height = '' } = {}) {
  await pressButton(user, 'Add a vehicle');
  await user.paste(screen.getByLabelText('Licence plate'), plate);
  await user.paste(screen.getByLabelText('Height in cm (optional)'), height);
  await pressButton(user, 'Save');
}

async function confirmSignOut(user) {
  await pressButton(user, 'Sign out');
  await user.press(
    within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' })
  );
}

function listRevokedTokens() {
  return fakeServer.history.post
    .filter(({ url }) => url === '/auth/sign-out')
    .map(({ headers }) => headers.Authorization);
}

describe('account', () => {
  test('shows the name and the phone', async () => {
    await renderProfile();

    expect(screen.getByText('Anna')).toBeOnTheScreen();
    expect(screen.getByText('+7 900 555-01-42')).toBeOnTheScreen();
  });

  test('loads the profile on retry after a failure', async () => {
    fakeServer.onGet('/me').reply(400, buildErrorBody('unknown'));
    fakeServer.onGet('/me/vehicles').reply(200, []);
    const user = await renderRoute('Profile');
    await screen.findByText('Couldn’t load your profile.');
    fakeServer.onGet('/me').reply(200, buildProfile());

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Anna')).toBeOnTheScreen();
  });

  test('shows the current name after a pull to refresh', async () => {
    await renderProfile();
    fakeServer.onGet('/me').reply(200, buildProfile({ name: 'Maria' }));

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Maria')).toBeOnTheScreen();
  });

  test('keeps the settings usable while offline', async () => {
    setOnline(false);

    await renderRoute('Profile');

    expect(screen.getByRole('button', { name: /Language/ })).toBeOnTheScreen();
  });

  test('shows a changed name after saving', async () => {
    fakeServer.onPatch('/me').reply(200, buildProfile({ name: 'Maria' }));
    const user = await renderProfile();
    await pressButton(user, 'Edit profile');

    await user.paste(screen.getByLabelText('Name'), 'Maria');
    await pressButton(user, 'Save');

    expect(await screen.findByText('Maria')).toBeOnTheScreen();
  });

  test('asks before discarding a changed name', async () => {
    const user = await renderProfile();
    await pressButton(user, 'Edit profile');
    await user.paste(screen.getByLabelText('Name'), 'Maria');

    await pressButton(user, 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('makes an uploaded photo the avatar', async () => {
    const url = 'https://example.com/avatar.jpg';
    fakeServer.onPost('/media').reply(201, { id: 'upload-1', url });
    fakeServer.onPatch('/me').reply(200, buildProfile({ avatarUrl: url }));
    const user = await renderProfile();
    await pressButton(user, 'Edit profile');

    await pressButton(user, /gallery/i);

    expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/me')).toEqual([{ avatarId: 'upload-1' }]);
  });

  test('removes the avatar', async () => {
    const profile = buildProfile({ avatarUrl: 'https://example.com/avatar.jpg' });
    const user = await renderProfile({ profile });
    await pressButton(user, 'Edit profile');

    await pressButton(user, 'Remove photo');

    expect(getRequestBodies('patch', '/me')).toEqual([{ avatarId: null }]);
  });
});

describe('vehicles', () => {
  test('lists a vehicle after it is added', async () => {
    const user = await renderProfile();
    fakeServer.onPost('/me/vehicles').reply(201, buildVehicle());
    fakeServer.onGet('/me/vehicles').reply(200, [buildVehicle()]);

    await submitNewVehicle(user);

    expect(await screen.findByText('Kia Rio')).toBeOnTheScreen();
  });

  test.each(['1,85', '2', '501'])('refuses the height %s', async (height) => {
    const user = await renderProfile();

    await submitNewVehicle(user, { height });

    expect(await screen.findByRole('alert')).toHaveTextContent(/from 50 to 500 cm/);
  });

  test.each([
    ['validation_failed', /2 to 12 letters and digits/],
    ['duplicate_vehicle', /already added this plate/],
  ])('explains %s and keeps the input', async (code, expectedText) => {
    fakeServer.onPost('/me/vehicles').reply(400, buildErrorBody(code));
    const user = await renderProfile();

    await submitNewVehicle(user, { plate: 'X' });

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
    expect(screen.getByLabelText('Licence plate')).toHaveDisplayValue('X');
  });

  test('saves an edit to the opened vehicle', async () => {
    const user = await renderProfile({ vehicles: [buildVehicle()] });
    await pressButton(user, /Kia Rio/);

    await user.paste(screen.getByLabelText('Height in cm (optional)'), '147');
    await pressButton(user, 'Save');

    expect(getRequestBodies('put', '/me/vehicles/vehicle-1')).toEqual([
      { plate: 'А482КМ797', label: 'Kia Rio', heightCm: 147 },
    ]);
  });

  test('removes a vehicle after confirmation', async () => {
    const user = await renderProfile({ vehicles: [buildVehicle()] });
    fakeServer.onDelete('/me/vehicles/vehicle-1').reply(204);
    fakeServer.onGet('/me/vehicles').reply(200, []);
    await pressButton(user, /Kia Rio/);
    await pressButton(user, 'Remove vehicle');

    await pressButton(user, 'Yes, remove');

    expect(screen.queryByText('Kia Rio')).not.toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('switches the language and saves it on the server', async () => {
    const user = await renderProfile();
    await pressButton(user, /Language/);

    await user.press(screen.getByRole('radio', { name: 'Русский' }));

    expect(await screen.findByRole('heading', { name: 'Профиль' })).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/me')).toEqual([{ language: 'ru' }]);
  });

  test('shows the chosen appearance', async () => {
    const user = await renderProfile();
    await pressButton(user, /Appearance/);

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(screen.getByRole('button', { name: /Dark/ })).toBeOnTheScreen();
  });

  test('applies the chosen appearance to the pickers of the system', async () => {
    const user = await renderProfile();
    await pressButton(user, /Appearance/);

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(fakeAppearanceAdapter.setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('sign-out', () => {
  test('returns to the phone screen and erases the cached profile', async () => {
    fakeServer.onPost('/auth/sign-out').reply(204);
    const user = await renderProfile();

    await confirmSignOut(user);

    expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
    expect(queryClient.getQueryData(['profile'])).toBeUndefined();
  });

  test('ends the session while offline', async () => {
    const user = await renderProfile();
    setOnline(false);

    await confirmSignOut(user);

    expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  });

  test('revokes the token when the connection returns', async () => {
    const user = await renderProfile();
    setOnline(false);
    await confirmSignOut(user);

    setOnline(true);
    await advanceTime(0);

    expect(listRevokedTokens()).toEqual(['Bearer session-token']);
  });

  test('repeats the revocation until the server answers', async () => {
    fakeServer.onPost('/auth/sign-out').networkErrorOnce().onPost('/auth/sign-out').reply(204);
    const user = await renderProfile();
    await confirmSignOut(user);

    await advanceTime(MINUTE_MS);
    await advanceTime(2 * MINUTE_MS);

    expect(listRevokedTokens()).toHaveLength(2);
  });
});
