import type { QueryParameters, Schemas } from './apiTypes';
import { type Booking, buildBookingPath } from './bookingService';
import { httpClient } from './httpClient';
import { buildSpacePath } from './spaceService';

type SeriesQuote = Schemas['SeriesQuote'];
type SeriesPattern = QueryParameters<'getSeriesQuote'>;

export async function fetchSeriesQuote(
  spaceId: string,
  pattern: SeriesPattern,
  signal: AbortSignal
): Promise<SeriesQuote> {
  const response = await httpClient.get<SeriesQuote>(`${buildSpacePath(spaceId)}/series-quote`, {
    params: pattern,
    // The server reads `weekdays=0&weekdays=1`; axios would send `weekdays[]=0`.
    paramsSerializer: { indexes: null },
    signal,
  });
  return response.data;
}

/** Cancel each paid day that has not started in the series of `bookingId`, and return that booking. */
export async function cancelSeries(bookingId: string, expectedRefund: number): Promise<Booking> {
  const path = `${buildBookingPath(bookingId)}/cancel-series`;
  const response = await httpClient.post<Booking>(path, { expectedRefund });
  return response.data;
}
