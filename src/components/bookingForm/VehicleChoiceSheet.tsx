import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LicensePlate, ListGroup, ListRow, Sheet } from '@/components/common';
import { VehicleForm } from '@/components/vehicles/VehicleForm';
import type { Vehicle } from '@/services/vehicleService';
import { setLastVehicle } from '@/stores/lastVehicleStore';

type VehicleChoiceSheetProps = {
  vehicles: Vehicle[];
  selectedVehicle: Vehicle | undefined;
  onClose: () => void;
};

export function VehicleChoiceSheet({
  vehicles,
  selectedVehicle,
  onClose,
}: VehicleChoiceSheetProps) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(vehicles.length === 0);

  function selectVehicle(vehicle: Vehicle) {
    setLastVehicle(vehicle.id);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t(isAdding ? 'vehicles.add' : 'bookingForm.chooseVehicle')}
      onClose={onClose}>
      {isAdding ? (
        <VehicleForm onSaved={selectVehicle} />
      ) : (
        <ListGroup>
          {vehicles.map((vehicle) => (
            <ListRow
              key={vehicle.id}
              leading={<LicensePlate plate={vehicle.plate} />}
              title={vehicle.label}
              isChecked={vehicle.id === selectedVehicle?.id}
              onPress={() => selectVehicle(vehicle)}
            />
          ))}
          <ListRow
            icon="add-circle-outline"
            color="primary"
            title={t('vehicles.add')}
            onPress={() => setIsAdding(true)}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
