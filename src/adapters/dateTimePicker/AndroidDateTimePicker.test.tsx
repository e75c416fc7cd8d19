import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

import { renderWithProviders } from '@/testing/render';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onConfirm = jest.fn();
const onDismiss = jest.fn();

function renderPicker(mode) {
  return renderWithProviders(
    <AndroidDateTimePicker
      mode={mode}
      title="Start"
      value={new Date('2027-05-20T10:00:00Z')}
      timeZone="Europe/Moscow"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([
  ['datetime', 'time', { label: 'Change date' }],
  ['time', 'time', undefined],
  ['date', 'date', undefined],
])('mode %s starts with the %s dialog', async (mode, expectedMode, expectedButton) => {
  await renderPicker(mode);

  expect(getOpenDialog().mode).toBe(expectedMode);
  expect(getOpenDialog().neutralButton).toEqual(expectedButton);
});

test('a time is confirmed without the date dialog', async () => {
  const time = new Date('2027-05-20T12:00:00Z');
  await renderPicker('datetime');

  getOpenDialog().onValueChange({}, time);

  expect(onConfirm).toHaveBeenCalledWith(time);
});

test('a changed date returns to the time dialog on that date', async () => {
  const date = new Date('2027-05-22T10:00:00Z');
  await renderPicker('datetime');

  getOpenDialog().onNeutralButtonPress();
  getOpenDialog().onValueChange({}, date);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: date });
});

test('a dialog that fails to open dismisses the picker', async () => {
  await renderPicker('datetime');

  getOpenDialog().onError(new Error('No activity'));

  expect(onDismiss).toHaveBeenCalled();
});
