import { View } from 'react-native';

import { LicensePlate, ListRow, type ListRowProps, Text } from '@/components/common';
import type { Vehicle } from '@/services/vehicleService';

type VehicleRowProps = Omit<ListRowProps, 'title'> & { vehicle: Vehicle };

/** A label that does not fit beside the plate moves under it. */
export function VehicleRow({ vehicle, ...rowProps }: VehicleRowProps) {
  const title = (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-1">
      <LicensePlate plate={vehicle.plate} />
      {vehicle.label ? <Text className="shrink">{vehicle.label}</Text> : null}
    </View>
  );
  return <ListRow title={title} {...rowProps} />;
}
