import { screen } from '@testing-library/react-native';

import { Text } from './Text';

import { renderWithProviders } from '@/testing/render';

test('renders the app again when the user retries after a crash', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('Rendering failed.');
  });
  const user = await renderWithProviders(<Content />);
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
