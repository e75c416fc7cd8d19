import { screen } from '@testing-library/react-native';

import { setLanguage } from '@/stores/preferencesStore';
import { renderRoute, renderSignedOut, setOnline } from '@/testing/render';

test('opens the tab that the user presses', async () => {
  const user = await renderRoute('Profile');

  await user.press(screen.getByRole('tab', { name: 'Chats' }));

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('shows no tabs without a session', async () => {
  await renderSignedOut();

  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test('labels the tabs in the chosen language', async () => {
  setLanguage('ru');

  await renderRoute('Profile');

  expect(screen.getByRole('tab', { name: 'Мои места' })).toBeOnTheScreen();
});

test('shows the offline banner when the connection drops', async () => {
  await renderRoute('Profile');

  setOnline(false);

  expect(screen.getByText('You’re offline. Showing saved data.')).toBeOnTheScreen();
});
