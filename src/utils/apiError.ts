import i18next, { type ParseKeys } from 'i18next';

type ApiErrorFields = {
  code: string;
  message: string;
  details?: Record<string, unknown>;
  status?: number;
};

export class ApiError extends Error {
  readonly code: string;
  readonly details: Record<string, unknown>;
  /** `undefined` when no response arrived. */
  readonly status: number | undefined;

  constructor({ code, message, details = {}, status }: ApiErrorFields) {
    super(`${code}: ${message}`);
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether repeating the same request can succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}

/** Translate `errors.<code>`, with the error's details as interpolation values. */
export function getErrorMessage(error: unknown): string {
  const genericMessage = i18next.t('errors.unknown');
  if (!(error instanceof ApiError)) {
    return genericMessage;
  }
  const key = `errors.${error.code}` as ParseKeys;
  return i18next.t(key, { defaultValue: genericMessage, replace: error.details });
}
