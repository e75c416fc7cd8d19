import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingList } from '@/components/bookings/BookingList';
import { PageHeader, Screen, SegmentedControl } from '@/components/common';
import { useBookingCounts } from '@/hooks/bookings/useBookings';
import type { BookingGroup } from '@/services/bookingService';

export function BookingsScreen() {
  const { t } = useTranslation();
  const { upcomingCount = 0, activeCount = 0 } = useBookingCounts().data ?? {};
  const [chosenGroup, setChosenGroup] = useState<BookingGroup>();
  const group = chosenGroup ?? (activeCount > 0 ? 'active' : 'upcoming');

  function buildSegment(value: BookingGroup, count = 0) {
    const name = t(`bookings.list.groups.${value}`);
    return { value, label: count > 0 ? `${name} · ${count}` : name };
  }

  return (
    <Screen>
      <PageHeader title={t('common.tabs.Bookings')} />
      <View className="px-5 pb-3">
        <SegmentedControl
          segments={[
            buildSegment('upcoming', upcomingCount),
            buildSegment('active', activeCount),
            buildSegment('past'),
          ]}
          value={group}
          onChange={setChosenGroup}
        />
      </View>
      <BookingList key={group} group={group} />
    </Screen>
  );
}
