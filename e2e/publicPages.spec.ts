import { expect, test } from '@playwright/test';

import { API_URL, createAccount } from './support/api';
import { arrangeCheckoutUrl, arrangePublicUrls } from './support/publicPages';
import { findAccessibilityViolations, measureHorizontalOverflow } from './support/serverPages';

test('no page has an accessibility violation', async ({ page }) => {
  const urls = {
    ...(await arrangePublicUrls()),
    // These two have a template for each language.
    'terms-ru': `${API_URL}/terms?lang=ru`,
    'privacy-ru': `${API_URL}/privacy?lang=ru`,
    checkout: await arrangeCheckoutUrl(await createAccount()),
  };

  for (const [name, url] of Object.entries(urls)) {
    await page.goto(url);
    expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
  }
});

test('no page scrolls sideways on a small phone in Russian', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  for (const [name, url] of Object.entries(await arrangePublicUrls())) {
    await page.goto(`${url}?lang=ru`);
    expect.soft(await measureHorizontalOverflow(page), name).toBe(0);
  }
});

test('the acceptance sentence opens the privacy policy', async ({ page, context }) => {
  await page.goto('/');

  const newPage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy policy' }).click();

  await expect((await newPage).getByRole('heading', { level: 1 })).toHaveText('Privacy policy');
});
