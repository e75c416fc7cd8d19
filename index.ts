import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { nativeAdapters } from '@/adapters/nativeAdapters';
import { startCrashReporting } from '@/services/crashReporting';
import { setApiUrl } from '@/services/httpClient';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
}

setApiUrl(apiUrl);
startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(() => createElement(App, { adapters: nativeAdapters }));
