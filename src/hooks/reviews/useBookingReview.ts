import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/hooks/common/useApiMutation';
import { getSpaceKey } from '@/hooks/space/useSpace';
import { createReview, fetchBookingReview, type ReviewInput } from '@/services/reviewService';
import { hasErrorCode } from '@/utils/apiError';
import { playSuccessHaptic } from '@/utils/haptics';

function getBookingReviewKey(bookingId: string) {
  return ['bookingReview', bookingId];
}

/** `data` is `null` until the driver writes the review. */
export function useBookingReview(bookingId: string) {
  return useQuery({
    queryKey: getBookingReviewKey(bookingId),
    queryFn: ({ signal }) => fetchBookingReview(bookingId, signal),
  });
}

export function useCreateReview(bookingId: string) {
  const queryClient = useQueryClient();
  const queryKey = getBookingReviewKey(bookingId);

  return useApiMutation({
    mutationFn: (input: ReviewInput) => createReview(bookingId, input),
    onSuccess: (review) => {
      playSuccessHaptic();
      queryClient.setQueryData(queryKey, review);
      void queryClient.invalidateQueries({ queryKey: getSpaceKey(review.spaceId) });
    },
    onError: async (error) => {
      // An earlier attempt was saved although its response was lost.
      if (hasErrorCode(error, 'already_reviewed')) {
        await queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
