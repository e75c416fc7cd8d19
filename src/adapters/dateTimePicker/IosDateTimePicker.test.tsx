import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { IosDateTimePicker } from './IosDateTimePicker';

import { renderWithProviders } from '@/testing/render';

jest.mock('@react-native-community/datetimepicker', () => () => null);

test('a value before the minimum is confirmed as the minimum that the wheel shows', async () => {
  const minimumDate = new Date('2027-05-20T10:15:00Z');
  const onConfirm = jest.fn();
  const user = await renderWithProviders(
    <IosDateTimePicker
      mode="datetime"
      title="Start"
      value={new Date('2027-05-20T10:00:00Z')}
      timeZone="Europe/Moscow"
      minimumDate={minimumDate}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  );

  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});

test('closes the keyboard of the form behind it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderWithProviders(
    <IosDateTimePicker mode="time" title="Start" value={new Date()} timeZone="UTC" />
  );

  expect(dismissKeyboard).toHaveBeenCalled();
});
