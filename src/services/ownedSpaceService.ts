import type { Page, Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type OwnedSpaceSummary = Schemas['OwnedSpaceSummary'];
export type OwnedSpace = Schemas['OwnedSpaceDetail'];
export type Listing = Schemas['ListingRequest'];

export async function fetchOwnedSpaces(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<OwnedSpaceSummary>> {
  return (await httpClient.get('/me/spaces', { params: { cursor }, signal })).data;
}

export async function fetchOwnedSpace(spaceId: string, signal: AbortSignal): Promise<OwnedSpace> {
  return (await httpClient.get(`/me/spaces/${spaceId}`, { signal })).data;
}

export async function submitSpace(listing: Listing, idempotencyKey: string): Promise<OwnedSpace> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await httpClient.post('/me/spaces', listing, { headers })).data;
}

export async function editSpace(spaceId: string, listing: Listing): Promise<OwnedSpace> {
  return (await httpClient.put(`/me/spaces/${spaceId}`, listing)).data;
}

export async function setSpacePaused(spaceId: string, isPaused: boolean): Promise<OwnedSpace> {
  return (await httpClient.post(`/me/spaces/${spaceId}/${isPaused ? 'pause' : 'resume'}`)).data;
}

export async function removeSpace(spaceId: string): Promise<void> {
  await httpClient.delete(`/me/spaces/${spaceId}`);
}

export async function findBookingConflicts(
  spaceId: string,
  availability: Schemas['AvailabilityRuleRequest'][],
  signal: AbortSignal
): Promise<Schemas['BookingConflicts']> {
  const path = `/owner/spaces/${spaceId}/conflicts`;
  return (await httpClient.post(path, { availability }, { signal })).data;
}
