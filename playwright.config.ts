import { defineConfig } from '@playwright/test';
import which from 'which';

import { END_TO_END_PORTS } from './dev/runner/ports';

const previewUrl = `http://localhost:${END_TO_END_PORTS.preview}`;
const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!chromiumPath) {
  throw new Error(
    'The end-to-end tests need Chromium: put `chromium` on PATH or set CHROMIUM_PATH.'
  );
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  // The report marks a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // The demo city's zone.
    timezoneId: 'Asia/Almaty',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      // MapLibre needs WebGL, which a machine without a GPU provides in software.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  webServer: {
    command: 'tsx dev/runner/startEndToEnd.ts',
    url: previewUrl,
    reuseExistingServer: !process.env.CI,
    // The first build of the preview takes minutes.
    timeout: 1_200_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
