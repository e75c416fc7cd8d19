import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/common';
import { formatDayAndTime } from '@/utils/time';

type CancellationTermsProps = {
  /** The end of free cancellation, or `null` once it has passed. */
  deadline: string | null;
  timeZone: string;
};

export function CancellationTerms({ deadline, timeZone }: CancellationTermsProps) {
  const { t } = useTranslation();

  if (!deadline) {
    return <InlineAlert tone="neutral" message={t('bookings.cancellation.nonRefundable')} />;
  }
  const time = formatDayAndTime(deadline, timeZone);
  return (
    <InlineAlert
      tone="success"
      icon="shield-checkmark"
      message={t('bookings.cancellation.freeUntil', { time })}
    />
  );
}
