import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingForm } from '@/components/bookingForm/BookingForm';
import { AppBar, Screen, Skeleton } from '@/components/common';
import { SpaceFallback } from '@/components/space/SpaceFallback';
import { useAvailability } from '@/hooks/bookingForm/useAvailability';
import { usePrefetchQuote } from '@/hooks/bookingForm/useQuote';
import { useSpace } from '@/hooks/space/useSpace';
import { useVehicles } from '@/hooks/vehicles/useVehicles';
import type { ScreenProps } from '@/navigation/types';

const SKELETON = (
  <View className="gap-3 px-5 pt-6">
    <Skeleton className="h-14" />
    <Skeleton className="mb-10 h-11" />
    <Skeleton className="h-14" />
    <Skeleton className="h-9" />
    <Skeleton className="h-[106px]" />
    <Skeleton className="h-[86px]" />
  </View>
);

export function BookingFormScreen({ route }: ScreenProps<'BookingForm'>) {
  const { spaceId, period, repeatWeekdays } = route.params;
  const { t } = useTranslation();
  const spaceQuery = useSpace(spaceId);
  const availabilityQuery = useAvailability(spaceId);
  const vehiclesQuery = useVehicles();
  usePrefetchQuote(spaceId, period);

  if (!spaceQuery.data) {
    return <SpaceFallback query={spaceQuery} skeleton={SKELETON} />;
  }
  if (!availabilityQuery.data) {
    return <SpaceFallback query={availabilityQuery} skeleton={SKELETON} />;
  }
  if (!vehiclesQuery.data) {
    return <SpaceFallback query={vehiclesQuery} skeleton={SKELETON} />;
  }
  return (
    <Screen isPlain>
      <AppBar title={t('bookingForm.title')} subtitle={spaceQuery.data.title} />
      <BookingForm
        space={spaceQuery.data}
        intervals={availabilityQuery.data}
        vehicles={vehiclesQuery.data}
        searchedPeriod={period}
        repeatWeekdays={repeatWeekdays}
      />
    </Screen>
  );
}
