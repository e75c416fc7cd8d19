import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { VehicleForm } from './VehicleForm';

import { Button, ConfirmationSheet, FormSheet } from '@/components/common';
import { useDeleteVehicle } from '@/hooks/vehicles/useVehicles';
import type { Vehicle } from '@/services/vehicleService';

type VehicleSheetProps = {
  /** Omit to add a vehicle. */
  vehicle?: Vehicle;
  onClose: () => void;
};

export function VehicleSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const deleteVehicle = useDeleteVehicle();

  function askToRemove() {
    Keyboard.dismiss();
    setIsConfirmingRemoval(true);
  }

  return (
    <>
      <FormSheet title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')} onClose={onClose}>
        <VehicleForm vehicle={vehicle} onSaved={onClose} />
        {vehicle && (
          <Button
            label={t('vehicles.remove')}
            variant="dangerText"
            size="small"
            onPress={askToRemove}
          />
        )}
      </FormSheet>
      {vehicle && (
        <ConfirmationSheet
          isOpen={isConfirmingRemoval}
          title={t('vehicles.removeTitle', { plate: vehicle.plate })}
          message={t('vehicles.removeMessage')}
          confirmLabel={t('vehicles.confirmRemoval')}
          offlineLabel={t('common.connectToContinue')}
          isBusy={deleteVehicle.isPending}
          refusal={deleteVehicle.refusal}
          onConfirm={() => deleteVehicle.mutate(vehicle.id, { onSuccess: onClose })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
