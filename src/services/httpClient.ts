import axios, { type AxiosError } from 'axios';

import type { Schemas } from './apiTypes';

import { endSession, useSessionStore } from '@/stores/sessionStore';
import { ApiError } from '@/utils/apiError';
import { synchronizeClock } from '@/utils/clock';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

/** Return the absolute URL of a server `path` that is opened without `httpClient`. */
export function buildServerUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function getAuthorizationHeader(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

function convertToApiError({ response, message }: AxiosError<Partial<Schemas['Error']>>): ApiError {
  if (!response) {
    return new ApiError({ code: 'network_error', message });
  }
  // A proxy in front of the server answers without the error body.
  const { code = 'server_error', details } = response.data ?? {};
  return new ApiError({ code, message, details, status: response.status });
}

httpClient.interceptors.request.use((request) => {
  request.headers.Authorization ??= getAuthorizationHeader();
  return request;
});

httpClient.interceptors.response.use(
  (response) => {
    synchronizeClock(response.headers.date);
    return response;
  },
  (error: unknown) => {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) {
      throw error;
    }
    const apiError = convertToApiError(error);
    // A late answer to an earlier session's request must not end the current session.
    const sentHeader = (error as AxiosError).config?.headers.Authorization;
    if (apiError.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) {
      endSession({ code: apiError.code, details: apiError.details });
    }
    throw apiError;
  }
);
