import { View } from 'react-native';

import { Icon, type IconName, ListRow } from '@/components/common';
import type { Place } from '@/services/placeService';

const KIND_ICONS: Record<Place['kind'], IconName> = {
  street: 'trail-sign-outline',
  address: 'location-outline',
  station: 'train-outline',
  landmark: 'business-outline',
};

type PlaceRowProps = { place: Place; icon?: IconName; onSelect: (place: Place) => void };

export function PlaceRow({ place, icon = KIND_ICONS[place.kind], onSelect }: PlaceRowProps) {
  return (
    <ListRow
      title={place.label}
      leading={
        <View className="size-9 items-center justify-center rounded-full bg-surfaceVariant">
          <Icon name={icon} size={18} color="onSurfaceVariant" />
        </View>
      }
      trailing={null}
      onPress={() => onSelect(place)}
    />
  );
}
