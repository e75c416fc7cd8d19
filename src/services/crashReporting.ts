import * as Sentry from '@sentry/react-native';

const SENSITIVE_TEXT_PATTERNS = [
  /eyJ[\w-]+\.[\w-]+\.[\w-]+/g, // Session token
  /\+?\d[\d ()-]{8,}\d/g, // Phone number
  /-?\d{1,3}\.\d{3,}/g, // Coordinate
];

function redactText(text: string | undefined): string | undefined {
  return SENSITIVE_TEXT_PATTERNS.reduce(
    (result, pattern) => result?.replace(pattern, '[redacted]'),
    text
  );
}

/** Keep the stack trace and device facts. Drop every part that can hold requests or typed text. */
export function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: redactText(event.message),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  // Native crashes bypass beforeSend, so breadcrumbs, which hold URLs and labels, are never recorded.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removePersonalData });
}
