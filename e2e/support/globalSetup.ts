import { expect } from '@playwright/test';

import { callApi } from './api';

/** Playwright waits only for the preview, which starts faster than the server. */
export default async function waitForServer() {
  await expect(() => callApi('GET', '/health')).toPass({ timeout: 120_000 });
}
