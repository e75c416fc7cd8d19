import { act, fireEvent, screen } from '@testing-library/react-native';

import { useApiMutation } from './useApiMutation';

import { Button, RefusalAlert, Sheet, Text } from '@/components/common';
import { httpClient } from '@/services/httpClient';
import { buildErrorBody, fakeServer } from '@/testing/fakeServer';
import { renderWithProviders } from '@/testing/render';

function SaveSheet() {
  const mutation = useApiMutation({ mutationFn: () => httpClient.post('/items') });
  return (
    <Sheet isOpen title="Item" onClose={jest.fn()}>
      <Button label="Save" onPress={mutation.mutate} />
      <RefusalAlert error={mutation.refusal} />
      {mutation.data && <Text>Saved</Text>}
    </Sheet>
  );
}

test('repeats a failed write from the retry toast', async () => {
  fakeServer.onPost('/items').replyOnce(503).onPost('/items').reply(201);
  const user = await renderWithProviders(<SaveSheet />);
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('shows a refusal by its translated code', async () => {
  fakeServer.onPost('/items').reply(429, buildErrorBody('rate_limited'));
  const user = await renderWithProviders(<SaveSheet />);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Too many attempts/);
});

test('sends one request for a double tap', async () => {
  fakeServer.onPost('/items').reply(201);
  await renderWithProviders(<SaveSheet />);
  const button = screen.getByRole('button', { name: 'Save' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Saved');
  expect(fakeServer.history.post).toHaveLength(1);
});

test('hides the retry toast when the write is repeated from its own button', async () => {
  fakeServer.onPost('/items').replyOnce(503).onPost('/items').reply(201);
  const user = await renderWithProviders(<SaveSheet />);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('button', { name: 'Retry' });

  await user.press(await screen.findByRole('button', { name: 'Save', busy: false }));

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
