import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { PlaceRow } from './PlaceRow';

import { Button, InlineAlert, Text } from '@/components/common';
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
    return (
      <InlineAlert
        tone="error"
        message={getErrorMessage(query.error)}
        action={
          <Button label={t('common.retry')} variant="text" size="small" onPress={query.refetch} />
        }
      />
    );
  }
  return (
    <View aria-live="polite" className="gap-0.5">
      <Text variant="bodyBold">{t('search.places.emptyTitle')}</Text>
      <Text variant="caption">{t('search.places.emptyMessage')}</Text>
    </View>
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
