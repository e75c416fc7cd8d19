import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow, RefusalAlert } from '@/components/common';
import { VehicleChoiceSheet } from '@/components/vehicles/VehicleChoiceSheet';
import { useChangePlate } from '@/hooks/bookings/useChangePlate';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useVehicles } from '@/hooks/vehicles/useVehicles';
import type { Booking } from '@/services/bookingService';
import type { Vehicle } from '@/services/vehicleService';

/** Render it while `changePlate` is allowed. */
export function PlateChangeRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const plateChange = useChangePlate(booking.id);
  // Without the list, the sheet still accepts a new plate.
  const { data: vehicles = [], isPending: areVehiclesLoading } = useVehicles();
  const [isChoosing, setIsChoosing] = useState(false);
  const vehicle = vehicles.find(({ plate }) => plate === booking.plate);
  const isSeriesDay = booking.paymentId !== null && booking.seriesDays.length > 0;
  const isBusy = plateChange.isPending || (isChoosing && areVehiclesLoading);

  function changeVehicle({ plate }: Vehicle) {
    if (plate !== booking.plate) {
      plateChange.mutate(plate);
    }
  }

  return (
    <>
      <ListRow
        icon="car-outline"
        title={t(isOnline ? 'bookings.plate.change' : 'bookings.plate.offline')}
        subtitle={isSeriesDay ? t('bookings.plate.oneDay') : vehicle?.label || booking.plate}
        trailing={isBusy ? <ActivityIndicator size={18} /> : undefined}
        onPress={isOnline ? () => setIsChoosing(true) : undefined}
      />
      {plateChange.refusal && (
        <View className="px-3 pb-3">
          <RefusalAlert error={plateChange.refusal} />
        </View>
      )}
      {isChoosing && !areVehiclesLoading && (
        <VehicleChoiceSheet
          vehicles={vehicles}
          selectedVehicle={vehicle}
          onSelect={changeVehicle}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
