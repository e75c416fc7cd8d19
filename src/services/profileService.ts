import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Profile = Schemas['Profile'];
type ProfileChanges = Schemas['PatchedUpdateProfileRequest'];

export async function fetchProfile(signal: AbortSignal): Promise<Profile> {
  const response = await httpClient.get<Profile>('/me', { signal });
  return response.data;
}

export async function updateProfile(changes: ProfileChanges): Promise<Profile> {
  const response = await httpClient.patch<Profile>('/me', changes);
  return response.data;
}

export async function registerPushToken(token: string): Promise<void> {
  await httpClient.put('/me/push-token', { token });
}
