import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VehicleRow } from './VehicleRow';
import { VehicleSheet } from './VehicleSheet';

import { ListGroup, ListRow } from '@/components/common';
import type { Vehicle } from '@/services/vehicleService';
import { formatLength } from '@/utils/numbers';

export function VehicleList({ vehicles }: { vehicles: Vehicle[] }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<{ vehicle?: Vehicle } | null>(null);

  return (
    <>
      <ListGroup>
        {vehicles.map((vehicle) => (
          <VehicleRow
            key={vehicle.id}
            vehicle={vehicle}
            value={vehicle.heightCm ? formatLength(vehicle.heightCm) : undefined}
            onPress={() => setOpenSheet({ vehicle })}
          />
        ))}
        <ListRow
          icon="add-circle-outline"
          color="primary"
          title={t('vehicles.add')}
          onPress={() => setOpenSheet({})}
        />
      </ListGroup>
      {openSheet && <VehicleSheet vehicle={openSheet.vehicle} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
