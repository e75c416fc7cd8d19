import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingListItem } from './BookingListItem';

import { EmptyView, PagedList, Text } from '@/components/common';
import { StoredPassList } from '@/components/parking/StoredPassList';
import { useBookings } from '@/hooks/bookings/useBookings';
import { useGroupPasses } from '@/hooks/parking/useGroupPasses';
import type { BookingGroup, BookingSummary } from '@/services/bookingService';
import { getNow } from '@/utils/clock';
import { formatMonth, getZonedTime } from '@/utils/time';

export function BookingList({ group }: { group: BookingGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookingsQuery = useBookings(group);
  const bookings = bookingsQuery.data?.pages.flatMap((page) => page.results) ?? [];
  const storedPasses = useGroupPasses(group);
  const isUnavailable = !bookingsQuery.data && (bookingsQuery.isPaused || bookingsQuery.isError);

  function getSectionTitle(booking: BookingSummary | undefined): string | null {
    if (!booking || group === 'active') {
      return null;
    }
    const { timeZone } = booking.space;
    if (group === 'past') {
      return formatMonth(booking.start, timeZone);
    }
    const isLater = getZonedTime(booking.start, timeZone).isAfter(getNow(), 'isoWeek');
    return t(isLater ? 'bookings.list.later' : 'bookings.list.thisWeek');
  }

  function renderBooking({ item, index }: { item: BookingSummary; index: number }) {
    const sectionTitle = getSectionTitle(item);
    return (
      <View className="gap-2">
        {sectionTitle !== getSectionTitle(bookings[index - 1]) && (
          <Text role="heading" variant="label" color="onSurfaceVariant" className="mt-1">
            {sectionTitle}
          </Text>
        )}
        <BookingListItem booking={item} />
      </View>
    );
  }

  if (isUnavailable && storedPasses.length > 0) {
    return <StoredPassList passes={storedPasses} />;
  }
  return (
    <PagedList
      query={bookingsQuery}
      renderItem={renderBooking}
      errorTitle={t('bookings.list.loadFailed')}
      emptyView={
        <EmptyView
          illustration="noBookings"
          title={t(`bookings.list.empty.${group}.title`)}
          message={t(`bookings.list.empty.${group}.message`)}
          action={{
            label: t('bookings.findParking'),
            icon: 'search',
            onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
          }}
        />
      }
    />
  );
}
