import { useTranslation } from 'react-i18next';

import { invalidateBooking, storeBooking } from '@/hooks/bookings/bookingQueries';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { acceptBooking, declineBooking } from '@/services/ownerBookingService';
import { showToast } from '@/stores/toastStore';
import { getErrorMessage, hasErrorCode } from '@/utils/apiError';
import { playSuccessHaptic } from '@/utils/haptics';

export function useAnswerRequest(bookingId: string) {
  const { t } = useTranslation();

  // A request that is no longer open leaves the screen, so its refusal needs a toast.
  function handleError(error: Error) {
    if (hasErrorCode(error, 'invalid_transition')) {
      showToast({ message: getErrorMessage(error) });
      invalidateBooking(bookingId);
    }
  }

  const accept = useApiMutation({
    mutationFn: () => acceptBooking(bookingId),
    onSuccess: (booking) => {
      playSuccessHaptic();
      showToast({ message: t('owner.requests.accepted', { name: booking.driver.name }) });
      storeBooking(booking);
    },
    onError: handleError,
  });
  const decline = useApiMutation({
    mutationFn: (reason: string) => declineBooking(bookingId, reason),
    onSuccess: (booking) => {
      showToast({ message: t('owner.requests.declined') });
      storeBooking(booking);
    },
    onError: handleError,
  });

  return { accept, decline };
}
