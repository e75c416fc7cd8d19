import type { Page, QueryParameters, Schemas } from './apiTypes';
import type { Booking, BookingSummary } from './bookingService';
import { httpClient } from './httpClient';

export type IncomingBooking = Schemas['IncomingBooking'];
type RequestSummary = Schemas['RequestSummary'];

export async function fetchOwnerRequests(
  params: QueryParameters<'listOwnerRequests'>,
  signal: AbortSignal
): Promise<Page<IncomingBooking>> {
  return (await httpClient.get('/owner/requests', { params, signal })).data;
}

export async function fetchRequestSummary(signal: AbortSignal): Promise<RequestSummary> {
  return (await httpClient.get('/owner/requests/summary', { signal })).data;
}

/** Return every page of the bookings that overlap `params.start` to `params.end`. */
export async function fetchOwnerBookings(
  params: QueryParameters<'listOwnerBookings'>,
  signal: AbortSignal
): Promise<BookingSummary[]> {
  const { data } = await httpClient.get<Page<BookingSummary>>('/owner/bookings', {
    params,
    signal,
  });
  const remainingBookings = data.nextCursor
    ? await fetchOwnerBookings({ ...params, cursor: data.nextCursor }, signal)
    : [];
  return [...data.results, ...remainingBookings];
}

export async function acceptBooking(bookingId: string): Promise<Booking> {
  return (await httpClient.post(`/bookings/${bookingId}/accept`)).data;
}

export async function declineBooking(bookingId: string, reason: string): Promise<Booking> {
  return (await httpClient.post(`/bookings/${bookingId}/decline`, { reason })).data;
}
