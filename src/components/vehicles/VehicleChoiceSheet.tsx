import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { VehicleForm } from './VehicleForm';
import { VehicleRow } from './VehicleRow';

import { FormSheet, ListGroup, ListRow } from '@/components/common';
import type { Vehicle } from '@/services/vehicleService';

type VehicleChoiceSheetProps = {
  vehicles: Vehicle[];
  selectedVehicle: Vehicle | undefined;
  onSelect: (vehicle: Vehicle) => void;
  onClose: () => void;
};

export function VehicleChoiceSheet({
  vehicles,
  selectedVehicle,
  onSelect,
  onClose,
}: VehicleChoiceSheetProps) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(vehicles.length === 0);
  // A field on the screen behind the sheet would keep the focus.
  useEffect(() => Keyboard.dismiss(), []);

  function selectVehicle(vehicle: Vehicle) {
    onSelect(vehicle);
    onClose();
  }

  return (
    <FormSheet title={t(isAdding ? 'vehicles.add' : 'vehicles.choose')} onClose={onClose}>
      {isAdding ? (
        <VehicleForm onSaved={selectVehicle} />
      ) : (
        <ListGroup>
          {vehicles.map((vehicle) => (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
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
    </FormSheet>
  );
}
