import { useQuery, useQueryClient } from '@tanstack/react-query';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { chatKeys } from '@/hooks/chat/chatKeys';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import {
  type BookingDisputes,
  fetchBookingDisputes,
  type NewDispute,
  openDispute,
} from '@/services/disputeService';
import { playSuccessHaptic } from '@/utils/haptics';

/** The key extends the booking's, so whatever refreshes the booking refreshes its disputes. */
function getDisputesKey(bookingId: string) {
  return [...bookingKeys.detail(bookingId), 'disputes'];
}

export function useBookingDisputes(booking: { id: string; paymentId: string | null }) {
  return useQuery({
    queryKey: getDisputesKey(booking.id),
    queryFn: ({ signal }) => fetchBookingDisputes(booking.id, signal),
    enabled: booking.paymentId !== null,
  });
}

export function useOpenDispute(bookingId: string) {
  const queryClient = useQueryClient();
  const queryKey = getDisputesKey(bookingId);

  return useApiMutation({
    mutationFn: (dispute: NewDispute) => openDispute(bookingId, dispute),
    onSuccess: (dispute) => {
      playSuccessHaptic();
      queryClient.setQueryData<BookingDisputes>(queryKey, (cached) => {
        const earlierDisputes = cached?.disputes.filter(({ id }) => id !== dispute.id) ?? [];
        return { disputes: [dispute, ...earlierDisputes], canOpen: false };
      });
      void queryClient.invalidateQueries({ queryKey: chatKeys.list });
    },
    // The other party, or a request whose response was lost, may have opened one.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
