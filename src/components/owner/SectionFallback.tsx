import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  InlineAlert,
  LoadingView,
  type QueryFallbackProps,
  RetryAlert,
  Skeleton,
} from '@/components/common';

type SectionFallbackProps = { query: QueryFallbackProps['query']; errorMessage: string };

/** `QueryFallback` for one section of a screen whose other sections stay usable. */
export function SectionFallback({ query, errorMessage }: SectionFallbackProps) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return <InlineAlert tone="neutral" icon="cloud-offline" message={t('common.offlineMessage')} />;
  }
  if (query.error && !query.isFetching) {
    return <RetryAlert message={errorMessage} onRetry={query.refetch} />;
  }
  return (
    <View className="h-16">
      <LoadingView>
        <Skeleton className="h-16" />
      </LoadingView>
    </View>
  );
}
