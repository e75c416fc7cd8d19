import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type CodePurpose = NonNullable<Schemas['SendCodeRequest']['purpose']>;

export async function sendCode(request: Schemas['SendCodeRequest']): Promise<Schemas['SentCode']> {
  const response = await httpClient.post<Schemas['SentCode']>('/auth/code', request);
  return response.data;
}

/** A repeat with the same code and `idempotencyKey` returns the session of the first call. */
export async function verifyCode(
  request: Schemas['VerifyCodeRequest'],
  idempotencyKey?: string
): Promise<Schemas['Verification']> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const response = await httpClient.post<Schemas['Verification']>('/auth/verify', request, {
    headers,
  });
  return response.data;
}

export async function revokeSession(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  await httpClient.post('/auth/sign-out', undefined, { headers });
}
