import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppBar, Screen, ScreenScrollView } from '@/components/common';
import { BookingCalendar } from '@/components/owner/BookingCalendar';
import { RequestList } from '@/components/owner/RequestList';
import { SpaceFilter } from '@/components/owner/SpaceFilter';
import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useOwnerRequests } from '@/hooks/owner/useOwnerRequests';
import { useOwnedSpaces } from '@/hooks/spaceEditor/useOwnedSpaces';
import type { ScreenProps } from '@/navigation/types';

export function OwnerRequestsScreen({ navigation, route }: ScreenProps<'OwnerRequests'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const spaceId = route.params?.spaceId;
  const spaces = useOwnedSpaces().data?.pages.flatMap((page) => page.results);
  const requestsQuery = useOwnerRequests(spaceId);
  const refresh = usePullToRefresh(() => {
    void queryClient.invalidateQueries({ queryKey: bookingKeys.lists });
    return requestsQuery.refetch({ cancelRefetch: false });
  });

  return (
    <Screen>
      <AppBar
        title={t('owner.requests.title')}
        subtitle={spaces?.find(({ id }) => id === spaceId)?.title}
      />
      <ScreenScrollView refresh={refresh}>
        <SpaceFilter spaceId={spaceId} onChange={(id) => navigation.setParams({ spaceId: id })} />
        <RequestList query={requestsQuery} />
        <BookingCalendar spaceId={spaceId} />
      </ScreenScrollView>
    </Screen>
  );
}
