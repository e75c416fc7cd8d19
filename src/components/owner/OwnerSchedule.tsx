import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingCalendar } from './BookingCalendar';
import { OwnerBookingRow } from './OwnerBookingRow';
import { CollapsedRequestCard, RequestCard } from './RequestCard';
import { SectionFallback } from './SectionFallback';
import { SpaceFilter } from './SpaceFilter';

import { Button, ListGroup, ListRow, ThemedRefreshControl } from '@/components/common';
import { useBottomPadding } from '@/hooks/common/useBottomPadding';
import { useCalendarBookings } from '@/hooks/owner/useCalendarBookings';
import { useOwnerRefresh } from '@/hooks/owner/useOwnerRefresh';
import { useOwnerRequests } from '@/hooks/owner/useOwnerRequests';
import type { BookingSummary } from '@/services/bookingService';
import type { IncomingBooking } from '@/services/ownerBookingService';
import { getMonth, getToday } from '@/utils/calendarDates';

type Row = { key: string } & (
  | { type: 'request' | 'collapsedRequest'; request: IncomingBooking }
  | { type: 'calendar' }
  | { type: 'booking'; booking: BookingSummary }
);

function buildRows(
  requests: IncomingBooking[],
  expandedId: string | undefined,
  bookings: BookingSummary[]
): Row[] {
  return [
    ...requests.map((request): Row => ({
      key: `request-${request.id}`,
      type: request.id === expandedId ? 'request' : 'collapsedRequest',
      request,
    })),
    { key: 'calendar', type: 'calendar' },
    ...bookings.map((booking): Row => ({ key: `booking-${booking.id}`, type: 'booking', booking })),
  ];
}

/** Follows the loaded requests: why there are none, or the button that loads more. */
function RequestsFooter({ query }: { query: ReturnType<typeof useOwnerRequests> }) {
  const { t } = useTranslation();

  if (!query.data) {
    return <SectionFallback query={query} errorMessage={t('owner.requests.loadFailed')} />;
  }
  if (query.hasNextPage) {
    return (
      <Button
        label={t('owner.requests.showMore')}
        variant="text"
        size="small"
        isBusy={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    );
  }
  return (
    query.data.pages[0]?.results.length === 0 && (
      <ListGroup>
        <ListRow
          icon="checkmark-done"
          title={t('owner.requests.emptyTitle')}
          subtitle={t('owner.requests.emptyMessage')}
        />
      </ListGroup>
    )
  );
}

type OwnerScheduleProps = {
  /** `undefined` shows all the owner's spaces. */
  spaceId: string | undefined;
  onSpaceChange: (spaceId: string | undefined) => void;
};

/** One list of the open requests, the calendar and the bookings of its selected date. */
export function OwnerSchedule({ spaceId, onSpaceChange }: OwnerScheduleProps) {
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding(20);
  const [selectedDate, setSelectedDate] = useState(getToday);
  const [expandedId, setExpandedId] = useState<string>();
  const requestsQuery = useOwnerRequests(spaceId);
  const bookingsQuery = useCalendarBookings(getMonth(selectedDate), spaceId);
  const refresh = useOwnerRefresh(requestsQuery);
  const requests = requestsQuery.data?.pages.flatMap((page) => page.results) ?? [];

  // The ID is stored, so that a more urgent arrival does not replace the request being answered.
  if (requests[0] && !requests.some(({ id }) => id === expandedId)) {
    setExpandedId(requests[0].id);
  }

  function renderRow(row: Row) {
    switch (row.type) {
      case 'request':
        // The list recycles cards, and the key keeps an answer's state with its request.
        return <RequestCard key={row.key} request={row.request} />;
      case 'collapsedRequest':
        return <CollapsedRequestCard request={row.request} onExpand={setExpandedId} />;
      case 'calendar':
        return (
          <>
            <RequestsFooter query={requestsQuery} />
            <BookingCalendar
              spaceId={spaceId}
              query={bookingsQuery}
              selectedDate={selectedDate}
              onSelectDate={setSelectedDate}
            />
          </>
        );
      case 'booking':
        return (
          <ListGroup>
            <OwnerBookingRow
              booking={row.booking}
              onPress={() => navigation.navigate('BookingDetail', { bookingId: row.booking.id })}
            />
          </ListGroup>
        );
    }
  }

  return (
    <FlashList
      data={buildRows(requests, expandedId, bookingsQuery.data?.[selectedDate] ?? [])}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <View className="gap-3 pb-3">{renderRow(item)}</View>}
      ListHeaderComponent={<SpaceFilter spaceId={spaceId} onChange={onSpaceChange} />}
      ListHeaderComponentStyle={{ paddingBottom: 8 }}
      // FlashList's default would keep a newly arrived first request out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
      refreshControl={<ThemedRefreshControl {...refresh} />}
    />
  );
}
