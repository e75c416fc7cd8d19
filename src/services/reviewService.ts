import type { Page, Schemas } from './apiTypes';
import { httpClient } from './httpClient';
import { buildSpacePath } from './spaceService';

export type Review = Schemas['Review'];
export type ReviewInput = Schemas['CreateReviewRequest'];
export type RatingCount = Schemas['RatingCount'];

export async function fetchSpaceReviews(
  spaceId: string,
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<Review>> {
  const response = await httpClient.get<Page<Review>>(`${buildSpacePath(spaceId)}/reviews`, {
    params: { cursor },
    signal,
  });
  return response.data;
}

export async function fetchRatingDistribution(
  spaceId: string,
  signal: AbortSignal
): Promise<RatingCount[]> {
  const response = await httpClient.get<Schemas['RatingDistribution']>(
    `${buildSpacePath(spaceId)}/rating-distribution`,
    { signal }
  );
  return response.data.ratings;
}

export async function fetchBookingReview(
  bookingId: string,
  signal: AbortSignal
): Promise<Review | null> {
  const response = await httpClient.get<Schemas['BookingReview']>(`/bookings/${bookingId}/review`, {
    signal,
  });
  return response.data.review;
}

export async function createReview(bookingId: string, input: ReviewInput): Promise<Review> {
  const response = await httpClient.post<Review>(`/bookings/${bookingId}/review`, input);
  return response.data;
}
