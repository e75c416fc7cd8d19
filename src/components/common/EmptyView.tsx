import { createContext, use } from 'react';
import { type RefreshControlProps, ScrollView, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { ThemedRefreshControl } from './ThemedRefreshControl';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import ErrorIllustration from '@assets/illustrations/error.svg';
import NoBookingsIllustration from '@assets/illustrations/no-bookings.svg';
import NoChatsIllustration from '@assets/illustrations/no-chats.svg';
import NoRequestsIllustration from '@assets/illustrations/no-requests.svg';
import NoResultsIllustration from '@assets/illustrations/no-results.svg';
import NoSpacesIllustration from '@assets/illustrations/no-spaces.svg';
import OfflineIllustration from '@assets/illustrations/offline.svg';

const ILLUSTRATIONS = {
  error: ErrorIllustration,
  noBookings: NoBookingsIllustration,
  noChats: NoChatsIllustration,
  noRequests: NoRequestsIllustration,
  noResults: NoResultsIllustration,
  noSpaces: NoSpacesIllustration,
  offline: OfflineIllustration,
};

/** Gives the result of a list's `usePullToRefresh()` to the `EmptyView` that replaces the list. */
export const RefreshContext = createContext<RefreshControlProps | null>(null);

type EmptyViewProps = {
  illustration: keyof typeof ILLUSTRATIONS;
  title: string;
  message?: string;
  action?: ButtonProps;
};

export function EmptyView({ illustration, title, message, action }: EmptyViewProps) {
  const Illustration = ILLUSTRATIONS[illustration];
  const { height, fontScale } = useWindowDimensions();
  const illustrationHeight = Math.min(200, height / 4 / fontScale);
  const marginClass = useIsLargeText() ? 'px-5' : 'px-8';
  const refresh = use(RefreshContext);

  return (
    <ScrollView
      refreshControl={refresh ? <ThemedRefreshControl {...refresh} /> : undefined}
      contentContainerClassName={`grow items-center justify-center gap-2 py-6 ${marginClass}`}>
      <View aria-hidden>
        <Illustration width={illustrationHeight * 1.4} height={illustrationHeight} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-4 min-w-52" {...action} />}
    </ScrollView>
  );
}
