import type { QueryParameters, Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type SpaceClosedDates = Schemas['SpaceClosedDates'];
type ClosedDatesChange = Schemas['ClosedDatesChangeRequest'];
export type Closure = QueryParameters<'listClosureConflicts'>;

export async function fetchClosedDates(signal: AbortSignal): Promise<SpaceClosedDates[]> {
  return (await httpClient.get('/owner/closed-dates', { signal })).data.spaces;
}

export async function changeClosedDates(change: ClosedDatesChange): Promise<SpaceClosedDates[]> {
  return (await httpClient.post('/owner/closed-dates', change)).data.spaces;
}

export async function fetchClosureConflicts(
  params: Closure,
  signal: AbortSignal
): Promise<Schemas['BookingConflicts']> {
  return (await httpClient.get('/owner/closed-dates/conflicts', { params, signal })).data;
}
