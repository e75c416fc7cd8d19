import { screen } from '@testing-library/react-native';

import { VehicleSheet } from './VehicleSheet';

import { buildVehicle } from '@/testing/builders/profile';
import { renderWithProviders, setOnline } from '@/testing/render';

const onClose = jest.fn();

async function closeSheetWithPlate(plate) {
  const user = await renderWithProviders(<VehicleSheet onClose={onClose} />);
  await user.paste(screen.getByLabelText('Licence plate'), plate);
  await user.press(screen.getByRole('button', { name: 'Close' }));
  return user;
}

test('closes at once when nothing was typed', async () => {
  await closeSheetWithPlate('');

  expect(onClose).toHaveBeenCalled();
});

test('keeps the typed plate when the driver continues editing', async () => {
  const user = await closeSheetWithPlate('A482');

  await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Licence plate')).toHaveDisplayValue('A482');
  expect(onClose).not.toHaveBeenCalled();
});

test('closes once the driver discards the typed plate', async () => {
  const user = await closeSheetWithPlate('A482');

  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(onClose).toHaveBeenCalled();
});

test('keeps an edit when the driver backs out of the removal', async () => {
  const user = await renderWithProviders(
    <VehicleSheet vehicle={buildVehicle()} onClose={onClose} />
  );
  await user.paste(screen.getByLabelText('Licence plate'), 'B777');
  await user.press(screen.getByRole('button', { name: 'Remove vehicle' }));

  await user.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(screen.getByLabelText('Licence plate')).toHaveDisplayValue('B777');
});

test('says why it cannot save while offline', async () => {
  await renderWithProviders(<VehicleSheet onClose={onClose} />);

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Connect to save' })).toBeDisabled();
});
