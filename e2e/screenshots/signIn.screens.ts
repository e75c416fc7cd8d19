import { test } from '@playwright/test';

import { generatePhone, requestCode } from '../support/signIn';
import { captureScreen } from './support/captureScreen';

test('signing in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Get code' }).waitFor();
  await captureScreen(page, 'phone', { isScrollable: true });

  await requestCode(page, generatePhone());
  await captureScreen(page, 'code');
});
