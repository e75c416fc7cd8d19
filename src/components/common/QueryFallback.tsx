import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';
import { CardListSkeleton, LoadingView } from './Skeleton';

import { getErrorMessage } from '@/utils/apiError';

export type QueryFallbackProps = {
  query: { isPaused: boolean; isFetching: boolean; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  errorTitle?: string;
};

/** What a screen shows while its query has no data: offline, the load error, or the skeleton. */
export function QueryFallback({
  query,
  skeleton = <CardListSkeleton />,
  errorTitle,
}: QueryFallbackProps) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyView
        illustration="offline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyView
        illustration="error"
        title={errorTitle ?? t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common.tryAgain'),
          icon: 'refresh',
          variant: 'tonal',
          onPress: query.refetch,
        }}
      />
    );
  }
  return <LoadingView>{skeleton}</LoadingView>;
}
