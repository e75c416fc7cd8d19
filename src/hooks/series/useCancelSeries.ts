import { useTranslation } from 'react-i18next';

import { invalidateBooking, storeBooking } from '@/hooks/bookings/bookingQueries';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { cancelSeries } from '@/services/seriesService';
import { showToast } from '@/stores/toastStore';
import { hasErrorCode } from '@/utils/apiError';
import { formatMoney } from '@/utils/numbers';

/** Takes the refund that the driver confirmed. A refusal reloads the booking and its terms. */
export function useCancelSeries(bookingId: string) {
  const { t } = useTranslation();

  return useApiMutation({
    mutationFn: (expectedRefund: number) => cancelSeries(bookingId, expectedRefund),
    onSuccess: (booking, refund) => {
      storeBooking(booking);
      showToast({ message: t('series.cancellation.done', { amount: formatMoney(refund) }) });
    },
    onError: (error) => {
      // The reloaded booking has no days to cancel, which unmounts the sheet with its refusal.
      if (hasErrorCode(error, 'no_remaining_days')) {
        showToast({ message: t('series.errors.no_remaining_days') });
      }
      invalidateBooking(bookingId);
    },
  });
}
