import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { VehicleChoiceSheet } from '@/components/bookingForm/VehicleChoiceSheet';
import { ListGroup, ListRow, RefusalAlert } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useChangePlate } from '@/hooks/series/useChangePlate';
import { useVehicles } from '@/hooks/vehicles/useVehicles';
import type { Booking } from '@/services/bookingService';
import type { Vehicle } from '@/services/vehicleService';

function PlateSheet(props: {
  plate: string;
  onSelect: (vehicle: Vehicle) => void;
  onClose: () => void;
}) {
  const { data: vehicles, isPending } = useVehicles();
  if (isPending) {
    return <ActivityIndicator />;
  }
  // Without the list, the sheet still accepts a new plate.
  return (
    <VehicleChoiceSheet
      vehicles={vehicles ?? []}
      selectedVehicle={vehicles?.find(({ plate }) => plate === props.plate)}
      onSelect={props.onSelect}
      onClose={props.onClose}
    />
  );
}

/** Render it while `changePlate` is allowed. */
export function PlateChange({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const plateChange = useChangePlate(booking.id);
  const [isChoosing, setIsChoosing] = useState(false);

  function changeVehicle({ plate }: Vehicle) {
    if (plate !== booking.plate) {
      plateChange.mutate(plate);
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="car-outline"
          title={t(isOnline ? 'series.plate.change' : 'series.plate.offline')}
          trailing={plateChange.isPending ? <ActivityIndicator size={18} /> : undefined}
          onPress={isOnline ? () => setIsChoosing(true) : undefined}
        />
      </ListGroup>
      <RefusalAlert error={plateChange.refusal} />
      {isChoosing && (
        <PlateSheet
          plate={booking.plate}
          onSelect={changeVehicle}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
