import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { PlaceMessage } from './PlaceMessage';
import { PlaceRow } from './PlaceRow';

import { InlineAlert, RetryAlert } from '@/components/common';
import type { Place } from '@/services/placeService';
import { getErrorMessage } from '@/utils/apiError';

type PlaceSuggestionListProps = {
  /** The result of `usePlaceSuggestions()`. */
  query: UseQueryResult<Place[]>;
  onSelect: (place: Place) => void;
};

function SuggestionStatus({ query }: Pick<PlaceSuggestionListProps, 'query'>) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return <InlineAlert tone="neutral" icon="cloud-offline" message={t('search.places.offline')} />;
  }
  if (query.isFetching || query.isPending) {
    return <ActivityIndicator aria-label={t('common.loading')} />;
  }
  if (query.error) {
    return <RetryAlert message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return (
    <PlaceMessage
      icon="search"
      title={t('search.places.emptyTitle')}
      message={t('search.places.emptyMessage')}
    />
  );
}

/** The suggestions, or why there are none. Put it in a scroll view that persists taps. */
export function PlaceSuggestionList({ query, onSelect }: PlaceSuggestionListProps) {
  if (!query.data?.length || query.isPaused) {
    return (
      <View className="p-4">
        <SuggestionStatus query={query} />
      </View>
    );
  }
  return query.data.map((place) => (
    <PlaceRow key={`${place.label} ${place.lat} ${place.lon}`} place={place} onSelect={onSelect} />
  ));
}
