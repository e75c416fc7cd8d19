import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { API_URL } from './support/api';

const PAGE_URLS = ['terms', 'privacy', 'delete-account'].flatMap((path) =>
  ['en', 'ru'].map((language) => `${API_URL}/${path}?lang=${language}`)
);

for (const colorScheme of ['light', 'dark']) {
  test(`pages have no accessibility violations in the ${colorScheme} scheme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });

    for (const url of PAGE_URLS) {
      await page.goto(url);
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations, url).toEqual([]);
    }
  });
}

test('pages do not scroll sideways on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  for (const url of PAGE_URLS) {
    await page.goto(url);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), url).toBe(320);
  }
});

test('the acceptance sentence opens the privacy policy', async ({ page, context }) => {
  await page.goto('/');

  const newPage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy policy' }).click();

  await expect((await newPage).getByRole('heading', { level: 1 })).toHaveText('Privacy policy');
});
