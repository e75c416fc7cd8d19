import { useTranslation } from 'react-i18next';

import { InlineAlert, type QueryFallbackProps, RetryAlert, Skeleton } from '@/components/common';
import { getErrorMessage, isTransientError } from '@/utils/apiError';

type QuoteFallbackProps = { query: QueryFallbackProps['query']; skeletonClassName: string };

/** What stands in for a quote that is loading or has failed. */
export function QuoteFallback({ query, skeletonClassName }: QuoteFallbackProps) {
  const { t } = useTranslation();

  if (query.isFetching) {
    return <Skeleton className={skeletonClassName} />;
  }
  if (!query.error) {
    return null;
  }
  const message = `${t('bookingForm.quoteFailed')} ${getErrorMessage(query.error)}`;
  return isTransientError(query.error) ? (
    <RetryAlert message={message} onRetry={query.refetch} />
  ) : (
    <InlineAlert tone="error" message={message} />
  );
}
