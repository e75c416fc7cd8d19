import * as Sentry from '@sentry/react-native';

import { removePersonalData, startCrashReporting } from './crashReporting';

test('stays off without a DSN', () => {
  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test.each(['+7 (999) 000-00-01', 'eyJhbGci.eyJzdWIi.c2lnbmF0dXJl', '55.758012'])(
  'redacts %s from an exception message',
  (sensitiveText) => {
    const event = { exception: { values: [{ value: `Failed for ${sensitiveText}` }] } };

    expect(removePersonalData(event).exception.values[0].value).toBe('Failed for [redacted]');
  }
);

test.each(['user', 'request', 'extra', 'breadcrumbs'])('drops the %s part of an event', (part) => {
  const event = { [part]: { accessInfo: 'Gate code 4816' } };

  expect(JSON.stringify(removePersonalData(event))).not.toContain('4816');
});
