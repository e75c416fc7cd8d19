import { screen } from '@testing-library/react-native';

import { Button } from './Button';

import { renderWithProviders, setOnline } from '@/testing/render';

test('a write is disabled while offline and says why', async () => {
  await renderWithProviders(
    <Button label="Pay" offlineLabel="Connect to pay" onPress={jest.fn()} />
  );

  setOnline(false);

  expect(await screen.findByRole('button', { name: 'Connect to pay' })).toBeDisabled();
});

test('a button without an offline label stays enabled while offline', async () => {
  await renderWithProviders(<Button label="Next" onPress={jest.fn()} />);

  setOnline(false);

  expect(await screen.findByRole('button', { name: 'Next' })).toBeEnabled();
});

test('a busy button ignores a press', async () => {
  const onPress = jest.fn();
  const user = await renderWithProviders(<Button label="Pay" isBusy onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).not.toHaveBeenCalled();
});
