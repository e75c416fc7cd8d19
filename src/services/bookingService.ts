import type { Page, QueryParameters, Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Booking = Schemas['Booking'];
export type BookingSummary = Schemas['BookingSummary'];
type CreatedBooking = Schemas['CreatedBooking'];
type BookingCounts = Schemas['BookingCounts'];
export type BookingGroup = NonNullable<QueryParameters<'listBookings'>['group']>;
export type BookingInput = Schemas['CreateBookingRequest'];
export type Cancellation = Schemas['CancelBookingRequest'];
export type Price = Schemas['Price'];

export async function fetchBookings(
  params: QueryParameters<'listBookings'>,
  signal: AbortSignal
): Promise<Page<BookingSummary>> {
  const response = await httpClient.get<Page<BookingSummary>>('/bookings', { params, signal });
  return response.data;
}

export async function fetchBookingCounts(signal: AbortSignal): Promise<BookingCounts> {
  const response = await httpClient.get<BookingCounts>('/bookings/counts', { signal });
  return response.data;
}

export async function fetchBooking(bookingId: string, signal: AbortSignal): Promise<Booking> {
  const response = await httpClient.get<Booking>(buildBookingPath(bookingId), { signal });
  return response.data;
}

/** Repeating the call with the same `idempotencyKey` and `input` returns the same booking. */
export async function createBooking(
  input: BookingInput,
  idempotencyKey: string
): Promise<CreatedBooking> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const body = { ...input, startsCheckout: true };
  const response = await httpClient.post<CreatedBooking>('/bookings', body, { headers });
  return response.data;
}

/** Return the URL of the provider's checkout page. */
export async function startCheckout(bookingId: string): Promise<string> {
  const response = await httpClient.post<Schemas['Checkout']>(`${buildBookingPath(bookingId)}/pay`);
  return response.data.checkoutUrl;
}

export async function changePlate(bookingId: string, plate: string): Promise<Booking> {
  const response = await httpClient.put<Booking>(`${buildBookingPath(bookingId)}/plate`, { plate });
  return response.data;
}

export async function cancelBooking(
  bookingId: string,
  cancellation: Cancellation
): Promise<Booking> {
  const path = `${buildBookingPath(bookingId)}/cancel`;
  const response = await httpClient.post<Booking>(path, cancellation);
  return response.data;
}

export function buildBookingPath(bookingId: string): string {
  // The ID can come from a deep link.
  return `/bookings/${encodeURIComponent(bookingId)}`;
}
