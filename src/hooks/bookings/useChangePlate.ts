import { useTranslation } from 'react-i18next';

import { invalidateBooking, storeBooking } from './bookingQueries';

import { useApiMutation } from '@/hooks/common/useApiMutation';
import { changePlate } from '@/services/bookingService';
import { showToast } from '@/stores/toastStore';

export function useChangePlate(bookingId: string) {
  const { t } = useTranslation();

  return useApiMutation({
    mutationFn: (plate: string) => changePlate(bookingId, plate),
    onSuccess: (booking) => {
      storeBooking(booking);
      showToast({ message: t('bookings.plate.changed') });
    },
    onError: () => invalidateBooking(bookingId),
  });
}
