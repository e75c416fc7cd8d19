import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { cursorPagination } from '@/hooks/common/pagination';
import { getSpaceKey } from '@/hooks/space/useSpace';
import { fetchRatingDistribution, fetchSpaceReviews } from '@/services/reviewService';

export function useSpaceReviews(spaceId: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...getSpaceKey(spaceId), 'reviews'],
    queryFn: ({ pageParam, signal }) => fetchSpaceReviews(spaceId, pageParam, signal),
  });
}

export function useRatingDistribution(spaceId: string) {
  return useQuery({
    queryKey: [...getSpaceKey(spaceId), 'ratingDistribution'],
    queryFn: ({ signal }) => fetchRatingDistribution(spaceId, signal),
  });
}
