import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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

  if (vehicle && isConfirmingRemoval) {
    return (
      <ConfirmationSheet
        isOpen
        title={t('vehicles.removeTitle', { plate: vehicle.plate })}
        message={t('vehicles.removeMessage')}
        confirmLabel={t('vehicles.remove')}
        isBusy={deleteVehicle.isPending}
        refusal={deleteVehicle.refusal}
        onConfirm={() => deleteVehicle.mutate(vehicle.id, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')} onClose={onClose}>
      <VehicleForm vehicle={vehicle} onSaved={onClose} />
      {vehicle && (
        <Button
          label={t('vehicles.remove')}
          variant="dangerText"
          size="small"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </FormSheet>
  );
}
