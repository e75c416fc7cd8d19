import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DriverBookingDetail } from '@/components/bookings/DriverBookingDetail';
import { AppBar, QueryFallback, Screen, Skeleton } from '@/components/common';
import { OwnerBookingDetail } from '@/components/owner/OwnerBookingDetail';
import { StoredPass } from '@/components/parking/StoredPass';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useBookingOrPass } from '@/hooks/parking/useBookingOrPass';
import type { ScreenProps } from '@/navigation/types';

function BookingSkeleton() {
  return (
    <View className="gap-3 px-5">
      <Skeleton className="h-32" />
      <Skeleton className="h-72" />
      <Skeleton className="h-16" />
    </View>
  );
}

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const { t } = useTranslation();
  const { query: bookingQuery, booking, pass } = useBookingOrPass(route.params.bookingId);
  const refresh = usePullToRefresh(bookingQuery.refetch);

  if (!booking && pass) {
    const hasFailed = bookingQuery.isError && !bookingQuery.isFetching;
    return <StoredPass pass={pass} onRetry={hasFailed ? bookingQuery.refetch : undefined} />;
  }
  if (!booking) {
    return (
      <Screen>
        <AppBar title={t('bookings.title')} />
        <QueryFallback
          query={bookingQuery}
          skeleton={<BookingSkeleton />}
          errorTitle={t('bookings.loadFailed')}
        />
      </Screen>
    );
  }
  const Detail = booking.viewerRole === 'owner' ? OwnerBookingDetail : DriverBookingDetail;
  return <Detail booking={booking} refresh={refresh} />;
}
