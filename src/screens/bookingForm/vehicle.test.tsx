import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { setLastVehicle } from '@/stores/lastVehicleStore';
import { getSubmitButton, KIA, renderForm } from '@/testing/bookingFormScreen';
import { buildVehicle } from '@/testing/builders/profile';

const VAN = buildVehicle({ id: 'van', plate: 'В001ВВ77', label: 'Van', heightCm: 260 });

test('the last used one is preselected', async () => {
  setLastVehicle('van');

  await renderForm({ vehicles: [KIA, VAN] });

  expect(screen.getByText('Van')).toBeOnTheScreen();
});

test('choosing one that is taller than the space shows a warning', async () => {
  const user = await renderForm({ vehicles: [KIA, VAN], space: { maxHeightCm: 210 } });

  await user.press(screen.getByText('Change'));
  await user.press(await screen.findByText('Van'));

  expect(await screen.findByText(/it’s 2.6 m tall and the limit here is 2.1 m/)).toBeOnTheScreen();
});

test('continuing without one asks to add it', async () => {
  const user = await renderForm({ vehicles: [] });

  await user.press(getSubmitButton());

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('opening the choice closes the keyboard', async () => {
  const user = await renderForm();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await user.press(screen.getByText('Change'));

  expect(dismissKeyboard).toHaveBeenCalled();
});
