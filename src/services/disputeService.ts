import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Dispute = Schemas['Dispute'];
export type NewDispute = Schemas['OpenDisputeRequest'];
export type BookingDisputes = Schemas['BookingDisputes'];

export async function fetchBookingDisputes(
  bookingId: string,
  signal: AbortSignal
): Promise<BookingDisputes> {
  const response = await httpClient.get<BookingDisputes>(`/bookings/${bookingId}/disputes`, {
    signal,
  });
  return response.data;
}

export async function openDispute(bookingId: string, dispute: NewDispute): Promise<Dispute> {
  const response = await httpClient.post<Dispute>(`/bookings/${bookingId}/disputes`, dispute);
  return response.data;
}
