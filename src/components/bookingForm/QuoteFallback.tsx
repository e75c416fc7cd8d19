import { useTranslation } from 'react-i18next';

import { Button, InlineAlert, type QueryFallbackProps, Skeleton } from '@/components/common';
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
  const retryButton = (
    <Button label={t('common.retry')} variant="dangerText" size="small" onPress={query.refetch} />
  );
  return (
    <InlineAlert
      tone="error"
      message={`${t('bookingForm.quoteFailed')} ${getErrorMessage(query.error)}`}
      action={isTransientError(query.error) && retryButton}
    />
  );
}
